import { Pressable } from 'react-native';

import { styles } from './styles';

/** The base of every control: a button role, the minimum touch target and press feedback. */
export function PressableArea({
  isDisabled = false,
  style,
  ...pressableProps
}) {
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      style={({ pressed }) => [
        styles.area,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
        style,
      ]}
      {...pressableProps}
    />
  );
}
