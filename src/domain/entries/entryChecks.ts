import type { TimeEntry } from '../records/records';
import { MINUTES_PER_DAY, MS_PER_MINUTE } from '../time/calendarDate';
import { toEpochMinute } from '../time/localTime';
import { FORGOTTEN_TIMER_MS, isTimed } from './timeEntry';

const NIGHT_MINUTE_OF_DAY = 3 * 60;
/** Covers `useNow`, which truncates to the minute, and another device's clock. */
const CLOCK_TOLERANCE_MS = 2 * MS_PER_MINUTE;

/** Returns a number that increases by 1 at each local 03:00. */
function getNightIndex(timestampMs: number, offsetMinutes: number): number {
  const localMinute = toEpochMinute(timestampMs) + offsetMinutes;
  return Math.floor((localMinute - NIGHT_MINUTE_OF_DAY) / MINUTES_PER_DAY);
}

/** Whether a timer ran through 03:00 or for over 12 hours, since its start or its confirmation. */
export function isForgottenTimer(entry: TimeEntry, nowMs: number): boolean {
  // A timer whose start was edited has the source `manual`, and can still be forgotten.
  const isTimer = entry.end === null || isTimed(entry) || typeof entry.timerStartedAt === 'number';
  const fromMs = Math.max(entry.start, entry.confirmedUntil ?? 0);
  const toMs = entry.end ?? nowMs;
  if (!isTimer || toMs <= fromMs) return false;
  const { startOffsetMinutes, endOffsetMinutes } = entry;
  return (
    toMs - fromMs > FORGOTTEN_TIMER_MS ||
    getNightIndex(toMs, endOffsetMinutes ?? startOffsetMinutes) >
      getNightIndex(fromMs, startOffsetMinutes)
  );
}

export function startsInFuture(entry: TimeEntry, nowMs: number): boolean {
  return entry.start >= nowMs + CLOCK_TOLERANCE_MS;
}

/** Whether a part of the entry lies after `nowMs`. Without clock times, its date decides. */
export function isInFuture(entry: TimeEntry, nowMs: number): boolean {
  const lastMs = entry.hasNoClockTimes ? entry.start : (entry.end ?? entry.start);
  return lastMs >= nowMs + CLOCK_TOLERANCE_MS;
}
