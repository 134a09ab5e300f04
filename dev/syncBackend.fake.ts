import {
  assertValidPull,
  assertValidPush,
  assertValidRecord,
  assertValidId,
  assertValidToken,
  type Cursor,
  DEFAULT_ACCOUNT_BYTES,
  type EncryptedRecord,
  LIMITS,
  ProtocolError,
  type PullRequest,
} from '../src/sync/protocol';
import type { SyncTransport } from '../src/sync/transport';
import { createFakeAccount, type FakeAccount, readPage, storePush } from './syncAccount.fake';

/** Accounts by token. */
export type FakeDump = Record<string, FakeAccount>;

/** The sync server in memory, without its rate limits. */
export interface FakeSyncBackend extends SyncTransport {
  /** Returns a copy of the database. */
  dump(): FakeDump;
  restore(dump: FakeDump): void;
}

function copyAsJson<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value));
}

export function createFakeSyncBackend({
  accountBytes = DEFAULT_ACCOUNT_BYTES,
  getTimeMs = () => Date.now(),
} = {}): FakeSyncBackend {
  let accounts: FakeDump = {};
  const waitingPulls = new Set<{ token: string; request: PullRequest; wake: () => void }>();

  function getAccount(token: string): FakeAccount {
    assertValidToken(token);
    const account = accounts[token];
    if (!account) throw new ProtocolError('unknownAccount', 'No account has this token');
    if (account.retireReason === null) return account;
    const details = { reason: account.retireReason };
    throw new ProtocolError('accountRetired', 'The account is retired', details);
  }

  function wakePulls(token: string): void {
    for (const pull of waitingPulls) if (pull.token === token) pull.wake();
  }

  function notifyPullsOfPush(token: string, sessionId: string | undefined, cursor: Cursor): void {
    for (const pull of waitingPulls) {
      if (pull.token !== token) continue;
      if (sessionId && pull.request.sessionId === sessionId)
        pull.request = { ...pull.request, cursor };
      else pull.wake();
    }
  }

  /** Resolves to `request`, with the cursor of its session's latest push. */
  function waitForChange(
    token: string,
    request: PullRequest,
    signal?: AbortSignal,
  ): Promise<PullRequest> {
    return new Promise((resolve) => {
      const pull = { token, request, wake };
      const timeoutId = setTimeout(wake, request.waitMs);
      function wake() {
        clearTimeout(timeoutId);
        signal?.removeEventListener('abort', wake);
        waitingPulls.delete(pull);
        resolve(pull.request);
      }
      signal?.addEventListener('abort', wake);
      waitingPulls.add(pull);
    });
  }

  function replaceSubscription(token: string, id: string, replacements: EncryptedRecord[]) {
    const account = getAccount(token);
    const otherRecords = account.subscriptions.filter((record) => record.id !== id);
    account.subscriptions = [...otherRecords, ...replacements].slice(-LIMITS.subscriptionCount);
    account.subscriptionRevision += 1;
    wakePulls(token);
    return { serverTimeMs: getTimeMs() };
  }

  return {
    dump: () => copyAsJson(accounts),
    restore(dump) {
      accounts = copyAsJson(dump);
      for (const pull of waitingPulls) pull.wake();
    },
    async createAccount(token) {
      assertValidToken(token);
      const isCreated = !accounts[token];
      if (isCreated) accounts[token] = createFakeAccount();
      getAccount(token);
      return { isCreated, serverTimeMs: getTimeMs() };
    },
    async retireAccount(token, { reason }) {
      if (accounts[token]?.retireReason !== reason) getAccount(token);
      accounts[token] = createFakeAccount(reason);
      wakePulls(token);
      return { serverTimeMs: getTimeMs() };
    },
    async push(token, request) {
      if (JSON.stringify(request).length > LIMITS.requestBytes) {
        throw new ProtocolError('requestTooLarge', `The body exceeds ${LIMITS.requestBytes} bytes`);
      }
      assertValidPush(request);
      const cursor = storePush(getAccount(token), request, accountBytes);
      notifyPullsOfPush(token, request.sessionId, cursor);
      return { cursor, serverTimeMs: getTimeMs() };
    },
    async pull(token, request, signal) {
      assertValidPull(request);
      const isEmpty = readPage(getAccount(token), request).records.length === 0;
      const isWaiting = isEmpty && request.waitMs && !signal?.aborted;
      const finalRequest = isWaiting ? await waitForChange(token, request, signal) : request;
      if (signal?.aborted) throw new Error('The request was aborted');
      return { ...readPage(getAccount(token), finalRequest), serverTimeMs: getTimeMs() };
    },
    async listSubscriptions(token) {
      return { records: copyAsJson(getAccount(token).subscriptions), serverTimeMs: getTimeMs() };
    },
    async putSubscription(token, record) {
      assertValidRecord(record);
      return replaceSubscription(token, record.id, [{ ...record }]);
    },
    async deleteSubscription(token, id) {
      assertValidId(id);
      return replaceSubscription(token, id, []);
    },
  };
}
