import { getWeeklyTargetMinutes, type WorkTerms } from '../../domain/schedules/workSchedule';
import { formatDuration } from '../../domain/time/duration';
import type { Locale } from '../../locales/locale';

/** Returns "40:00 a week", or with annual hours "47:22 a school week". */
export function describeWeeklyTarget(
  terms: WorkTerms,
  formatMinutes: (minutes: number) => string,
  { t }: Locale,
): string {
  const duration = formatMinutes(getWeeklyTargetMinutes(terms));
  return t(terms.annualMinutes === null ? 'settings.perWeek' : 'workTerms.perSchoolWeek', {
    duration,
  });
}

/** Returns how the annual hours follow from the weekly hours, if they were calculated. */
export function describeAnnualCalculation(
  { annualCalculation, annualMinutes }: WorkTerms,
  { t, formatNumber }: Locale,
): string | undefined {
  if (!annualCalculation || annualMinutes === null) return undefined;
  return t('workTerms.calculation', {
    weekly: formatDuration(annualCalculation.weeklyMinutes),
    weekdays: formatNumber(annualCalculation.weekdayCount),
    publicHolidays: formatNumber(annualCalculation.publicHolidayCount),
    leaveDays: formatNumber(annualCalculation.leaveDayCount),
    annual: formatDuration(annualMinutes),
  });
}
