import { StyleSheet } from 'react-native';

import { radii, sizes, spacing, textPresets } from '../../theme';
import { createStylesHook } from '../../utils/createStylesHook';

// iOS misaligns a single-line input that has a lineHeight.
const { lineHeight, ...inputFont } = textPresets.body;

export const useStyles = createStylesHook((colors) => ({
  field: { gap: spacing.sm },
  captionRow: {
    alignItems: 'baseline',
    columnGap: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.xs,
  },
  caption: { flexBasis: '60%', flexGrow: 1 },
  counter: { fontVariant: ['tabular-nums'] },
  inputContainer: {
    backgroundColor: colors.surface,
    borderRadius: radii.field,
    justifyContent: 'center',
  },
  input: {
    ...inputFont,
    color: colors.text,
    minHeight: sizes.button,
    outlineStyle: 'solid',
    outlineWidth: 0,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  inputWithIcon: { paddingLeft: spacing.lg + sizes.icon + spacing.sm },
  multilineInput: {
    lineHeight,
    minHeight: 3 * lineHeight + 2 * spacing.md,
    textAlignVertical: 'top',
  },
  // An overlay, so that the wider focus border does not move the text.
  outline: {
    ...StyleSheet.absoluteFill,
    borderColor: colors.outline,
    borderRadius: radii.field,
    borderWidth: 1,
    pointerEvents: 'none',
  },
  focusedOutline: { borderColor: colors.primary, borderWidth: 2 },
  errorOutline: { borderColor: colors.error },
  icon: { left: spacing.lg, pointerEvents: 'none', position: 'absolute' },
}));
