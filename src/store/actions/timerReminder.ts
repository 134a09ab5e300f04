import { FORGOTTEN_TIMER_MS } from '../../domain/entries/timeEntry';
import type { Translate } from '../../locales/locale';
import type { Notifications, TimerReminder } from '../../services/notifications';
import type { AppStore } from '../appStore';
import type { StoreState } from '../storeState';

/** Returns `null` once the reminder is due, because a date in the past would notify again. */
function selectTimerReminder(state: StoreState, t: Translate, nowMs: number): TimerReminder | null {
  const { running } = state.entries;
  if (!running || !state.preferences.remindersEnabled) return null;
  const dueAtMs = running.start + FORGOTTEN_TIMER_MS;
  if (dueAtMs <= nowMs) return null;
  const category = state.categories.find(({ id }) => id === running.categoryId);
  return {
    entryId: running.id,
    dueAtMs,
    title: t('reminders.notification.title'),
    body: t('reminders.notification.body', { name: category?.name ?? t('common.unknownCategory') }),
  };
}

/** Schedules or cancels the reminder to match the store. It never requests permission. */
export async function updateTimerReminder(
  store: AppStore,
  notifications: Notifications,
  t: Translate,
): Promise<void> {
  const permission = await notifications.getPermission();
  // The state is read after the await, so overlapping calls all apply the latest one.
  const reminder = selectTimerReminder(store.getState(), t, Date.now());
  if (reminder && permission === 'granted') await notifications.scheduleReminder(reminder);
  else await notifications.cancelReminder();
}
