import { sizes } from '../../theme';
import { useColors } from '../../utils/hooks/useColors';
import { useExclusiveCallback } from '../../utils/hooks/useExclusiveCallback';
import { PressableArea } from '../PressableArea';

import { useStyles } from './styles';

const ICON_COLORS = {
  plain: 'text',
  tonal: 'primary',
  outlined: 'text',
  scrim: 'onMedia',
};

/** @param {{ variant?: 'plain' | 'tonal' | 'outlined' | 'scrim' }} props */
export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'plain',
  style,
  ...pressableProps
}) {
  const styles = useStyles();
  const colors = useColors();
  const handlePress = useExclusiveCallback(onPress);

  return (
    <PressableArea
      aria-label={label}
      onPress={() => handlePress()}
      style={[styles.button, styles[variant], style]}
      {...pressableProps}
    >
      <Icon color={colors[ICON_COLORS[variant]]} size={sizes.largeIcon} />
    </PressableArea>
  );
}
