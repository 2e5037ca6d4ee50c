import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { colorPairs, sizes } from '../../theme';
import { useAnnouncement } from '../../utils/hooks/useAnnouncement';
import { useColors } from '../../utils/hooks/useColors';
import { LinkButton } from '../LinkButton';
import { Text } from '../Text';

import { styles } from './styles';

const VARIANTS = {
  info: { ...colorPairs.primary, defaultIcon: Info },
  warning: { ...colorPairs.accent, defaultIcon: TriangleAlert },
  error: { ...colorPairs.error, defaultIcon: CircleAlert },
};

/** @param {{ variant?: 'info' | 'warning' | 'error' }} props */
export function Banner({
  icon,
  title,
  message,
  variant = 'info',
  actionLabel,
  onAction,
}) {
  const colors = useColors();
  const { foreground, background, defaultIcon } = VARIANTS[variant];
  const Icon = icon ?? defaultIcon;
  const isError = variant === 'error';
  useAnnouncement(isError && title, isError && message);

  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <View aria-hidden style={styles.icon}>
        <Icon color={colors[foreground]} size={sizes.icon} />
      </View>
      <View style={styles.content}>
        <View accessible role={isError ? 'alert' : undefined}>
          {Boolean(title) && <Text preset="bodyStrong">{title}</Text>}
          {Boolean(message) && (
            <Text preset={title ? 'caption' : 'body'}>{message}</Text>
          )}
        </View>
        {Boolean(actionLabel) && onAction && (
          <LinkButton
            label={actionLabel}
            color={foreground}
            onPress={onAction}
            style={styles.action}
          />
        )}
      </View>
    </View>
  );
}
