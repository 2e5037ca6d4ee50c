import { ActivityIndicator } from 'react-native';

import { sizes } from '../../theme';
import { useColors } from '../../utils/hooks/useColors';
import { useExclusiveCallback } from '../../utils/hooks/useExclusiveCallback';
import { PressableArea } from '../PressableArea';
import { Text } from '../Text';

import { useStyles } from './styles';

const LABEL_COLORS = {
  filled: 'onPrimary',
  outlined: 'text',
  text: 'text',
  destructive: 'onError',
};

/**
 * A pill button. It ignores presses while the promise that `onPress` returned is pending.
 * @param {{ variant?: 'filled' | 'outlined' | 'text' | 'destructive' }} props
 */
export function Button({
  label,
  onPress,
  icon: Icon,
  variant = 'filled',
  isBusy = false,
  style,
  ...pressableProps
}) {
  const styles = useStyles();
  const labelColor = LABEL_COLORS[variant];
  const iconColor = useColors()[labelColor];
  const handlePress = useExclusiveCallback(onPress);

  return (
    <PressableArea
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : () => handlePress()}
      style={[styles.button, styles[variant], style]}
      {...pressableProps}
    >
      {isBusy && <ActivityIndicator aria-hidden color={iconColor} />}
      {!isBusy && Icon && <Icon color={iconColor} size={sizes.icon} />}
      <Text
        preset="button"
        color={labelColor}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </PressableArea>
  );
}
