import type {
  DailyReminder,
  NotificationPermission,
  Notifications,
  TimerReminder,
} from '../../src/services/notifications';

// One long timeout would be late, because timers pause while the computer sleeps.
const POLL_INTERVAL_MS = 30_000;

const PERMISSIONS: Record<globalThis.NotificationPermission, NotificationPermission> = {
  default: 'undetermined',
  granted: 'granted',
  denied: 'denied',
};

type Reminder = Pick<TimerReminder, 'dueAtMs' | 'title' | 'body'>;

/** Shows each reminder when it is due, and reports `getValue` of a pressed one to the listeners. */
function createReminderQueue<Item extends Reminder>(
  tag: string,
  getValue: (reminder: Item) => string,
) {
  const pressListeners = new Set<(value: string) => void>();
  let pendingReminders: readonly Item[] = [];
  let pollTimer: ReturnType<typeof setInterval> | undefined;

  function showDueReminder(): void {
    // After a long sleep, only the latest of several is shown.
    const reminder = pendingReminders.filter(({ dueAtMs }) => dueAtMs <= Date.now()).at(-1);
    if (!reminder) return;
    void replaceReminders(pendingReminders.filter(({ dueAtMs }) => dueAtMs > reminder.dueAtMs));
    const notification = new Notification(reminder.title, { body: reminder.body, tag });
    notification.addEventListener('click', () => {
      window.focus();
      notification.close();
      pressListeners.forEach((listener) => listener(getValue(reminder)));
    });
  }

  async function replaceReminders(reminders: readonly Item[]): Promise<void> {
    pendingReminders = reminders;
    clearInterval(pollTimer);
    if (reminders.length > 0) pollTimer = setInterval(showDueReminder, POLL_INTERVAL_MS);
  }

  function subscribeToPresses(listener: (value: string) => void): () => void {
    pressListeners.add(listener);
    return () => pressListeners.delete(listener);
  }

  return { replaceReminders, subscribeToPresses };
}

/** A page cannot schedule a notification, so a reminder appears only while the app is open. */
export function createBrowserNotifications(): Notifications {
  const timerQueue = createReminderQueue<TimerReminder>('timer-reminder', ({ entryId }) => entryId);
  const dailyQueue = createReminderQueue<DailyReminder>('daily-reminder', ({ date }) => date);
  return {
    async getPermission() {
      return PERMISSIONS[Notification.permission];
    },

    async requestPermission() {
      return PERMISSIONS[await Notification.requestPermission()];
    },

    scheduleReminder: (reminder) => timerQueue.replaceReminders([reminder]),
    cancelReminder: () => timerQueue.replaceReminders([]),
    subscribeToReminderPresses: timerQueue.subscribeToPresses,
    replaceDailyReminders: dailyQueue.replaceReminders,
    subscribeToDailyReminderPresses: dailyQueue.subscribeToPresses,
  };
}
