import { type Absence, type AbsenceType, MAX_NOTE_LENGTH } from '../records/records';
import { type AbsenceDraft, overlapsRange, toDateRange } from './absence';
import type { HolidayPeriod } from './calendars/holidayCalendar';

/** A calendar with more periods in one year also lists events that are not holidays. */
const MAX_PRESELECTED_PERIOD_COUNT = 20;

/** An absence that a preview offers to add. `key` is unique in its list. */
export interface HolidayCandidate {
  key: string;
  draft: AbsenceDraft;
  isSelected: boolean;
}

export function isMixedCalendar(periodCount: number): boolean {
  return periodCount > MAX_PRESELECTED_PERIOD_COUNT;
}

export function createCalendarCandidates(
  periods: readonly HolidayPeriod[],
  type: AbsenceType,
): HolidayCandidate[] {
  return periods.map(({ name, startDate, endDate }) => ({
    key: `${startDate}/${endDate}/${name}`,
    draft: {
      type,
      startDate,
      endDate,
      halfDay: false,
      note: name.slice(0, MAX_NOTE_LENGTH).trim(),
    },
    isSelected: !isMixedCalendar(periods.length),
  }));
}

function coversDraft(absence: Absence, draft: AbsenceDraft): boolean {
  return (
    absence.type === draft.type &&
    absence.startDate <= draft.startDate &&
    absence.endDate >= draft.endDate &&
    (draft.halfDay || !absence.halfDay)
  );
}

/** The name identifies a period whose type or dates were changed when it was added. */
function isSamePeriod(absence: Absence, draft: AbsenceDraft): boolean {
  return (
    draft.note !== '' && absence.note === draft.note && overlapsRange(absence, toDateRange(draft))
  );
}

export function isAlreadyAdded(draft: AbsenceDraft, absences: readonly Absence[]): boolean {
  return absences.some(
    (absence) => !absence.deleted && (coversDraft(absence, draft) || isSamePeriod(absence, draft)),
  );
}

/** Returns the selected drafts that are not duplicates of `absences`. */
export function listNewDrafts(
  candidates: readonly HolidayCandidate[],
  absences: readonly Absence[],
): AbsenceDraft[] {
  return candidates
    .filter(({ draft, isSelected }) => isSelected && !isAlreadyAdded(draft, absences))
    .map(({ draft }) => draft);
}
