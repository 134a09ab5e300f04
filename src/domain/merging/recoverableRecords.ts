import { wasMovedByFormat1Deletion } from '../records/format1References';
import { isNewerVersion, stampChange } from '../records/merge';
import { type Category, omitDeleted, type RecordSet, type TimeEntry } from '../records/records';
import { createRecordSet } from '../records/recordSet';

/**
 * Returns the incoming records that the device has deleted since, in versions that win the merge.
 * A replaced record is not missing, except for a category whose entries were moved.
 */
export function selectRecoverableRecords(
  incoming: RecordSet,
  device: RecordSet,
  nowMs: number,
): RecordSet {
  return createRecordSet((type) => {
    const tombstones = device[type].filter(({ deleted }) => deleted);
    const tombstonesById = new Map(tombstones.map((tombstone) => [tombstone.id, tombstone]));
    return omitDeleted(incoming[type]).flatMap((record) => {
      const tombstone = tombstonesById.get(record.id);
      if (!tombstone || isNewerVersion(record, tombstone)) return [];
      if (tombstone.replacedById && type !== 'categories') return [];
      return [stampChange(record, tombstone, nowMs)];
    });
  });
}

type CategoryReference = Pick<TimeEntry, 'id' | 'updatedAt' | 'deleted' | 'categoryId'>;

function wasMovedByDeletion(record: CategoryReference, tombstone: Category): boolean {
  return tombstone.replacedById
    ? record.categoryId === tombstone.replacedById && record.updatedAt >= tombstone.updatedAt
    : wasMovedByFormat1Deletion(record, tombstone);
}

/**
 * Most entries and slots still refer to a deleted category, and return with it. This returns the
 * device's other ones to it: those that its deletion rewrote.
 */
export function selectMovedRecords(
  incoming: RecordSet,
  device: RecordSet,
  recoverable: RecordSet,
  nowMs: number,
) {
  const recoveredIds = new Set(recoverable.categories.map(({ id }) => id));
  const tombstonesById = new Map(
    device.categories.filter(({ id }) => recoveredIds.has(id)).map((item) => [item.id, item]),
  );
  function moveBack<Item extends CategoryReference>(
    originals: readonly Item[],
    records: readonly Item[],
  ): Item[] {
    const categoryIdsById = new Map(originals.map(({ id, categoryId }) => [id, categoryId]));
    return omitDeleted(records).flatMap((record) => {
      const tombstone = tombstonesById.get(categoryIdsById.get(record.id) ?? '');
      if (!tombstone || !wasMovedByDeletion(record, tombstone)) return [];
      return stampChange({ ...record, categoryId: tombstone.id }, record, nowMs);
    });
  }
  return {
    entries: moveBack(incoming.entries, device.entries),
    timetableSlots: moveBack(incoming.timetableSlots, device.timetableSlots),
  };
}
