import { randomUUID } from 'expo-crypto';
import { BILLING_OUTCOMES, createFakeBilling, type FakeBilling } from './billing.fake';
import { createFakeSyncClient, type FakeSyncClient, SYNC_CONDITIONS } from './syncClient.fake';
import { createFakeSyncServer } from './syncServer.fake';

export interface FakeServices {
  billing: FakeBilling;
  syncClient: FakeSyncClient | null;
}

/**
 * Starts active and online. In a browser, `query` selects the initial state, such as
 * `?billing=expired&sync=offline`. `sync=none` injects no client, as the release does.
 */
export function createFakeServices(query = new URLSearchParams()): FakeServices {
  const outcome = BILLING_OUTCOMES.find((name) => name === query.get('billing'));
  const condition = SYNC_CONDITIONS.find((name) => name === query.get('sync'));
  // The server starts empty at each launch, so it is a new account and no saved cursor applies.
  const server = createFakeSyncServer({ accountId: randomUUID() });
  return {
    billing: createFakeBilling(outcome),
    syncClient: query.get('sync') === 'none' ? null : createFakeSyncClient(condition, server),
  };
}
