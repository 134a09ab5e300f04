import { type Absence, ABSENCE_TYPES, markDeleted } from '../records/records';
import { addDays } from '../time/calendarDate';
import { overlapsRange, type Period, toDateRange } from './absence';

/** Returns the changed records. If dates remain on both sides, the later ones get `laterId`. */
export function removeDates(absence: Absence, removed: Period, laterId: string): Absence[] {
  if (!overlapsRange(absence, toDateRange(removed))) return [];
  const [firstPart, secondPart] = [
    { ...absence, endDate: addDays(removed.startDate, -1) },
    { ...absence, startDate: addDays(removed.endDate, 1) },
  ].filter(({ startDate, endDate }) => startDate <= endDate);
  if (!firstPart) return [markDeleted(absence)];
  return secondPart ? [firstPart, { ...secondPart, id: laterId }] : [firstPart];
}

/** Sickness does not cancel a holiday, although the holiday takes precedence in the plan. */
function canOverlay(part: Absence, absence: Absence): boolean {
  if (part.type === absence.type) return false;
  return (
    part.type === 'sick' || ABSENCE_TYPES.indexOf(part.type) < ABSENCE_TYPES.indexOf(absence.type)
  );
}

function isRedundant(part: Absence, absence: Absence): boolean {
  return (
    part.type === absence.type &&
    part.halfDay === absence.halfDay &&
    part.note === '' &&
    part.startDate >= absence.startDate &&
    part.endDate <= absence.endDate
  );
}

/**
 * Returns the records that make `part` apply on its dates and leave the other dates of `absence`
 * unchanged. `absence` is split only where it would otherwise override `part`.
 */
export function changeAbsencePart(absence: Absence, part: Absence, laterId: string): Absence[] {
  if (isRedundant(part, absence)) return [];
  return canOverlay(part, absence) ? [part] : [...removeDates(absence, part, laterId), part];
}
