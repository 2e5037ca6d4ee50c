import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../theme';

export const styles = StyleSheet.create({
  // The row is a full touch target high for its action; negative margins absorb the excess.
  heading: {
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
  },
  inGap: { marginBottom: -spacing.lg - spacing.xs, marginTop: -spacing.md },
  inList: { marginBottom: -spacing.xs, marginTop: spacing.xs },
  title: { flexShrink: 1, paddingVertical: spacing.md },
});
