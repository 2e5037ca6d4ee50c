import { fontFamilies, spacing, textPresets } from '../../theme';
import { createStylesHook } from '../../utils/createStylesHook';

export const useStyles = createStylesHook((colors) => ({
  image: { minHeight: 140, padding: spacing.md },
  body: { padding: spacing.lg },
  titleRow: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  title: { flex: 1 },
  sentence: {
    color: colors.text,
    fontFamily: fontFamilies.regular,
    fontSize: textPresets.body.fontSize,
    marginBottom: spacing.sm,
  },
  figure: {
    color: colors.primary,
    fontFamily: fontFamilies.display,
    fontSize: textPresets.display.fontSize,
  },
  schedule: {
    columnGap: spacing.lg,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingTop: spacing.sm,
  },
}));
