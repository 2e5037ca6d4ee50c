import { radii, spacing, textPresets } from '../../theme';
import { createStylesHook } from '../../utils/createStylesHook';

const DAY_DIAMETER = 34;

export const useStyles = createStylesHook((colors) => ({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    borderRadius: radii.field,
    borderWidth: 1,
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  selectedTile: {
    backgroundColor: colors.primary,
    borderColor: colors.primary,
  },
  tileIcon: { height: textPresets.title.lineHeight, justifyContent: 'center' },
  sliderCard: { gap: 0, marginTop: -spacing.sm, paddingVertical: spacing.md },
  planSummary: { flexShrink: 1, paddingVertical: spacing.md },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
    rowGap: spacing.sm,
  },
  // One seventh, rounded down so that seven cells always fit one row.
  cell: { alignItems: 'center', width: '14.28%' },
  day: {
    alignItems: 'center',
    borderRadius: DAY_DIAMETER / 2,
    height: DAY_DIAMETER,
    justifyContent: 'center',
    width: DAY_DIAMETER,
  },
  plannedDay: { backgroundColor: colors.accent },
}));
