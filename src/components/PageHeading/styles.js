import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  heading: {
    gap: spacing.xs,
    paddingStart: spacing.xs,
    paddingTop: spacing.xs,
  },
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
  },
  titles: { flexBasis: '55%', flexGrow: 1 },
});
