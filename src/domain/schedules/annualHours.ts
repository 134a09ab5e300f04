import type { AnnualCalculation } from '../records/records';
import { MAX_ANNUAL_MINUTES } from '../records/recordSchemas';
import {
  type AnnualHours,
  DAYS_PER_SCHOOL_WEEK,
  getModelWeeklyMinutes,
  type WorkTerms,
} from './workSchedule';

/** Returns the annual hours of a contract with weekly hours and leave, rounded to the minute. */
export function calculateAnnualMinutes(calculation: AnnualCalculation): number {
  const { weeklyMinutes, weekdayCount, publicHolidayCount, leaveDayCount } = calculation;
  const workdayCount = weekdayCount - publicHolidayCount - leaveDayCount;
  return Math.round((weeklyMinutes * workdayCount) / DAYS_PER_SCHOOL_WEEK);
}

/**
 * Returns the annual hours of `source` for `terms`, in proportion to their weekly hours. `source`
 * has annual hours, and weekly hours above 0.
 */
export function transferAnnualHours(source: WorkTerms, terms: WorkTerms): AnnualHours {
  const weeklyMinutes = getModelWeeklyMinutes(terms);
  const annualCalculation = source.annualCalculation && {
    ...source.annualCalculation,
    weeklyMinutes,
  };
  const ratio = weeklyMinutes / getModelWeeklyMinutes(source);
  const annualMinutes = annualCalculation
    ? calculateAnnualMinutes(annualCalculation)
    : Math.min(Math.round((source.annualMinutes ?? 0) * ratio), MAX_ANNUAL_MINUTES);
  return { annualMinutes, schoolDayCount: source.schoolDayCount, annualCalculation };
}
