import { useWindowDimensions } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';

export const MIN_WIDE_WIDTH = 740;
const MIN_WIDE_HEIGHT = 480;
const LARGE_TEXT_SCALE = 1.3;

export interface Layout {
  windowWidth: number;
  /** The user's text size, where 1 is the default. */
  fontScale: number;
  /** A tablet or a desktop window: sidebar, two columns and dialogs. */
  isWide: boolean;
  /** Text is so large that rows stack and grids drop columns. */
  isLargeText: boolean;
  /** Whether `Columns` stand side by side. */
  hasColumns: boolean;
}

export function useLayout(): Layout {
  const { width, height, fontScale: systemFontScale } = useWindowDimensions();
  const fontScale = systemFontScale * useTheme().textScale;
  const isWide = width >= MIN_WIDE_WIDTH && height >= MIN_WIDE_HEIGHT;
  const isLargeText = fontScale >= LARGE_TEXT_SCALE;
  return { windowWidth: width, fontScale, isWide, isLargeText, hasColumns: isWide && !isLargeText };
}
