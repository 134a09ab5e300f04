import type { Locale } from '../locales/locale';
import type { Logger } from '../services/logger';
import { createSerialTask } from '../services/serialTask';
import { applyQueuedCommands } from '../store/actions/commandActions';
import type { AppStore } from '../store/appStore';
import { getCurrentMoment } from '../store/clock';
import type { Surface } from './surface';
import { buildTimerSnapshot, type TimerSnapshot } from './timerSnapshot';

/** Resolves to the published snapshot, or to `null` if the storage cannot be read or written. */
export type UpdateSurfaces = () => Promise<TimerSnapshot | null>;

/** One surface's failure must not prevent reading from or publishing to the others. */
async function readCommands(surface: Surface, logger: Logger): Promise<readonly unknown[]> {
  try {
    return (await surface.readCommands?.()) ?? [];
  } catch (error) {
    logger.logError(`readCommands of surface "${surface.name}" failed`, error);
    return [];
  }
}

async function publishSnapshot(
  surface: Surface,
  snapshot: TimerSnapshot,
  logger: Logger,
): Promise<void> {
  try {
    await surface.publish(snapshot);
  } catch (error) {
    logger.logError(`publish of surface "${surface.name}" failed`, error);
  }
}

/**
 * Applies the surfaces' commands and publishes a snapshot: now, after each change of the store,
 * and whenever a surface or the caller requests it. Runs never overlap.
 */
export function startSurfaceUpdates(
  store: AppStore,
  surfaces: readonly Surface[],
  getLocale: () => Locale,
): UpdateSurfaces {
  const { logger } = store;

  async function runUpdate(): ReturnType<UpdateSurfaces> {
    await store.load();
    if (store.getState().status !== 'ready') return null;
    // The queues are merged, because their commands interleave in time.
    const queues = await Promise.all(surfaces.map((surface) => readCommands(surface, logger)));
    applyQueuedCommands(store, queues.flat());
    // The state is read before the flush, so the snapshot acknowledges only what is stored.
    const state = store.getState();
    if (!(await store.flushWrites())) return null;
    const snapshot = buildTimerSnapshot(state, getCurrentMoment(), getLocale());
    await Promise.all(surfaces.map((surface) => publishSnapshot(surface, snapshot, logger)));
    return snapshot;
  }

  const updateSurfaces = createSerialTask(() =>
    runUpdate().catch((error: unknown) => {
      logger.logError('The surface update failed', error);
      return null;
    }),
  );
  const requestUpdate = () => void updateSurfaces();

  store.subscribe((state) => {
    if (state.status === 'ready') requestUpdate();
  });
  for (const surface of surfaces) surface.subscribe?.(requestUpdate);
  requestUpdate();
  return updateSurfaces;
}
