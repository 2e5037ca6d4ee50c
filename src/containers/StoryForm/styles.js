import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  progressCard: { gap: spacing.sm, paddingBottom: spacing.xs },
  progressTexts: {
    alignItems: 'baseline',
    columnGap: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  byteCounter: { fontVariant: ['tabular-nums'] },
});
