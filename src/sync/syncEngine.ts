import { createStore, type StoreApi } from 'zustand/vanilla';
import { MS_PER_MINUTE, MS_PER_SECOND } from '../domain/time/calendarDate';
import { createSerialTask, createTaskQueue } from '../services/serialTask';
import type { AppStore } from '../store/appStore';
import type { StoreState } from '../store/storeState';
import { type AccountOperations, createAccountOperations } from './accountOperations';
import { generateSyncCode, type SyncCode } from './encryption/syncCode';
import { createAccountStore, type SyncServices } from './linkedAccount';
import type { SyncProgress } from './recordExchange';
import { getRetryAfterMs, type SyncFailure, toSyncFailure } from './syncErrors';
import { createSyncRound } from './syncRound';

const FIRST_RETRY_DELAY_MS = 2 * MS_PER_SECOND;
const MAX_RETRY_DELAY_MS = 5 * MS_PER_MINUTE;
/** A request without a connection costs the server nothing. */
const MAX_OFFLINE_RETRY_DELAY_MS = 30 * MS_PER_SECOND;
/** While sync is locked or off, rounds only exchange the subscription records. */
const IDLE_INTERVAL_MS = 30 * MS_PER_SECOND;
/** Prevents a busy loop if the server ends every wait at once. */
const REWAIT_DELAY_MS = 250;

/** `idle`: the device is not linked, the switch is off, sync is locked, or no round has ended. */
export type SyncResult = 'synced' | 'idle' | SyncFailure;

export interface SyncStatus {
  /** Of the last finished round. It is unchanged while the next one runs. */
  result: SyncResult;
  /** Of a round that needs several requests. */
  progress: SyncProgress | null;
  /** `null` until the first round has read the key store, and on a device that is not linked. */
  code: SyncCode | null;
  /** Whether the previous code is still valid, during a change of the code. */
  isChangingCode: boolean;
}

export const INITIAL_SYNC_STATUS: SyncStatus = {
  result: 'idle',
  progress: null,
  code: null,
  isChangingCode: false,
};

export interface SyncEngine extends AccountOperations {
  status: StoreApi<SyncStatus>;
  generateCode(): SyncCode;
  /** Runs a round now, or right after the one in progress, and resolves when that has finished. */
  requestSync(): Promise<void>;
  /** From now on runs a round after each local change. Returns the function that stops that. */
  start(): () => void;
  /** In the foreground, the engine syncs at once, waits for changes and retries failures. */
  setForeground(isForeground: boolean): void;
}

function hasLocalChange(state: StoreState, previous: StoreState): boolean {
  return state.syncOutbox.length > 0 && state.stored !== previous.stored;
}

export function createSyncEngine(store: AppStore, services: SyncServices): SyncEngine {
  const status = createStore(() => INITIAL_SYNC_STATUS);
  const accounts = createAccountStore(store, services);
  const round = createSyncRound(store, accounts, (progress) => status.setState({ progress }));
  let isForeground = false;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let pendingOperationCount = 0;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  /** Of the open waiting pull. It stays open through rounds that end in sync. */
  let waitController: AbortController | null = null;

  const enqueueTask = createTaskQueue();
  const requestSync = createSerialTask(runRound, enqueueTask);

  function schedule(callback: () => void, delayMs: number): void {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(callback, delayMs);
  }

  /** Cancels the waiting pull and the scheduled callback. */
  function stopWaiting(): void {
    clearTimeout(timeoutId);
    waitController?.abort();
    waitController = null;
  }

  async function waitForChanges(): Promise<void> {
    if (waitController) return;
    const controller = new AbortController();
    waitController = controller;
    try {
      const account = await accounts.loadAccount();
      if (!account) return;
      const cursor = store.getState().syncLink?.cursor ?? null;
      const hasChanges = await account.client.waitForChanges(cursor, controller.signal);
      if (controller.signal.aborted) return;
      if (hasChanges || round.areSubscriptionsDue(account)) void requestSync();
      else schedule(waitForChanges, REWAIT_DELAY_MS);
    } catch (error) {
      // The round meets the same error, if it lasts, and reports it.
      if (controller.signal.aborted) return;
      schedule(requestSync, Math.max(FIRST_RETRY_DELAY_MS, getRetryAfterMs(error)));
    } finally {
      if (waitController === controller) waitController = null;
    }
  }

  function scheduleRetry(failure: SyncFailure, retryAfterMs: number): void {
    const maxDelayMs = failure === 'offline' ? MAX_OFFLINE_RETRY_DELAY_MS : MAX_RETRY_DELAY_MS;
    const delayMs = Math.max(Math.min(retryDelayMs, maxDelayMs), retryAfterMs);
    schedule(() => {
      // Only an elapsed delay doubles, or a few taps during a short outage would reach the maximum.
      retryDelayMs = 2 * delayMs;
      void requestSync();
    }, delayMs);
  }

  function scheduleNextRound(result: SyncResult, retryAfterMs: number): void {
    const hasFailed = result !== 'synced' && result !== 'idle';
    if (!hasFailed) retryDelayMs = FIRST_RETRY_DELAY_MS;
    if (result !== 'synced') stopWaiting();
    if (!isForeground || !store.getState().syncLink) return;
    if (hasFailed) scheduleRetry(result, retryAfterMs);
    else if (result === 'synced') void waitForChanges();
    else schedule(requestSync, IDLE_INTERVAL_MS);
  }

  async function publishAccount(): Promise<void> {
    const account = await accounts.loadAccount();
    status.setState({ code: account?.code ?? null, isChangingCode: !!account?.retiringCode });
  }

  async function runRound(): Promise<void> {
    clearTimeout(timeoutId);
    if (store.getState().status !== 'ready') return;
    let result: SyncResult;
    let retryAfterMs = 0;
    try {
      await publishAccount();
      const isSynced = await round.run({ isInterrupted: () => pendingOperationCount > 0 });
      await publishAccount();
      result = isSynced ? 'synced' : 'idle';
    } catch (error) {
      result = toSyncFailure(error, store.logger);
      retryAfterMs = getRetryAfterMs(error);
    }
    status.setState({ result, progress: null });
    scheduleNextRound(result, retryAfterMs);
  }

  function syncWithSubscriptions(): Promise<void> {
    round.invalidateSubscriptions();
    return requestSync();
  }

  function runExclusively(operation: () => Promise<void>): Promise<void> {
    pendingOperationCount++;
    return enqueueTask(async () => {
      stopWaiting();
      try {
        await operation();
        status.setState({ result: 'idle' });
        await publishAccount();
      } finally {
        pendingOperationCount--;
        void syncWithSubscriptions();
      }
    });
  }

  function handleStoreChange(state: StoreState, previous: StoreState): void {
    if (!state.syncLink || previous.status !== 'ready') return;
    const { result } = status.getState();
    // A change cannot resolve these, and each of their rounds transfers a full page.
    const isBlocked = result === 'needsUpdate' || result === 'overQuota';
    if (state.entitlement !== previous.entitlement) {
      void syncWithSubscriptions();
    } else if (state.preferences.syncEnabled !== previous.preferences.syncEnabled) {
      void requestSync();
    } else if (state.preferences.syncEnabled && !isBlocked && hasLocalChange(state, previous)) {
      void requestSync();
    }
  }

  return {
    ...createAccountOperations({ store, accounts, round, runExclusively }),
    status,
    requestSync,
    generateCode: () => generateSyncCode(services.cipher),
    start: () => store.subscribe(handleStoreChange),
    setForeground(value) {
      isForeground = value;
      if (isForeground) void syncWithSubscriptions();
      else stopWaiting();
    },
  };
}
