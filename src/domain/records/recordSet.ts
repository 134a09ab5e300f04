import { sumBy } from '../counting/sum';
import { upsertRecords } from './merge';
import {
  RECORD_TYPES,
  type RecordsByType,
  type RecordSet,
  type RecordType,
  type SyncedRecord,
} from './records';

/** Filters or transforms the records of one type, given a lookup of their current versions. */
export type RecordMapper = <Item extends SyncedRecord>(
  records: readonly Item[],
  findCurrent: (id: string) => Item | undefined,
) => Item[];

/** Calls `getRecords` once for each record type. */
export function createRecordSet(
  getRecords: <Type extends RecordType>(type: Type) => readonly RecordsByType[Type][],
): RecordSet {
  const lists = RECORD_TYPES.map((type) => [type, getRecords(type)]);
  return Object.fromEntries(lists) as RecordSet;
}

/** Adds an empty list for each missing type. */
export function toRecordSet(records: Partial<RecordSet>): RecordSet {
  return createRecordSet((type) => records[type] ?? []);
}

export function upsertRecordSet(current: RecordSet, changed: RecordSet): RecordSet {
  return createRecordSet((type) => upsertRecords(current[type], changed[type]));
}

/** Applies `mapRecords` to each type of `incoming`, with a lookup of the versions in `current`. */
export function mapRecordSet(
  incoming: RecordSet,
  current: RecordSet,
  mapRecords: RecordMapper,
): RecordSet {
  return createRecordSet((type) => {
    const recordsById = new Map(current[type].map((record) => [record.id, record]));
    return mapRecords(incoming[type], (id) => recordsById.get(id));
  });
}

export function countRecords(records: RecordSet): number {
  return sumBy(RECORD_TYPES, (type) => records[type].length);
}
