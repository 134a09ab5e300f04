import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { type CalendarDate, MS_PER_MINUTE } from '../domain/calendarDate';
import { deviceTimeZone, type Moment, toLocalTime, toMoment } from '../domain/localTime';

/**
 * Returns the current time, cut down to whole intervals since `originMs`. The component renders
 * again at each interval and on return from the background, where timeouts do not fire.
 */
export function useClock(intervalMs: number, originMs = 0): number {
  const getLastTickMs = useCallback(
    () => originMs + Math.floor((Date.now() - originMs) / intervalMs) * intervalMs,
    [intervalMs, originMs],
  );
  const subscribe = useCallback(
    (onTick: () => void) => {
      let timeoutId: ReturnType<typeof setTimeout> | undefined;
      function tick(): void {
        clearTimeout(timeoutId);
        timeoutId = setTimeout(tick, getLastTickMs() + intervalMs - Date.now());
        onTick();
      }
      tick();
      const subscription = AppState.addEventListener('change', tick);
      return () => {
        clearTimeout(timeoutId);
        subscription.remove();
      };
    },
    [getLastTickMs, intervalMs],
  );
  return useSyncExternalStore(subscribe, getLastTickMs);
}

/** Returns the start of the current minute. */
export function useNow(): Moment {
  const nowMs = useClock(MS_PER_MINUTE);
  return useMemo(() => toMoment(nowMs, deviceTimeZone), [nowMs]);
}

export function useTodayDate(): CalendarDate {
  return toLocalTime(useNow()).date;
}
