import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row' },
  content: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: 60,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  inlineValue: { maxWidth: '40%', textAlign: 'right' },
  trailing: { maxWidth: '50%', paddingEnd: spacing.lg },
});
