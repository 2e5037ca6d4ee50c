import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  // Cancels FlowMessage's padding, so that the address follows its last line.
  address: { marginBottom: spacing.sm, marginTop: -spacing.sm },
  // Not the Screen's footer, which the keyboard would lift over the error message.
  buttons: { gap: spacing.md, marginTop: 'auto' },
  hint: { paddingHorizontal: spacing.lg },
  progress: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    justifyContent: 'center',
  },
});
