import { stampClassVersion } from '../domain/classes/classRenames';
import { replaceDuplicates, toStoredEntry } from '../domain/records/localChanges';
import { selectNewerVersions, stampChange, upsertRecords } from '../domain/records/merge';
import { selectMergedVersions } from '../domain/records/mergeRecordSets';
import { eraseIfDeleted } from '../domain/records/recordRules';
import { LIST_TYPES, type RecordSet, type SyncedRecord } from '../domain/records/records';
import { createRecordSet } from '../domain/records/recordSet';
import { findEntry } from './entryIndex';
import { countEntriesAfter, findRecordIn, type RecordState } from './storedRecords';

/** Returns the versions to store for the user's edits of resolved records. */
export function stampLocalChanges(state: RecordState, edits: RecordSet, nowMs: number): RecordSet {
  const { stored, redirects } = state;
  const changes = {
    ...edits,
    entries: upsertRecords([], edits.entries).map((entry) =>
      toStoredEntry(
        stampClassVersion(entry, state.classRenames),
        findEntry(stored.entries, entry.id),
        findEntry(state.entries, entry.id),
      ),
    ),
  };
  for (const type of LIST_TYPES) {
    const duplicates = replaceDuplicates<SyncedRecord>(edits[type], stored[type], redirects[type]);
    Object.assign(changes, { [type]: [...duplicates, ...edits[type]] });
  }
  const records: RecordSet = {
    ...changes,
    timetableSlots: changes.timetableSlots.map((slot) =>
      stampClassVersion(slot, state.classRenames),
    ),
  };
  return createRecordSet((type) =>
    records[type].map((record) =>
      stampChange(eraseIfDeleted(type, record), findRecordIn(stored, type, record.id), nowMs),
    ),
  );
}

/** Returns the versions to store for the records of a backup or of another device. */
export function selectIncomingChanges({ stored }: RecordState, incoming: RecordSet): RecordSet {
  return selectMergedVersions(incoming, {
    lists: stored,
    findEntry: (id) => findEntry(stored.entries, id),
    selectNewer: (records) =>
      createRecordSet((type) =>
        selectNewerVersions(records[type], (id) => findRecordIn(stored, type, id)),
      ),
    listEntryCategoryIds: (changedEntries) => countEntriesAfter(stored, changedEntries).keys(),
  });
}
