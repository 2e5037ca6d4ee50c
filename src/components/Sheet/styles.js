import { StyleSheet } from 'react-native';

import { contentColumn, radii, sizes, spacing } from '../../theme';
import { createStylesHook } from '../../utils/createStylesHook';

export const useStyles = createStylesHook((colors) => ({
  fill: { flex: 1 },
  inert: { pointerEvents: 'none' },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  closeArea: { flexGrow: 1, outlineStyle: 'solid', outlineWidth: 0 },
  panel: {
    ...contentColumn,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    flexShrink: 1,
    paddingTop: spacing.xl,
  },
  dragArea: {
    alignItems: 'center',
    height: sizes.touchTarget,
    paddingTop: spacing.sm,
    position: 'absolute',
    top: 0,
    width: '100%',
  },
  handle: {
    backgroundColor: colors.outline,
    borderRadius: radii.round,
    height: 5,
    opacity: 0.5,
    width: 40,
  },
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.sm,
  },
}));
