import { buildDayPlans, type PlanInput } from '../counting/plannedTime';
import { buildReport } from '../counting/report';
import type { Absence } from '../records/records';
import { type AnnualTerms, buildAnnualAccount } from '../reports/annualAccount';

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

/** Returns by how much `maskSickDays` raises the annual target. `input.range` is a school year. */
export function getMaskedTargetIncreaseMinutes(input: PlanInput, settings: AnnualTerms): number {
  function getTargetMinutes(absences: readonly Absence[]): number {
    // The target depends on neither the entries nor the clock.
    const yearInput = { ...input, absences, entries: [], nowMs: 0, todayDate: input.range.toDate };
    const account = buildAnnualAccount({ ...yearInput, settings, report: buildReport(yearInput) });
    return account.hasSchoolHolidays ? account.targetMinutes : 0;
  }
  return getTargetMinutes(maskSickDays(input)) - getTargetMinutes(input.absences);
}
