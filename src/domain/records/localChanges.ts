import { getTimerStartMs } from '../entries/timerSequence';
import { markDeleted, type SyncedRecord, type TimeEntry } from './records';
import type { Redirects } from './redirects';

// Screens edit resolved records. These functions turn such an edit into what is stored.

/** Keeps the stored value of each computed field that the user left unchanged. */
export function toStoredEntry(
  edited: TimeEntry,
  stored: TimeEntry | undefined,
  resolved: TimeEntry | undefined,
): TimeEntry {
  if (!stored || !resolved) return edited;
  const entry = { ...edited };
  if (edited.categoryId === resolved.categoryId) entry.categoryId = stored.categoryId;
  if (edited.className && edited.className === resolved.className) {
    entry.className = stored.className;
    entry.classVersion = stored.classVersion;
  }
  if (edited.start === resolved.start && edited.end === resolved.end) {
    entry.end = stored.end;
    entry.endOffsetMinutes = stored.end === null ? null : edited.endOffsetMinutes;
  }
  const undoneStopAt = stored.end === null ? stored.undoneStopAt : stored.updatedAt;
  if (entry.end === null && undoneStopAt !== undefined) entry.undoneStopAt = undoneStopAt;
  const timerStartedAt = getTimerStartMs(stored);
  const isTimerStartLost = timerStartedAt !== null && timerStartedAt !== getTimerStartMs(entry);
  return isTimerStartLost && edited.timerStartedAt === undefined
    ? { ...entry, timerStartedAt }
    : entry;
}

/**
 * Returns tombstones for the hidden duplicates of `changedRecords`. Without them, a duplicate
 * would appear as soon as the record that stands for it is edited or deleted.
 */
export function replaceDuplicates<Item extends SyncedRecord>(
  changedRecords: readonly Item[],
  storedRecords: readonly Item[],
  redirects: Redirects,
): Item[] {
  const changedIds = new Set(changedRecords.map(({ id }) => id));
  return storedRecords.flatMap((record) => {
    const replacedById = redirects.get(record.id);
    if (!replacedById || !changedIds.has(replacedById)) return [];
    if (record.replacedById || changedIds.has(record.id)) return [];
    return { ...markDeleted(record), replacedById };
  });
}
