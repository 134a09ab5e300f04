import { createContext, use, useCallback, useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { type CalendarDate, MS_PER_MINUTE } from '../domain/time/calendarDate';
import { deviceTimeZone, type Moment, toLocalTime, toMoment } from '../domain/time/localTime';

interface ClockTimers {
  setTimeout(callback: () => void, delayMs: number): number;
  clearTimeout(timeoutId: number | undefined): void;
}

/** The floating window provides its own timers, because a browser throttles a hidden window's. */
export const ClockTimersContext = createContext<ClockTimers>(globalThis);

/**
 * Returns the current time, truncated to whole intervals since `originMs`. The component renders
 * again at each interval and on return from the background, where timeouts do not fire.
 */
export function useClock(intervalMs: number, originMs = 0): number {
  const timers = use(ClockTimersContext);
  const getLastTickMs = useCallback(
    () => originMs + Math.floor((Date.now() - originMs) / intervalMs) * intervalMs,
    [intervalMs, originMs],
  );
  const subscribe = useCallback(
    (onTick: () => void) => {
      let timeoutId: number | undefined;
      function handleTick(): void {
        timers.clearTimeout(timeoutId);
        timeoutId = timers.setTimeout(handleTick, getLastTickMs() + intervalMs - Date.now());
        onTick();
      }
      handleTick();
      const subscription = AppState.addEventListener('change', handleTick);
      return () => {
        timers.clearTimeout(timeoutId);
        subscription.remove();
      };
    },
    [getLastTickMs, intervalMs, timers],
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
