import type { CalendarDate } from '../time/calendarDate';

/** Returns the `MM-DD` of `date`, or `null` for 29 February, which most years lack. */
export function toSchoolYearStart(date: CalendarDate): string | null {
  const monthDay = date.slice(5);
  return monthDay === '02-29' ? null : monthDay;
}
