import { randomUUID } from 'node:crypto';
import type { KeyValueStorage } from '../src/services/storage';
import { createAppStore, type RecordChanges } from '../src/store/appStore';
import { createMemoryStorage } from './memoryStorage';
import { CATEGORIES, createSchedule } from './records';

/** Returns a store that has not loaded yet. It needs no Jest, so the benchmarks use it too. */
export function createTestStore(storage: KeyValueStorage) {
  const loggedErrors: { message: string; cause: unknown }[] = [];
  const logger = {
    logError: (message: string, cause: unknown) => void loggedErrors.push({ message, cause }),
  };
  return { ...createAppStore({ storage, logger, createId: randomUUID }), loggedErrors };
}

/** Launches a store on what `storage` holds. */
export async function loadStore(storage: KeyValueStorage = createMemoryStorage()) {
  const store = createTestStore(storage);
  await store.load();
  return store;
}

/** Returns an onboarded store: the default categories and 40:00 a week, unless `records` differ. */
export async function createSeededStore(records: RecordChanges = {}) {
  const storage = createMemoryStorage();
  const store = await loadStore(storage);
  await store.mergeRecords({
    categories: CATEGORIES,
    workSchedules: [createSchedule()],
    ...records,
  });
  storage.writtenKeys.length = 0;
  return { store, storage };
}
