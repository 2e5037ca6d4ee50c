import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../theme';

export const styles = StyleSheet.create({
  host: {
    left: 0,
    padding: spacing.md,
    pointerEvents: 'box-none',
    position: 'absolute',
    right: 0,
  },
  belowHeader: { marginTop: sizes.touchTarget },
});
