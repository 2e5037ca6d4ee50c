import { avatarColors, colorPairs, palettes } from '../theme';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_NON_TEXT_CONTRAST = 3;

const TEXT_BACKGROUNDS = {
  text: [
    'background',
    'surface',
    'primaryContainer',
    'accentContainer',
    'errorContainer',
  ],
  textMuted: ['background', 'surface', 'primaryContainer', 'accentContainer'],
  link: ['background', 'surface', 'primaryContainer'],
  error: ['background', 'surface'],
  onPrimary: ['primary'],
  onError: ['error'],
  onInverseSurface: ['inverseSurface'],
};

const NON_TEXT_BACKGROUNDS = {
  primary: ['background', 'surface'],
  outline: ['background', 'surface'],
};

function listPairs(backgroundsByForeground) {
  return Object.entries(backgroundsByForeground).flatMap(
    ([foreground, backgrounds]) =>
      backgrounds.map((background) => ({ foreground, background })),
  );
}

/** WCAG relative luminance. A translucent scrim is composited over white, its worst case. */
function computeLuminance(hexColor) {
  const channels = hexColor
    .match(/\w\w/g)
    .map((hexByte) => parseInt(hexByte, 16) / 255);
  const alpha = channels[3] ?? 1;
  const [red, green, blue] = channels
    .map((channel) => channel * alpha + 1 - alpha)
    .map((channel) =>
      channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...hexColors) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(palettes))('the %s palette', (tone, colors) => {
  it('has the same keys as the light palette', () => {
    expect(Object.keys(colors).sort()).toEqual(
      Object.keys(palettes.light).sort(),
    );
  });

  it.each([...listPairs(TEXT_BACKGROUNDS), ...Object.values(colorPairs)])(
    'passes AA for $foreground text on $background',
    ({ foreground, background }) => {
      const contrast = computeContrast(colors[foreground], colors[background]);

      expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  it.each(listPairs(NON_TEXT_BACKGROUNDS))(
    'passes AA for $foreground controls on $background',
    ({ foreground, background }) => {
      const contrast = computeContrast(colors[foreground], colors[background]);

      expect(contrast).toBeGreaterThanOrEqual(MIN_NON_TEXT_CONTRAST);
    },
  );
});

it('passes AA for accent text on the walk background', () => {
  const contrast = computeContrast(
    palettes.walk.accent,
    palettes.walk.background,
  );

  expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

it.each(avatarColors)('passes AA for initials on %s', (avatarColor) => {
  const contrast = computeContrast(palettes.light.onAccent, avatarColor);

  expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
