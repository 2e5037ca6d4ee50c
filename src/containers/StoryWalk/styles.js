import { StyleSheet } from 'react-native';

import { contentColumn, radii, spacing } from '../../theme';
import { createStylesHook } from '../../utils/createStylesHook';

const PLAY_BUTTON_SIZE = 72;
const fullWidthOverlay = {
  left: 0,
  pointerEvents: 'none',
  position: 'absolute',
  right: 0,
};

export const useStyles = createStylesHook((colors) => ({
  container: { flex: 1 },

  // Outgrows the text below it, and so takes all of the free height.
  hero: { flexGrow: 1000, overflow: 'hidden' },
  sceneArea: { flexGrow: 1, minHeight: 140 },
  mediaArea: { flexGrow: 1, minHeight: 260, zIndex: 2 },
  headerScrim: { ...fullWidthOverlay, top: 0 },
  topFade: { height: 104 },
  bottomFade: { ...fullWidthOverlay, bottom: -1, height: '30%' },
  croppedMedia: {
    ...fullWidthOverlay,
    maxHeight: '120%',
    minHeight: '100%',
    top: 0,
  },
  // Unlike cropped media, it is drawn over the fades.
  insetMedia: {
    borderRadius: radii.card,
    overflow: 'hidden',
    pointerEvents: 'none',
    position: 'absolute',
    zIndex: 1,
  },
  sceneScrim: {
    ...StyleSheet.absoluteFill,
    backgroundColor: colors.mediaScrim,
  },
  mediaOverlay: {
    alignItems: 'center',
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.lg,
  },
  mediaError: {
    alignItems: 'center',
    backgroundColor: colors.mediaScrim,
    borderRadius: radii.card,
    maxWidth: '100%',
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.lg,
  },
  centerControl: {
    alignItems: 'center',
    backgroundColor: colors.mediaScrim,
    borderRadius: radii.round,
    height: PLAY_BUTTON_SIZE,
    justifyContent: 'center',
    width: PLAY_BUTTON_SIZE,
  },
  pauseButton: { bottom: spacing.lg, left: spacing.lg, position: 'absolute' },
  muteButton: { bottom: spacing.lg, position: 'absolute', right: spacing.lg },

  header: { ...contentColumn, gap: spacing.sm, paddingTop: spacing.md },
  segments: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  segment: {
    backgroundColor: `${colors.onMedia}59`,
    borderRadius: radii.round,
    flex: 1,
    height: spacing.xs,
    overflow: 'hidden',
  },
  segmentFill: { backgroundColor: colors.onMedia, height: '100%' },
  identityRow: {
    alignItems: 'center',
    flexDirection: 'row',
    paddingEnd: spacing.xs,
    paddingStart: spacing.lg,
  },
  names: { flex: 1, paddingEnd: spacing.xs, paddingStart: spacing.md },

  step: { gap: spacing.sm, paddingHorizontal: spacing.sm },
  noteField: { paddingTop: spacing.md },
  buttons: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
  },
  mainButton: { flex: 1 },
}));
