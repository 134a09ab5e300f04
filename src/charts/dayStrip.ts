import { MINUTES_PER_DAY } from '../domain/time/calendarDate';
import type { DayInterval } from '../domain/time/dayInterval';

const DEFAULT_START_HOUR = 7;
const DEFAULT_END_HOUR = 19;
const HOURS_PER_DAY = MINUTES_PER_DAY / 60;
/** The axis has five labels, and each is a whole hour. */
const AXIS_SECTION_COUNT = 4;

/** Returns 07:00–19:00, extended to contain `intervals`. */
export function getStripRange(intervals: readonly DayInterval[]): DayInterval {
  const firstHour = Math.min(
    DEFAULT_START_HOUR,
    ...intervals.map((item) => Math.floor(item.startMinuteOfDay / 60)),
  );
  const lastHour = Math.max(
    DEFAULT_END_HOUR,
    ...intervals.map((item) => Math.ceil(item.endMinuteOfDay / 60)),
  );
  const hourCount = Math.ceil((lastHour - firstHour) / AXIS_SECTION_COUNT) * AXIS_SECTION_COUNT;
  const startHour = Math.min(firstHour, HOURS_PER_DAY - hourCount);
  return { startMinuteOfDay: startHour * 60, endMinuteOfDay: (startHour + hourCount) * 60 };
}

/** Returns the position of `minuteOfDay` in `range`, from 0 to 100. */
export function getStripPercentage(minuteOfDay: number, range: DayInterval): number {
  const { startMinuteOfDay, endMinuteOfDay } = range;
  return ((minuteOfDay - startMinuteOfDay) / (endMinuteOfDay - startMinuteOfDay)) * 100;
}
