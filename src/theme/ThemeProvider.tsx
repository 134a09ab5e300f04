import { createContext, type ReactNode, use, useMemo } from 'react';
import { type TextStyle, useColorScheme, useWindowDimensions } from 'react-native';
import type { Appearance } from '../domain/records/appearance';
import { createStyles } from './createStyles';
import { type ColorScheme, type Hue, HUES, THEME_COLORS, type ThemeColors } from './palette';

/** The window's width minus this is the text width of a card that has a trailing icon. */
const CARD_MARGINS = 100;

const TONE_STYLES = {
  light: createStyles(THEME_COLORS.light, (color) => ({ color })),
  dark: createStyles(THEME_COLORS.dark, (color) => ({ color })),
};

export interface Theme {
  scheme: ColorScheme;
  colors: ThemeColors;
  /** Each of `colors` as a text's style. */
  toneStyles: Record<keyof ThemeColors, TextStyle>;
  /** Enlarges text on a platform that does not do so itself. It is 1 on phones. */
  textScale: number;
  /** The width that an enlarged word may reach. It is `null` while text is not enlarged. */
  maxWordWidth: number | null;
  getHueColor: (hue: Hue) => string;
}

function createTheme(scheme: ColorScheme, textScale: number, maxWordWidth: number | null): Theme {
  return {
    scheme,
    colors: THEME_COLORS[scheme],
    toneStyles: TONE_STYLES[scheme],
    textScale,
    maxWordWidth,
    getHueColor: (hue) => HUES[hue][scheme],
  };
}

const ThemeContext = createContext(createTheme('light', 1, null));

interface ThemeProviderProps {
  appearance: Appearance;
  textScale: number;
  children: ReactNode;
}

export function ThemeProvider({ appearance, textScale, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const { width, fontScale } = useWindowDimensions();
  const maxWordWidth = fontScale * textScale > 1 ? width - CARD_MARGINS : null;
  const theme = useMemo(
    () => createTheme(scheme, textScale, maxWordWidth),
    [scheme, textScale, maxWordWidth],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
