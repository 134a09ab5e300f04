import type { Logger } from '../../services/logger';
import { createSerialTask } from '../../services/serialTask';
import type { KeyValueStorage } from '../../services/storage';
import type { ValueWrite } from '../storedRecords';
import { needsJournal, type SerializedWrite, serializeWrite, toJournaledWrites } from './journal';
import { encodeJson, toStorageKey } from './storageFormat';

const SLOW_WRITE_THRESHOLD_MS = 4000;
/** Written once, so it is missing only from a storage that is new or was emptied. */
const SENTINEL_NAME = 'sentinel';

export interface WriteStatus {
  /** Whether a change is in memory only, because its write failed. */
  hasWriteFailed: boolean;
  /** Whether a change is in memory only, because the storage has not responded for 4 seconds. */
  isWriteSlow: boolean;
  /** Counts the storage values of the large write in progress. */
  writeProgress: { storedCount: number; totalCount: number } | null;
}

export const IDLE_WRITE_STATUS: WriteStatus = {
  hasWriteFailed: false,
  isWriteSlow: false,
  writeProgress: null,
};

export interface WriteQueue {
  /** `data` must not be mutated afterwards: it is serialized when its batch starts. */
  enqueue(name: string, data: unknown): void;
  /** Makes the next batch use the journal and report its progress. */
  markLargeWrite(): void;
  /** Resolves to `true` once everything enqueued is stored, and to `false` if a write fails. */
  flush(): Promise<boolean>;
  /** Also `true` while a flush checks whether the storage was emptied. */
  hasPendingWrites(): boolean;
}

interface WriteQueueOptions {
  storage: KeyValueStorage;
  logger: Logger;
  /** Returns the data, by name, that the storage must hold when the queue is empty. */
  getExpectedValues: () => ReadonlyMap<string, unknown>;
  onStatusChange: (status: WriteStatus) => void;
}

/**
 * Writes one value at a time, in order. A failed write stays at the queue head for a retry. A slow
 * write is never repeated, because it could still complete and overwrite a newer value.
 *
 * A batch takes everything that is enqueued, so the records that an action saves without an `await`
 * between them are stored atomically.
 */
export function createWriteQueue(options: WriteQueueOptions): WriteQueue {
  const { storage, logger, getExpectedValues, onStatusChange } = options;
  const enqueuedWrites: ValueWrite[] = [];
  /** The remaining writes of the batch in progress. */
  let batchWrites: SerializedWrite[] = [];
  let isNextBatchLarge = false;
  let isFlushing = false;
  let status = IDLE_WRITE_STATUS;
  let slowWriteTimeoutId: ReturnType<typeof setTimeout> | undefined;

  function setStatus<Key extends keyof WriteStatus>(key: Key, value: WriteStatus[Key]): void {
    if (status[key] === value) return;
    status = { ...status, [key]: value };
    onStatusChange(status);
  }

  function restartSlowWriteTimeout(): void {
    clearTimeout(slowWriteTimeoutId);
    slowWriteTimeoutId = setTimeout(() => setStatus('isWriteSlow', true), SLOW_WRITE_THRESHOLD_MS);
  }

  function enqueue(name: string, data: unknown): void {
    enqueuedWrites.push({ name, data });
  }

  function markLargeWrite(): void {
    isNextBatchLarge = true;
  }

  function hasQueuedWrites(): boolean {
    return batchWrites.length > 0 || enqueuedWrites.length > 0;
  }

  function startBatch(): void {
    const writes = enqueuedWrites.splice(0);
    const isLarge = isNextBatchLarge;
    isNextBatchLarge = false;
    batchWrites =
      isLarge || needsJournal(writes) ? toJournaledWrites(writes) : writes.map(serializeWrite);
    if (isLarge) setStatus('writeProgress', { storedCount: 0, totalCount: batchWrites.length });
  }

  function advanceProgress(): void {
    if (!status.writeProgress) return;
    const { totalCount } = status.writeProgress;
    const storedCount = status.writeProgress.storedCount + 1;
    setStatus('writeProgress', storedCount < totalCount ? { storedCount, totalCount } : null);
    // A large write is not slow for as long as it advances.
    setStatus('hasWriteFailed', false);
    setStatus('isWriteSlow', false);
    restartSlowWriteTimeout();
  }

  async function writeBatch(): Promise<boolean> {
    for (let write = batchWrites[0]; write; write = batchWrites[0]) {
      try {
        await storage.writeValue(toStorageKey(write.name), encodeJson(write.dataJson));
      } catch (error) {
        logger.logError(`Writing "${write.name}" failed`, error);
        return false;
      }
      batchWrites.shift();
      advanceProgress();
    }
    return true;
  }

  async function writePendingValues(): Promise<boolean> {
    while (hasQueuedWrites()) {
      if (batchWrites.length === 0) startBatch();
      if (!(await writeBatch())) return false;
    }
    return true;
  }

  /**
   * A browser can clear the site's data, and Android can delete its database, while the app runs.
   * Resolves to `null` if the sentinel shows that neither happened.
   */
  async function listMissingValues(): Promise<ValueWrite[] | null> {
    if ((await storage.readValue(toStorageKey(SENTINEL_NAME))) !== null) return null;
    const storedKeys = new Set(await storage.listKeys());
    const enqueuedNames = new Set(enqueuedWrites.map(({ name }) => name));
    return [...getExpectedValues()]
      .filter(([name]) => !storedKeys.has(toStorageKey(name)) && !enqueuedNames.has(name))
      .map(([name, data]) => ({ name, data }));
  }

  async function rewriteMissingValues(): Promise<boolean> {
    const missingValues = await listMissingValues().catch((error: unknown) => {
      logger.logError('Checking the storage after a write failed', error);
    });
    if (!missingValues) return true;
    enqueuedWrites.push({ name: SENTINEL_NAME, data: true }, ...missingValues);
    if (missingValues.length > 0) markLargeWrite();
    return writePendingValues();
  }

  async function flush(): Promise<boolean> {
    if (!hasQueuedWrites()) return true;
    restartSlowWriteTimeout();
    isFlushing = true;
    const isStored = (await writePendingValues()) && (await rewriteMissingValues());
    isFlushing = false;
    clearTimeout(slowWriteTimeoutId);
    setStatus('isWriteSlow', false);
    setStatus('hasWriteFailed', !isStored);
    return isStored;
  }

  return {
    enqueue,
    markLargeWrite,
    flush: createSerialTask(flush),
    hasPendingWrites: () => isFlushing || hasQueuedWrites(),
  };
}
