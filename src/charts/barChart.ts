import type { Report, WeekReport } from '../domain/counting/report';
import { sumBy } from '../domain/counting/sum';
import { type DateRange, getDayRange } from '../domain/time/calendarDate';
import { buildChartFrame, type ChartFrame, type ChartSize, type Rectangle } from './chartFrame';

export type ChartPeriod = Pick<WeekReport, 'range' | 'actualMinutes' | 'plannedMinutes'>;

/** One day or week, or the weekly average of `weeksPerColumn` consecutive weeks. */
export interface BarColumn extends ChartPeriod {
  /** The column's share of the plot. */
  bounds: Rectangle;
  /** Draw it first: in a narrow column it is behind `actualBar`. */
  plannedBar: Rectangle;
  actualBar: Rectangle;
}

export interface BarChart extends ChartFrame {
  columns: BarColumn[];
  weeksPerColumn: number;
  /** Whether the two bars are side by side. Otherwise the planned bars form one stepped band. */
  isPaired: boolean;
}

const GROUP_SIZES = [1, 2, 4, 13];
const MAX_GROUP_SIZE = 26;
/** A school year overlaps at most 54 weeks. It is never grouped. */
const MIN_COLUMN_LIMIT = 54;
const MIN_COLUMN_WIDTH = 6;
const MIN_PAIRED_COLUMN_WIDTH = 18;
const MAX_PAIR_WIDTH = 96;
/** Without it, antialiasing draws a seam between two planned bars of the band. */
const BAND_OVERLAP = 0.5;

export function hasDailyBars({ days }: Report): boolean {
  return days.length <= 7;
}

/** Returns the report's weeks, or its days if it covers at most one week. */
export function listChartPeriods(report: Report): ChartPeriod[] {
  if (!hasDailyBars(report)) return report.weeks;
  return report.days.map(({ date, recordedMinutes, plan }) => ({
    range: getDayRange(date),
    actualMinutes: recordedMinutes + plan.creditedMinutes,
    plannedMinutes: plan.baseMinutes - plan.excusedMinutes,
  }));
}

function groupWeeks(weeks: readonly ChartPeriod[], groupSize: number): ChartPeriod[] {
  return weeks.flatMap((firstWeek, index) => {
    if (index % groupSize !== 0) return [];
    const group = weeks.slice(index, index + groupSize);
    const getAverage = (key: 'actualMinutes' | 'plannedMinutes') =>
      Math.round(sumBy(group, (week) => week[key]) / group.length);
    const { toDate } = (group[group.length - 1] ?? firstWeek).range;
    const range: DateRange = { fromDate: firstWeek.range.fromDate, toDate };
    return {
      range,
      actualMinutes: getAverage('actualMinutes'),
      plannedMinutes: getAverage('plannedMinutes'),
    };
  });
}

/** Lays out actual against planned hours per period. Screen and PDF both draw the result. */
export function buildBarChart(periods: readonly ChartPeriod[], size: ChartSize): BarChart {
  const columnLimit = Math.max(size.width / MIN_COLUMN_WIDTH, MIN_COLUMN_LIMIT);
  const weeksPerColumn =
    GROUP_SIZES.find((groupSize) => periods.length / groupSize <= columnLimit) ?? MAX_GROUP_SIZE;
  const groups = groupWeeks(periods, weeksPerColumn);
  const frame = buildChartFrame(
    groups.map((group) => group.range),
    groups.flatMap((group) => [group.actualMinutes, group.plannedMinutes]),
    size,
  );
  const { plot, getY } = frame;
  const columnWidth = plot.width / groups.length;
  const isPaired = columnWidth >= MIN_PAIRED_COLUMN_WIDTH;
  const pairWidth = Math.min(columnWidth * 0.7, MAX_PAIR_WIDTH);

  function createBar(minutes: number, x: number, width: number): Rectangle {
    return { x, y: getY(minutes), width, height: getY(0) - getY(minutes) };
  }

  const columns = groups.map((group, index): BarColumn => {
    const x = plot.x + index * columnWidth;
    const pairX = x + (columnWidth - pairWidth) / 2;
    return {
      ...group,
      bounds: { ...plot, x, width: columnWidth },
      actualBar: isPaired
        ? createBar(group.actualMinutes, pairX, pairWidth * 0.56)
        : createBar(group.actualMinutes, x + columnWidth * 0.2, columnWidth * 0.6),
      plannedBar: isPaired
        ? createBar(group.plannedMinutes, pairX + pairWidth * 0.62, pairWidth * 0.38)
        : createBar(group.plannedMinutes, x, columnWidth + BAND_OVERLAP),
    };
  });
  return { ...frame, columns, weeksPerColumn, isPaired };
}
