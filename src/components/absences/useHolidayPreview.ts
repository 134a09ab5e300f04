import { useMemo, useState } from 'react';
import type { AbsenceDraft } from '../../domain/absences/absence';
import {
  type HolidayCandidate,
  type HolidaySuggestion,
  listHolidayCandidates,
} from '../../domain/absences/holidayCandidates';
import type { DateRange } from '../../domain/time/calendarDate';
import { useStoreState } from '../../hooks/useStoreState';

export interface CandidateEdit extends Partial<AbsenceDraft> {
  isSelected?: boolean;
  keepsOutdated?: boolean;
}

export interface HolidayPreview {
  /** The candidates of the displayed school year. */
  candidates: HolidayCandidate[];
  /** The selected candidates of the other school years in which the user made an edit. */
  keptCandidates: HolidayCandidate[];
  /** The user changed a type or a date. */
  hasDraftEdits: boolean;
  editCandidates: (keys: readonly string[], edit: CandidateEdit) => void;
  clearEdits: () => void;
}

function applyEdit(candidate: HolidayCandidate, edit?: CandidateEdit): HolidayCandidate {
  if (!edit || candidate.isAdded) return candidate;
  const { isSelected = candidate.isSelected, keepsOutdated, ...draftChanges } = edit;
  return {
    ...candidate,
    isSelected,
    keepsOutdated,
    draft: { ...candidate.draft, ...draftChanges },
  };
}

/** Applies the user's selection and edits. `listSuggestions` must be memoized. */
export function useHolidayPreview(
  range: DateRange,
  listSuggestions: (range: DateRange) => readonly HolidaySuggestion[],
): HolidayPreview {
  const absences = useStoreState((state) => state.absences);
  const [editsByKey, setEditsByKey] = useState<Record<string, CandidateEdit>>({});
  const [editedRanges, setEditedRanges] = useState<readonly DateRange[]>([]);

  const [displayedCandidates = [], ...otherYearCandidates] = useMemo(
    () =>
      [range, ...editedRanges.filter(({ fromDate }) => fromDate !== range.fromDate)].map((year) =>
        listHolidayCandidates(listSuggestions(year), absences, year),
      ),
    [range, editedRanges, listSuggestions, absences],
  );
  const candidates = displayedCandidates.map((item) => applyEdit(item, editsByKey[item.key]));

  // A period that spans two school years is listed in both.
  const otherCandidatesByKey = new Map(otherYearCandidates.flat().map((item) => [item.key, item]));
  for (const { key } of candidates) otherCandidatesByKey.delete(key);
  const keptCandidates = [...otherCandidatesByKey.values()]
    .map((item) => applyEdit(item, editsByKey[item.key]))
    .filter(({ isSelected }) => isSelected);

  function editCandidates(keys: readonly string[], edit: CandidateEdit): void {
    setEditsByKey((current) => ({
      ...current,
      ...Object.fromEntries(keys.map((key) => [key, { ...current[key], ...edit }])),
    }));
    if (editedRanges.some(({ fromDate }) => fromDate === range.fromDate)) return;
    setEditedRanges([...editedRanges, range]);
  }

  function clearEdits(): void {
    setEditsByKey({});
    setEditedRanges([]);
  }

  const hasDraftEdits = Object.values(editsByKey).some((edit) => edit.type ?? edit.startDate);
  return { candidates, keptCandidates, hasDraftEdits, editCandidates, clearEdits };
}
