import type { Logger } from '../../services/logger';
import { createSerialTask } from '../../services/serialTask';
import type { KeyValueStorage } from '../../services/storage';
import type { DeviceDataKey } from '../deviceData';
import { encodeValue, toStorageKey } from './storageFormat';

const SLOW_WRITE_THRESHOLD_MS = 4000;
const INTERRUPTION_MARKER: DeviceDataKey = 'hasInterruptedWrite';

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
  /** `data` must not be mutated afterwards: it is serialized when it reaches the queue head. */
  enqueue(name: string, data: unknown): void;
  /**
   * Reports the progress of the writes that `enqueueWrites` adds. Until the last one is stored,
   * the storage holds `hasInterruptedWrite: true`, which the next launch finds after a crash.
   */
  enqueueLargeWrite(enqueueWrites: () => void): void;
  /** Resolves to `true` once everything enqueued is stored, and to `false` if a write fails. */
  flush(): Promise<boolean>;
  hasPendingWrites(): boolean;
}

interface WriteQueueOptions {
  storage: KeyValueStorage;
  logger: Logger;
  /** Returns the data, by name, that the storage must hold when the queue is empty. */
  getExpectedValues: () => ReadonlyMap<string, unknown>;
  onStatusChange: (change: Partial<WriteStatus & { hasInterruptedWrite: false }>) => void;
}

/**
 * Writes one value at a time, in order. A failed write stays at the queue head for a retry. A slow
 * write is never repeated, because it could still complete and overwrite a newer value.
 */
export function createWriteQueue(options: WriteQueueOptions): WriteQueue {
  const { storage, logger, getExpectedValues, onStatusChange } = options;
  const pendingWrites: { name: string; data: unknown }[] = [];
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
    pendingWrites.push({ name, data });
  }

  function enqueueLargeWrite(enqueueWrites: () => void): void {
    enqueue(INTERRUPTION_MARKER, true);
    enqueueWrites();
    enqueue(INTERRUPTION_MARKER, false);
    const storedCount = status.writeProgress?.storedCount ?? 0;
    setStatus('writeProgress', { storedCount, totalCount: storedCount + pendingWrites.length });
    onStatusChange({ hasInterruptedWrite: false });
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

  async function writePendingValues(): Promise<boolean> {
    for (let write = pendingWrites[0]; write; write = pendingWrites[0]) {
      try {
        await storage.writeValue(toStorageKey(write.name), encodeValue(write.data));
      } catch (error) {
        logger.logError(`Writing "${write.name}" failed`, error);
        return false;
      }
      pendingWrites.shift();
      advanceProgress();
    }
    return true;
  }

  /** A browser can clear the site's data, and Android can delete its database, while the app runs. */
  async function rewriteMissingValues(): Promise<boolean> {
    const expectedNames = [...getExpectedValues().keys()];
    const keys = await storage.listKeys().catch((error: unknown) => {
      logger.logError('Listing the storage keys after a write failed', error);
    });
    if (!keys) return true;
    const storedKeys = new Set(keys);
    const missingNames = new Set(
      expectedNames.filter((name) => !storedKeys.has(toStorageKey(name))),
    );
    if (missingNames.size === 0) return true;
    enqueueLargeWrite(() => {
      for (const [name, data] of getExpectedValues()) {
        if (missingNames.has(name)) enqueue(name, data);
      }
    });
    return writePendingValues();
  }

  async function flush(): Promise<boolean> {
    if (pendingWrites.length === 0) return true;
    restartSlowWriteTimeout();
    const isStored = (await writePendingValues()) && (await rewriteMissingValues());
    clearTimeout(slowWriteTimeoutId);
    setStatus('isWriteSlow', false);
    setStatus('hasWriteFailed', !isStored);
    return isStored;
  }

  return {
    enqueue,
    enqueueLargeWrite,
    flush: createSerialTask(flush),
    hasPendingWrites: () => pendingWrites.length > 0,
  };
}
