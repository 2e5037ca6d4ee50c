import { StyleSheet } from 'react-native';

import { sizes } from '../../theme';

export const styles = StyleSheet.create({
  area: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
