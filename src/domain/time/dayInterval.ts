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

/** Returns the parts of `interval` outside `usedIntervals`, in order, of at least `minMinutes`. */
export function subtractIntervals(
  interval: DayInterval,
  usedIntervals: readonly DayInterval[],
  minMinutes: number,
): DayInterval[] {
  if (getIntervalMinutes(interval) < minMinutes) return [];
  let remainders = [
    { startMinuteOfDay: interval.startMinuteOfDay, endMinuteOfDay: interval.endMinuteOfDay },
  ];
  for (const other of usedIntervals) {
    if (other.endMinuteOfDay <= interval.startMinuteOfDay) continue;
    if (other.startMinuteOfDay >= interval.endMinuteOfDay) continue;
    remainders = remainders
      .flatMap(({ startMinuteOfDay, endMinuteOfDay }) => [
        { startMinuteOfDay, endMinuteOfDay: Math.min(endMinuteOfDay, other.startMinuteOfDay) },
        { startMinuteOfDay: Math.max(startMinuteOfDay, other.endMinuteOfDay), endMinuteOfDay },
      ])
      .filter((remainder) => getIntervalMinutes(remainder) >= minMinutes);
  }
  return remainders;
}
