import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  stepper: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  slot: { flex: 1 },
});
