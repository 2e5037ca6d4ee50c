import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  // Cancels the list's padding, so that the chips scroll to the edges of the screen.
  chipScroller: { marginBottom: -spacing.xs, marginHorizontal: -spacing.lg },
  chips: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  moreStories: { paddingEnd: spacing.lg },
});
