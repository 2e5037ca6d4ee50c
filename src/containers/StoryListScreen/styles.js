import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';

const THUMBNAIL_SIZE = 64;

export const styles = StyleSheet.create({
  thumbnail: {
    borderRadius: spacing.md,
    height: THUMBNAIL_SIZE,
    width: THUMBNAIL_SIZE,
  },
});
