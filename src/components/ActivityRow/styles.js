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
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  title: { maxWidth: '100%' },
  noteRow: {
    alignItems: 'flex-start',
    flexDirection: 'row',
    marginBottom: spacing.lg,
    marginTop: -spacing.xs,
    paddingEnd: spacing.xs,
    paddingStart: spacing.lg,
  },
  // The menu button takes the free column under the avatar.
  indentedNoteRow: {
    flexDirection: 'row-reverse',
    gap: sizes.avatar + spacing.md - sizes.touchTarget,
    paddingEnd: spacing.lg,
  },
  bubble: {
    backgroundColor: colors.accentContainer,
    borderRadius: radii.field,
    borderTopStartRadius: spacing.xs,
    flex: 1,
    padding: spacing.md,
  },
  noteMenuButton: { alignItems: 'center', justifyContent: 'center' },
}));
