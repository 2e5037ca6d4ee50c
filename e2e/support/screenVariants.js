export const PHONE_VIEWPORT = { width: 390, height: 844 };

const light = { colorScheme: 'light', viewport: PHONE_VIEWPORT, fontScale: 1 };

export const SCREEN_VARIANTS = {
  light,
  dark: { ...light, colorScheme: 'dark' },
  narrow: { ...light, viewport: { width: 320, height: 568 } },
  'large-text': { ...light, fontScale: 2 },
};
