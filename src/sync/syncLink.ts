import type { AppStore } from '../store/appStore';
import type { SyncLink } from '../store/deviceData';
import { selectAllRecords } from '../store/selectors';
import { addToOutbox } from './syncOutbox';
import { listRecordKeys } from './typedRecords';

/** Rejects if the store's `write` fails, so that a round does not continue without storage. */
export async function requireStored(write: Promise<boolean>): Promise<void> {
  if (!(await write)) throw new Error('Sync stopped, because a write to the storage failed');
}

export function getSyncLink(store: AppStore): SyncLink {
  const { syncLink } = store.getState();
  if (!syncLink) throw new Error('A round requires a syncLink, received null');
  return syncLink;
}

export function updateSyncLink(store: AppStore, changes: Partial<SyncLink>): Promise<void> {
  return requireStored(store.saveDeviceData('syncLink', { ...getSyncLink(store), ...changes }));
}

/**
 * Starts again from the account's first row, with every record in the outbox. The pull then
 * removes those that the server has, and the push sends the rest.
 */
export function resetSyncLink(
  store: AppStore,
  firstSyncStep: SyncLink['firstSyncStep'],
): Promise<void> {
  const { entries, ...lists } = selectAllRecords(store.getState());
  // Other devices receive them in this order, and need the lists and the latest entries first.
  const keys = [...listRecordKeys(lists), ...listRecordKeys({ entries }).reverse()];
  // Both update the state in one tick, so that no change falls between them.
  void store.saveSyncOutbox(addToOutbox([], keys));
  const syncLink = { cursor: null, firstSyncStep, unreadableRowCount: 0 };
  return requireStored(store.saveDeviceData('syncLink', syncLink));
}
