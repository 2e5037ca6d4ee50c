import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../theme';

export const styles = StyleSheet.create({
  searchField: { marginBottom: spacing.lg },
  thumbnail: {
    borderRadius: spacing.md,
    height: sizes.avatar,
    width: sizes.avatar,
  },
});
