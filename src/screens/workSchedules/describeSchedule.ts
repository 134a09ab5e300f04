import type { WorkSchedule } from '../../domain/records/records';
import { getAnnualTargetMinutes, getWorkdays } from '../../domain/schedules/workSchedule';
import type { CalendarDate } from '../../domain/time/calendarDate';
import { formatDuration } from '../../domain/time/duration';
import type { Locale } from '../../locales/locale';

/** Returns the model with its lessons and annual hours, such as "Teaching load · 20 of 25 lessons". */
export function describeModel(schedule: WorkSchedule, { t, formatNumber }: Locale): string {
  const parts = [t(`workTerms.models.${schedule.model}`)];
  if (schedule.model === 'teachingLoad') {
    const lessons = formatNumber(schedule.lessonsPerWeek);
    const fullLoad = formatNumber(schedule.fullLoadLessons);
    parts.push(t('settings.schedules.load', { lessons, fullLoad }));
  }
  const annualMinutes = getAnnualTargetMinutes(schedule);
  if (annualMinutes && schedule.schoolDayCount) {
    const days = formatNumber(schedule.schoolDayCount);
    parts.push(t('workTerms.annualSummary', { duration: formatDuration(annualMinutes), days }));
  }
  return parts.join(' · ');
}

export function describeWorkdays(schedule: WorkSchedule, { formatWeekday }: Locale): string {
  return getWorkdays(schedule)
    .map((weekday) => formatWeekday(weekday, 'weekdayShort'))
    .join(', ');
}

export function describeValidity(
  { fromDate, toDate }: { fromDate: CalendarDate; toDate: CalendarDate | null },
  todayDate: CalendarDate,
  { t, formatDate, formatDateRange }: Locale,
): string {
  if (toDate) return formatDateRange({ fromDate, toDate });
  const date = formatDate(fromDate, 'medium');
  return t(fromDate > todayDate ? 'settings.schedules.from' : 'settings.schedules.since', { date });
}
