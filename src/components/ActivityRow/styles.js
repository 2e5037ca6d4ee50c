import { radii, sizes, spacing } from '../../theme';
import { createStylesHook } from '../../utils/createStylesHook';

export const useStyles = createStylesHook((colors) => ({
  summary: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  avatar: { alignSelf: 'flex-start' },
  texts: { flex: 1 },
  titleRow: {
    alignItems: 'baseline',
    columnGap: spacing.sm,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  title: { flexShrink: 1 },
  time: { flexShrink: 0 },
  note: {
    alignItems: 'flex-start',
    backgroundColor: colors.accentContainer,
    borderRadius: radii.field,
    borderTopStartRadius: spacing.xs,
    flexDirection: 'row',
    marginBottom: spacing.lg,
    marginEnd: spacing.lg,
    marginStart: spacing.lg,
    marginTop: -spacing.xs,
  },
  indentedNote: { marginStart: spacing.lg + sizes.avatar + spacing.md },
  noteText: {
    flex: 1,
    // The text runs into the empty edge of the menu button's touch target.
    marginEnd: -spacing.sm,
    paddingStart: spacing.md,
    paddingVertical: spacing.md,
  },
  noteMenuButton: { alignItems: 'center', justifyContent: 'center' },
}));
