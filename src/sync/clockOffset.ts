import { MS_PER_MINUTE } from '../domain/time/calendarDate';
import type { AppStore } from '../store/appStore';

const MAX_UNCORRECTED_OFFSET_MS = 5 * MS_PER_MINUTE;
/** A slower response, as after the app was suspended, does not tell the time. */
const PRECISION_MS = MS_PER_MINUTE;

/** Saves the correction that the store adds to the time of each change. */
export function updateClockOffset(
  store: AppStore,
  serverTimeMs: number,
  requestedAtMs: number,
): void {
  const nowMs = Date.now();
  if (Math.abs(nowMs - requestedAtMs) > PRECISION_MS) return;
  const measuredMs = serverTimeMs - nowMs;
  const offsetMs = Math.abs(measuredMs) > MAX_UNCORRECTED_OFFSET_MS ? measuredMs : 0;
  if (Math.abs(offsetMs - store.getState().clockOffsetMs) > PRECISION_MS) {
    void store.saveDeviceData('clockOffsetMs', offsetMs);
  }
}
