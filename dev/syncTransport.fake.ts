import { createStore, type StoreApi } from 'zustand/vanilla';
import { ProtocolError } from '../src/sync/protocol';
import { OfflineError, type SyncTransport } from '../src/sync/transport';

export const TRANSPORT_CONDITIONS = ['online', 'offline', 'failing', 'overQuota'] as const;

export type TransportCondition = (typeof TRANSPORT_CONDITIONS)[number];

export interface FakeTransport extends SyncTransport {
  condition: StoreApi<TransportCondition>;
}

/** One device's connection to `backend`. */
export function createFakeTransport(
  backend: SyncTransport,
  initialCondition: TransportCondition = 'online',
): FakeTransport {
  const condition = createStore(() => initialCondition);

  function assertReachable(): void {
    const message = `The fake transport has condition "${condition.getState()}"`;
    if (condition.getState() === 'offline') throw new OfflineError(message);
    if (condition.getState() === 'failing') throw new ProtocolError('unavailable', message);
  }

  async function sendRequest<Response>(getResponse: () => Promise<Response>): Promise<Response> {
    assertReachable();
    return getResponse();
  }

  /** Rejects a waiting pull as soon as the connection is lost. */
  function pullWhileReachable(...[token, request, signal]: Parameters<SyncTransport['pull']>) {
    const controller = new AbortController();
    const abortPull = () => controller.abort();
    const unsubscribe = condition.subscribe((current) => {
      if (current === 'offline' || current === 'failing') abortPull();
    });
    signal?.addEventListener('abort', abortPull);
    if (signal?.aborted) abortPull();
    return backend.pull(token, request, controller.signal).finally(() => {
      unsubscribe();
      signal?.removeEventListener('abort', abortPull);
      assertReachable();
    });
  }

  return {
    condition,
    createAccount: (token) => sendRequest(() => backend.createAccount(token)),
    retireAccount: (token, request) => sendRequest(() => backend.retireAccount(token, request)),
    async push(token, request) {
      if (condition.getState() === 'overQuota') {
        throw new ProtocolError('quotaExceeded', 'The fake transport has condition "overQuota"');
      }
      return sendRequest(() => backend.push(token, request));
    },
    pull: (token, request, signal) => sendRequest(() => pullWhileReachable(token, request, signal)),
    listSubscriptions: (token) => sendRequest(() => backend.listSubscriptions(token)),
    putSubscription: (token, record) => sendRequest(() => backend.putSubscription(token, record)),
    deleteSubscription: (token, id) => sendRequest(() => backend.deleteSubscription(token, id)),
  };
}
