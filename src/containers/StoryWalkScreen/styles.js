import { StyleSheet } from 'react-native';

import { palettes, spacing } from '../../theme';

export const styles = StyleSheet.create({
  note: { gap: spacing.md },
  confirmation: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    backgroundColor: palettes.walk.background,
    justifyContent: 'center',
  },
});
