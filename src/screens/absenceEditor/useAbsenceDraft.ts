import { useState } from 'react';
import { type AbsenceDraft, toAbsence } from '../../domain/absences/absence';
import { changeAbsencePart, removeDates } from '../../domain/absences/absenceParts';
import { type Absence, markDeleted } from '../../domain/records/records';
import type { CalendarDate } from '../../domain/time/calendarDate';
import { useAppStore } from '../../hooks/useStoreState';

/** Whether the editor changes the pressed date of a period, or the whole period. */
export type EditScope = 'day' | 'period';

/** Holds one draft per scope, and derives the records that saving or deleting would write. */
export function useAbsenceDraft(initialAbsence: Absence, pressedDate: CalendarDate | undefined) {
  const store = useAppStore();
  const [newIds] = useState(() => ({ part: store.createId(), laterDates: store.createId() }));
  const [scope, setScope] = useState<EditScope>(pressedDate ? 'day' : 'period');
  const dayDate = pressedDate ?? initialAbsence.startDate;
  const [drafts, setDrafts] = useState<Record<EditScope, AbsenceDraft>>({
    period: initialAbsence,
    day: { ...initialAbsence, startDate: dayDate, endDate: dayDate, note: '' },
  });
  const draft = drafts[scope];
  const absence = toAbsence(draft, scope === 'day' ? newIds.part : initialAbsence.id);

  function changeDraft(changes: Partial<AbsenceDraft>): void {
    setDrafts((current) => ({ ...current, [scope]: { ...current[scope], ...changes } }));
  }

  /** Requires valid dates. */
  function listSavedRecords(): Absence[] {
    if (scope === 'period') return [absence];
    return changeAbsencePart(initialAbsence, absence, newIds.laterDates);
  }

  function listDeletionRecords(): Absence[] {
    if (scope === 'period') return [markDeleted(initialAbsence)];
    const day = { startDate: dayDate, endDate: dayDate };
    return removeDates(initialAbsence, day, newIds.laterDates);
  }

  return {
    scope,
    setScope,
    drafts,
    draft,
    absence,
    changeDraft,
    listSavedRecords,
    listDeletionRecords,
  };
}
