import { Text, type TextProps } from 'react-native';
import type { ThemeColors } from '../theme/palette';
import { useTheme } from '../theme/ThemeProvider';
import type { TextVariant } from '../theme/tokens';
import { useTextStyle } from '../theme/useTextStyle';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: keyof ThemeColors;
  /** Gives all digits one width, so that figures line up and do not jump. */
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
  const { colors } = useTheme();
  const textStyle = useTextStyle(variant, maxFontSizeMultiplier ?? undefined);
  return (
    <Text
      maxFontSizeMultiplier={textStyle.maxFontSizeMultiplier}
      style={[
        textStyle.style,
        { color: colors[tone] },
        isTabular && { fontVariant: ['tabular-nums'] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}
