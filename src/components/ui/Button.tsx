import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { mixColors, withAlpha } from '../../theme/colors';
import type { IconName } from '../../theme/icons';
import { BRAND_GRADIENT, ON_BRAND_COLOR, type ThemeColors } from '../../theme/palette';
import { useTheme } from '../../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radius, spacing, tintAlpha } from '../../theme/tokens';
import { AppText } from './AppText';
import { GradientFill } from './GradientFill';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'onTint' | 'plain' | 'inverse' | 'destructive';

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  variant?: ButtonVariant;
  icon?: IconName;
  isSmall?: boolean;
  isDisabled?: boolean;
  isStepper?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

function getVariantColors(colors: ThemeColors): Record<ButtonVariant, [string, string]> {
  return {
    primary: [ON_BRAND_COLOR, BRAND_GRADIENT[0]],
    secondary: [colors.accent, mixColors(colors.surface, colors.accent, tintAlpha.chip)],
    // The background of `secondary` is the color of a tinted card.
    onTint: [colors.accent, colors.surface],
    plain: [colors.accent, 'transparent'],
    inverse: [colors.onSolid, colors.text],
    destructive: [colors.negative, colors.surface],
  };
}

export function Button({ label, variant = 'primary', icon, isSmall, ...props }: ButtonProps) {
  const [color, backgroundColor] = getVariantColors(useTheme().colors)[variant];
  return (
    <Touchable
      accessibilityLabel={props.accessibilityLabel ?? label}
      aria-busy={props.isBusy}
      isStepper={props.isStepper}
      disabled={props.isDisabled}
      onPress={props.isBusy ? undefined : () => props.onPress()}
      style={[
        styles.button,
        isSmall && styles.small,
        { backgroundColor },
        variant === 'onTint' && { borderWidth: 1, borderColor: withAlpha(color, tintAlpha.block) },
        props.style,
      ]}
    >
      {variant === 'primary' && <GradientFill colors={BRAND_GRADIENT} borderRadius={radius.pill} />}
      {props.isBusy && <ActivityIndicator aria-hidden color={color} />}
      {icon && !props.isBusy && <Icon name={icon} color={color} size={isSmall ? 16 : 18} />}
      <AppText
        variant={isSmall ? 'calloutStrong' : 'headline'}
        isCentered
        style={{ color, flexShrink: 1 }}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: 52,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
  },
  small: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.lg },
});
