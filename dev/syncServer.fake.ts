import { isNewerVersion } from '../src/domain/merge';
import type { RecordSet } from '../src/domain/records';
import type { PullResponse } from '../src/services/syncClient';
import { flattenRecords, groupRecords, type TypedRecord } from '../src/store/syncOutbox';

interface StoredVersion extends TypedRecord {
  sequenceNumber: number;
}

/** One account's records in memory. Fake clients that share a server are that account's devices. */
export interface FakeSyncServer {
  accountId: string;
  storeChanges(changes: Partial<RecordSet>): void;
  readChanges(since: string | null): PullResponse;
}

/** Copies a value as a request would, so that no two devices share an object. */
function copyAsJson<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value));
}

export function createFakeSyncServer({
  accountId = 'teacher',
  pageSize = 500,
} = {}): FakeSyncServer {
  // A map iterates in insertion order, which is kept equal to the order of `sequenceNumber`.
  const versionsByKey = new Map<string, StoredVersion>();
  let lastSequenceNumber = 0;

  function storeRecord({ type, record }: TypedRecord): void {
    const key = `${type}/${record.id}`;
    const current = versionsByKey.get(key);
    if (current && !isNewerVersion(record, current.record)) return;
    lastSequenceNumber += 1;
    versionsByKey.delete(key);
    versionsByKey.set(key, { type, record, sequenceNumber: lastSequenceNumber });
  }

  return {
    accountId,
    storeChanges: (changes) => flattenRecords(copyAsJson(changes)).forEach(storeRecord),
    readChanges(since) {
      const sinceNumber = Number(since ?? 0);
      const newer = [...versionsByKey.values()].filter((item) => item.sequenceNumber > sinceNumber);
      const page = newer.slice(0, pageSize);
      const cursor = String(page.at(-1)?.sequenceNumber ?? sinceNumber);
      return copyAsJson({ changes: groupRecords(page), cursor, hasMore: newer.length > pageSize });
    },
  };
}
