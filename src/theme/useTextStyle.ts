import type { TextStyle } from 'react-native';
import { createStyles } from './createStyles';
import { useTheme } from './ThemeProvider';
import { type TextVariant, textVariants } from './tokens';

function createTextStyle(variant: (typeof textVariants)[TextVariant], scale = 1): TextStyle {
  const { fontFamily, fontSize, lineHeight } = variant;
  return {
    fontFamily,
    fontSize: fontSize * scale,
    lineHeight: lineHeight * scale,
    letterSpacing: fontSize * (fontSize >= 20 ? -0.02 : -0.01),
  };
}

const UNSCALED_STYLES = createStyles(textVariants, createTextStyle);

/** Returns the props that give a `Text` or `TextInput` the variant's type. */
export function useTextStyle(
  variant: TextVariant,
  maxScale: number = textVariants[variant].maxScale,
): { style: TextStyle; maxFontSizeMultiplier: number } {
  const scale = Math.min(useTheme().textScale, maxScale);
  return {
    maxFontSizeMultiplier: maxScale,
    style: scale === 1 ? UNSCALED_STYLES[variant] : createTextStyle(textVariants[variant], scale),
  };
}
