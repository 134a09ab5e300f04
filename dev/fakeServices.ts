import { createHttpTransport } from '../src/sync/httpTransport';
import type { SyncTransport } from '../src/sync/transport';
import { BILLING_OUTCOMES, createFakeBilling, type FakeBilling } from './billing.fake';
import { addSampleAccount, SAMPLE_ACCOUNT_KINDS } from './sampleSyncAccount';
import { createFakeSyncBackend } from './syncBackend.fake';
import {
  createFakeTransport,
  type FakeTransport,
  TRANSPORT_CONDITIONS,
} from './syncTransport.fake';

export interface FakeServices {
  billing: FakeBilling;
  /** Leads to the real server if there is an address, and can be switched offline in either case. */
  syncTransport: FakeTransport | null;
}

/** The fake starts empty at each launch, and a linked device then creates its account again. */
function createSyncBackend(query: URLSearchParams): SyncTransport {
  const serverUrl = query.get('syncUrl') ?? process.env.EXPO_PUBLIC_SYNC_URL;
  if (serverUrl) return createHttpTransport(serverUrl);
  const kind = SAMPLE_ACCOUNT_KINDS.find((name) => name === query.get('syncAccount'));
  return kind ? addSampleAccount(createFakeSyncBackend(), kind) : createFakeSyncBackend();
}

/**
 * Starts active and online. In a browser, `query` selects the initial state, such as
 * `?billing=expired&sync=offline`. `sync=none` is a build without a sync server.
 */
export function createFakeServices(query = new URLSearchParams()): FakeServices {
  const outcome = BILLING_OUTCOMES.find((name) => name === query.get('billing'));
  const condition = TRANSPORT_CONDITIONS.find((name) => name === query.get('sync'));
  const hasSync = query.get('sync') !== 'none';
  return {
    billing: createFakeBilling(outcome),
    syncTransport: hasSync ? createFakeTransport(createSyncBackend(query), condition) : null,
  };
}
