import type { DayReport } from '../counting/report';
import type { CalendarDate } from '../time/calendarDate';

/**
 * Returns the planned time used in `balanceToDateMinutes`: that of the dates before today, as much
 * of today's as has been worked, and all that is credited.
 */
export function sumPlannedToDateMinutes(
  days: readonly DayReport[],
  todayDate: CalendarDate,
): number {
  return days.reduce((sum, { date, plan, elapsedMinutes }) => {
    const todayMinutes = date === todayDate ? Math.min(plan.dueMinutes, elapsedMinutes) : 0;
    return sum + plan.creditedMinutes + (date < todayDate ? plan.dueMinutes : todayMinutes);
  }, 0);
}
