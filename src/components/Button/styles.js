import { sizes, spacing } from '../../theme';
import { createStylesHook } from '../../utils/createStylesHook';

export const useStyles = createStylesHook((colors) => ({
  button: {
    alignItems: 'center',
    borderRadius: sizes.button / 2,
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  filled: { backgroundColor: colors.primary },
  outlined: { borderColor: colors.outline, borderWidth: 1 },
  destructive: { backgroundColor: colors.error },
  label: { flexShrink: 1 },
}));
