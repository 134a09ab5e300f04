import type { EntryImport, TimeEntry, WorkSchedule } from '../records/records';
import { listEffectiveSchedules } from '../schedules/workSchedule';
import type { CalendarDate } from '../time/calendarDate';

export interface ImportListItem {
  record: EntryImport;
  entryCount: number;
}

/**
 * Returns the imports that have entries, newest first. If two devices imported one file, all its
 * entries belong to the later import, so the file is listed once.
 */
export function listImports(
  imports: readonly EntryImport[],
  entries: readonly TimeEntry[],
): ImportListItem[] {
  const countsById = new Map<string, number>();
  for (const { importId, deleted } of entries) {
    if (importId && !deleted) countsById.set(importId, (countsById.get(importId) ?? 0) + 1);
  }
  return imports
    .map((record) => ({ record, entryCount: countsById.get(record.id) ?? 0 }))
    .filter(({ entryCount }) => entryCount > 0)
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
