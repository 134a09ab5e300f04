import type { CalendarDate } from '../calendarDate';
import { getSegmentMinutes } from '../countedTime';
import type { TimeEntry } from '../records';
import type { DayReport, Report } from '../report';

/** Whether a timer set the entry's times, in the app or on a widget, a watch or by voice. */
export function isTimed(entry: TimeEntry): boolean {
  return entry.source !== 'manual';
}

export function sumTimedMinutes({ segments }: Report): number {
  return segments
    .filter(({ entry }) => isTimed(entry))
    .reduce((sum, segment) => sum + getSegmentMinutes(segment), 0);
}

/**
 * Returns the planned time behind `balanceToDateMinutes`: that of the dates before today, as much
 * of today's as is recorded, and all that is credited.
 */
export function sumPlannedToDateMinutes(
  days: readonly DayReport[],
  todayDate: CalendarDate,
): number {
  return days.reduce((sum, { date, plan, recordedMinutes }) => {
    const todayMinutes = date === todayDate ? Math.min(plan.dueMinutes, recordedMinutes) : 0;
    return sum + plan.creditedMinutes + (date < todayDate ? plan.dueMinutes : todayMinutes);
  }, 0);
}

/** Returns the time entered for tracked dates after today, which `balanceToDateMinutes` omits. */
export function sumFutureMinutes(days: readonly DayReport[], todayDate: CalendarDate): number {
  return days
    .filter(({ date, plan }) => date > todayDate && plan.isTracked)
    .reduce((sum, day) => sum + day.recordedMinutes, 0);
}
