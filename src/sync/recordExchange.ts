import { isNewerVersion } from '../domain/records/merge';
import { runInBatches } from '../services/timeSlices';
import type { AppStore } from '../store/appStore';
import { selectAllRecords } from '../store/selectors';
import { LIMITS } from './protocol';
import type { PulledPage, SyncClient } from './syncClient';
import { getSyncLink, requireStored, updateSyncLink } from './syncLink';
import { addToOutbox, countOutboxKeys, listFirstKeys, removeFromOutbox } from './syncOutbox';
import {
  getRecordKey,
  groupRecords,
  listRecordKeys,
  parseRecordKey,
  type RecordKey,
  type TypedRecord,
} from './typedRecords';

const MERGE_BATCH_SIZE = 125;

export interface SyncProgress {
  direction: 'download' | 'upload';
  doneCount: number;
  totalCount: number;
}

export interface ExchangeOptions {
  store: AppStore;
  client: SyncClient;
  /** Whether the previous exchange ended in sync, so that the account has probably not moved on. */
  wasSynced: boolean;
  /** Called before each request. On `false` the exchange stops, and a later one continues it. */
  canContinue: () => boolean;
  /** Called between the requests of an exchange that needs several. */
  onProgress: (progress: SyncProgress) => void;
}

/** Of the records whose `serverVersions` are known, leaves in the outbox those that are newer here. */
function updateOutbox(store: AppStore, serverVersions: readonly TypedRecord[]): Promise<void> {
  const newerKeys: RecordKey[] = [];
  const syncedKeys = new Set<RecordKey>();
  for (const version of serverVersions) {
    const local = store.findStoredRecord(version.type, version.record.id);
    if (local && isNewerVersion(local, version.record)) newerKeys.push(getRecordKey(version));
    else syncedKeys.add(getRecordKey(version));
  }
  const outbox = removeFromOutbox(store.getState().syncOutbox, syncedKeys);
  return requireStored(store.saveSyncOutbox(addToOutbox(outbox, newerKeys)));
}

/** The device's own versions replace the rows at the next push. */
async function queueUnreadableRows(store: AppStore, client: SyncClient, rowIds: string[]) {
  const localKeys = listRecordKeys(selectAllRecords(store.getState()));
  const keys = await client.findKeysOfRows(localKeys, rowIds);
  await requireStored(store.saveSyncOutbox(addToOutbox(store.getState().syncOutbox, keys)));
}

/** Merges `page`, and stores its cursor last, so that a crash repeats the page. */
export async function applyPage(
  store: AppStore,
  client: SyncClient,
  { records, unreadableRowIds, cursor }: PulledPage,
): Promise<void> {
  await runInBatches(records, MERGE_BATCH_SIZE, async (batch) => {
    await requireStored(store.mergePulledRecords(groupRecords(batch)));
    await updateOutbox(store, batch);
  });
  if (unreadableRowIds.length > 0) await queueUnreadableRows(store, client, unreadableRowIds);
  const unreadableRowCount = getSyncLink(store).unreadableRowCount + unreadableRowIds.length;
  await updateSyncLink(store, { cursor, unreadableRowCount });
}

/** Returns whether it reached the account's last row. */
async function pullChanges({ store, client, canContinue, onProgress }: ExchangeOptions) {
  let doneCount = 0;
  while (canContinue()) {
    const { cursor } = getSyncLink(store);
    const page = await client.pull(cursor);
    if (page.cursor !== cursor) await applyPage(store, client, page);
    if (!page.hasMore) return true;
    doneCount += page.records.length;
    onProgress({ direction: 'download', doneCount, totalCount: doneCount + page.remainingCount });
  }
  return false;
}

function findTypedRecord(store: AppStore, key: RecordKey): TypedRecord | undefined {
  const name = parseRecordKey(key);
  const record = name && store.findStoredRecord(name.type, name.id);
  return name && record ? { type: name.type, record } : undefined;
}

/** Returns the number of records pushed. */
async function pushBatch(store: AppStore, client: SyncClient): Promise<number> {
  const { syncOutbox } = store.getState();
  const keys = listFirstKeys(syncOutbox, LIMITS.pushRecordCount);
  const versions = keys.map((key) => findTypedRecord(store, key));
  // A crash after the outbox's write can leave the key of a record that was never stored.
  const surplusKeys = new Set(keys.filter((_, index) => !versions[index]));
  if (surplusKeys.size > 0) {
    await requireStored(store.saveSyncOutbox(removeFromOutbox(syncOutbox, surplusKeys)));
    return 0;
  }
  const changes = versions.filter((version) => version !== undefined);
  const { pushedRecords, cursor } = await client.push(changes, getSyncLink(store).cursor);
  // The cursor is stored first: only a cursor that includes the push can detect its rollback.
  await updateSyncLink(store, { cursor });
  await updateOutbox(store, pushedRecords);
  return pushedRecords.length;
}

/** Returns whether it emptied the outbox. */
async function pushChanges({ store, client, canContinue, onProgress }: ExchangeOptions) {
  let doneCount = 0;
  while (canContinue()) {
    const remainingCount = countOutboxKeys(store.getState().syncOutbox);
    if (remainingCount === 0) return true;
    const totalCount = doneCount + remainingCount;
    if (totalCount > LIMITS.pushRecordCount) {
      onProgress({ direction: 'upload', doneCount, totalCount });
    }
    doneCount += await pushBatch(store, client);
  }
  return false;
}

/** The server refuses a push whose cursor is stale, so an accepted one replaces the pull. */
function canSkipPull({ store, wasSynced }: ExchangeOptions): boolean {
  const hasChanges = countOutboxKeys(store.getState().syncOutbox) > 0;
  return wasSynced && hasChanges && getSyncLink(store).firstSyncStep === null;
}

/** Pulls, merges and pushes. Returns `false` if `canContinue` stopped it. */
export async function exchangeRecords(options: ExchangeOptions): Promise<boolean> {
  const { store } = options;
  if (!canSkipPull(options) && !(await pullChanges(options))) return false;
  if (getSyncLink(store).firstSyncStep === 'download') {
    await updateSyncLink(store, { firstSyncStep: 'upload' });
  }
  if (!(await pushChanges(options))) return false;
  if (getSyncLink(store).firstSyncStep) await updateSyncLink(store, { firstSyncStep: null });
  return true;
}
