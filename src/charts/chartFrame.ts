import {
  type CalendarDate,
  type DateRange,
  getDayDifference,
  getWeekRange,
} from '../domain/time/calendarDate';

export interface Rectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface ChartSize {
  width: number;
  height: number;
  /** Of the axis labels. It determines the margins and how many labels fit. */
  fontSize: number;
}

export interface GridLine {
  hours: number;
  y: number;
  /** Where the label ends, and its baseline. */
  labelX: number;
  labelY: number;
}

export interface TimeLabel {
  unit: 'day' | 'week' | 'month' | 'year';
  date: CalendarDate;
  /** The label's center, and its baseline. */
  x: number;
  y: number;
}

/** The plot area and the axes of a chart of hours over time. */
export interface ChartFrame {
  plot: Rectangle;
  gridLines: GridLine[];
  timeLabels: TimeLabel[];
  getY: (minutes: number) => number;
}

const HOUR_STEPS = [1, 2, 5, 10, 20, 50, 100, 200, 500, 1000, 2000, 5000];
const MAX_HOUR_STEP = 10_000;
const MAX_GRID_INTERVAL_COUNT = 4;
const MAX_DAYS_WITH_WEEK_LABELS = 14 * 7;
const MAX_DAYS_WITH_MONTH_LABELS = 2 * 366;
/** Text widths as multiples of the font size. */
const CHARACTER_WIDTH = 0.62;
const TIME_LABEL_WIDTH = 3.4;
const DAY_LABEL_WIDTH = 2.4;

/** Returns round hour values that enclose 0 and every value of `minuteValues`. */
function listGridHours(minuteValues: readonly number[]): number[] {
  const minHours = Math.min(0, ...minuteValues) / 60;
  const maxHours = Math.max(minHours < 0 ? 0 : 60, ...minuteValues) / 60;
  const countIntervals = (step: number) => Math.ceil(maxHours / step) - Math.floor(minHours / step);
  const step =
    HOUR_STEPS.find((hours) => countIntervals(hours) <= MAX_GRID_INTERVAL_COUNT) ?? MAX_HOUR_STEP;
  return Array.from(
    { length: countIntervals(step) + 1 },
    (_, index) => (Math.floor(minHours / step) + index) * step,
  );
}

function getLabelUnit(columns: readonly DateRange[]): TimeLabel['unit'] {
  const [first, last] = [columns[0], columns[columns.length - 1]];
  const dayCount = first && last ? getDayDifference(first.fromDate, last.toDate) + 1 : 0;
  if (dayCount <= 7 && dayCount === columns.length) return 'day';
  if (dayCount <= MAX_DAYS_WITH_WEEK_LABELS) return 'week';
  return dayCount <= MAX_DAYS_WITH_MONTH_LABELS ? 'month' : 'year';
}

/** Returns the first date of the `unit` that contains `date`. */
function getUnitStart(unit: TimeLabel['unit'], date: CalendarDate): CalendarDate {
  if (unit === 'day') return date;
  if (unit === 'week') return getWeekRange(date).fromDate;
  return unit === 'month' ? `${date.slice(0, 7)}-01` : `${date.slice(0, 4)}-01-01`;
}

/** Labels the columns in which a unit starts, sampled at a stride at which they fit. */
function listTimeLabels(
  columns: readonly DateRange[],
  plot: Rectangle,
  { height, fontSize }: ChartSize,
): TimeLabel[] {
  const unit = getLabelUnit(columns);
  const columnWidth = plot.width / columns.length;
  const labelWidth = fontSize * (unit === 'day' ? DAY_LABEL_WIDTH : TIME_LABEL_WIDTH);
  const labels = columns.flatMap(({ fromDate, toDate }, index) => {
    const date = getUnitStart(unit, toDate);
    // A clipped first week has no column with its Monday, but is as wide as the other weeks.
    const isClippedWeek = unit === 'week' && index === 0 && columnWidth >= labelWidth;
    const x = plot.x + (index + 0.5) * columnWidth;
    return date >= fromDate || isClippedWeek ? { unit, date, x, y: height - fontSize * 0.3 } : [];
  });
  const stride = Math.ceil((labels.length * labelWidth) / plot.width);
  const maxX = plot.x + plot.width - labelWidth * 0.4;
  return labels.filter((label, index) => index % stride === 0 && label.x <= maxX);
}

/** `columns` are the consecutive periods that share the plot's width equally. */
export function buildChartFrame(
  columns: readonly DateRange[],
  minuteValues: readonly number[],
  size: ChartSize,
): ChartFrame {
  const { width, height, fontSize } = size;
  const gridHours = listGridHours(minuteValues);
  const minMinutes = Math.min(...gridHours) * 60;
  const maxMinutes = Math.max(...gridHours) * 60;
  // Two more characters hold the unit and the gap to the plot.
  const characterCount = Math.max(...gridHours.map((hours) => String(hours).length)) + 2;
  const x = Math.ceil(characterCount * CHARACTER_WIDTH * fontSize);
  const plot = { x, y: fontSize, width: Math.max(width - x, 1), height: height - fontSize * 2.8 };
  const getY = (minutes: number) =>
    plot.y + (plot.height * (maxMinutes - minutes)) / (maxMinutes - minMinutes);

  return {
    plot,
    getY,
    gridLines: gridHours.map((hours) => {
      const y = getY(hours * 60);
      return { hours, y, labelX: x - fontSize / 2, labelY: y + fontSize * 0.35 };
    }),
    timeLabels: listTimeLabels(columns, plot, size),
  };
}
