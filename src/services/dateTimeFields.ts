import type { CalendarDate } from '../domain/time/calendarDate';

export interface DateFieldProps {
  accessibilityLabel: string;
  value: CalendarDate;
  onChange: (value: CalendarDate) => void;
}

/** `value` is the minute of the day, 0 to 1439. */
export interface TimeFieldProps {
  accessibilityLabel: string;
  value: number;
  onChange: (value: number) => void;
}
