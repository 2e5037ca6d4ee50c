import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  profile: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  avatar: { marginBottom: spacing.sm },
  name: { alignSelf: 'stretch' },
  status: { marginVertical: spacing.xs },
});
