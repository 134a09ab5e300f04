import { completeNeededTombstones } from '../categories/removedCategories';
import { combineEditWithStop } from '../entries/keptStop';
import { upsertRecords } from './merge';
import { eraseIfDeleted } from './recordRules';
import type { RecordLists, RecordSet, TimeEntry } from './records';
import { createRecordSet } from './recordSet';

/** The stored records of a device. */
export interface MergeTarget {
  lists: RecordLists;
  findEntry(id: string): TimeEntry | undefined;
  /** Returns the versions that win over the stored ones. */
  selectNewer(records: RecordSet): RecordSet;
  /** Returns the category ids that the entries use once `changedEntries` are stored. */
  listEntryCategoryIds(changedEntries: readonly TimeEntry[]): Iterable<string>;
}

/** The merge of restore and sync. Returns the versions to store. */
export function selectMergedVersions(incoming: RecordSet, target: MergeTarget): RecordSet {
  // A category's tombstone can have a name: see `completeNeededTombstones`.
  const erased = createRecordSet((type) =>
    incoming[type].map((record) => eraseIfDeleted(type, record)),
  );
  const entries = erased.entries.map((entry) => {
    const stored = target.findEntry(entry.id);
    return (stored && combineEditWithStop(stored, entry)) ?? entry;
  });
  const winners = target.selectNewer({ ...erased, entries, categories: incoming.categories });
  if (incoming.categories.length === 0) return winners;

  const { categories, timetableSlots } = target.lists;
  const completedTombstones = completeNeededTombstones(
    {
      categories: upsertRecords(categories, winners.categories),
      timetableSlots: upsertRecords(timetableSlots, winners.timetableSlots),
    },
    target.listEntryCategoryIds(winners.entries),
    [...categories, ...incoming.categories],
  );
  return { ...winners, categories: upsertRecords(winners.categories, completedTombstones) };
}
