import { StyleSheet } from 'react-native';

import { listContentStyle } from '../../components/Screen';
import { spacing } from '../../theme';

export const PICTURE_HEIGHT = 172;

export const styles = StyleSheet.create({
  list: { ...listContentStyle, gap: spacing.lg },
  header: { gap: spacing.sm },
  offlineNotice: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
  },
  picture: { height: PICTURE_HEIGHT, padding: spacing.md },
  // Lies over the picture as a sibling of the cover's button, because controls cannot be nested.
  pictureOverlay: {
    alignItems: 'flex-end',
    height: PICTURE_HEIGHT,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
    position: 'absolute',
    width: '100%',
  },
  storyListButton: { padding: spacing.md },
  identity: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  stackedIdentity: { alignItems: 'flex-start', flexDirection: 'column' },
  identityTexts: { flexShrink: 1, maxWidth: '100%' },
  message: { paddingBottom: spacing.md, paddingHorizontal: spacing.lg },
  actions: {
    columnGap: spacing.xl,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
  },
});
