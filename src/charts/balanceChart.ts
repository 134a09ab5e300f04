import { getDayBalanceToDateMinutes, type Report } from '../domain/counting/report';
import { type CalendarDate, getDayRange } from '../domain/time/calendarDate';
import { buildChartFrame, type ChartFrame, type ChartSize } from './chartFrame';

export interface BalanceChart extends ChartFrame {
  linePath: string;
  /** The area between the line and 0. */
  areaPath: string;
  endPoint: { x: number; y: number };
}

/**
 * Returns the balance at the start of the range, which is 0, and at the end of each date up to
 * today. The last value is the report's `balanceToDateMinutes`.
 */
export function listRunningBalances({ days }: Report, todayDate: CalendarDate): number[] {
  let balanceMinutes = 0;
  const balances = [balanceMinutes];
  for (const day of days) {
    if (day.date > todayDate) break;
    balanceMinutes += getDayBalanceToDateMinutes(day, todayDate);
    balances.push(balanceMinutes);
  }
  return balances;
}

/** `balances` comes from `listRunningBalances`. */
export function buildBalanceChart(
  { days }: Report,
  balances: readonly number[],
  size: ChartSize,
): BalanceChart {
  const columns = days.map((day) => getDayRange(day.date));
  const frame = buildChartFrame(columns, balances, size);
  const { plot, getY } = frame;
  const points = balances.map((minutes, index) => ({
    x: plot.x + (plot.width * index) / days.length,
    y: getY(minutes),
  }));
  const linePath = `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
  const endPoint = points[points.length - 1] ?? { x: plot.x, y: getY(0) };
  return { ...frame, linePath, areaPath: `${linePath}V${getY(0)}Z`, endPoint };
}
