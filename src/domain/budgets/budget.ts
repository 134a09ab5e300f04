import { toCategoryNameKey } from '../categories/categoryName';
import { sumBy } from '../counting/sum';
import type { Budget, SyncedRecord, WorkSchedule } from '../records/records';
import {
  getAnnualTargetMinutes,
  getWeeklyTargetMinutes,
  listEffectiveSchedules,
} from '../schedules/workSchedule';
import {
  type CalendarDate,
  type DateRange,
  getSchoolYearRange,
  listDates,
} from '../time/calendarDate';

export type BudgetFields = Omit<Budget, keyof SyncedRecord>;

/** The directed time of a full-time teacher in England. */
export const DIRECTED_TIME_MINUTES = 1265 * 60;

/** Returns the `startYear` of the school year that contains `date`. */
export function getStartYear(date: CalendarDate, schoolYearStart: string): number {
  return Number(getSchoolYearRange(date, schoolYearStart).fromDate.slice(0, 4));
}

export function getYearRange(startYear: number, schoolYearStart: string): DateRange {
  return getSchoolYearRange(`${startYear}-${schoolYearStart}`, schoolYearStart);
}

export function isCategoryCounted(
  { categoryIds }: Pick<Budget, 'categoryIds'>,
  categoryId: string,
): boolean {
  return categoryIds?.includes(categoryId) ?? true;
}

/** Budgets with the same key are one decision, entered on two devices. */
export function getBudgetKey(budget: BudgetFields): string {
  const { startYear, name, kind, minutes, percentage, categoryIds } = budget;
  const sortedIds = categoryIds && [...categoryIds].sort();
  return JSON.stringify([startYear, toCategoryNameKey(name), kind, minutes, percentage, sortedIds]);
}

/** Returns the budgets of one school year: limits first, then by name. */
export function listYearBudgets(budgets: readonly Budget[], startYear: number): Budget[] {
  return budgets
    .filter((budget) => budget.startYear === startYear)
    .sort(
      (left, right) => left.kind.localeCompare(right.kind) || left.name.localeCompare(right.name),
    );
}

/**
 * Returns the user's annual hours in `range`, or `null` if no schedule in it has any. Schedules are
 * weighted by their dates. The first one also covers the dates before it.
 */
export function getAnnualMinutes(
  workSchedules: readonly WorkSchedule[],
  range: DateRange,
): number | null {
  const schedules = listEffectiveSchedules(workSchedules);
  const dailyValues = listDates(range).flatMap((date) => {
    const schedule = schedules.filter((item) => item.validFromDate <= date).pop() ?? schedules[0];
    if (!schedule) return [];
    return getWeeklyTargetMinutes(schedule) === 0 ? 0 : (getAnnualTargetMinutes(schedule) ?? []);
  });
  const totalMinutes = sumBy(dailyValues, (minutes) => minutes);
  return totalMinutes === 0 ? null : Math.round(totalMinutes / dailyValues.length);
}

/** Returns `null` for a percentage if `annualMinutes` is `null`. */
export function getBudgetMinutes(
  { minutes, percentage }: Pick<Budget, 'minutes' | 'percentage'>,
  annualMinutes: number | null,
): number | null {
  if (percentage === null) return minutes;
  // A percentage has at most two decimals. Hundredths keep a half minute from rounding down.
  const hundredths = Math.round(percentage * 100);
  return annualMinutes === null ? null : Math.round((annualMinutes * hundredths) / 10_000);
}

/** Returns the last school year before `startYear` that has a budget. */
export function findLastBudgetYear(budgets: readonly Budget[], startYear: number): number | null {
  const earlierYears = budgets.map((budget) => budget.startYear).filter((year) => year < startYear);
  return earlierYears.length === 0 ? null : Math.max(...earlierYears);
}

/** The id is derived, so that two devices make the same copy. */
export function copyBudget(budget: Budget, startYear: number): Budget {
  return { ...budget, id: `${budget.id.replace(/_\d{4}$/, '')}_${startYear}`, startYear };
}
