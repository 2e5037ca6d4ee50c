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
  bubble: {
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
  indentedBubble: { marginStart: spacing.lg + sizes.avatar + spacing.md },
  note: { flex: 1, paddingStart: spacing.md, paddingVertical: spacing.md },
  // The icon is narrow, so its touch target overlaps the text and the edge.
  noteMenuButton: {
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: -spacing.sm,
  },
}));
