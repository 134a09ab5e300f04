import type { CalendarDate } from '../domain/calendarDate';

export function DaySuggestions(_props: { date: CalendarDate }) {
  return null;
}
