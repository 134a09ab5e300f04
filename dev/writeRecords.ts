import { consoleLogger } from '../src/services/logger';
import type { KeyValueStorage } from '../src/services/storage';
import { createAppStore, type RecordChanges } from '../src/store/appStore';

/** Writes `records` through a temporary store, so that they have the app's storage format. */
export async function writeRecords(
  storage: KeyValueStorage,
  records: RecordChanges,
): Promise<void> {
  const store = createAppStore({ storage, logger: consoleLogger, createId: () => 'unused' });
  await store.load();
  if (!(await store.mergeRecords(records))) {
    throw new Error('writeRecords could not write to the storage');
  }
}
