import { isNewerVersion } from '../records/merge';
import { omitDeleted, type SyncedRecord, type WorkSchedule } from '../records/records';
import { type CalendarDate, ISO_WEEKDAYS, MONDAY_TO_FRIDAY } from '../time/calendarDate';

/** A working-time model with its inputs. */
export type WorkTerms = Omit<WorkSchedule, keyof SyncedRecord | 'validFromDate'>;

export type AnnualHours = Pick<WorkTerms, 'annualMinutes' | 'schoolDayCount' | 'annualCalculation'>;

export const NO_ANNUAL_HOURS: AnnualHours = {
  annualMinutes: null,
  schoolDayCount: null,
  annualCalculation: null,
};

/** School days and leave days are counted in a week of this many days, whatever the workdays. */
export const DAYS_PER_SCHOOL_WEEK = 5;

/** Returns the model's weekly hours: the target, or for a teaching load the full-time hours. */
export function getModelWeeklyMinutes(terms: WorkTerms): number {
  return terms.model === 'teachingLoad' ? terms.fullTimeWeeklyMinutes : terms.targetWeeklyMinutes;
}

/** Returns the load's share of `minutes ÷ divisor`, rounded once to the nearest minute. */
function getLoadShareMinutes(terms: WorkTerms, minutes: number, divisor = 1): number {
  if (terms.model !== 'teachingLoad') return Math.round(minutes / divisor);
  // Lessons have at most two decimals. Hundredths keep an exact half minute from rounding down.
  const lessonHundredths = Math.round(terms.lessonsPerWeek * 100);
  const fullLoadHundredths = Math.round(terms.fullLoadLessons * 100);
  return Math.round((minutes * lessonHundredths) / (divisor * fullLoadHundredths));
}

/** Returns the target of a week without absences, rounded to the nearest minute. */
export function getWeeklyTargetMinutes(terms: WorkTerms): number {
  const { annualMinutes, schoolDayCount } = terms;
  return schoolDayCount && annualMinutes !== null
    ? getLoadShareMinutes(terms, annualMinutes * DAYS_PER_SCHOOL_WEEK, schoolDayCount)
    : getLoadShareMinutes(terms, getModelWeeklyMinutes(terms));
}

/** Returns the user's own hours per year, after the load's share, or `null` without annual hours. */
export function getAnnualTargetMinutes(terms: WorkTerms): number | null {
  return terms.annualMinutes === null ? null : getLoadShareMinutes(terms, terms.annualMinutes);
}

export function getWorkdays(terms: WorkTerms): number[] {
  const workdays: readonly number[] = terms.model === 'simple' ? MONDAY_TO_FRIDAY : terms.workdays;
  return ISO_WEEKDAYS.filter((weekday) => workdays.includes(weekday));
}

/** Returns the minutes for Monday to Sunday. The remainder goes to the earliest workdays. */
export function getBaseMinutesByWeekday(terms: WorkTerms): number[] {
  const workdays = getWorkdays(terms);
  const targetMinutes = getWeeklyTargetMinutes(terms);
  const evenMinutes = Math.floor(targetMinutes / workdays.length);
  const remainderMinutes = targetMinutes % workdays.length;
  return ISO_WEEKDAYS.map((weekday) => {
    const workdayIndex = workdays.indexOf(weekday);
    if (workdayIndex === -1) return 0;
    return workdayIndex < remainderMinutes ? evenMinutes + 1 : evenMinutes;
  });
}

/**
 * Returns the effective schedules, oldest first. Where two devices created a schedule for the same
 * date, the newer one applies.
 */
export function listEffectiveSchedules(schedules: readonly WorkSchedule[]): WorkSchedule[] {
  const schedulesByDate = new Map<CalendarDate, WorkSchedule>();
  for (const schedule of omitDeleted(schedules)) {
    const otherSchedule = schedulesByDate.get(schedule.validFromDate);
    if (!otherSchedule || isNewerVersion(schedule, otherSchedule)) {
      schedulesByDate.set(schedule.validFromDate, schedule);
    }
  }
  return [...schedulesByDate.values()].sort((left, right) =>
    left.validFromDate < right.validFromDate ? -1 : 1,
  );
}

/** Returns `undefined` for a date before the first schedule. */
export function findScheduleOn(
  schedules: readonly WorkSchedule[],
  date: CalendarDate,
): WorkSchedule | undefined {
  return listEffectiveSchedules(schedules)
    .filter((schedule) => schedule.validFromDate <= date)
    .pop();
}
