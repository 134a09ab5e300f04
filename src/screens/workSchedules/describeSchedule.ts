import type { WorkSchedule } from '../../domain/records/records';
import { getWorkdays } from '../../domain/schedules/workSchedule';
import type { CalendarDate } from '../../domain/time/calendarDate';
import type { Locale } from '../../locales/locale';

/** Returns the model with its lessons, such as "Teaching load · 20 of 25 lessons". */
export function describeModel(schedule: WorkSchedule, { t, formatNumber }: Locale): string {
  const modelName = t(`workTerms.models.${schedule.model}`);
  if (schedule.model !== 'teachingLoad') return modelName;
  const load = t('settings.schedules.load', {
    lessons: formatNumber(schedule.lessonsPerWeek),
    fullLoad: formatNumber(schedule.fullLoadLessons),
  });
  return `${modelName} · ${load}`;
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
