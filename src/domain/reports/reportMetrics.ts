import type { DayReport } from '../counting/report';
import type { CalendarDate } from '../time/calendarDate';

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
