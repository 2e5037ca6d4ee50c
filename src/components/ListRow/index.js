import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { sizes } from '../../theme';
import { useColors } from '../../utils/hooks/useColors';
import { useExclusiveCallback } from '../../utils/hooks/useExclusiveCallback';
import { useHasLargeText } from '../../utils/hooks/useHasLargeText';
import { IconBadge } from '../IconBadge';
import { PressableArea } from '../PressableArea';
import { Text } from '../Text';

import { styles } from './styles';

/**
 * `trailing` is outside the pressable area, so it can be a control. At large text, `value` moves
 * under the title and the decorative `icon` is omitted, so that words do not break.
 */
export function ListRow({
  icon,
  leading,
  title,
  subtitle,
  value,
  trailing,
  onPress,
  isDestructive = false,
  hasChevron = Boolean(onPress) && !trailing && !isDestructive,
  ...containerProps
}) {
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  const handlePress = useExclusiveCallback(onPress);
  const Container = onPress ? PressableArea : View;
  const valueText = (Boolean(value) || value === 0) && (
    <Text color="textMuted" style={!hasLargeText && styles.inlineValue}>
      {value}
    </Text>
  );

  return (
    <View style={styles.row}>
      <Container
        onPress={onPress && (() => handlePress())}
        style={styles.content}
        {...containerProps}
      >
        {leading}
        {icon && !hasLargeText && (
          <IconBadge
            icon={icon}
            variant={isDestructive ? 'error' : 'primary'}
          />
        )}
        <View style={styles.texts}>
          {/* A right-to-left name would otherwise align opposite its subtitle. */}
          <Text
            preset="bodyStrong"
            align="left"
            color={isDestructive ? 'error' : 'text'}
          >
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text preset="caption" color="textMuted">
              {subtitle}
            </Text>
          )}
          {hasLargeText && valueText}
        </View>
        {!hasLargeText && valueText}
        {hasChevron && (
          <ChevronRight color={colors.textMuted} size={sizes.icon} />
        )}
      </Container>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}
