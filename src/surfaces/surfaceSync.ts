import type { Locale } from '../locales/locale';
import type { AppStore } from '../store/appStore';
import { getCurrentMoment } from '../store/clock';
import { applyQueuedCommands } from '../store/actions/commandActions';
import type { Surface } from './surface';
import { buildTimerSnapshot, type TimerSnapshot } from './timerSnapshot';

/** Resolves to the published snapshot, or to `null` if the storage cannot be read or written. */
export type SyncSurfaces = () => Promise<TimerSnapshot | null>;

/** One surface's failure must not keep the others from their commands and their snapshot. */
function warnOfFailure(operation: string, error: unknown): void {
  console.warn(`${operation} failed`, error);
}

async function readCommands(surface: Surface): Promise<readonly unknown[]> {
  try {
    return (await surface.readCommands?.()) ?? [];
  } catch (error) {
    warnOfFailure(`readCommands of surface "${surface.name}"`, error);
    return [];
  }
}

async function publishSnapshot(surface: Surface, snapshot: TimerSnapshot): Promise<void> {
  try {
    await surface.publish(snapshot);
  } catch (error) {
    warnOfFailure(`publish of surface "${surface.name}"`, error);
  }
}

/**
 * Applies the surfaces' commands and publishes a snapshot: now, after each change of the store,
 * and whenever a surface or the caller requests it. Runs never overlap.
 */
export function startSurfaceSync(
  store: AppStore,
  surfaces: readonly Surface[],
  getLocale: () => Locale,
): SyncSurfaces {
  let latestRun: ReturnType<SyncSurfaces> = Promise.resolve(null);
  let isRunScheduled = false;

  async function runSync(): ReturnType<SyncSurfaces> {
    await store.load();
    isRunScheduled = false;
    if (store.getState().status !== 'ready') return null;
    // The queues are merged, because their commands interleave in time.
    applyQueuedCommands(store, (await Promise.all(surfaces.map(readCommands))).flat());
    // The state is read before the flush, so the snapshot acknowledges only what is stored.
    const state = store.getState();
    if (!(await store.flushWrites())) return null;
    const snapshot = buildTimerSnapshot(state, getCurrentMoment(), getLocale());
    await Promise.all(surfaces.map((surface) => publishSnapshot(surface, snapshot)));
    return snapshot;
  }

  const sync: SyncSurfaces = () => {
    if (!isRunScheduled) {
      isRunScheduled = true;
      latestRun = latestRun.then(runSync).catch((error: unknown) => {
        isRunScheduled = false;
        warnOfFailure('The surface sync', error);
        return null;
      });
    }
    return latestRun;
  };
  const requestSync = () => void sync();

  store.subscribe((state) => {
    if (state.status === 'ready') requestSync();
  });
  for (const surface of surfaces) surface.subscribe?.(requestSync);
  requestSync();
  return sync;
}
