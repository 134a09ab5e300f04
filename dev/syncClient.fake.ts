import { createStore, type StoreApi } from 'zustand/vanilla';
import { OfflineError, type SyncClient } from '../src/services/syncClient';
import { createFakeSyncServer, type FakeSyncServer } from './syncServer.fake';

export const SYNC_CONDITIONS = ['online', 'offline', 'failing', 'noAccount'] as const;

export type SyncCondition = (typeof SYNC_CONDITIONS)[number];

export interface FakeSyncClient extends SyncClient {
  condition: StoreApi<SyncCondition>;
}

export function createFakeSyncClient(
  initialCondition: SyncCondition = 'online',
  server: FakeSyncServer = createFakeSyncServer(),
): FakeSyncClient {
  const condition = createStore(() => initialCondition);

  function assertOnline(): void {
    const current = condition.getState();
    const message = `The fake sync client has condition "${current}"`;
    if (current === 'offline') throw new OfflineError(message);
    if (current !== 'online') throw new Error(message);
  }

  return {
    condition,
    getAccountId: async () => (condition.getState() === 'noAccount' ? null : server.accountId),
    async push(changes) {
      assertOnline();
      server.storeChanges(changes);
    },
    async pull(since) {
      assertOnline();
      return server.readChanges(since);
    },
  };
}
