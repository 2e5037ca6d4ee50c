import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  questionRow: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.lg,
  },
  question: { flex: 1 },
  answer: { gap: spacing.md, padding: spacing.lg, paddingTop: 0 },
});
