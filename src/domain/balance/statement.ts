import type { Report } from '../counting/report';
import { sumBy } from '../counting/sum';
import { type BalanceAdjustment, omitDeleted } from '../records/records';
import { isInRange } from '../time/calendarDate';

export interface StatementInput {
  report: Pick<Report, 'range' | 'balanceToDateMinutes'>;
  /** The `balanceToDateMinutes` of all dates before `report.range`. */
  earlierBalanceMinutes: number;
  /** Of all dates, in any order. */
  adjustments: readonly BalanceAdjustment[];
}

export interface Statement {
  /** Every balance and adjustment before the period. */
  broughtForwardMinutes: number;
  periodMinutes: number;
  /** Those dated in the period, oldest first. */
  adjustments: BalanceAdjustment[];
  overallMinutes: number;
}

export function sortAdjustments(adjustments: readonly BalanceAdjustment[]): BalanceAdjustment[] {
  return omitDeleted(adjustments).sort((left, right) =>
    left.date + left.id < right.date + right.id ? -1 : 1,
  );
}

function sumAdjustmentMinutes(adjustments: readonly BalanceAdjustment[]): number {
  return sumBy(adjustments, ({ minutes }) => minutes);
}

export function buildStatement(input: StatementInput): Statement {
  const { range, balanceToDateMinutes: periodMinutes } = input.report;
  const allAdjustments = sortAdjustments(input.adjustments);
  const earlierAdjustments = allAdjustments.filter(({ date }) => date < range.fromDate);
  const adjustments = allAdjustments.filter(({ date }) => isInRange(date, range));
  const broughtForwardMinutes =
    input.earlierBalanceMinutes + sumAdjustmentMinutes(earlierAdjustments);
  return {
    broughtForwardMinutes,
    periodMinutes,
    adjustments,
    overallMinutes: broughtForwardMinutes + periodMinutes + sumAdjustmentMinutes(adjustments),
  };
}
