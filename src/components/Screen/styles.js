import { StyleSheet } from 'react-native';

import { contentColumn, spacing } from '../../theme';
import { createStylesHook } from '../../utils/createStylesHook';

export const contentStyle = {
  ...contentColumn,
  flexGrow: 1,
  padding: spacing.lg,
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
    paddingTop: spacing.md,
  },
  opaque: { backgroundColor: colors.background },
  cappedFooter: { flexGrow: 0, maxHeight: '35%' },
}));
