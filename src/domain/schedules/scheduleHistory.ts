import type { WorkSchedule } from '../records/records';
import { addDays, type CalendarDate, isInRange, SUPPORTED_DATES } from '../time/calendarDate';
import { findScheduleOn, getBaseMinutesByWeekday, listEffectiveSchedules } from './workSchedule';

// Each `schedules` parameter is a result of `listEffectiveSchedules`: one per date, oldest first.

export function getFirstSchedule(schedules: readonly WorkSchedule[]): WorkSchedule {
  const [first] = schedules;
  if (!first) throw new RangeError('schedules must not be empty after onboarding');
  return first;
}

/** Returns the schedule effective on `date`, or the first one if tracking starts later. */
export function findCurrentSchedule(
  schedules: readonly WorkSchedule[],
  date: CalendarDate,
): WorkSchedule {
  return findScheduleOn(schedules, date) ?? getFirstSchedule(schedules);
}

export function listSchedulesEndingBefore(
  schedules: readonly WorkSchedule[],
  date: CalendarDate,
): WorkSchedule[] {
  return schedules.filter((schedule) => schedule.validFromDate <= date).slice(0, -1);
}

/** Returns the schedules with `date` as the first date with a plan. */
export function moveTrackingStart(
  schedules: readonly WorkSchedule[],
  date: CalendarDate,
): WorkSchedule[] {
  const first = findCurrentSchedule(schedules, date);
  const laterSchedules = schedules.filter((item) => item.validFromDate > first.validFromDate);
  return [{ ...first, validFromDate: date }, ...laterSchedules];
}

/** Returns the schedules with `schedule` as the only one that has its id or starts on its date. */
export function upsertSchedule(
  schedules: readonly WorkSchedule[],
  schedule: WorkSchedule,
): WorkSchedule[] {
  const otherSchedules = schedules.filter(
    ({ id, validFromDate }) => id !== schedule.id && validFromDate !== schedule.validFromDate,
  );
  return listEffectiveSchedules([...otherSchedules, schedule]);
}

/** Returns the schedules without the one that starts on the date of `schedule`. */
export function omitSchedule(
  schedules: readonly WorkSchedule[],
  schedule: WorkSchedule,
): WorkSchedule[] {
  return schedules.filter(({ validFromDate }) => validFromDate !== schedule.validFromDate);
}

/** Returns the first date from which the two lists plan a different week, if there is one. */
export function findFirstPlanChange(
  previousSchedules: readonly WorkSchedule[],
  nextSchedules: readonly WorkSchedule[],
): CalendarDate | null {
  function getPlanKey(schedules: readonly WorkSchedule[], date: CalendarDate) {
    const schedule = findScheduleOn(schedules, date);
    return schedule && getBaseMinutesByWeekday(schedule).join();
  }
  const dates = [...previousSchedules, ...nextSchedules].map((item) => item.validFromDate).sort();
  const isChanged = (date: CalendarDate) =>
    getPlanKey(previousSchedules, date) !== getPlanKey(nextSchedules, date);
  return dates.find(isChanged) ?? null;
}

/** Returns the last date of a schedule that starts on `validFromDate`, or `null` if none follows. */
export function findValidToDate(
  schedules: readonly WorkSchedule[],
  validFromDate: CalendarDate,
): CalendarDate | null {
  const next = schedules.find((schedule) => schedule.validFromDate > validFromDate);
  return next ? addDays(next.validFromDate, -1) : null;
}

export type ValidFromError = 'unsupportedDate' | 'dateTaken';

export interface ValidFromCheck {
  error: ValidFromError | null;
  /** Whether a new schedule replaces one with the same `validFromDate`. */
  isReplacement: boolean;
  /** The new tracking start, or `null` if it is unchanged. */
  trackingStartDate: CalendarDate | null;
  validToDate: CalendarDate | null;
}

/** Returns how saving the schedule with `id` from `validFromDate` would affect the others. */
export function checkValidFromDate(
  schedules: readonly WorkSchedule[],
  { id, validFromDate }: Pick<WorkSchedule, 'id' | 'validFromDate'>,
): ValidFromCheck {
  const otherSchedules = schedules.filter((schedule) => schedule.id !== id);
  const isNew = otherSchedules.length === schedules.length;
  const isDateTaken = otherSchedules.some((schedule) => schedule.validFromDate === validFromDate);
  const otherStartDate = otherSchedules[0]?.validFromDate ?? validFromDate;
  const startDate = validFromDate < otherStartDate ? validFromDate : otherStartDate;

  let error: ValidFromError | null = null;
  if (isDateTaken && !isNew) error = 'dateTaken';
  if (!isInRange(validFromDate, SUPPORTED_DATES)) error = 'unsupportedDate';
  return {
    error,
    isReplacement: isDateTaken && isNew,
    trackingStartDate: startDate === schedules[0]?.validFromDate ? null : startDate,
    validToDate: findValidToDate(otherSchedules, validFromDate),
  };
}
