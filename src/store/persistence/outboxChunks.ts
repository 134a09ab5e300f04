import * as z from 'zod/mini';
import type { SyncOutbox } from '../../sync/syncOutbox';
import type { ValueWrite } from '../storedRecords';

const CHUNK_NAME_PATTERN = /^syncOutbox\/(\d+)$/;

export const outboxChunkSchema = z.array(z.string());

/** Returns the index of an outbox chunk's name, or `null` for any other name. */
export function parseOutboxChunkName(name: string): number | null {
  const match = CHUNK_NAME_PATTERN.exec(name);
  return match ? Number(match[1]) : null;
}

/** Returns the writes of the chunks that differ. A chunk that is gone is written as empty. */
export function listOutboxWrites(previous: SyncOutbox, outbox: SyncOutbox): ValueWrite[] {
  const writes: ValueWrite[] = [];
  for (let index = 0; index < Math.max(previous.length, outbox.length); index++) {
    if (outbox[index] === previous[index]) continue;
    writes.push({ name: `syncOutbox/${index}`, data: outbox[index] ?? [] });
  }
  return writes;
}

export function joinOutboxChunks(chunksByIndex: ReadonlyMap<number, string[]>): SyncOutbox {
  const usedIndexes = [...chunksByIndex].flatMap(([index, keys]) => (keys.length ? index : []));
  const length = Math.max(-1, ...usedIndexes) + 1;
  return Array.from({ length }, (_, index) => chunksByIndex.get(index) ?? []);
}
