import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Text } from 'react-native-svg';
import type { ChartFrame, ChartSize } from '../../charts/chartFrame';
import { formatGridLabel, formatTimeLabel } from '../../locales/chartLabels';
import { useLocale } from '../../locales/LocaleProvider';
import { useTheme } from '../../theme/ThemeProvider';
import { fontFamily } from '../../theme/tokens';

interface ChartCanvasProps {
  frame: ChartFrame;
  size: ChartSize;
  /** The SVG shapes of the data. */
  children: ReactNode;
}

/** Draws the axes. It ignores touches, so that a parent receives them in chart coordinates. */
export function ChartCanvas({ frame, size, children }: ChartCanvasProps) {
  const { colors } = useTheme();
  const locale = useLocale();
  const { plot } = frame;
  const labelProps = {
    fill: colors.secondaryText,
    fontFamily: fontFamily.regular,
    fontSize: size.fontSize,
  };
  return (
    <View aria-hidden style={styles.canvas}>
      <Svg width="100%" height={size.height} viewBox={`0 0 ${size.width} ${size.height}`}>
        {frame.gridLines.map((line) => (
          <G key={line.hours}>
            <Line
              x1={plot.x}
              x2={plot.x + plot.width}
              y1={line.y}
              y2={line.y}
              stroke={line.hours === 0 ? colors.muted : colors.separator}
            />
            <Text x={line.labelX} y={line.labelY} textAnchor="end" {...labelProps}>
              {formatGridLabel(line)}
            </Text>
          </G>
        ))}
        {frame.timeLabels.map((label) => (
          <Text key={label.date} x={label.x} y={label.y} textAnchor="middle" {...labelProps}>
            {formatTimeLabel(label, locale)}
          </Text>
        ))}
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // Out of the layout, so that the parent can shrink again after the chart has grown.
  canvas: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
