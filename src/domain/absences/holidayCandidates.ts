import { type Absence, omitDeleted } from '../records/records';
import { type DateRange, getDayDifference } from '../time/calendarDate';
import { type AbsenceDraft, countPeriodDates, overlapsRange, type Period } from './absence';
import type { EventClockTimes } from './calendars/eventTimes';

/** A stored period of the same name that is further away is another holiday. */
const MAX_MOVE_DAY_COUNT = 21;

/** An absence that a calendar file or the public holiday data proposes. */
export interface HolidaySuggestion {
  /** Unique in its list, and equal for a period that is listed in two school years. */
  key: string;
  draft: AbsenceDraft;
  isSelected: boolean;
  times?: EventClockTimes;
}

/** A suggestion after its comparison with the stored absences. */
export interface HolidayCandidate extends HolidaySuggestion {
  isAdded: boolean;
  /** The stored version of this holiday, if its dates or its type differ. */
  outdatedAbsence?: Absence;
  /** Adds the draft as another absence, and leaves `outdatedAbsence` unchanged. */
  keepsOutdated?: boolean;
}

/** Is 0 for adjacent periods, and negative by the number of dates between them. */
function countSharedDates(left: Period, right: Period): number {
  const startDate = left.startDate > right.startDate ? left.startDate : right.startDate;
  const endDate = left.endDate < right.endDate ? left.endDate : right.endDate;
  return countPeriodDates({ startDate, endDate });
}

function getDistance(left: Period, right: Period): number {
  return (
    Math.abs(getDayDifference(left.startDate, right.startDate)) +
    Math.abs(getDayDifference(left.endDate, right.endDate))
  );
}

function coversDraft(absence: Absence, draft: AbsenceDraft): boolean {
  return (
    draft.startDate <= draft.endDate &&
    absence.type === draft.type &&
    absence.startDate <= draft.startDate &&
    absence.endDate >= draft.endDate &&
    (draft.halfDay || !absence.halfDay)
  );
}

/** Pairs suggestions and absences of the same name one to one, the closest dates first. */
function matchByName(suggestions: readonly HolidaySuggestion[], absences: readonly Absence[]) {
  const pairs = absences
    .filter(({ type, note }) => type !== 'sick' && note !== '')
    .flatMap((absence) =>
      suggestions
        .filter(({ draft }) => draft.note === absence.note)
        .filter(({ draft }) => countSharedDates(draft, absence) >= -MAX_MOVE_DAY_COUNT)
        .map(({ key, draft }) => ({ key, absence, distance: getDistance(draft, absence) })),
    )
    .sort((left, right) => left.distance - right.distance);
  const absencesByKey = new Map<string, Absence>();
  const matchedIds = new Set<string>();
  for (const { key, absence } of pairs) {
    if (absencesByKey.has(key) || matchedIds.has(absence.id)) continue;
    absencesByKey.set(key, absence);
    matchedIds.add(absence.id);
  }
  return absencesByKey;
}

/** Leave was set by the user, and a single date elsewhere may be a second day of that name. */
function isLikelyCorrection(draft: AbsenceDraft, absence: Absence): boolean {
  return (
    absence.type !== 'leave' &&
    (countSharedDates(draft, absence) > 0 || countPeriodDates(draft) > 1)
  );
}

function toCandidate(
  suggestion: HolidaySuggestion,
  match: Absence | undefined,
  absences: readonly Absence[],
): HolidayCandidate {
  const { draft } = suggestion;
  const isCovered = absences.some((absence) => coversDraft(absence, draft));
  const isOutdated = match && (match.type !== draft.type || getDistance(match, draft) > 0);
  // A substitute day has the name of a nearby holiday, and may be stored under another.
  if (isOutdated && (!isCovered || countSharedDates(match, draft) > 0)) {
    return {
      ...suggestion,
      draft: { ...draft, halfDay: match.halfDay },
      isAdded: false,
      isSelected: isLikelyCorrection(draft, match),
      outdatedAbsence: match,
    };
  }
  const isAdded = match !== undefined || isCovered;
  return { ...suggestion, isAdded, isSelected: suggestion.isSelected && !isAdded };
}

/** Of periods that mostly overlap, keeps the stored one selected, or else the longest. */
function deselectCopies(candidates: readonly HolidayCandidate[]): HolidayCandidate[] {
  const keptDrafts = candidates
    .filter(({ isAdded, outdatedAbsence }) => isAdded || outdatedAbsence)
    .map(({ draft }) => draft);
  const newCandidates = candidates
    .filter(({ isSelected, outdatedAbsence }) => isSelected && !outdatedAbsence)
    .map(({ key, draft }) => ({ key, draft, dateCount: countPeriodDates(draft) }))
    .sort((left, right) => right.dateCount - left.dateCount);
  const copyKeys = new Set<string>();
  for (const { key, draft, dateCount } of newCandidates) {
    const isCopy = keptDrafts.some(
      (kept) =>
        kept.startDate <= draft.endDate &&
        kept.endDate >= draft.startDate &&
        countSharedDates(kept, draft) > dateCount / 2,
    );
    if (isCopy) copyKeys.add(key);
    else keptDrafts.push(draft);
  }
  return candidates.map((item) => (copyKeys.has(item.key) ? { ...item, isSelected: false } : item));
}

/** Compares the suggestions for `range` with the stored absences: new, added or outdated. */
export function listHolidayCandidates(
  suggestions: readonly HolidaySuggestion[],
  storedAbsences: readonly Absence[],
  range: DateRange,
): HolidayCandidate[] {
  const absences = omitDeleted(storedAbsences).filter((absence) => overlapsRange(absence, range));
  const absencesByKey = matchByName(suggestions, absences);
  return deselectCopies(
    suggestions.map((item) => toCandidate(item, absencesByKey.get(item.key), absences)),
  );
}

/** Omits a new period that the user edited until a stored absence covers it. */
export function listCandidatesToSave(
  candidates: readonly HolidayCandidate[],
  absences: readonly Absence[],
): HolidayCandidate[] {
  return candidates.filter(
    (candidate) =>
      candidate.isSelected &&
      (findReplacedAbsence(candidate) !== undefined ||
        !absences.some((absence) => coversDraft(absence, candidate.draft))),
  );
}

/** Returns the stored absence that saving `candidate` overwrites. */
export function findReplacedAbsence(candidate: HolidayCandidate): Absence | undefined {
  return candidate.keepsOutdated ? undefined : candidate.outdatedAbsence;
}
