import { StyleSheet } from 'react-native';

import { palettes } from '../../theme';

export const styles = StyleSheet.create({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    backgroundColor: palettes.flow.background,
    justifyContent: 'center',
  },
});
