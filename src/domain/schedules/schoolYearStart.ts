import type { CalendarDate, DateRange } from '../time/calendarDate';

/** Returns the `MM-DD` of `date`, or `null` for 29 February, which most years lack. */
export function toSchoolYearStart(date: CalendarDate): string | null {
  const monthDay = date.slice(5);
  return monthDay === '02-29' ? null : monthDay;
}

/** Returns `2026/27`, or `2027` for a school year that is a calendar year. */
export function formatSchoolYear({ fromDate, toDate }: DateRange): string {
  const startYear = fromDate.slice(0, 4);
  return toDate.startsWith(startYear) ? startYear : `${startYear}/${toDate.slice(2, 4)}`;
}
