import type { EntryImport, TimeEntry, WorkSchedule } from '../records/records';
import { listEffectiveSchedules } from '../schedules/workSchedule';
import type { CalendarDate } from '../time/calendarDate';

export interface ImportListItem {
  record: EntryImport;
  entryCount: number;
  /** The notes that it appended to other entries. */
  noteCount: number;
}

/**
 * Returns the imports that have entries or notes, newest first. If two devices imported one file, all its
 * entries belong to the later import, so the file is listed once.
 */
export function listImports(
  imports: readonly EntryImport[],
  entries: readonly TimeEntry[],
): ImportListItem[] {
  const itemsById = new Map(
    imports.map((record) => [record.id, { record, entryCount: 0, noteCount: 0 }]),
  );
  function increment(importId: string, key: 'entryCount' | 'noteCount'): void {
    const item = itemsById.get(importId);
    if (item) item[key] += 1;
  }
  for (const { importId, addedNotes, deleted } of entries) {
    if (deleted) continue;
    if (importId) increment(importId, 'entryCount');
    addedNotes?.forEach((added) => increment(added.importId, 'noteCount'));
  }
  return [...itemsById.values()]
    .filter(({ entryCount, noteCount }) => entryCount + noteCount > 0)
    .sort((left, right) => right.record.createdAt - left.record.createdAt);
}

/**
 * Returns the tracking start that undoing the import restores. Returns `null` if the import did
 * not move it, or if the user has since moved it or added a schedule that restoring would delete.
 */
export function findRestoredTrackingStart(
  { trackingStartDate, previousTrackingStartDate }: EntryImport,
  workSchedules: readonly WorkSchedule[],
): CalendarDate | null {
  const [first, second] = listEffectiveSchedules(workSchedules);
  if (!previousTrackingStartDate || first?.validFromDate !== trackingStartDate) return null;
  return second && second.validFromDate <= previousTrackingStartDate
    ? null
    : previousTrackingStartDate;
}
