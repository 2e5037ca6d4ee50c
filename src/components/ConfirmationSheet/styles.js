import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  message: { marginTop: -spacing.sm },
  buttons: { gap: spacing.md, paddingTop: spacing.sm },
});
