import { buildDayPlans, type PlanInput } from '../counting/plannedTime';
import type { Absence } from '../records/records';

/**
 * Returns the absences with the sick days of `range` replaced by leave. A report over the result
 * has the same balance, with the sick credit subtracted from planned time, and no sick days.
 */
export function maskSickDays(input: PlanInput): Absence[] {
  // Works per date: changing `type` would merge half a sick day with half a day of leave.
  const replacements = buildDayPlans(input)
    .filter(({ absenceHalves }) => absenceHalves.includes('sick'))
    .map(({ date, absenceHalves }): Absence => ({
      id: date,
      type: 'leave',
      startDate: date,
      endDate: date,
      halfDay: absenceHalves.length === 1,
      note: '',
      updatedAt: 0,
      deleted: false,
    }));
  return [...input.absences.filter(({ type }) => type !== 'sick'), ...replacements];
}
