import { StyleSheet } from 'react-native';

import { fontFamilies, radii } from '../../theme';

export const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    borderRadius: radii.round,
    justifyContent: 'center',
    overflow: 'hidden',
  },
  initials: { fontFamily: fontFamilies.bold },
});
