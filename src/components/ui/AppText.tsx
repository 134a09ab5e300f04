import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ThemeColors } from '../../theme/palette';
import { useTheme } from '../../theme/ThemeProvider';
import { type TextVariant, textVariants } from '../../theme/tokens';
import { useTextStyle } from '../../theme/useTextStyle';
import { estimateLongestWordWidth } from '../../theme/wordWidth';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: keyof ThemeColors;
  /** Gives all digits one width, so that numbers align and keep their width. */
  isTabular?: boolean;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  tone = 'text',
  isTabular,
  isCentered,
  maxFontSizeMultiplier,
  style,
  ...textProps
}: AppTextProps) {
  const { toneStyles, maxWordWidth } = useTheme();
  let maxScale = maxFontSizeMultiplier ?? textVariants[variant].maxScale;
  // Enlarged text stops growing where its longest word would have to break.
  if (maxWordWidth !== null && typeof textProps.children === 'string') {
    const fittingScale = maxWordWidth / estimateLongestWordWidth(textProps.children, variant);
    maxScale = Math.max(1, Math.min(maxScale, fittingScale));
  }
  const textStyle = useTextStyle(variant, maxScale);
  return (
    <Text
      maxFontSizeMultiplier={textStyle.maxFontSizeMultiplier}
      style={[
        textStyle.style,
        toneStyles[tone],
        isTabular && styles.tabular,
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
