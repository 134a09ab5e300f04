import type { Segment } from '../counting/countedTime';
import { MINUTES_PER_DAY } from '../time/calendarDate';

const DEFAULT_START_MINUTE = 8 * 60;
const DEFAULT_DURATION_MINUTES = 60;
const LAST_START_MINUTE = MINUTES_PER_DAY - 1 - DEFAULT_DURATION_MINUTES;

/**
 * Returns the times that Add time defaults to: today, the free time up to now or up to the
 * running timer; on another date, the hour after the last entry.
 */
export function suggestEntryTimes(
  daySegments: readonly Segment[],
  nowMinuteOfDay: number | null,
): { startMinuteOfDay: number; endMinuteOfDay: number } {
  const endedSegments = daySegments.filter(({ entry }) => entry.end !== null);
  const lastEnd = endedSegments.at(-1)?.endMinuteOfDay;

  if (nowMinuteOfDay !== null) {
    const runningStart = daySegments.find(({ entry }) => entry.end === null)?.startMinuteOfDay;
    const endMinuteOfDay = runningStart ?? nowMinuteOfDay - (nowMinuteOfDay % 5);
    const startMinuteOfDay = Math.max(endMinuteOfDay - DEFAULT_DURATION_MINUTES, lastEnd ?? 0);
    if (startMinuteOfDay < endMinuteOfDay) return { startMinuteOfDay, endMinuteOfDay };
  }
  const startMinuteOfDay = Math.min(lastEnd ?? DEFAULT_START_MINUTE, LAST_START_MINUTE);
  return { startMinuteOfDay, endMinuteOfDay: startMinuteOfDay + DEFAULT_DURATION_MINUTES };
}
