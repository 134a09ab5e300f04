import type { EntrySource, TimeEntry } from '../records/records';
import { type DateRange, MS_PER_DAY, MS_PER_HOUR, MS_PER_SECOND } from '../time/calendarDate';
import { type Moment, toLocalTime } from '../time/localTime';

/** A longer entry counts as 0 until it is corrected. */
export const MAX_ENTRY_MS = MS_PER_DAY;
/** A timer that runs longer was probably forgotten. */
export const FORGOTTEN_TIMER_MS = 12 * MS_PER_HOUR;

const TIMER_SOURCES = new Set<EntrySource>(['timer', 'widget', 'watch', 'voice']);

export function isRunning(entry: TimeEntry): boolean {
  return entry.end === null && !entry.deleted;
}

/** Whether a timer set the entry's times, in the app or on a widget, a watch or by voice. */
export function isTimed(entry: TimeEntry): boolean {
  return TIMER_SOURCES.has(entry.source);
}

export function getStartMoment(entry: TimeEntry): Moment {
  return { timestampMs: entry.start, offsetMinutes: entry.startOffsetMinutes };
}

export function getEndMoment({ end, endOffsetMinutes }: TimeEntry): Moment | null {
  if (end === null || endOffsetMinutes === null) return null;
  return { timestampMs: end, offsetMinutes: endOffsetMinutes };
}

/** A running entry lasts 0 ms while the clock is set to before its start. */
export function getDurationMs(entry: TimeEntry, nowMs: number): number {
  return Math.max(0, (entry.end ?? nowMs) - entry.start);
}

export function isOverLimit(entry: TimeEntry, nowMs: number): boolean {
  return getDurationMs(entry, nowMs) > MAX_ENTRY_MS;
}

/** Ends the entry at `moment`, or one second after its start if `moment` is not later. */
export function endEntry(entry: TimeEntry, moment: Moment): TimeEntry {
  const end = moment.timestampMs > entry.start ? moment.timestampMs : entry.start + MS_PER_SECOND;
  return { ...entry, end, endOffsetMinutes: moment.offsetMinutes };
}

/** Returns the dates on which the first and the last entry start, or `null` without entries. */
export function findStartDateRange(entries: readonly TimeEntry[]): DateRange | null {
  if (entries.length === 0) return null;
  const first = entries.reduce((left, right) => (right.start < left.start ? right : left));
  const last = entries.reduce((left, right) => (right.start > left.start ? right : left));
  return {
    fromDate: toLocalTime(getStartMoment(first)).date,
    toDate: toLocalTime(getStartMoment(last)).date,
  };
}
