import {
  RECORD_TYPES,
  type RecordSet,
  type RecordType,
  type SyncedRecord,
} from '../domain/records/records';

export interface TypedRecord {
  type: RecordType;
  record: SyncedRecord;
}

/** `type/id`, which names a record among all types. */
export type RecordKey = string;

export function isRecordType(type: unknown): type is RecordType {
  return RECORD_TYPES.some((knownType) => knownType === type);
}

export function getRecordKey({ type, record }: TypedRecord): RecordKey {
  return `${type}/${record.id}`;
}

export function parseRecordKey(key: RecordKey): { type: RecordType; id: string } | null {
  const separatorIndex = key.indexOf('/');
  const type = key.slice(0, separatorIndex);
  return isRecordType(type) ? { type, id: key.slice(separatorIndex + 1) } : null;
}

export function flattenRecords(records: Partial<RecordSet>): TypedRecord[] {
  return RECORD_TYPES.flatMap((type) => (records[type] ?? []).map((record) => ({ type, record })));
}

export function listRecordKeys(records: Partial<RecordSet>): RecordKey[] {
  return flattenRecords(records).map(getRecordKey);
}

export function groupRecords(typedRecords: readonly TypedRecord[]): Partial<RecordSet> {
  const recordsByType: Partial<Record<RecordType, SyncedRecord[]>> = {};
  for (const { type, record } of typedRecords) (recordsByType[type] ??= []).push(record);
  return recordsByType as Partial<RecordSet>;
}
