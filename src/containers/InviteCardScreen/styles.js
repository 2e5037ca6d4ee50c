import { StyleSheet } from 'react-native';

import { palettes, radii, sizes, spacing } from '../../theme';

// The proportions of a 4 × 6 inch print.
export const CARD_WIDTH = 356;
export const CARD_HEIGHT = 534;

const colors = palettes.light;

export const styles = StyleSheet.create({
  previewFrame: { alignItems: 'center', justifyContent: 'center' },
  preview: { borderRadius: radii.card, overflow: 'hidden' },
  card: {
    backgroundColor: colors.surface,
    height: CARD_HEIGHT,
    width: CARD_WIDTH,
  },
  // Long names take their height from the scene first, then from the QR code.
  scene: { flex: 1 },
  heading: { paddingHorizontal: spacing.xl, paddingTop: spacing.sm },
  qrCode: { flexShrink: 1, height: 192 },
  steps: {
    backgroundColor: colors.primaryContainer,
    gap: spacing.sm,
    marginTop: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
  },
  step: { flexDirection: 'row', gap: spacing.md },
  stepNumber: {
    alignItems: 'center',
    backgroundColor: colors.primary,
    borderRadius: radii.round,
    height: sizes.largeIcon,
    justifyContent: 'center',
    width: sizes.largeIcon,
  },
  stepText: { flex: 1 },
});
