import * as z from 'zod/mini';
import {
  RECORD_TYPES,
  type RecordSet,
  type RecordType,
  type SyncedRecord,
} from '../domain/records/records';

/** Above it the outbox becomes `'all'`, so that its write has a fixed maximum size. */
const MAX_OUTBOX_LENGTH = 200;

/** The records that the server may lack. It starts as `'all'`, which no change has to rewrite. */
export const syncOutboxSchema = z.union([
  z.literal('all'),
  z.array(z.object({ type: z.enum(RECORD_TYPES), id: z.string() })),
]);

export type SyncOutbox = z.infer<typeof syncOutboxSchema>;

export interface TypedRecord {
  type: RecordType;
  record: SyncedRecord;
}

export function flattenRecords(records: Partial<RecordSet>): TypedRecord[] {
  return RECORD_TYPES.flatMap((type) => (records[type] ?? []).map((record) => ({ type, record })));
}

export function groupRecords(typedRecords: readonly TypedRecord[]): Partial<RecordSet> {
  const recordsByType: Partial<Record<RecordType, SyncedRecord[]>> = {};
  for (const { type, record } of typedRecords) (recordsByType[type] ??= []).push(record);
  return recordsByType as Partial<RecordSet>;
}

export function isOutboxEmpty(outbox: SyncOutbox): boolean {
  return outbox !== 'all' && outbox.length === 0;
}

/** Returns `outbox` itself if it covers `changes` already. */
export function addToOutbox(outbox: SyncOutbox, changes: Partial<RecordSet>): SyncOutbox {
  if (outbox === 'all') return outbox;
  const addedItems = flattenRecords(changes)
    .map(({ type, record }) => ({ type, id: record.id }))
    .filter(({ type, id }) => !outbox.some((item) => item.id === id && item.type === type));
  if (addedItems.length === 0) return outbox;
  return outbox.length + addedItems.length > MAX_OUTBOX_LENGTH ? 'all' : [...outbox, ...addedItems];
}
