import { StyleSheet } from 'react-native';

import { fontFamilies } from '../theme';

export const TAB_BAR_HEIGHT = 60;

export const styles = StyleSheet.create({
  card: { flex: 1 },
  tabLabel: { fontFamily: fontFamilies.semiBold, fontSize: 13, lineHeight: 17 },
});
