import type { WorkSchedule } from '../records/records';
import type { CalendarDate } from '../time/calendarDate';
import { listEffectiveSchedules } from './workSchedule';

/** Returns the effective schedules. The first is extended back to `fromDate` if it starts later. */
export function listSchedulesFrom(
  workSchedules: readonly WorkSchedule[],
  fromDate: CalendarDate,
): WorkSchedule[] {
  return listEffectiveSchedules(workSchedules).map((schedule, index) =>
    index === 0 && schedule.validFromDate > fromDate
      ? { ...schedule, validFromDate: fromDate }
      : schedule,
  );
}
