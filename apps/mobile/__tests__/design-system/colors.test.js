import { COLORS_BY_THEME, TONES } from '../../src/design-system/colors';

const MINIMUM_RATIO_BY_THEME = { light: 4.5, dark: 4.5, highContrast: 7 };

const TEXT_PAIRS = [
  ...['text', 'textMuted', 'primary', 'error'].flatMap((role) => [
    [role, 'background'],
    [role, 'surface'],
  ]),
  ...Object.values(TONES).flatMap(({ foreground, background }) => [
    [foreground, background],
    ['text', background],
  ]),
  ['textMuted', 'primaryContainer'],
  ['onPrimary', 'primary'],
  ['onSelected', 'selected'],
  ['onHero', 'hero'],
  ['onHero', 'heroTrack'],
  ['onHeroMuted', 'hero'],
];

/** WCAG 2 relative luminance of a #RRGGBB colour. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((channel) => Number.parseInt(channel, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(MINIMUM_RATIO_BY_THEME))('the %s theme', (themeName, minimumRatio) => {
  const colors = COLORS_BY_THEME[themeName];

  it.each(TEXT_PAIRS)(
    `has a contrast of ${minimumRatio} for %s on %s`,
    (foreground, background) => {
      expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
        minimumRatio,
      );
    },
  );
});
