import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  header: { gap: spacing.md, marginBottom: spacing.lg },
  filters: { columnGap: spacing.sm, flexDirection: 'row', flexWrap: 'wrap' },
  footer: { gap: spacing.sm, marginTop: spacing.lg },
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
  },
  identity: { flexGrow: 1, flexShrink: 1 },
  actions: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingEnd: spacing.md,
    paddingVertical: spacing.sm,
  },
  link: { paddingEnd: spacing.xs },
});
