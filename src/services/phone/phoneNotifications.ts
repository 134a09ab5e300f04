import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import { getDeviceLocale } from '../../locales/deviceLocale';
import type { NotificationPermission, Notifications } from '../notifications';
import { createDailyReminderScheduler, DAILY_REMINDER_ID } from './phoneDailyReminders';

// Scheduling under an existing identifier replaces that notification. It is also the channel id.
const REMINDER_IDENTIFIER = 'timer-reminder';

// Android 13 reports the status `denied` before the first request, so `canAskAgain` is used.
function toPermission({
  granted,
  canAskAgain,
}: ExpoNotifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Without a channel of its own, Android's settings list a reminder as "Miscellaneous". */
function createReminderChannels(): void {
  const { t } = getDeviceLocale();
  void ExpoNotifications.setNotificationChannelAsync(REMINDER_IDENTIFIER, {
    name: t('reminders.title'),
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });
  void ExpoNotifications.setNotificationChannelAsync(DAILY_REMINDER_ID, {
    name: t('reminders.daily.title'),
    importance: ExpoNotifications.AndroidImportance.DEFAULT,
  });
}

/** Reports the value of `dataKey` for each pressed notification that has one. */
function subscribeToPresses(
  dataKey: 'entryId' | 'date',
  listener: (value: string) => void,
): () => void {
  function handleResponse(response: ExpoNotifications.NotificationResponse | null) {
    const value = response?.notification.request.content.data?.[dataKey];
    if (typeof value === 'string') {
      // Otherwise the next subscription would report the same press again.
      ExpoNotifications.clearLastNotificationResponse();
      listener(value);
    }
  }

  handleResponse(ExpoNotifications.getLastNotificationResponse());
  const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createPhoneNotifications(): Notifications {
  // Awaiting it in `scheduleReminder` would let a later cancellation finish before the schedule.
  if (Platform.OS === 'android') createReminderChannels();
  // Without a handler, a notification that arrives while the app is open is not shown.
  ExpoNotifications.setNotificationHandler({
    async handleNotification({ request }) {
      // The other notification shows the running timer, and must not interrupt.
      const isReminder = [REMINDER_IDENTIFIER, DAILY_REMINDER_ID].some((prefix) =>
        request.identifier.startsWith(prefix),
      );
      return {
        shouldShowBanner: isReminder,
        shouldShowList: true,
        shouldPlaySound: isReminder,
        shouldSetBadge: false,
      };
    },
  });

  return {
    async getPermission() {
      return toPermission(await ExpoNotifications.getPermissionsAsync());
    },

    async requestPermission() {
      const { granted } = await ExpoNotifications.requestPermissionsAsync();
      return granted ? 'granted' : 'denied';
    },

    async scheduleReminder({ entryId, dueAtMs, title, body }) {
      await ExpoNotifications.scheduleNotificationAsync({
        identifier: REMINDER_IDENTIFIER,
        content: { title, body, data: { entryId } },
        trigger: {
          type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
          date: dueAtMs,
          channelId: REMINDER_IDENTIFIER,
        },
      });
    },

    async cancelReminder() {
      await ExpoNotifications.cancelScheduledNotificationAsync(REMINDER_IDENTIFIER);
    },

    subscribeToReminderPresses: (listener) => subscribeToPresses('entryId', listener),
    replaceDailyReminders: createDailyReminderScheduler(),
    subscribeToDailyReminderPresses: (listener) => subscribeToPresses('date', listener),
  };
}
