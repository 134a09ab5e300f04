import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { CARD_SHADOW, radius, spacing } from '../../theme/tokens';
import { TintFill } from './GradientFill';

interface CardProps extends ViewProps {
  /** The color of the faint gradient. Without it the card is plain. */
  tint?: string;
}

export function Card({ tint, style, children, ...viewProps }: CardProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors.surface }, style]} {...viewProps}>
      {tint && <TintFill color={tint} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    gap: spacing.md,
    borderRadius: radius.card,
    borderCurve: 'continuous',
    boxShadow: CARD_SHADOW,
  },
});
