import { StyleSheet } from 'react-native';

import { radii } from '../../theme';

export const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    borderRadius: radii.round,
    justifyContent: 'center',
  },
});
