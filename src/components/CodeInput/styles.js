import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { createStylesHook } from '../../utils/createStylesHook';

export const useStyles = createStylesHook((colors) => ({
  groups: {
    columnGap: spacing.xl,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: spacing.sm,
  },
  group: { flexDirection: 'row', flexGrow: 1, flexShrink: 1, gap: 6 },
  cell: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderRadius: spacing.md,
    borderWidth: 1,
    flex: 1,
    justifyContent: 'center',
  },
  errorCell: {
    backgroundColor: colors.errorContainer,
    borderColor: colors.error,
    borderWidth: 2,
  },
  activeCell: { borderColor: colors.primary, borderWidth: 2 },
  input: {
    ...StyleSheet.absoluteFill,
    color: 'transparent',
    // The text takes almost no width, so a tap on any cell puts the caret at its end.
    fontSize: 1,
    // iOS excludes a view from hit testing at an opacity of 0.01 or less.
    opacity: 0.015,
  },
}));
