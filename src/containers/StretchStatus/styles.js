import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';

const MIN_BAR_WIDTH = 48;

export const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  content: {
    alignItems: 'center',
    columnGap: spacing.md,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  bar: { flexBasis: MIN_BAR_WIDTH, flexGrow: 1 },
  detail: {
    alignItems: 'center',
    flexDirection: 'row',
    flexShrink: 1,
    gap: spacing.xs,
  },
  text: { flexShrink: 1 },
});
