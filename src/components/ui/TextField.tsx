import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radius, spacing, type TextVariant } from '../../theme/tokens';
import { useTextStyle } from '../../theme/useTextStyle';

interface TextFieldProps extends Omit<TextInputProps, 'aria-label'> {
  accessibilityLabel: string;
  variant?: TextVariant;
}

export function TextField({
  accessibilityLabel,
  variant = 'body',
  style,
  ...inputProps
}: TextFieldProps) {
  const { colors, scheme } = useTheme();
  const textStyle = useTextStyle(variant);
  // A line height moves the text of a single-line input off its centre on iOS.
  const lineHeight = inputProps.multiline ? textStyle.style.lineHeight : undefined;
  return (
    <TextInput
      aria-label={accessibilityLabel}
      keyboardAppearance={scheme}
      placeholderTextColor={colors.secondaryText}
      maxFontSizeMultiplier={textStyle.maxFontSizeMultiplier}
      style={[
        { ...textStyle.style, lineHeight },
        styles.field,
        { color: colors.text, backgroundColor: colors.surface },
        style,
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: MIN_TOUCH_SIZE + spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.field,
  },
});
