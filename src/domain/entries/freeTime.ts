import { type Segment, selectClockSegments } from '../counting/countedTime';
import { MINUTES_PER_DAY } from '../time/calendarDate';
import type { DayInterval } from '../time/dayInterval';

const DEFAULT_START_MINUTE = 8 * 60;
const DEFAULT_DURATION_MINUTES = 60;
const STEP_MINUTES = 5;
const LAST_START_MINUTE = MINUTES_PER_DAY - 1 - DEFAULT_DURATION_MINUTES;

/** Returns the last hour, or less, of the latest free time that ends by `limitMinuteOfDay`. */
function findLatestFreeTime(
  segments: readonly Segment[],
  limitMinuteOfDay: number,
): DayInterval | null {
  let endMinuteOfDay = limitMinuteOfDay;
  let freeFromMinuteOfDay = 0;
  for (const segment of [...segments].reverse()) {
    if (segment.endMinuteOfDay + STEP_MINUTES <= endMinuteOfDay) {
      freeFromMinuteOfDay = segment.endMinuteOfDay;
      break;
    }
    endMinuteOfDay = Math.min(endMinuteOfDay, segment.startMinuteOfDay);
  }
  if (endMinuteOfDay < STEP_MINUTES) return null;
  const startMinuteOfDay = Math.max(freeFromMinuteOfDay, endMinuteOfDay - DEFAULT_DURATION_MINUTES);
  return { startMinuteOfDay, endMinuteOfDay };
}

/**
 * Returns the times that Add time defaults to: today, the latest free time before now; on another
 * date, the hour after the last entry. A negative start is on the previous date.
 */
export function suggestEntryTimes(
  daySegments: readonly Segment[],
  nowMinuteOfDay: number | null,
): DayInterval {
  const segments = selectClockSegments(daySegments);
  if (nowMinuteOfDay === null) {
    const lastEnd = segments.filter(({ entry }) => entry.end !== null).at(-1)?.endMinuteOfDay;
    const startMinuteOfDay = Math.min(lastEnd ?? DEFAULT_START_MINUTE, LAST_START_MINUTE);
    return { startMinuteOfDay, endMinuteOfDay: startMinuteOfDay + DEFAULT_DURATION_MINUTES };
  }
  const runningStart = segments.find(({ entry }) => entry.end === null)?.startMinuteOfDay;
  const endMinuteOfDay = runningStart ?? nowMinuteOfDay - (nowMinuteOfDay % STEP_MINUTES);
  const lastHour = { startMinuteOfDay: endMinuteOfDay - DEFAULT_DURATION_MINUTES, endMinuteOfDay };
  return findLatestFreeTime(segments, endMinuteOfDay) ?? lastHour;
}
