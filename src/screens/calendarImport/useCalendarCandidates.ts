import { useState } from 'react';
import type { AbsenceDraft } from '../../domain/absences/absence';
import type { HolidayPeriod } from '../../domain/absences/calendars/holidayCalendar';
import {
  createCalendarCandidates,
  type HolidayCandidate,
  isAlreadyAdded,
} from '../../domain/absences/holidayCandidates';
import { useStoreState } from '../../hooks/useStoreState';

export type CalendarType = 'holiday' | 'publicHoliday';

export interface CalendarCandidate extends HolidayCandidate {
  /** Refers to the unedited period, so that an edit does not hide the row's controls. */
  isAdded: boolean;
}

/** Applies the user's selection and edits to the file's periods. */
export function useCalendarCandidates(periods: readonly HolidayPeriod[]) {
  const absences = useStoreState((state) => state.absences);
  const [calendarType, setCalendarType] = useState<CalendarType>('holiday');
  const [selectionByKey, setSelectionByKey] = useState<Record<string, boolean>>({});
  const [editsByKey, setEditsByKey] = useState<Record<string, Partial<AbsenceDraft>>>({});

  const candidates = createCalendarCandidates(periods, calendarType).map(
    ({ key, draft, isSelected }): CalendarCandidate => {
      const isAdded = isAlreadyAdded(draft, absences);
      return {
        key,
        isAdded,
        draft: { ...draft, ...editsByKey[key] },
        isSelected: !isAdded && (selectionByKey[key] ?? isSelected),
      };
    },
  );

  function setSelected(keys: readonly string[], isSelected: boolean): void {
    const changes = Object.fromEntries(keys.map((key) => [key, isSelected]));
    setSelectionByKey((current) => ({ ...current, ...changes }));
  }

  function editCandidate(key: string, changes: Partial<AbsenceDraft>): void {
    setEditsByKey((current) => ({ ...current, [key]: { ...current[key], ...changes } }));
    setSelected([key], true);
  }

  return { candidates, editsByKey, calendarType, setCalendarType, setSelected, editCandidate };
}
