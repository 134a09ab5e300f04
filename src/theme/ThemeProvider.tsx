import { createContext, type ReactNode, use, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import type { Appearance } from '../store/deviceData';
import { type ColorScheme, type Hue, HUES, THEME_COLORS, type ThemeColors } from './palette';

export interface Theme {
  scheme: ColorScheme;
  colors: ThemeColors;
  /** Enlarges text on a platform that does not do so itself. It is 1 on phones. */
  textScale: number;
  getHueColor: (hue: Hue) => string;
}

function createTheme(scheme: ColorScheme, textScale: number): Theme {
  return {
    scheme,
    colors: THEME_COLORS[scheme],
    textScale,
    getHueColor: (hue) => HUES[hue][scheme],
  };
}

const ThemeContext = createContext(createTheme('light', 1));

interface ThemeProviderProps {
  appearance: Appearance;
  textScale: number;
  children: ReactNode;
}

export function ThemeProvider({ appearance, textScale, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const theme = useMemo(() => createTheme(scheme, textScale), [scheme, textScale]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
