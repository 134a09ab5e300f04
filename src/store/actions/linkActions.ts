import { startsInFuture } from '../../domain/entries/entryChecks';
import { findLinkedCategory } from '../../domain/timer/timerLink';
import type { AppStore } from '../appStore';
import { getCurrentMoment } from '../clock';
import { selectCategories, selectIsEntitled } from '../selectors';
import { applyTimerCommand } from './commandActions';
import type { TimerChange } from './timerActions';

export interface LinkRefusal {
  reason:
    | 'locked'
    | 'unknownCategory'
    | 'archivedCategory'
    | 'alreadyRunning'
    | 'notRunning'
    | 'startsInFuture'
    | 'alreadyStopped';
  categoryName?: string;
}

export type LinkResult = TimerChange | LinkRefusal;

function createCommandFields(store: AppStore) {
  return { id: store.createId(), source: 'timer', ...getCurrentMoment() } as const;
}

export function startLinkedTimer(store: AppStore, categoryIdOrName: string): LinkResult {
  const state = store.getState();
  if (!selectIsEntitled(state, Date.now())) return { reason: 'locked' };
  const category = findLinkedCategory(selectCategories(state), categoryIdOrName);
  if (!category) return { reason: 'unknownCategory' };
  const { id: categoryId, name: categoryName } = category;
  if (category.archived) return { reason: 'archivedCategory', categoryName };
  if (state.entries.running?.categoryId === categoryId) {
    return { reason: 'alreadyRunning', categoryName };
  }
  const command = { ...createCommandFields(store), action: 'start', categoryId } as const;
  return applyTimerCommand(store, command) ?? { reason: 'unknownCategory' };
}

/** Needs no entitlement. With `entryId`, it stops only that timer. */
export function stopLinkedTimer(store: AppStore, entryId?: string): LinkResult {
  const { running } = store.getState().entries;
  if (!running) return { reason: 'notRunning' };
  if (startsInFuture(running, Date.now())) return { reason: 'startsInFuture' };
  const command = {
    ...createCommandFields(store),
    action: 'stop',
    entryId: entryId ?? running.id,
  } as const;
  return applyTimerCommand(store, command) ?? { reason: 'alreadyStopped' };
}
