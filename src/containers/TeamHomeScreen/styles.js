import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  shortcut: {
    alignItems: 'center',
    flexGrow: 1,
    gap: spacing.sm,
    minWidth: '31%',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.lg,
  },
});
