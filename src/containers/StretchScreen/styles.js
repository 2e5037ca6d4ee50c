import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  buttons: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  note: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  noteText: { flex: 1 },
});
