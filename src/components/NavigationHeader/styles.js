import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../theme';

export const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.xs,
    minHeight: sizes.button,
    paddingHorizontal: spacing.xs,
  },
  side: { flexDirection: 'row', minWidth: sizes.touchTarget },
  title: { flex: 1 },
  action: {
    justifyContent: 'flex-end',
    maxWidth: '45%',
    paddingEnd: spacing.md,
  },
});
