import { radii, spacing } from '../../theme';
import { createStylesHook } from '../../utils/createStylesHook';

export const useStyles = createStylesHook((colors) => ({
  touchTarget: { justifyContent: 'center', maxWidth: 288 },
  pill: {
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    borderRadius: radii.sheet,
    borderWidth: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
