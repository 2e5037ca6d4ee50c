import { radii, spacing } from '../../theme';
import { createStylesHook } from '../../utils/createStylesHook';

export const AVATAR_SIZE = 64;

export const useStyles = createStylesHook((colors) => ({
  centeredMessage: { flexGrow: 1, justifyContent: 'center' },
  // The artwork takes the height that the text and the form leave free.
  card: { flexGrow: 1 },
  artwork: { flexGrow: 1, minHeight: AVATAR_SIZE },
  cardBody: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingBottom: spacing.xl,
    paddingHorizontal: spacing.lg,
  },
  cardText: { alignSelf: 'stretch' },
  avatarBorder: {
    backgroundColor: colors.surface,
    borderRadius: radii.round,
    marginTop: -(AVATAR_SIZE / 2 + spacing.xs),
    padding: spacing.xs,
  },
  badge: { marginTop: spacing.sm, maxWidth: '100%' },
  skeletonCard: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    gap: spacing.lg,
    overflow: 'hidden',
    paddingBottom: spacing.xl,
  },
  changeCodeLink: { marginVertical: -spacing.sm },
}));
