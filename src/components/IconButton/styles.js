import { radii, sizes } from '../../theme';
import { createStylesHook } from '../../utils/createStylesHook';

export const useStyles = createStylesHook((colors) => ({
  button: {
    alignItems: 'center',
    borderRadius: radii.round,
    height: sizes.touchTarget,
    justifyContent: 'center',
    width: sizes.touchTarget,
  },
  tonal: { backgroundColor: colors.primaryContainer },
  // Matches the height of an adjacent Button.
  outlined: {
    borderColor: colors.outline,
    borderWidth: 1,
    height: sizes.button,
    width: sizes.button,
  },
  scrim: { backgroundColor: colors.mediaScrim },
}));
