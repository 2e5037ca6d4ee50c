import { StyleSheet } from 'react-native';

import { palettes, radii, sizes, spacing } from '../../theme';

const SHUTTER_SIZE = 80;

export const styles = StyleSheet.create({
  cameraFrame: {
    alignSelf: 'center',
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  overlay: {
    flex: 1,
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: spacing.sm,
  },
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'space-between',
  },
  // Reserves the size of an IconButton, so that the middle element stays centered without one.
  side: { height: sizes.touchTarget, width: sizes.touchTarget },
  countdown: { flexShrink: 1 },
  notices: { flexGrow: 1, gap: spacing.md, justifyContent: 'flex-end' },
  controls: {
    backgroundColor: palettes.walk.mediaScrim,
    gap: spacing.md,
    marginBottom: -spacing.lg,
    marginHorizontal: -spacing.lg,
    padding: spacing.lg,
  },
  shutter: {
    alignItems: 'center',
    borderColor: palettes.walk.onMedia,
    borderRadius: radii.round,
    borderWidth: spacing.xs,
    height: SHUTTER_SIZE,
    justifyContent: 'center',
    width: SHUTTER_SIZE,
  },
  startMark: {
    backgroundColor: palettes.walk.accent,
    borderRadius: radii.round,
    height: SHUTTER_SIZE - spacing.lg,
    width: SHUTTER_SIZE - spacing.lg,
  },
  stopMark: {
    backgroundColor: palettes.walk.accent,
    borderRadius: spacing.sm,
    height: spacing.xxl,
    width: spacing.xxl,
  },
});
