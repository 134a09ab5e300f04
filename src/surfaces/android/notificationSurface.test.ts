import '../../../test/mockNativeModules';
import * as Notifications from 'expo-notifications';
import { pressWidget, runHeadlessTask } from '../../../test/androidWidget';
import {
  flushPromises,
  launchSurfaces,
  onLink,
  resetPhone,
  RUNNING_SCHOOL,
} from '../../../test/phoneSurfaces';

beforeEach(() => resetPhone('android'));

it('is posted once for a running timer', async () => {
  await launchSurfaces({ entries: [RUNNING_SCHOOL] });

  await runHeadlessTask({ widgetAction: 'WIDGET_UPDATE' });

  const contents = Notifications.scheduleNotificationAsync.mock.calls.map(
    ([{ content }]) => content,
  );
  expect(contents).toMatchObject([{ title: 'School', body: 'Since 08:00', sticky: true }]);
});

it('maps Stop to a link that stops only its timer', async () => {
  await launchSurfaces({ entries: [RUNNING_SCHOOL] });
  const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  emitResponse({ actionIdentifier: 'default', notification: { request } });
  emitResponse({ actionIdentifier: 'stop', notification: { request } });
  await flushPromises();

  expect(onLink.mock.calls).toEqual([[{ action: 'stop', entryId: 'school' }]]);
});

it('is dismissed when the timer stops', async () => {
  await launchSurfaces({ entries: [RUNNING_SCHOOL] });

  await pressWidget('Stop School');

  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('running-timer');
});

it('is not posted without the permission', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });

  await launchSurfaces({ entries: [RUNNING_SCHOOL] });

  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});
