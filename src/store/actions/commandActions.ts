import { startsInFuture } from '../../domain/entries/entryChecks';
import { MS_PER_SECOND } from '../../domain/time/calendarDate';
import { type Moment, toLocalTime } from '../../domain/time/localTime';
import {
  type AdjacentTimers,
  findAdjacentTimers,
  isTimerEntry,
  parseCommandId,
  parseTimerCommands,
  type TimerCommand,
} from '../../domain/timer/timerCommand';
import type { AppStore } from '../appStore';
import { getCurrentMoment } from '../clock';
import { listEntriesNear } from '../entryIndex';
import { startTimer, stopTimer, type TimerChange } from './timerActions';

const MAX_APPLIED_ID_COUNT = 200;

/** Omits the timers that start after `now`, because a wrong clock started them. */
function findTimersAround(store: AppStore, moment: Moment, now: Moment): AdjacentTimers {
  const range = { fromDate: toLocalTime(moment).date, toDate: toLocalTime(now).date };
  const entries = listEntriesNear(store.getState().entries, range).filter(
    (entry) => !startsInFuture(entry, now.timestampMs),
  );
  return findAdjacentTimers(entries, moment.timestampMs);
}

/** A running timer that starts after `now` is moved to `moment`, where the user can correct it. */
function findTimersAroundStart(store: AppStore, moment: Moment, now: Moment): AdjacentTimers {
  const { running } = store.getState().entries;
  if (!running || !startsInFuture(running, now.timestampMs))
    return findTimersAround(store, moment, now);
  const start = moment.timestampMs - MS_PER_SECOND;
  return { current: { ...running, start, startOffsetMinutes: moment.offsetMinutes }, next: null };
}

/**
 * Applies the command at its own timestamp. Returns `null` if it changes nothing.
 *
 * It is idempotent, because a start finds its entry and a stop only decreases `end`. So a crash
 * between the entry's write and that of `appliedCommandIds` is safe.
 */
export function applyTimerCommand(store: AppStore, command: TimerCommand): TimerChange | null {
  const now = getCurrentMoment();
  // The sender's clock can be ahead of this device's.
  const timestampMs = Math.min(command.timestampMs, now.timestampMs);
  const moment = { timestampMs, offsetMinutes: command.offsetMinutes };

  if (command.action === 'start') {
    const { id, categoryId, source } = command;
    if (store.findRecord('entries', id) || !store.findRecord('categories', categoryId)) return null;
    const timers = findTimersAroundStart(store, moment, now);
    return startTimer(store, { entryId: id, categoryId, moment, source }, timers);
  }
  const entry = command.entryId
    ? store.findRecord('entries', command.entryId)
    : findTimersAround(store, moment, now).current;
  // A stop before the start would store one second, and remove the prompt to correct the timer.
  if (!entry || !isTimerEntry(entry) || startsInFuture(entry, timestampMs)) return null;
  return entry.end === null || entry.end > timestampMs ? stopTimer(store, moment, entry) : null;
}

/**
 * Applies what the surfaces have queued, oldest first and once each, and adds every id to
 * `appliedCommandIds`. The caller awaits `flushWrites` before it acknowledges a command.
 */
export function applyQueuedCommands(store: AppStore, values: readonly unknown[]): void {
  const previousIds = store.getState().appliedCommandIds;
  const queuedIds = new Set(values.flatMap((value) => parseCommandId(value) ?? []));
  const newIds = new Set([...queuedIds].filter((id) => !previousIds.includes(id)));
  if (newIds.size === 0) return;

  for (const command of parseTimerCommands(values)) {
    if (newIds.delete(command.id)) applyTimerCommand(store, command);
  }
  // The limit never evicts an id that a queue still holds.
  const appliedIds = [...previousIds.filter((id) => !queuedIds.has(id)), ...queuedIds];
  const retainedCount = Math.max(MAX_APPLIED_ID_COUNT, queuedIds.size);
  void store.saveDeviceData('appliedCommandIds', appliedIds.slice(-retainedCount));
}
