import { convertFormat1Part } from '../../domain/records/format1';
import { selectNewerVersions } from '../../domain/records/merge';
import {
  LIST_TYPES,
  type RecordLists,
  type RecordSet,
  type TimeEntry,
} from '../../domain/records/records';
import { mapRecordSet, toRecordSet, upsertRecordSet } from '../../domain/records/recordSet';
import type { ValueWrite } from '../storedRecords';
import { getPartitionName, parsePartitionName } from './storageFormat';

export interface RecordValues {
  lists: Partial<RecordLists>;
  months: Map<string, readonly TimeEntry[]>;
}

/** `name` is a record type or a partition name. */
export function isValidFormat1Value(name: string, data: unknown): boolean {
  return 'records' in convertFormat1Part({ [parsePartitionName(name) ? 'entries' : name]: data });
}

function convertValidValues(lists: Record<string, unknown>): RecordSet {
  const result = convertFormat1Part(lists);
  if ('records' in result) return result.records;
  throw new Error(`format1Values must be valid, received an invalid "${result.invalidType}"`);
}

/** A quarantine can have replaced one list in the current format before the others are converted. */
function convertLists(
  format1Lists: [string, unknown][],
  currentLists: Partial<RecordLists>,
): RecordLists {
  const converted = convertValidValues(Object.fromEntries(format1Lists));
  const current = toRecordSet(currentLists);
  const newerRecords = mapRecordSet(current, converted, selectNewerVersions);
  const { entries: _entries, ...lists } = upsertRecordSet(converted, newerRecords);
  return lists;
}

/**
 * Adds the values of format 1 to `current`, and returns the writes that replace them. The lists are
 * converted together, so the writes must be stored atomically.
 */
export function migrateValues(
  current: RecordValues,
  format1Values: ReadonlyMap<string, unknown>,
): RecordValues & { writes: ValueWrite[] } {
  const format1Lists = [...format1Values].filter(([name]) => !parsePartitionName(name));
  const lists = format1Lists.length > 0 ? convertLists(format1Lists, current.lists) : null;
  const writes: ValueWrite[] = lists
    ? LIST_TYPES.map((type) => ({ name: type, data: lists[type] }))
    : [];

  const months = new Map(current.months);
  for (const [name, data] of format1Values) {
    const month = parsePartitionName(name);
    if (month === null) continue;
    const { entries } = convertValidValues({ entries: data });
    months.set(month, entries);
    writes.push({ name: getPartitionName(month), data: entries });
  }
  return { lists: lists ?? current.lists, months, writes };
}
