import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  titles: { padding: spacing.sm },
  // The scenes share the free height, so that both paths fit a small phone.
  card: { flexGrow: 1 },
  scene: { flexGrow: 1, minHeight: 88 },
  caption: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: spacing.md,
  },
  texts: { flex: 1 },
});
