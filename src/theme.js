const sharedColors = {
  accent: '#F6B04B',
  onAccent: '#083344',
  // Text and controls over photos and artwork.
  mediaScrim: '#083344CC',
  onMedia: '#FFFFFF',
  backdrop: '#04161EA6',
};

const light = {
  ...sharedColors,
  primary: '#0B6A86',
  onPrimary: '#FFFFFF',
  primaryContainer: '#D9EEF1',
  link: '#0B6A86',
  selection: '#0B6A8699',
  background: '#F2F5F7',
  surface: '#FFFFFF',
  inverseSurface: '#1C2B33',
  onInverseSurface: '#FFFFFF',
  text: '#1C2B33',
  textMuted: '#56666F',
  divider: '#DCE3E8',
  outline: '#7C8E98',
  accentContainer: '#FFF1D6',
  onAccentContainer: '#7A4E00',
  error: '#B93A26',
  onError: '#FFFFFF',
  errorContainer: '#FDEBE7',
};

const dark = {
  ...sharedColors,
  primary: '#6CC7DE',
  onPrimary: '#06222D',
  primaryContainer: '#173947',
  link: '#6CC7DE',
  selection: '#6CC7DE99',
  background: '#0A1920',
  surface: '#122731',
  inverseSurface: '#EAF2F5',
  onInverseSurface: '#083344',
  text: '#EAF2F5',
  textMuted: '#9DB2BC',
  divider: '#22404D',
  outline: '#5F7F8D',
  accentContainer: '#3A2F18',
  onAccentContainer: '#FFD98A',
  error: '#FF9783',
  onError: '#3B0D05',
  errorContainer: '#3D1F1A',
  // The lighter backdrop would give a teal screen the color of a dark sheet.
  backdrop: '#000508C7',
};

const flow = {
  ...dark,
  backdrop: sharedColors.backdrop,
  primary: sharedColors.accent,
  onPrimary: sharedColors.onAccent,
  primaryContainer: '#083344',
  link: '#FFFFFF',
  selection: '#F6B04BB3',
  background: '#0B5A73',
  surface: '#1F677E',
  text: '#FFFFFF',
  textMuted: '#C5E4EB',
  divider: '#3C7B8F',
  outline: '#9DC3CF',
  error: '#FFD9D1',
  errorContainer: '#083344',
};

const walk = {
  ...flow,
  primaryContainer: '#234957',
  background: '#083344',
  surface: '#234957',
  divider: '#395C69',
};

/**
 * Every palette has the same keys. `light` and `dark` follow the system color scheme. `flow`
 * (one-purpose screens) and `walk` (the story walk) are the same in both schemes.
 */
export const palettes = { light, dark, flow, walk };

/** The palette keys of each tinted container and of the content on it. */
export const colorPairs = {
  primary: { foreground: 'primary', background: 'primaryContainer' },
  accent: { foreground: 'onAccentContainer', background: 'accentContainer' },
  highlight: { foreground: 'onAccent', background: 'accent' },
  scrim: { foreground: 'onMedia', background: 'mediaScrim' },
  error: { foreground: 'error', background: 'errorContainer' },
};

export const avatarColors = [
  '#FFD98A',
  '#BFE3D3',
  '#D5D0F2',
  '#FBCDBE',
  '#BFE0F0',
];

/** Apple and Google prescribe these for their sign-in buttons. */
export const providerButtonColors = { background: '#FFFFFF', label: '#000000' };

export const fontFamilies = {
  display: 'AmaticSC_700Bold',
  light: 'SourceSans3_300Light',
  regular: 'SourceSans3_400Regular',
  semiBold: 'SourceSans3_600SemiBold',
  bold: 'SourceSans3_700Bold',
};

const capitals = {
  fontFamily: fontFamilies.bold,
  letterSpacing: 1.1,
  textTransform: 'uppercase',
};

export const textPresets = {
  display: { fontFamily: fontFamilies.display, fontSize: 52, lineHeight: 62 },
  heading: { fontFamily: fontFamilies.light, fontSize: 34, lineHeight: 42 },
  code: { fontFamily: fontFamilies.semiBold, fontSize: 26, lineHeight: 32 },
  story: { fontFamily: fontFamilies.regular, fontSize: 25, lineHeight: 35 },
  title: { fontFamily: fontFamilies.regular, fontSize: 24, lineHeight: 31 },
  subtitle: { fontFamily: fontFamilies.semiBold, fontSize: 20, lineHeight: 26 },
  body: { fontFamily: fontFamilies.regular, fontSize: 17, lineHeight: 24 },
  bodyStrong: {
    fontFamily: fontFamilies.semiBold,
    fontSize: 17,
    lineHeight: 24,
  },
  caption: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 20 },
  captionStrong: {
    fontFamily: fontFamilies.semiBold,
    fontSize: 15,
    lineHeight: 20,
  },
  button: { ...capitals, fontSize: 15, lineHeight: 20 },
  overline: { ...capitals, fontSize: 13, lineHeight: 18 },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { field: 14, card: 18, sheet: 26, round: 999 };

export const sizes = {
  touchTarget: 48,
  button: 52,
  avatar: 44,
  smallIcon: 16,
  icon: 20,
  largeIcon: 24,
  maxContentWidth: 560,
};

/** Fills a phone's width, and is a centered column on a tablet. */
export const contentColumn = {
  alignSelf: 'center',
  maxWidth: sizes.maxContentWidth,
  width: '100%',
};

export const durationsMs = { short: 150, medium: 220, long: 300 };

export const shadows = {
  card: '0 2px 10px #0833441A',
  toast: '0 6px 20px #04161E47',
};
