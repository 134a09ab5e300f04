import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { withAlpha } from '../../theme/colors';
import { radius, tintAlpha } from '../../theme/tokens';

interface GradientFillProps {
  colors: readonly [string, string];
  borderRadius: number;
}

/** A diagonal gradient behind its parent's content. */
export function GradientFill({ colors, borderRadius }: GradientFillProps) {
  return (
    <LinearGradient
      colors={colors}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[StyleSheet.absoluteFill, { borderRadius, pointerEvents: 'none' }]}
    />
  );
}

/** The faint gradient of a card. */
export function TintFill({ color }: { color: string }) {
  const colors = [
    withAlpha(color, tintAlpha.cardStart),
    withAlpha(color, tintAlpha.cardEnd),
  ] as const;
  return <GradientFill colors={colors} borderRadius={radius.card} />;
}
