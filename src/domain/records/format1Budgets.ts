import * as z from 'zod/mini';
import { DIRECTED_TIME_MINUTES, getStartYear } from '../budgets/budget';
import {
  type CalendarDate,
  fromEpochDay,
  isInRange,
  MS_PER_DAY,
  SUPPORTED_DATES,
} from '../time/calendarDate';
import { type Budget, omitDeleted } from './records';

const syncedFields = { id: z.string(), updatedAt: z.number(), deleted: z.boolean() };

const sourceSchema = z.object({
  workSchedules: z.array(z.object({ ...syncedFields, validFromDate: z.iso.date() })),
  absences: z.array(z.object({ ...syncedFields, type: z.string(), startDate: z.iso.date() })),
  settings: z.array(
    z.object({
      ...syncedFields,
      schoolYearStart: z.string().check(z.regex(/^\d\d-\d\d$/)),
      annualTargetMinutes: z.nullable(z.number()),
      annualCategoryIds: z.nullable(z.array(z.string())),
    }),
  ),
});

/** Returns 1970-01-01 for a timestamp after the supported dates. */
function toUtcDate(timestampMs: number): CalendarDate {
  const isSupported = timestampMs > 0 && timestampMs < Date.parse(SUPPORTED_DATES.toDate);
  return fromEpochDay(isSupported ? Math.floor(timestampMs / MS_PER_DAY) : 0);
}

/**
 * Returns the school years from the first schedule to the last one with a change or with school
 * holidays. Format 1's annual account required a year's school holidays, so it showed no later one.
 */
function listTrackedYears(source: z.infer<typeof sourceSchema>, schoolYearStart: string): number[] {
  const scheduleDates = omitDeleted(source.workSchedules).map((item) => item.validFromDate);
  const holidays = omitDeleted(source.absences).filter(({ type }) => type === 'holiday');
  const changes = [...source.workSchedules, ...source.absences, ...source.settings];
  const toYears = (dates: CalendarDate[]) =>
    dates
      .filter((date) => isInRange(date, SUPPORTED_DATES))
      .map((date) => getStartYear(date, schoolYearStart));
  const firstYear = Math.min(...toYears(scheduleDates));
  const lastYear = Math.max(
    ...toYears(scheduleDates),
    ...toYears(holidays.map(({ startDate }) => startDate)),
    ...toYears(changes.map(({ updatedAt }) => toUtcDate(updatedAt))),
  );
  const yearCount = Math.max(lastYear - firstYear + 1, 0);
  return Array.from({ length: yearCount }, (_, index) => firstYear + index);
}

/**
 * Converts the contract hours of format 1 to a budget in each tracked year. Counted categories
 * without contract hours become 100% of the annual hours. Invalid lists give no budget; the
 * validation of their own type reports them.
 */
export function convertContractHours(lists: unknown): Budget[] {
  const { data: source } = sourceSchema.safeParse(lists);
  const [settings] = omitDeleted(source?.settings ?? []).sort(
    (left, right) => right.updatedAt - left.updatedAt,
  );
  if (!source || !settings) return [];
  const { annualTargetMinutes, annualCategoryIds, schoolYearStart, updatedAt } = settings;
  if (annualTargetMinutes === null && annualCategoryIds === null) return [];

  return listTrackedYears(source, schoolYearStart).map((startYear) => ({
    id: `contract-hours_${startYear}`,
    updatedAt,
    deleted: false,
    startYear,
    name: '',
    kind: annualTargetMinutes === DIRECTED_TIME_MINUTES ? 'limit' : 'target',
    minutes: annualTargetMinutes,
    percentage: annualTargetMinutes === null ? 100 : null,
    categoryIds: annualCategoryIds,
  }));
}
