import type {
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

/** A page cannot schedule a notification, so the reminder appears only while the app is open. */
export function createBrowserNotifications(): Notifications {
  const pressListeners = new Set<(entryId: string) => void>();
  let pollTimer: ReturnType<typeof setInterval> | undefined;

  function showReminder({ entryId, title, body }: TimerReminder) {
    const notification = new Notification(title, { body, tag: 'timer-reminder' });
    notification.addEventListener('click', () => {
      window.focus();
      notification.close();
      pressListeners.forEach((listener) => listener(entryId));
    });
  }

  return {
    async getPermission() {
      return PERMISSIONS[Notification.permission];
    },

    async requestPermission() {
      return PERMISSIONS[await Notification.requestPermission()];
    },

    async scheduleReminder(reminder) {
      clearInterval(pollTimer);
      pollTimer = setInterval(() => {
        if (Date.now() >= reminder.dueAtMs) {
          clearInterval(pollTimer);
          showReminder(reminder);
        }
      }, POLL_INTERVAL_MS);
    },

    async cancelReminder() {
      clearInterval(pollTimer);
    },

    subscribeToReminderPresses(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
  };
}
