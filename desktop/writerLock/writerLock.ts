import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AppStore } from '../../src/store/appStore';
import { hasUnsavedWork } from '../unsavedWork';

const LOCK_NAME = 'afterbell/writer';
/** After a reload, the previous document can still hold the lock for a moment. */
const LAUNCH_TIMEOUT_MS = 1500;
const TAKEOVER_TIMEOUT_MS = 10_000;

/** `refused` and `timedOut` are the two ways in which a takeover fails. */
export type LockStatus = 'requesting' | 'held' | 'blocked' | 'takingOver' | 'refused' | 'timedOut';

type LockMessage = 'takeoverRequest' | 'takeoverRefusal';

export interface WriterLock {
  status: StoreApi<LockStatus>;
  /** Requests that the tab with the lock flush its writes and release the lock. */
  takeOver(): Promise<void>;
}

/** Resolves to `false` if `signal` aborts first. A granted lock is held until the page unloads. */
function acquireLock(signal: AbortSignal): Promise<boolean> {
  return new Promise((resolve) => {
    navigator.locks
      .request(LOCK_NAME, { signal }, () => new Promise(() => resolve(true)))
      .catch(() => resolve(false));
  });
}

/**
 * Each tab keeps all records in memory and writes whole values, so a second writer would overwrite
 * the first one's changes. A tab must not load `store` until its status is `held`.
 */
export function createWriterLock(store: AppStore): WriterLock {
  const status = createStore<LockStatus>(() => 'requesting');
  const channel = new BroadcastChannel(LOCK_NAME);
  let takeoverController: AbortController | undefined;

  function postMessage(message: LockMessage): void {
    channel.postMessage(message);
  }

  async function handleTakeoverRequest(): Promise<void> {
    await store.flushWrites();
    if (hasUnsavedWork(store)) postMessage('takeoverRefusal');
    // A reload releases the lock, and discards the state that the next writer will make stale.
    else location.reload();
  }

  channel.addEventListener('message', ({ data }: MessageEvent<LockMessage>) => {
    if (data === 'takeoverRefusal') takeoverController?.abort();
    else if (status.getState() === 'held') void handleTakeoverRequest();
  });

  void acquireLock(AbortSignal.timeout(LAUNCH_TIMEOUT_MS)).then((isHeld) =>
    status.setState(isHeld ? 'held' : 'blocked'),
  );

  return {
    status,
    async takeOver() {
      status.setState('takingOver');
      takeoverController = new AbortController();
      const timeoutSignal = AbortSignal.timeout(TAKEOVER_TIMEOUT_MS);
      // The request is queued first, so that it precedes the one from the holder's reloaded page.
      const request = acquireLock(AbortSignal.any([takeoverController.signal, timeoutSignal]));
      postMessage('takeoverRequest');
      if (await request) status.setState('held');
      else status.setState(timeoutSignal.aborted ? 'timedOut' : 'refused');
    },
  };
}
