import { type Cursor, ProtocolError, type PullRequest } from '../../src/sync/protocol';
import type { Config } from './config';
import type { AccountChange } from './database/changeChannel';

const RETRY_AFTER_MS = 10_000;

export interface WaitingPull {
  /** The request's cursor, or that of its session's latest push. */
  cursor: Cursor | null;
  /** `true` after the timeout, `end` or the shutdown. */
  readonly isEnded: boolean;
  /** Resolves when the pull is woken or ended, also if that happened since the previous call. */
  waitForWake(): Promise<void>;
  /** Frees the pull's share of the limits. It may be called more than once. */
  end(): void;
}

export type WaitingPulls = ReturnType<typeof createWaitingPulls>;

/** The pulls that wait on this instance, by account. */
export function createWaitingPulls({ maxWaitingPulls, maxWaitingPullsPerAccount }: Config) {
  const pullsByAccount = new Map<string, Set<WaitingPull & { sessionId?: string; wake(): void }>>();
  let pullCount = 0;
  let isClosed = false;

  function addPull(accountKey: string, { cursor, sessionId, waitMs }: PullRequest): WaitingPull {
    const accountPulls = pullsByAccount.get(accountKey) ?? new Set();
    if (pullCount >= maxWaitingPulls || accountPulls.size >= maxWaitingPullsPerAccount) {
      const message = 'Too many pulls are waiting; pull without waitMs';
      throw new ProtocolError('tooManyWaitingPulls', message, { retryAfterMs: RETRY_AFTER_MS });
    }
    let resolveWoken: () => void;
    let woken = new Promise<void>((resolve) => (resolveWoken = resolve));
    const timeoutId = setTimeout(() => pull.end(), isClosed ? 0 : waitMs);
    const pull = {
      cursor,
      sessionId,
      isEnded: false,
      wake: () => resolveWoken(),
      async waitForWake() {
        if (!pull.isEnded) await woken;
        woken = new Promise((resolve) => (resolveWoken = resolve));
      },
      end() {
        if (pull.isEnded) return;
        pull.isEnded = true;
        clearTimeout(timeoutId);
        pullCount -= 1;
        accountPulls.delete(pull);
        if (accountPulls.size === 0) pullsByAccount.delete(accountKey);
        pull.wake();
      },
    };
    pullCount += 1;
    pullsByAccount.set(accountKey, accountPulls.add(pull));
    return pull;
  }

  function handleChange({ accountKey, sessionId, cursor }: AccountChange): void {
    for (const pull of pullsByAccount.get(accountKey) ?? []) {
      // A push is accepted only from a device that has every earlier record.
      if (cursor && pull.sessionId === sessionId) pull.cursor = cursor;
      else pull.wake();
    }
  }

  function listPulls() {
    return [...pullsByAccount.values()].flatMap((accountPulls) => [...accountPulls]);
  }

  return {
    addPull,
    handleChange,
    wakeAll: () => listPulls().forEach((pull) => pull.wake()),
    /** Ends the current pulls, and lets later ones not wait. */
    close() {
      isClosed = true;
      listPulls().forEach((pull) => pull.end());
    },
  };
}
