import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  header: { gap: spacing.md, marginBottom: spacing.lg },
  filters: { flexGrow: 0, marginHorizontal: -spacing.lg },
  filterContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
  },
  // With `flexShrink`, Yoga would ignore the basis of the only flexible child, and never wrap.
  identity: { flexGrow: 1, maxWidth: '100%' },
  actions: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingEnd: spacing.md,
    paddingVertical: spacing.xs,
  },
  link: { paddingEnd: spacing.xs },
});
