import { StyleSheet } from 'react-native';

import { radii } from '../../theme';

export const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    alignSelf: 'stretch',
    justifyContent: 'center',
  },
  // Out of the flow, so that its size cannot change the measured frame.
  symbol: {
    borderRadius: radii.field,
    overflow: 'hidden',
    position: 'absolute',
  },
});
