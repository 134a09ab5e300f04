import { useMemo, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { Rect } from 'react-native-svg';
import { type BarColumn, buildBarChart, type ChartPeriod } from '../../charts/barChart';
import type { Rectangle } from '../../charts/chartFrame';
import { type CalendarDate, isInRange } from '../../domain/time/calendarDate';
import { useTodayDate } from '../../hooks/useClock';
import { useLocale } from '../../locales/LocaleProvider';
import { mixColors, withAlpha } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing, tintAlpha } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { ChartCanvas } from './ChartCanvas';
import { ColumnValues, type ColumnValuesProps } from './ColumnValues';
import { ColorDot, ReportCard } from './ReportCard';
import { useChartSize } from './useChartSize';

const MAX_CORNER_RADIUS = 5;
const PLANNED_BAR_ALPHA = 0.5;

function getCornerRadius({ width }: Rectangle): number {
  return Math.min(MAX_CORNER_RADIUS, width / 3);
}

function LegendItem({ color, label }: { color: string; label: string }) {
  return (
    <View style={styles.legendItem}>
      <ColorDot color={color} />
      <AppText variant="footnote" tone="secondaryText">
        {label}
      </AppText>
    </View>
  );
}

interface BarChartCardProps extends Pick<ColumnValuesProps, 'formatValues'> {
  title: string;
  /** The chart's text equivalent. */
  description: string;
  periods: readonly ChartPeriod[];
  actualLabel: string;
  plannedLabel: string;
  /** Of the actual bars. Defaults to the accent. */
  color?: string;
  footnote?: string;
}

export function BarChartCard({ periods, ...props }: BarChartCardProps) {
  const { colors } = useTheme();
  const { t } = useLocale();
  const todayDate = useTodayDate();
  const { size, viewProps } = useChartSize();
  const chart = useMemo(() => buildBarChart(periods, size), [periods, size]);
  const { columns, isPaired, weeksPerColumn } = chart;
  const color = props.color ?? colors.accent;
  const plannedColor = mixColors(colors.surface, colors.muted, PLANNED_BAR_ALPHA);

  const [selectedDate, setSelectedDate] = useState<CalendarDate>(todayDate);
  const findColumn = (date: CalendarDate) => columns.find(({ range }) => isInRange(date, range));
  const selectedColumn = findColumn(selectedDate) ?? findColumn(todayDate) ?? columns[0];
  if (!selectedColumn) return null;
  const selectedIndex = columns.indexOf(selectedColumn);

  function selectColumn(column: BarColumn): void {
    setSelectedDate(column.range.fromDate);
  }

  function selectTappedColumn({ nativeEvent: { locationX } }: GestureResponderEvent): void {
    const column = columns.find(({ bounds }) => locationX <= bounds.x + bounds.width);
    if (column) selectColumn(column);
  }

  return (
    <ReportCard
      title={props.title}
      accessory={
        <View style={styles.legend}>
          <LegendItem color={color} label={props.actualLabel} />
          <LegendItem color={plannedColor} label={props.plannedLabel} />
        </View>
      }
      footnote={
        weeksPerColumn > 1 ? t('reports.chart.averaged', { count: weeksPerColumn }) : props.footnote
      }
    >
      <View
        accessible
        role="img"
        aria-label={props.description}
        {...viewProps}
        onStartShouldSetResponder={() => true}
        onResponderRelease={selectTappedColumn}
      >
        <ChartCanvas frame={chart} size={size}>
          {columns.map(({ range, plannedBar }) => (
            <Rect
              key={range.fromDate}
              {...plannedBar}
              rx={isPaired ? getCornerRadius(plannedBar) : 0}
              fill={plannedColor}
            />
          ))}
          {columns.length > 1 && (
            <Rect
              {...selectedColumn.bounds}
              rx={getCornerRadius(selectedColumn.bounds)}
              fill={withAlpha(color, tintAlpha.label)}
            />
          )}
          {columns.map(({ range, actualBar }, index) => (
            <Rect
              key={range.fromDate}
              {...actualBar}
              rx={getCornerRadius(actualBar)}
              fill={!isPaired && index === selectedIndex ? colors.text : color}
            />
          ))}
        </ChartCanvas>
      </View>
      <ColumnValues
        column={selectedColumn}
        isAverage={weeksPerColumn > 1}
        formatValues={props.formatValues}
        previousColumn={columns[selectedIndex - 1]}
        nextColumn={columns[selectedIndex + 1]}
        onSelect={selectColumn}
      />
    </ReportCard>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, maxWidth: '100%' },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
