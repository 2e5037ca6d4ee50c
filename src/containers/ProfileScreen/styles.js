import { StyleSheet } from 'react-native';

import { radii, spacing } from '../../theme';

export const styles = StyleSheet.create({
  avatarField: { gap: spacing.sm, paddingTop: spacing.sm },
  avatar: { alignSelf: 'center' },
  preview: { ...StyleSheet.absoluteFill, borderRadius: radii.round },
  photoActions: {
    columnGap: spacing.xl,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
  },
});
