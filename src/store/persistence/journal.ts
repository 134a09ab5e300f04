import * as z from 'zod/mini';
import { RECORD_TYPES } from '../../domain/records/records';
import type { ValueWrite } from '../storedRecords';
import { parsePartitionName } from './storageFormat';

// The storage writes only one value atomically. So a batch of several is first written as one
// value, the journal, which loading prefers to the values that it names.

export const JOURNAL_NAME = 'journal';

/** The data by name, or `null` once every value is stored under its own name. */
export const journalSchema = z.nullable(z.record(z.string(), z.unknown()));

export interface SerializedWrite {
  name: string;
  dataJson: string;
}

export function serializeWrite({ name, data }: ValueWrite): SerializedWrite {
  return { name, dataJson: JSON.stringify(data) };
}

function isRecordWrite({ name }: ValueWrite): boolean {
  return parsePartitionName(name) !== null || RECORD_TYPES.some((type) => type === name);
}

/** Whether an interruption between `writes` could leave a part of a change to the records. */
export function needsJournal(writes: readonly ValueWrite[]): boolean {
  return writes.filter(isRecordWrite).length > 1;
}

/** Returns the writes that store all of `writes` or, if the first is interrupted, none. */
export function toJournaledWrites(writes: readonly ValueWrite[]): SerializedWrite[] {
  const latestWrites = new Map(writes.map((write) => [write.name, write]));
  const valueWrites = [...latestWrites.values()].map(serializeWrite);
  // Joining the texts avoids serializing a whole history twice.
  const members = valueWrites.map(({ name, dataJson }) => `${JSON.stringify(name)}:${dataJson}`);
  return [
    { name: JOURNAL_NAME, dataJson: `{${members.join()}}` },
    ...valueWrites,
    serializeWrite({ name: JOURNAL_NAME, data: null }),
  ];
}
