import {
  addDays,
  type CalendarDate,
  type DateRange,
  MINUTES_PER_DAY,
  MS_PER_MINUTE,
} from '../domain/time/calendarDate';
import { formatMinuteOfDay } from '../domain/time/duration';

/** The examples are British English. */
const DATE_STYLES = {
  /** Thursday 14 January */
  full: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Thu 14 Jan */
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Thu, 14 Jan 2027 */
  shortWithYear: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  /** 14 Jan */
  dayMonth: { day: 'numeric', month: 'short' },
  /** 14 January */
  dayMonthLong: { day: 'numeric', month: 'long' },
  /** 14 Jan 2027 */
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  /** 14/01/2027 */
  numeric: { day: '2-digit', month: '2-digit', year: 'numeric' },
  /** January 2027 */
  monthYear: { month: 'long', year: 'numeric' },
  /** January */
  month: { month: 'long' },
  /** Jan */
  monthShort: { month: 'short' },
  /** Thursday */
  weekday: { weekday: 'long' },
  /** Thu */
  weekdayShort: { weekday: 'short' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

const REFERENCE_MONDAY = '2024-01-01';

export interface Formatters {
  /** The app's language with the device's region, such as `en-GB`. */
  languageTag: string;
  uses24HourClock: boolean;
  formatDate: (date: CalendarDate, style: DateStyle) => string;
  /** Formats as `11 Jan – 17 Jan 2027`, or as one date when both are the same. */
  formatDateRange: (range: DateRange) => string;
  /** `weekday` is 1 for Monday to 7 for Sunday. */
  formatWeekday: (weekday: number, style: 'weekday' | 'weekdayShort') => string;
  formatTime: (minuteOfDay: number) => string;
  formatTimeRange: (startMinuteOfDay: number, endMinuteOfDay: number) => string;
}

export function createFormatters(languageTag: string, uses24hourClock: boolean | null): Formatters {
  // Creating a format is slow on Hermes, so each is created once, on first use.
  const dateFormats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};
  const createFormat = (options: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(languageTag, { ...options, timeZone: 'UTC' });
  const uses24HourClock =
    uses24hourClock ?? !createFormat({ hour: 'numeric' }).resolvedOptions().hour12;
  const twelveHourFormat = uses24HourClock
    ? null
    : createFormat({ hour: 'numeric', minute: '2-digit', hourCycle: 'h12' });

  function formatDate(date: CalendarDate, style: DateStyle): string {
    dateFormats[style] ??= createFormat(DATE_STYLES[style]);
    // A line that ends in an ordinal, such as the German "14.", reads as the end of a sentence.
    return dateFormats[style].format(new Date(date)).replace(/(\d\.) /, '$1\u00a0');
  }

  function formatTime(minuteOfDay: number): string {
    return twelveHourFormat
      ? twelveHourFormat.format(minuteOfDay * MS_PER_MINUTE)
      : formatMinuteOfDay(minuteOfDay % MINUTES_PER_DAY);
  }

  return {
    languageTag,
    uses24HourClock,
    formatDate,
    formatTime,
    formatDateRange({ fromDate, toDate }) {
      if (fromDate === toDate) return formatDate(toDate, 'medium');
      const fromStyle = fromDate.slice(0, 4) === toDate.slice(0, 4) ? 'dayMonth' : 'medium';
      return `${formatDate(fromDate, fromStyle)} – ${formatDate(toDate, 'medium')}`;
    },
    formatWeekday: (weekday, style) => formatDate(addDays(REFERENCE_MONDAY, weekday - 1), style),
    formatTimeRange: (startMinuteOfDay, endMinuteOfDay) =>
      `${formatTime(startMinuteOfDay)}–${formatTime(endMinuteOfDay)}`,
  };
}
