import * as Notifications from 'expo-notifications';
import { buildStopLink } from '../../domain/timer/timerLink';
import { getDeviceLocale } from '../../locales/deviceLocale';
import type { Surface } from '../surface';
import { isSnapshotLocked } from '../timerSnapshot';

/** Identifies the notification, its channel and its category. */
const RUNNING_TIMER_ID = 'running-timer';
const STOP_ACTION_ID = 'stop';

async function showNotification(content: Notifications.NotificationContentInput): Promise<void> {
  const { t } = getDeviceLocale();
  await Notifications.setNotificationChannelAsync(RUNNING_TIMER_ID, {
    name: t('surfaces.notificationChannel'),
    importance: Notifications.AndroidImportance.LOW,
    showBadge: false,
  });
  // Stop opens the app: a press in the background would not start JavaScript, and be lost.
  await Notifications.setNotificationCategoryAsync(RUNNING_TIMER_ID, [
    {
      identifier: STOP_ACTION_ID,
      buttonTitle: t('timer.stop'),
      options: { opensAppToForeground: true },
    },
  ]);
  await Notifications.scheduleNotificationAsync({
    identifier: RUNNING_TIMER_ID,
    content: { ...content, categoryIdentifier: RUNNING_TIMER_ID, sticky: true, autoDismiss: false },
    trigger: { channelId: RUNNING_TIMER_ID },
  });
}

export function createNotificationSurface(): Surface {
  // Posting only on a change prevents a dismissed notification from reappearing.
  let shownContentJson: string | null = null;
  return {
    name: 'notification',
    async publish(snapshot) {
      const { running } = snapshot;
      if (!running || isSnapshotLocked(snapshot)) {
        shownContentJson = null;
        await Notifications.dismissNotificationAsync(RUNNING_TIMER_ID);
        return;
      }
      const data = { stopLink: buildStopLink(running.entryId) };
      const content = { title: running.category.name, body: running.sinceText, data };
      const contentJson = JSON.stringify(content);
      if (contentJson === shownContentJson) return;
      if (!(await Notifications.getPermissionsAsync()).granted) return;
      await showNotification(content);
      shownContentJson = contentJson;
    },
  };
}

/** Also reports the press that launched the app. */
export function subscribeToStopPresses(openLink: (url: string) => void): void {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    const stopLink = response?.notification.request.content.data?.stopLink;
    if (response?.actionIdentifier !== STOP_ACTION_ID || typeof stopLink !== 'string') return;
    Notifications.clearLastNotificationResponse();
    openLink(stopLink);
  }

  handleResponse(Notifications.getLastNotificationResponse());
  Notifications.addNotificationResponseReceivedListener(handleResponse);
}
