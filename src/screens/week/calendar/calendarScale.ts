import { type DayInterval, getIntervalMinutes } from '../../../domain/time/dayInterval';

export const POINTS_PER_MINUTE = 56 / 60;
export const BLOCK_RADIUS = 6;

/** Returns the absolute position of `interval` in a day's column. */
export function getIntervalStyle(interval: DayInterval, axis: DayInterval) {
  return {
    position: 'absolute',
    top: (interval.startMinuteOfDay - axis.startMinuteOfDay) * POINTS_PER_MINUTE,
    height: getIntervalMinutes(interval) * POINTS_PER_MINUTE,
  } as const;
}
