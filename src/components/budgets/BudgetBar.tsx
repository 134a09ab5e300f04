import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import type { BudgetStatus } from '../../domain/budgets/budgetStatus';
import { isLimitExceeded } from '../../locales/budgetTexts';
import { withAlpha } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, tintAlpha } from '../../theme/tokens';

const HEIGHT = 10;
const STRIPE_OPACITY = 0.35;
/** Longer than the widest card. The bar clips it. */
const STRIPES_LENGTH = 1400;

/** The used time, solid, and the forecast, striped. Decorative: the texts convey the values. */
export function BudgetBar({ status, color }: { status: BudgetStatus; color: string }) {
  const { colors } = useTheme();
  const barColor = isLimitExceeded(status) ? colors.negative : color;
  const { budgetMinutes } = status;
  const getWidth = (minutes: number) =>
    `${budgetMinutes ? Math.min(minutes / budgetMinutes, 1) * 100 : 0}%` as const;
  return (
    <View
      aria-hidden
      style={[styles.track, { backgroundColor: withAlpha(barColor, tintAlpha.chip) }]}
    >
      <View style={[styles.bar, { width: getWidth(status.forecastMinutes) }]}>
        <Svg width={STRIPES_LENGTH} height={HEIGHT} style={StyleSheet.absoluteFill}>
          <Line
            x1={0}
            x2={STRIPES_LENGTH}
            y1={HEIGHT / 2}
            y2={HEIGHT / 2}
            transform="skewX(-45)"
            stroke={barColor}
            strokeOpacity={STRIPE_OPACITY}
            strokeWidth={HEIGHT}
            strokeDasharray="5 5"
          />
        </Svg>
      </View>
      <View
        style={[styles.bar, { width: getWidth(status.usedMinutes), backgroundColor: barColor }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: HEIGHT, borderRadius: radius.pill, overflow: 'hidden' },
  bar: { position: 'absolute', height: HEIGHT, borderRadius: radius.pill, overflow: 'hidden' },
});
