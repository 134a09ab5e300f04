import type { Place } from '../records/records';
import type { CalendarDate } from '../time/calendarDate';
import type { Moment } from '../time/localTime';
import type { SkipReason } from './csv/rowTimes';

export interface ClockSpan {
  start: Moment;
  end: Moment;
}

export interface ImportRow {
  lineNumber: number;
  date: CalendarDate;
  /** `null` for a row without clock times. */
  startMinuteOfDay: number | null;
  durationMinutes: number;
  /** The date's midnight for a row without clock times. */
  start: Moment;
  end: Moment;
  /** The clock times that the file states. Unlike `start` and `end`, a deducted break keeps them. */
  clockSpan: ClockSpan | null;
  /** Each text is empty where the row has none. */
  categoryName: string;
  note: string;
  className: string;
  place: Place | null;
  /** The minutes in the row's break column, whether or not they were deducted. */
  breakMinutes: number;
  /** Whether Afterbell's own export states that the row counted as 0. */
  isUncounted: boolean;
}

export interface SkippedRow {
  lineNumber: number;
  reason: SkipReason;
}
