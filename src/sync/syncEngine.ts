import { createStore, type StoreApi } from 'zustand/vanilla';
import { RECORD_TYPES } from '../domain/records/records';
import { MS_PER_MINUTE, MS_PER_SECOND } from '../domain/time/calendarDate';
import { createSerialTask } from '../services/serialTask';
import type { SyncClient } from '../services/syncClient';
import type { AppStore } from '../store/appStore';
import type { StoreState } from '../store/storeState';
import { isOutboxEmpty } from './syncOutbox';
import { createSyncRound, type SyncResult } from './syncRound';

const FIRST_RETRY_DELAY_MS = 2 * MS_PER_SECOND;
/** The delay between rounds without a local change, and the longest delay before a retry. */
const POLL_INTERVAL_MS = 5 * MS_PER_MINUTE;

export interface SyncStatus {
  /** Of the last finished round. It is unchanged while the next one runs. */
  result: SyncResult;
  isSyncing: boolean;
}

export interface SyncEngine {
  status: StoreApi<SyncStatus>;
  /** Runs a round now, or right after the one in progress, and resolves when that has finished. */
  requestSync(): Promise<void>;
  /** From now on also syncs after each change and on a timer. Returns the function that stops it. */
  start(): () => void;
}

function isFailure(result: SyncResult): boolean {
  return result === 'offline' || result === 'failed' || result === 'invalidData';
}

function needsSync(state: StoreState, previous: StoreState, lastResult: SyncResult): boolean {
  if (state.preferences.syncEnabled !== previous.preferences.syncEnabled) return true;
  if (state.entitlement !== previous.entitlement) return true;
  // A full push reads the whole history, so it runs on retry, not on each change.
  if (state.syncOutbox === 'all' && isFailure(lastResult)) return false;
  const hasRecordChange = RECORD_TYPES.some((type) => state[type] !== previous[type]);
  return hasRecordChange && !isOutboxEmpty(state.syncOutbox);
}

/** `store` must be loaded before the first round. */
export function createSyncEngine(store: AppStore, client: SyncClient): SyncEngine {
  const runSyncRound = createSyncRound(store, client);
  const status = createStore<SyncStatus>(() => ({ result: 'off', isSyncing: false }));
  const requestSync = createSerialTask(runRound);
  let isStarted = false;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function scheduleNextRound(result: SyncResult): void {
    const hasFailed = isFailure(result);
    if (isStarted && result !== 'off') {
      timeoutId = setTimeout(requestSync, hasFailed ? retryDelayMs : POLL_INTERVAL_MS);
    }
    retryDelayMs = hasFailed ? Math.min(2 * retryDelayMs, POLL_INTERVAL_MS) : FIRST_RETRY_DELAY_MS;
  }

  async function runRound(): Promise<void> {
    clearTimeout(timeoutId);
    status.setState({ isSyncing: true });
    const result = await runSyncRound();
    status.setState({ result, isSyncing: false });
    scheduleNextRound(result);
  }

  function start(): () => void {
    isStarted = true;
    const unsubscribe = store.subscribe((state, previous) => {
      if (needsSync(state, previous, status.getState().result)) void requestSync();
    });
    return () => {
      isStarted = false;
      clearTimeout(timeoutId);
      unsubscribe();
    };
  }

  return { status, requestSync, start };
}
