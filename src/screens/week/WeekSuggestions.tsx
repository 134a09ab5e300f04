import type { DateRange } from '../../domain/calendarDate';

export function WeekSuggestions(_props: { range: DateRange }) {
  return null;
}
