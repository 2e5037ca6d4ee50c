import { StyleSheet } from 'react-native';

import { radii, spacing } from '../../theme';
import { createStylesHook } from '../../utils/createStylesHook';

const SELECTION_RING_WIDTH = 2;

export const useStyles = createStylesHook((colors) => ({
  field: { gap: spacing.sm },
  picture: {
    aspectRatio: 2,
    borderRadius: radii.card,
    justifyContent: 'flex-end',
    padding: spacing.md,
  },
  letterbox: {
    ...StyleSheet.absoluteFill,
    backgroundColor: colors.primaryContainer,
    pointerEvents: 'none',
  },
  changeBadge: { alignSelf: 'flex-end', marginBottom: 'auto' },
  scenes: { flexDirection: 'row' },
  sceneOption: {
    borderColor: colors.background,
    borderRadius: radii.field,
    borderWidth: SELECTION_RING_WIDTH,
    flex: 1,
    padding: SELECTION_RING_WIDTH,
  },
  selectedSceneOption: { borderColor: colors.primary },
  scene: {
    aspectRatio: 1,
    borderRadius: radii.field - 2 * SELECTION_RING_WIDTH,
  },
  note: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  noteText: { flex: 1 },
}));
