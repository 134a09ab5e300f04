import { isNewerVersion } from '../src/domain/records/merge';
import type { RecordSet } from '../src/domain/records/records';
import type { PullResponse } from '../src/services/syncClient';
import { flattenRecords, groupRecords, type TypedRecord } from '../src/sync/syncOutbox';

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

function getKey({ type, record }: TypedRecord): string {
  return `${type}/${record.id}`;
}

export function createFakeSyncServer({
  accountId = 'teacher',
  pageSize = 500,
} = {}): FakeSyncServer {
  // Every accepted version, oldest first. A cursor is an index into it.
  const versions: TypedRecord[] = [];
  const latestByKey = new Map<string, TypedRecord>();

  function storeVersion(version: TypedRecord): void {
    const latest = latestByKey.get(getKey(version));
    if (latest && !isNewerVersion(version.record, latest.record)) return;
    versions.push(version);
    latestByKey.set(getKey(version), version);
  }

  return {
    accountId,
    storeChanges: (changes) => flattenRecords(copyAsJson(changes)).forEach(storeVersion),
    readChanges(since) {
      const startIndex = Number(since ?? 0);
      const endIndex = Math.min(startIndex + pageSize, versions.length);
      const page = versions
        .slice(startIndex, endIndex)
        .filter((version) => latestByKey.get(getKey(version)) === version);
      const hasMore = endIndex < versions.length;
      return copyAsJson({ changes: groupRecords(page), cursor: String(endIndex), hasMore });
    },
  };
}
