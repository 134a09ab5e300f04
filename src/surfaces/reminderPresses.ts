import type { Notifications } from '../services/notifications';

/**
 * Reports a press on the reminder only after the queued commands are applied. A start from an iOS
 * widget, Siri or the watch has a reminder before its entry exists.
 */
export function deferReminderPresses(
  notifications: Notifications,
  applyQueuedCommands: () => Promise<unknown>,
): Notifications {
  return {
    ...notifications,
    subscribeToReminderPresses: (listener) =>
      notifications.subscribeToReminderPresses(
        (entryId) => void applyQueuedCommands().then(() => listener(entryId)),
      ),
  };
}
