import { contentColumn, fontFamilies, radii, spacing } from '../../theme';
import { createStylesHook } from '../../utils/createStylesHook';

// The first card covers this much of the hero's bottom edge.
const CARD_OVERLAP = spacing.xxl;
export const MIN_BAR_HEIGHT = 6;
export const MAX_BAR_HEIGHT = 64;

export const useStyles = createStylesHook((colors) => ({
  hero: { marginBottom: -CARD_OVERLAP - spacing.sm },
  heroControls: {
    ...contentColumn,
    alignItems: 'flex-end',
    paddingBottom: spacing.xl,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
  },
  heroFade: { height: 80, marginTop: -spacing.xl },
  heroTitles: {
    ...contentColumn,
    paddingBottom: CARD_OVERLAP + spacing.md,
    paddingHorizontal: spacing.lg + spacing.xs,
  },
  teamName: { fontFamily: fontFamilies.regular },
  // Reserves the line, so that the page does not move when the count arrives.
  senderCount: { minHeight: spacing.xl },

  weeklyPrayers: {
    alignItems: 'flex-end',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: spacing.md,
  },
  weeklyFigures: { flexGrow: 1, flexShrink: 1 },
  skeletonFigures: { flexGrow: 1, gap: spacing.sm, marginTop: spacing.xs },
  chart: {
    alignItems: 'flex-end',
    flexBasis: 112,
    flexDirection: 'row',
    flexGrow: 3,
    gap: spacing.xs,
  },
  largeTextChart: { flexBasis: '100%' },
  chartColumn: { alignItems: 'center', flex: 1, gap: spacing.xs },
  barTrack: {
    height: MAX_BAR_HEIGHT,
    justifyContent: 'flex-end',
    maxWidth: spacing.lg,
    width: '100%',
  },
  bar: {
    backgroundColor: colors.primary,
    borderRadius: MIN_BAR_HEIGHT,
    opacity: 0.5,
  },
  todayBar: { backgroundColor: colors.accent, opacity: 1 },
  emptyBar: { backgroundColor: colors.divider, opacity: 1 },

  steps: { gap: spacing.md },
  step: { flexDirection: 'row', gap: spacing.md },
  stepMarker: {
    alignItems: 'center',
    backgroundColor: colors.primaryContainer,
    borderRadius: radii.round,
    justifyContent: 'center',
  },
  currentStepMarker: { backgroundColor: colors.accent },
  stepTexts: { flex: 1 },
  guideAction: { marginTop: spacing.xs },

  shortcuts: { flexDirection: 'row', gap: spacing.sm },
  shortcut: { alignItems: 'center', flex: 1, paddingVertical: spacing.lg },
  shortcutTitle: { marginTop: spacing.sm },
}));
