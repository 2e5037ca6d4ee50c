import { contentColumn, radii, shadows, spacing } from '../../theme';
import { createStylesHook } from '../../utils/createStylesHook';

export const useStyles = createStylesHook((colors) => ({
  toast: {
    ...contentColumn,
    alignItems: 'center',
    backgroundColor: colors.inverseSurface,
    borderRadius: radii.card,
    boxShadow: shadows.toast,
    flexDirection: 'row',
    padding: spacing.xs,
    paddingLeft: spacing.lg,
  },
  error: { backgroundColor: colors.error },
  texts: { flex: 1, paddingLeft: spacing.md, paddingVertical: spacing.sm },
  dismissButton: { alignItems: 'center', justifyContent: 'center' },
}));
