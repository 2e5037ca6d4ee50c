import { radii, shadows, spacing } from '../../theme';
import { createStylesHook } from '../../utils/createStylesHook';

export const useStyles = createStylesHook((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  shadow: { boxShadow: shadows.card },
  padded: { gap: spacing.md, padding: spacing.lg },
}));
