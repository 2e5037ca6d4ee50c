import { StyleSheet } from 'react-native';

import { contentColumn, spacing } from '../../theme';
import { createStylesHook } from '../../utils/createStylesHook';

const overlay = {
  left: 0,
  pointerEvents: 'none',
  position: 'absolute',
  right: 0,
};

export const contentStyle = {
  ...contentColumn,
  flexGrow: 1,
  paddingBottom: spacing.xl,
  paddingHorizontal: spacing.lg,
  paddingTop: spacing.sm,
};

export const useStyles = createStylesHook((colors) => ({
  screen: { backgroundColor: colors.background, flex: 1 },
  background: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  header: contentColumn,
  body: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  content: { ...contentStyle, gap: spacing.lg },
  centered: { justifyContent: 'center' },
  footer: {
    ...contentColumn,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
  opaque: { backgroundColor: colors.background },
  fadeAnchor: { pointerEvents: 'none', zIndex: 1 },
  fade: overlay,
  statusBarBackdrop: { ...overlay, backgroundColor: colors.onAccent, top: 0 },
  cappedFooter: { flexGrow: 0, maxHeight: '35%' },
}));
