import { StyleSheet } from 'react-native';

import { palettes } from '../../theme';

// The negative margins prevent a seam at a fractional pixel boundary.
export const styles = StyleSheet.create({
  topFill: {
    backgroundColor: palettes.flow.background,
    flex: 1,
    marginBottom: -1,
  },
  bottomFill: {
    backgroundColor: palettes.walk.background,
    flex: 2,
    marginTop: -1,
  },
});
