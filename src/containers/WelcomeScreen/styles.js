import { StyleSheet } from 'react-native';

import { palettes, providerButtonColors, sizes, spacing } from '../../theme';

const FADE_HEIGHT = 48;

export const styles = StyleSheet.create({
  titles: { paddingTop: spacing.md },
  wordmark: { fontSize: 80, lineHeight: 92 },
  tagline: { fontSize: 20, lineHeight: 26 },
  backdrop: {
    bottom: 0,
    pointerEvents: 'none',
    position: 'absolute',
    top: spacing.md - FADE_HEIGHT,
  },
  backdropFade: { height: FADE_HEIGHT },
  backdropFill: { backgroundColor: palettes.walk.background, flex: 1 },
  providerButton: {
    alignItems: 'center',
    backgroundColor: providerButtonColors.background,
    borderRadius: sizes.button / 2,
    flexDirection: 'row',
    gap: spacing.md,
    justifyContent: 'center',
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  providerLogo: { height: sizes.icon, width: sizes.icon },
  providerLabel: { color: providerButtonColors.label, flexShrink: 1 },
  // The links' touch targets already leave space below their text.
  legal: { marginBottom: -spacing.md, paddingTop: spacing.xs },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: { paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  linkLabel: { textDecorationLine: 'underline' },
});
