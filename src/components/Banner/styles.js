import { StyleSheet } from 'react-native';

import { radii, spacing } from '../../theme';

export const styles = StyleSheet.create({
  banner: {
    borderRadius: radii.field,
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  // Centres the icon on the first line of text.
  icon: { paddingTop: spacing.md + 2 },
  content: { flex: 1, paddingVertical: spacing.md },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'flex-start',
    marginBottom: -spacing.md,
    marginTop: -spacing.xs,
  },
});
