import { isEqualToCopy } from '../../domain/entries/entryCopies';
import { getStartMoment } from '../../domain/entries/timeEntry';
import { markDeleted, type TimeEntry } from '../../domain/records/records';
import { getDayRange } from '../../domain/time/calendarDate';
import { toLocalTime } from '../../domain/time/localTime';
import type { AppStore } from '../appStore';
import { listEntriesNear } from '../entryIndex';

export function saveEntry(store: AppStore, entry: TimeEntry): Promise<boolean> {
  return store.saveRecords({ entries: [entry] });
}

function isCopyRecorded(store: AppStore, copy: TimeEntry, sourceId: string): boolean {
  const range = getDayRange(toLocalTime(getStartMoment(copy)).date);
  return listEntriesNear(store.getState().entries, range).some(
    (entry) => entry.id !== sourceId && isEqualToCopy(entry, copy),
  );
}

/** Gives each copy an id, and leaves out those that are recorded already. */
export function saveEntryWithCopies(
  store: AppStore,
  entry: TimeEntry,
  copies: readonly TimeEntry[],
): { addedCopies: TimeEntry[]; isStored: Promise<boolean> } {
  const addedCopies = copies
    .filter((copy) => !isCopyRecorded(store, copy, entry.id))
    .map((copy) => ({ ...copy, id: store.createId() }));
  return { addedCopies, isStored: store.saveRecords({ entries: [entry, ...addedCopies] }) };
}

/** Stores that the timer was not forgotten, up to its end or, while it runs, up to `nowMs`. */
export function confirmTimerLength(
  store: AppStore,
  entry: TimeEntry,
  nowMs: number,
): Promise<boolean> {
  return saveEntry(store, { ...entry, confirmedUntil: entry.end ?? nowMs });
}

export function deleteEntry(store: AppStore, entry: TimeEntry): Promise<boolean> {
  return deleteEntries(store, [entry]);
}

export function deleteEntries(store: AppStore, entries: readonly TimeEntry[]): Promise<boolean> {
  return store.saveRecords({ entries: entries.map(markDeleted) });
}
