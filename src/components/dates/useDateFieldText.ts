import type { CalendarDate } from '../../domain/time/calendarDate';
import { useTodayDate } from '../../hooks/useClock';
import { useLocale } from '../../locales/LocaleProvider';

/** Returns the weekday and date, or for another year the date and year. All three would not fit. */
export function useDateFieldText(date: CalendarDate): string {
  const { formatDate } = useLocale();
  const isCurrentYear = useTodayDate().slice(0, 4) === date.slice(0, 4);
  return formatDate(date, isCurrentYear ? 'short' : 'medium');
}
