import type { CalendarDate } from '../calendarDate';
import { getSegmentMinutes } from '../countedTime';
import type { TimeEntry } from '../records';
import type { Report } from '../report';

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
export function sumPlannedToDateMinutes(report: Report, todayDate: CalendarDate): number {
  return report.days.reduce((sum, { date, plan, recordedMinutes }) => {
    if (date > todayDate) return sum;
    return sum + (date < todayDate ? plan.dueMinutes : Math.min(plan.dueMinutes, recordedMinutes));
  }, report.creditedMinutes);
}
