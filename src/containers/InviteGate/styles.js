import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  skeleton: {
    alignItems: 'center',
    gap: spacing.xxl,
    paddingBottom: spacing.xxl,
  },
});
