import type { TextStyle } from 'react-native';
import { useTheme } from './ThemeProvider';
import { type TextVariant, textVariants } from './tokens';

/** Returns the props that give a `Text` or `TextInput` the variant's type. */
export function useTextStyle(
  variant: TextVariant,
  maxScale: number = textVariants[variant].maxScale,
): { style: TextStyle; maxFontSizeMultiplier: number } {
  const { colors, textScale } = useTheme();
  const { fontFamily, fontSize, lineHeight } = textVariants[variant];
  const scale = Math.min(textScale, maxScale);
  return {
    maxFontSizeMultiplier: maxScale,
    style: {
      color: colors.text,
      fontFamily,
      fontSize: fontSize * scale,
      lineHeight: lineHeight * scale,
      letterSpacing: fontSize * (fontSize >= 20 ? -0.02 : -0.01),
    },
  };
}
