import { StyleSheet } from 'react-native';

import { contentColumn, palettes, radii, spacing } from '../../theme';

const MAX_FRAME_SIZE = 264;
const CORNER_SIZE = 52;
const CORNER_WIDTH = 5;
// Exceeds the diagonal of any window.
const DIMMED_AREA_SPREAD = 2000;

export const styles = StyleSheet.create({
  overlay: {
    ...contentColumn,
    flex: 1,
    gap: spacing.lg,
    padding: spacing.lg,
    paddingTop: spacing.sm,
  },
  // Above the frame's shadow.
  controls: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    zIndex: 1,
  },
  frameArea: { alignItems: 'center', flex: 1, justifyContent: 'center' },
  frame: {
    aspectRatio: 1,
    borderRadius: radii.sheet,
    boxShadow: `0 0 0 ${DIMMED_AREA_SPREAD}px ${palettes.walk.backdrop}`,
    height: '100%',
    maxHeight: MAX_FRAME_SIZE,
    maxWidth: MAX_FRAME_SIZE,
  },
  corner: {
    borderColor: palettes.walk.accent,
    borderLeftWidth: CORNER_WIDTH,
    borderTopLeftRadius: radii.sheet,
    borderTopWidth: CORNER_WIDTH,
    height: CORNER_SIZE,
    width: CORNER_SIZE,
  },
  panel: {
    backgroundColor: palettes.walk.mediaScrim,
    borderRadius: radii.sheet,
    flexGrow: 0,
    maxHeight: '55%',
  },
  panelContent: { gap: spacing.lg, padding: spacing.lg },
});
