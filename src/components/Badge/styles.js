import { StyleSheet } from 'react-native';

import { radii, spacing } from '../../theme';

export const styles = StyleSheet.create({
  // The container follows the parent's alignment, while the pill keeps the width of its label.
  container: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    alignItems: 'center',
    borderRadius: radii.sheet,
    flexDirection: 'row',
    flexShrink: 1,
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  icon: { flexShrink: 0 },
  label: { flexShrink: 1 },
});
