import { MINUTES_PER_DAY, MS_PER_MINUTE, toEpochDay } from '../time/calendarDate';
import type { Segment } from './countedTime';
import type { Report } from './report';

/**
 * Returns the report's segments, truncated at `nowMs`. An entry without clock times has elapsed as
 * soon as its date has begun.
 */
export function listElapsedSegments(
  { range, segments }: Pick<Report, 'range' | 'segments'>,
  nowMs: number,
): Segment[] {
  const nowMinute =
    Math.floor(nowMs / MS_PER_MINUTE) - toEpochDay(range.fromDate) * MINUTES_PER_DAY;
  return segments.flatMap((segment) => {
    const { entry, dayIndex, startMinuteOfDay, endMinuteOfDay } = segment;
    const nowMinuteOfDay = nowMinute + entry.startOffsetMinutes - dayIndex * MINUTES_PER_DAY;
    if (entry.hasNoClockTimes) return nowMinuteOfDay >= 0 ? segment : [];
    if (endMinuteOfDay <= nowMinuteOfDay) return segment;
    return startMinuteOfDay < nowMinuteOfDay ? { ...segment, endMinuteOfDay: nowMinuteOfDay } : [];
  });
}
