import { nameNeededCategories } from '../categories/removedCategories';
import { selectNewerVersions, upsertRecords } from './merge';
import { eraseIfDeleted } from './recordRules';
import type { RecordLists, RecordsByType, RecordSet, RecordType, TimeEntry } from './records';
import { createRecordSet } from './recordSet';

/** The stored records of a device. */
export interface MergeTarget {
  lists: RecordLists;
  findRecord<Type extends RecordType>(type: Type, id: string): RecordsByType[Type] | undefined;
  /** Returns the category ids that the entries use once `changedEntries` are stored. */
  listEntryCategoryIds(changedEntries: readonly TimeEntry[]): Iterable<string>;
}

/** The merge of restore and sync. Returns the versions to store. */
export function selectMergedVersions(incoming: RecordSet, target: MergeTarget): RecordSet {
  const winners = createRecordSet((type) => {
    // A category's tombstone can have a name: see `nameNeededCategories`.
    const records =
      type === 'categories'
        ? incoming[type]
        : incoming[type].map((record) => eraseIfDeleted(type, record));
    return selectNewerVersions(records, (id) => target.findRecord(type, id));
  });
  if (incoming.categories.length === 0) return winners;

  const { categories, timetableSlots } = target.lists;
  const namedCategories = nameNeededCategories(
    {
      categories: upsertRecords(categories, winners.categories),
      timetableSlots: upsertRecords(timetableSlots, winners.timetableSlots),
    },
    target.listEntryCategoryIds(winners.entries),
    [...categories, ...incoming.categories],
  );
  return { ...winners, categories: upsertRecords(winners.categories, namedCategories) };
}
