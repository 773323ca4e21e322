const FONT_FAMILY_BY_WEIGHT = {
  400: 'Figtree-Regular',
  600: 'Figtree-SemiBold',
  700: 'Figtree-Bold',
  800: 'Figtree-ExtraBold',
};

export const TEXT_VARIANTS = {
  display: { fontSize: 30, lineHeight: 38, weight: '800' },
  title: { fontSize: 22, lineHeight: 28, weight: '700' },
  heading: { fontSize: 20, lineHeight: 26, weight: '700' },
  subheading: { fontSize: 17, lineHeight: 22, weight: '700' },
  reading: { fontSize: 17, lineHeight: 26, weight: '400' },
  body: { fontSize: 16, lineHeight: 22, weight: '400' },
  label: { fontSize: 16, lineHeight: 22, weight: '600' },
  caption: { fontSize: 14, lineHeight: 19, weight: '400' },
  captionStrong: { fontSize: 14, lineHeight: 19, weight: '700' },
  small: { fontSize: 12, lineHeight: 16, weight: '600' },
};

const MAX_SCALED_FONT_SIZE = 32;
const MIN_FONT_SCALE_LIMIT = 1.2;

/**
 * Returns how far the system's text size may enlarge `fontSize`. Body text reaches 200%. Headings,
 * which start large, grow less, so that their words still fit on a line.
 */
export function getMaxFontScale(fontSize) {
  return Math.max(MIN_FONT_SCALE_LIMIT, MAX_SCALED_FONT_SIZE / fontSize);
}

/**
 * Creates the text style of each variant, plus `strong` for bold spans.
 * `usesSystemFont` is for scripts that Figtree lacks: Android's fallback glyphs ignore the weight
 * of a font that is selected by file name.
 */
export function createTypography(usesSystemFont) {
  const getFont = (weight) =>
    usesSystemFont ? { fontWeight: weight } : { fontFamily: FONT_FAMILY_BY_WEIGHT[weight] };
  const variants = Object.entries(TEXT_VARIANTS).map(([name, { weight, ...size }]) => [
    name,
    { ...size, ...getFont(weight) },
  ]);
  return { ...Object.fromEntries(variants), strong: getFont('700') };
}
