import type { Logger } from '../../services/logger';
import { createSerialTask } from '../../services/serialTask';
import type { KeyValueStorage } from '../../services/storage';
import { encodeValue, toStorageKey } from './storageFormat';

export interface WriteQueue {
  /** `data` must not be mutated afterwards: it is serialized when it reaches the queue head. */
  enqueue(name: string, data: unknown): void;
  /** Resolves to `true` once everything enqueued is stored, and to `false` if a write fails. */
  flush(): Promise<boolean>;
}

/** Writes one value at a time, in order. A failed write stays at the queue head for a retry. */
export function createWriteQueue(storage: KeyValueStorage, logger: Logger): WriteQueue {
  const pendingWrites: { name: string; data: unknown }[] = [];

  async function writePendingValues(): Promise<boolean> {
    for (let write = pendingWrites[0]; write; write = pendingWrites[0]) {
      try {
        await storage.writeValue(toStorageKey(write.name), encodeValue(write.data));
      } catch (error) {
        logger.logError(`Writing "${write.name}" failed`, error);
        return false;
      }
      pendingWrites.shift();
    }
    return true;
  }

  return {
    enqueue(name, data) {
      pendingWrites.push({ name, data });
    },
    flush: createSerialTask(writePendingValues),
  };
}
