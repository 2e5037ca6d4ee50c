import { radii, spacing } from '../../theme';
import { createStylesHook } from '../../utils/createStylesHook';

export const useStyles = createStylesHook((colors) => ({
  track: {
    backgroundColor: colors.primaryContainer,
    borderRadius: radii.round,
    height: spacing.sm,
    overflow: 'hidden',
  },
  fill: {
    backgroundColor: colors.primary,
    borderRadius: radii.round,
    height: '100%',
  },
}));
