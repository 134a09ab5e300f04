import { AppState, Platform } from 'react-native';
import { registerWidgetTaskHandler } from 'react-native-android-widget';
import { getDeviceLocale } from '../locales/deviceLocale';
import type { Notifications } from '../services/notifications';
import type { Services } from '../services/services';
import { updateDailyReminders } from '../store/actions/dailyReminders';
import { checkEntitlement } from '../store/actions/entitlementActions';
import { updateTimerReminder } from '../store/actions/timerReminder';
import type { AppStore } from '../store/appStore';
import { createNotificationSurface, subscribeToStopPresses } from './android/notificationSurface';
import { createAndroidWidgetSurface } from './android/widgetSurface';
import { appIconSurface } from './appIconSurface';
import { enqueueLink } from './linkInbox';
import type { Surface } from './surface';
import { startSurfaceUpdates, type UpdateSurfaces } from './surfaceUpdates';
import { subscribeToSystemLinks } from './systemLinks';

function connectSurfaces(
  store: AppStore,
  notifications: Notifications,
  platformSurfaces: readonly Surface[],
) {
  // A timer that starts or stops while no screen is mounted needs the reminders updated too.
  const reminderSurface: Surface = {
    name: 'reminder',
    publish: () => updateTimerReminder(store, notifications, getDeviceLocale().t),
  };
  const dailyReminderSurface: Surface = {
    name: 'dailyReminder',
    publish: () => updateDailyReminders(store, notifications, getDeviceLocale().t),
  };
  const surfaces = [...platformSurfaces, appIconSurface, reminderSurface, dailyReminderSurface];
  const updateSurfaces = startSurfaceUpdates(store, surfaces, getDeviceLocale);
  // Queued commands are older than the link, so they apply first.
  const openLink = (url: string) => void updateSurfaces().then(() => enqueueLink(url));
  AppState.addEventListener('change', (status) => {
    if (status === 'active') void updateSurfaces();
  });
  subscribeToSystemLinks(openLink);
  return { updateSurfaces, openLink };
}

/**
 * Connects the store to every surface of this platform. The entry point calls it once at its top
 * level, where Android looks for the widget's headless task. It needs a native build.
 */
export async function startPhoneSurfaces(
  store: AppStore,
  { billing, notifications }: Pick<Services, 'billing' | 'notifications'>,
  requestSync?: () => Promise<void>,
): Promise<UpdateSurfaces> {
  if (Platform.OS === 'ios') {
    // These modules throw on import where their native code is not linked.
    const { createIosSurfaces } = await import('./ios/iosSurfaces');
    return connectSurfaces(store, notifications, createIosSurfaces()).updateSurfaces;
  }
  const widget = createAndroidWidgetSurface(store);
  const androidSurfaces = [widget, createNotificationSurface()];
  const { updateSurfaces, openLink } = connectSurfaces(store, notifications, androidSurfaces);
  registerWidgetTaskHandler(async (task) => {
    // The periodic update keeps the widget unlocked while no screen is opened. A press does not wait.
    if (task.widgetAction === 'WIDGET_UPDATE') await checkEntitlement(store, billing);
    await widget.handleTask(task, updateSurfaces);
    // The task lasts until a press is pushed, and a linked device's subscription is read.
    await requestSync?.();
  });
  subscribeToStopPresses(openLink);
  return updateSurfaces;
}
