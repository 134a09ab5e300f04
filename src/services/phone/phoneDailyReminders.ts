import * as ExpoNotifications from 'expo-notifications';
import type { DailyReminder } from '../notifications';
import { createSerialTask } from '../serialTask';

/** The channel id, and the prefix of each notification's identifier. */
export const DAILY_REMINDER_ID = 'daily-reminder';

/** It includes all that can change, so a scheduled reminder with this identifier is up to date. */
function getIdentifier({ dueAtMs, title, body }: DailyReminder): string {
  return [DAILY_REMINDER_ID, dueAtMs, title, body].join(' ');
}

async function listScheduledIdentifiers(): Promise<Set<string>> {
  const requests = await ExpoNotifications.getAllScheduledNotificationsAsync();
  const identifiers = requests.map(({ identifier }) => identifier);
  return new Set(identifiers.filter((identifier) => identifier.startsWith(DAILY_REMINDER_ID)));
}

/** Returns a function that schedules and cancels only what differs from the system's list. */
export function createDailyReminderScheduler(): (
  reminders: readonly DailyReminder[],
) => Promise<void> {
  let latestReminders: readonly DailyReminder[] = [];
  let appliedJson: string | null = null;

  const applyLatestReminders = createSerialTask(async () => {
    const reminders = latestReminders;
    const json = JSON.stringify(reminders);
    // Most changes of the store leave the reminders as they are, and need no native call.
    if (json === appliedJson) return;
    appliedJson = null;
    const obsoleteIdentifiers = await listScheduledIdentifiers();
    const missingReminders = reminders.filter(
      (reminder) => !obsoleteIdentifiers.delete(getIdentifier(reminder)),
    );
    for (const identifier of obsoleteIdentifiers) {
      await ExpoNotifications.cancelScheduledNotificationAsync(identifier);
    }
    for (const reminder of missingReminders) {
      const { date, dueAtMs, title, body } = reminder;
      await ExpoNotifications.scheduleNotificationAsync({
        identifier: getIdentifier(reminder),
        content: { title, body, data: { date } },
        trigger: {
          type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
          date: dueAtMs,
          channelId: DAILY_REMINDER_ID,
        },
      });
    }
    appliedJson = json;
  });

  return (reminders) => {
    latestReminders = reminders;
    return applyLatestReminders();
  };
}
