import { mixColors } from './colors';
import { BRAND_GRADIENT, HUES, ON_BRAND_COLOR, THEME_COLORS } from './palette';
import { tintAlpha } from './tokens';

const MIN_TEXT_CONTRAST = 4.5;

/** The relative luminance of WCAG 2. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const value = parseInt(hex, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(text, background) {
  const luminances = [getLuminance(text) + 0.05, getLuminance(background) + 0.05];
  return Math.max(...luminances) / Math.min(...luminances);
}

function findLowContrastPairs(pairs) {
  return pairs.filter(([text, background]) => getContrast(text, background) < MIN_TEXT_CONTRAST);
}

describe.each(['light', 'dark'])('the %s palette', (scheme) => {
  const colors = THEME_COLORS[scheme];
  const hues = Object.values(HUES).map((hue) => hue[scheme]);
  const tones = [colors.accent, colors.positive, colors.warning, colors.negative];
  const tint = (color, alpha) => mixColors(colors.surface, color, alpha);

  it('has 4.5:1 for every text color on the plain backgrounds', () => {
    const pairs = [colors.text, colors.secondaryText, ...tones].flatMap((text) =>
      [colors.background, colors.surface, colors.fill].map((background) => [text, background]),
    );

    expect(findLowContrastPairs(pairs)).toEqual([]);
  });

  it('has 4.5:1 for secondary text on the strongest part of a tinted card', () => {
    const pairs = hues.map((hue) => [colors.secondaryText, tint(hue, tintAlpha.cardStart)]);

    expect(findLowContrastPairs(pairs)).toEqual([]);
  });

  it('has 4.5:1 for a label on its own tint', () => {
    const pairs = [...tones, ...hues].map((color) => [color, tint(color, tintAlpha.label)]);

    expect(findLowContrastPairs(pairs)).toEqual([]);
  });

  it('has 4.5:1 for the action of a notice', () => {
    const pairs = tones.map((tone) => [tone, tint(tone, tintAlpha.notice)]);

    expect(findLowContrastPairs(pairs)).toEqual([]);
  });

  it('has 4.5:1 for text on a solid color', () => {
    expect(findLowContrastPairs(hues.map((hue) => [colors.onSolid, hue]))).toEqual([]);
  });
});

it('has 4.5:1 for text on the brand gradient', () => {
  expect(findLowContrastPairs(BRAND_GRADIENT.map((color) => [ON_BRAND_COLOR, color]))).toEqual([]);
});
