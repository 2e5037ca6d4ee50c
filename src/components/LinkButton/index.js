import { sizes } from '../../theme';
import { useColors } from '../../utils/hooks/useColors';
import { useExclusiveCallback } from '../../utils/hooks/useExclusiveCallback';
import { PressableArea } from '../PressableArea';
import { Text } from '../Text';

import { styles } from './styles';

/** A sentence-case text action. `color` is a key of the palette. */
export function LinkButton({
  label,
  onPress,
  icon: Icon,
  color = 'link',
  style,
  ...pressableProps
}) {
  const colors = useColors();
  const handlePress = useExclusiveCallback(onPress);

  return (
    <PressableArea
      aria-label={label}
      onPress={() => handlePress()}
      style={[styles.button, style]}
      {...pressableProps}
    >
      {Icon && <Icon color={colors[color]} size={sizes.icon} />}
      <Text preset="bodyStrong" color={color} style={styles.label}>
        {label}
      </Text>
    </PressableArea>
  );
}
