import { sumBy } from '../domain/counting/sum';
import type { RecordKey } from './typedRecords';

const CHUNK_LENGTH = 200;

/**
 * The keys of the records that the server may lack, in chunks of one storage value each. A change
 * reads and writes the last chunk only, so a key can be in several chunks.
 */
export type SyncOutbox = readonly (readonly RecordKey[])[];

export function countOutboxKeys(outbox: SyncOutbox): number {
  return sumBy(outbox, (chunk) => chunk.length);
}

/** Returns `outbox` itself if its last chunk has all of `keys`. */
export function addToOutbox(outbox: SyncOutbox, keys: readonly RecordKey[]): SyncOutbox {
  const lastChunk = outbox.at(-1) ?? [];
  const lastKeys = [...new Set([...lastChunk, ...keys])];
  if (lastKeys.length === lastChunk.length) return outbox;
  const chunks = outbox.slice(0, -1);
  for (let index = 0; index < lastKeys.length; index += CHUNK_LENGTH) {
    chunks.push(lastKeys.slice(index, index + CHUNK_LENGTH));
  }
  return chunks;
}

/** Every remaining key stays in its chunk, so a crash between two writes loses none. */
export function removeFromOutbox(outbox: SyncOutbox, keys: ReadonlySet<RecordKey>): SyncOutbox {
  const chunks = outbox.map((chunk) => {
    const remainingKeys = chunk.filter((key) => !keys.has(key));
    return remainingKeys.length === chunk.length ? chunk : remainingKeys;
  });
  while (chunks.at(-1)?.length === 0) chunks.pop();
  return chunks;
}

/** Returns up to `keyCount` distinct keys, oldest first. */
export function listFirstKeys(outbox: SyncOutbox, keyCount: number): RecordKey[] {
  const keys = new Set<RecordKey>();
  for (const chunk of outbox) {
    if (keys.size >= keyCount) break;
    for (const key of chunk) keys.add(key);
  }
  return [...keys].slice(0, keyCount);
}
