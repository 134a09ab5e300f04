export type ColorScheme = 'light' | 'dark';

const lightColors = {
  background: '#F2F2F7',
  surface: '#FFFFFF',
  /** Value pills and the tracks of bars, on a surface. */
  fill: '#EFEFF3',
  /** The track of a segmented control and its selected segment. */
  track: '#E3E3E9',
  thumb: '#FFFFFF',
  separator: '#E4E4E9',
  /** Planned bars, empty radio buttons and switches that are off. */
  muted: '#8E8E98',
  text: '#1C1C1E',
  secondaryText: '#62626C',
  /** Text and icons on `accent`, `text` or a category's color. */
  onSolid: '#FFFFFF',
  accent: '#4F46E5',
  positive: '#14783A',
  warning: '#A84A00',
  negative: '#C92A2A',
};

export type ThemeColors = typeof lightColors;

const darkColors: ThemeColors = {
  background: '#000000',
  surface: '#1C1C1E',
  fill: '#2F2F33',
  track: '#1C1C1E',
  thumb: '#48484E',
  separator: '#333337',
  muted: '#6C6C75',
  text: '#FFFFFF',
  secondaryText: '#A1A1AB',
  onSolid: '#141416',
  accent: '#A5A0FF',
  positive: '#4ADE80',
  warning: '#FBBF24',
  negative: '#FF7B72',
};

export const THEME_COLORS: Record<ColorScheme, ThemeColors> = {
  light: lightColors,
  dark: darkColors,
};

export const BRAND_GRADIENT = ['#4F46E5', '#7C3AED'] as const;
export const ON_BRAND_COLOR = '#FFFFFF';
export const SCRIM_COLOR = 'rgba(0, 0, 0, 0.45)';

/** The colors of categories and icon chips. A record stores the light one. */
export const HUES = {
  blue: { light: '#2563EB', dark: '#6EA8FF' },
  teal: { light: '#0E7C86', dark: '#3CCFD9' },
  violet: { light: '#7C3AED', dark: '#B794FF' },
  amber: { light: '#B45309', dark: '#FBB040' },
  pink: { light: '#C2266D', dark: '#FF85B8' },
  green: { light: '#15803D', dark: '#5BD68A' },
  red: { light: '#C92A2A', dark: '#FF7B72' },
  indigo: { light: '#4F46E5', dark: '#A5A0FF' },
  olive: { light: '#5F7300', dark: '#B8D44A' },
  magenta: { light: '#A21CAF', dark: '#EC8BFA' },
  brown: { light: '#7C5235', dark: '#D6AD8C' },
  slate: { light: '#526077', dark: '#A8B5C9' },
} as const;

export type Hue = keyof typeof HUES;

/** Maps a category's stored `colour` to the scheme. A color outside the palette stays as it is. */
export function getCategoryColor(colour: string, scheme: ColorScheme): string {
  const hue = Object.values(HUES).find(({ light }) => light === colour.toUpperCase());
  return hue?.[scheme] ?? colour;
}
