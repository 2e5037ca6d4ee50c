import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  qrCode: { marginHorizontal: -spacing.sm },
  code: { fontSize: 44, letterSpacing: 4, lineHeight: 54 },
});
