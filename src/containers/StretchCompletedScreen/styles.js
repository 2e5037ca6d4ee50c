import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  texts: {
    gap: spacing.md,
    marginTop: -spacing.lg,
    paddingHorizontal: spacing.sm,
  },
});
