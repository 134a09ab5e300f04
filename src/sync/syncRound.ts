import * as z from 'zod/mini';
import type { SyncedRecord } from '../domain/records/records';
import { recordChangesSchema } from '../domain/records/recordSchemas';
import { isEntitled } from '../domain/subscription/entitlement';
import { OfflineError, type SyncClient } from '../services/syncClient';
import { withTimeout } from '../services/withTimeout';
import type { AppStore } from '../store/appStore';
import { selectAllRecords } from '../store/selectors';
import {
  addToOutbox,
  flattenRecords,
  groupRecords,
  isOutboxEmpty,
  type TypedRecord,
} from './syncOutbox';

const PUSH_BATCH_SIZE = 500;
const REQUEST_TIMEOUT_MS = 30_000;

/** `off`: the switch is off or the entitlement is missing. `invalidData`: a page was rejected. */
export type SyncResult = 'synced' | 'off' | 'noAccount' | 'offline' | 'failed' | 'invalidData';

const pullResponseSchema = z.object({
  changes: recordChangesSchema,
  cursor: z.string(),
  hasMore: z.boolean(),
});

function listOutboxRecords(store: AppStore): TypedRecord[] {
  const state = store.getState();
  if (state.syncOutbox === 'all') return flattenRecords(selectAllRecords(state));
  // A crash after the outbox's write can leave the id of a record that was never stored.
  return state.syncOutbox.flatMap(({ type, id }) => {
    const record = store.findStoredRecord(type, id);
    return record ? { type, record } : [];
  });
}

/** Returns the function that pushes and then pulls once. It never rejects. Calls must not overlap. */
export function createSyncRound(store: AppStore, client: SyncClient): () => Promise<SyncResult> {
  // Records are immutable, so identity distinguishes a pushed version from a change made during
  // the push. It also lets a long push resume at the batch that failed.
  let pushedVersions = new WeakSet<SyncedRecord>();

  function isSyncAllowed(): boolean {
    const { preferences, entitlement } = store.getState();
    return preferences.syncEnabled && isEntitled(entitlement, Date.now());
  }

  function listUnpushedRecords(): TypedRecord[] {
    return listOutboxRecords(store).filter(({ record }) => !pushedVersions.has(record));
  }

  /** Another account has none of this device's records, and its cursors differ. */
  async function switchAccount(accountId: string): Promise<void> {
    pushedVersions = new WeakSet();
    await store.saveDeviceData('syncOutbox', 'all');
    await store.saveDeviceData('syncPosition', { accountId, cursor: null });
  }

  async function pushChanges(): Promise<void> {
    if (isOutboxEmpty(store.getState().syncOutbox)) return;
    const records = listUnpushedRecords();
    for (let index = 0; index < records.length; index += PUSH_BATCH_SIZE) {
      if (!isSyncAllowed()) return;
      const batch = records.slice(index, index + PUSH_BATCH_SIZE);
      await withTimeout(client.push(groupRecords(batch)), REQUEST_TIMEOUT_MS);
      for (const { record } of batch) pushedVersions.add(record);
    }
    await store.saveDeviceData('syncOutbox', addToOutbox([], groupRecords(listUnpushedRecords())));
  }

  async function pullChanges(accountId: string): Promise<SyncResult> {
    while (isSyncAllowed()) {
      const since = store.getState().syncPosition?.cursor ?? null;
      const response = await withTimeout(client.pull(since), REQUEST_TIMEOUT_MS);
      const page = pullResponseSchema.safeParse(response).data;
      if (!page || (page.hasMore && page.cursor === since)) return 'invalidData';
      if (page.cursor !== since) {
        // Writes keep their order, so the cursor is never stored ahead of its records.
        await store.mergePulledRecords(page.changes);
        await store.saveDeviceData('syncPosition', { accountId, cursor: page.cursor });
      }
      if (!page.hasMore) return 'synced';
    }
    return 'off';
  }

  return async function runSyncRound() {
    try {
      const accountId = await withTimeout(client.getAccountId(), REQUEST_TIMEOUT_MS);
      if (accountId === null) return 'noAccount';
      if (!isSyncAllowed()) return 'off';
      if (accountId !== store.getState().syncPosition?.accountId) await switchAccount(accountId);
      await pushChanges();
      return await pullChanges(accountId);
    } catch (error) {
      if (error instanceof OfflineError) return 'offline';
      store.logger.logError('The sync round failed', error);
      return 'failed';
    }
  };
}
