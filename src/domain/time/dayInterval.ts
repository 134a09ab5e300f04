import { sumBy } from '../counting/sum';

/** Minutes after midnight. The end is exclusive. */
export interface DayInterval {
  startMinuteOfDay: number;
  endMinuteOfDay: number;
}

export function getIntervalMinutes(interval: DayInterval): number {
  return interval.endMinuteOfDay - interval.startMinuteOfDay;
}

export function sumIntervalMinutes(intervals: readonly DayInterval[]): number {
  return sumBy(intervals, getIntervalMinutes);
}
