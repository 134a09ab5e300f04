import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import { getDeviceLocale } from '../../locales/deviceLocale';
import type { NotificationPermission, Notifications } from '../notifications';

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

/** Without a channel of its own, Android's settings list the reminder as "Miscellaneous". */
async function createReminderChannel(): Promise<void> {
  await ExpoNotifications.setNotificationChannelAsync(REMINDER_IDENTIFIER, {
    name: getDeviceLocale().t('reminders.title'),
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });
}

export function createPhoneNotifications(): Notifications {
  // Awaiting it in `scheduleReminder` would let a later cancellation finish before the schedule.
  if (Platform.OS === 'android') void createReminderChannel();
  // Without a handler, a notification that arrives while the app is open is not shown.
  ExpoNotifications.setNotificationHandler({
    async handleNotification({ request }) {
      // The other notification shows the running timer, and must not interrupt.
      const isReminder = request.identifier === REMINDER_IDENTIFIER;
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

    subscribeToReminderPresses(listener) {
      function handleResponse(response: ExpoNotifications.NotificationResponse | null) {
        const entryId = response?.notification.request.content.data?.entryId;
        if (typeof entryId === 'string') {
          // Otherwise the next subscription would report the same press again.
          ExpoNotifications.clearLastNotificationResponse();
          listener(entryId);
        }
      }

      handleResponse(ExpoNotifications.getLastNotificationResponse());
      const subscription =
        ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
