import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  // Cancels the rows' padding, so that their icons align with the title.
  actions: { marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
});
