import { StyleSheet, View } from 'react-native';
import { withAlpha } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, tintAlpha } from '../../theme/tokens';

interface ProgressBarProps {
  value: number;
  maximum: number;
  /** Defaults to the accent. */
  color?: string;
  height?: number;
}

/** Decorative: the numbers beside it convey the values. */
export function ProgressBar({ value, maximum, color, height = 8 }: ProgressBarProps) {
  const { colors } = useTheme();
  const barColor = color ?? colors.accent;
  const fraction = value > 0 ? Math.min(value / maximum, 1) : 0;
  return (
    <View
      aria-hidden
      style={[styles.track, { height, backgroundColor: withAlpha(barColor, tintAlpha.chip) }]}
    >
      <View style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor: barColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.pill, overflow: 'hidden' },
  bar: { height: '100%', borderRadius: radius.pill },
});
