import type { DayReport, Report } from '../counting/report';
import { sumBy } from '../counting/sum';
import { isTimed } from '../entries/timeEntry';
import type { CalendarDate } from '../time/calendarDate';
import { sumIntervalMinutes } from '../time/dayInterval';

export function sumTimedMinutes({ segments }: Report): number {
  return sumIntervalMinutes(segments.filter(({ entry }) => isTimed(entry)));
}

/**
 * Returns the planned time used in `balanceToDateMinutes`: that of the dates before today, as much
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
  const futureDays = days.filter(({ date, plan }) => date > todayDate && plan.isTracked);
  return sumBy(futureDays, (day) => day.recordedMinutes);
}
