import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  list: { flex: 1 },
  heading: { marginBottom: spacing.lg },
});
