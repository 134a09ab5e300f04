import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createPhoneNotifications } from './phoneNotifications';

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date' },
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'de', regionCode: 'DE', decimalSeparator: ',' }],
  getCalendars: () => [{ uses24hourClock: true }],
}));

const REMINDER = { entryId: 'entry-1', dueAtMs: 1_800_000_000_000, title: 'Title', body: 'Body' };
const PRESS_RESPONSE = { notification: { request: { content: { data: { entryId: 'entry-1' } } } } };

it.each([
  ['granted', { status: 'granted', granted: true, canAskAgain: true }],
  ['undetermined', { status: 'denied', granted: false, canAskAgain: true }],
  ['denied', { status: 'denied', granted: false, canAskAgain: false }],
])('reports the permission as %s for %j', async (expected, response) => {
  ExpoNotifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await createPhoneNotifications().getPermission()).toBe(expected);
});

it('schedules the reminder for its due time', async () => {
  await createPhoneNotifications().scheduleReminder(REMINDER);

  const [request] = ExpoNotifications.scheduleNotificationAsync.mock.lastCall;
  expect(request.trigger).toEqual({
    type: 'date',
    date: 1_800_000_000_000,
    channelId: 'timer-reminder',
  });
});

it('creates the reminders’ channels in the device’s language on Android only', () => {
  createPhoneNotifications();

  expect(ExpoNotifications.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.OS === 'android'
      ? [
          ['timer-reminder', { name: 'Timer-Erinnerung', importance: 6 }],
          ['daily-reminder', { name: 'Tägliche Erinnerung', importance: 5 }],
        ]
      : [],
  );
});

it('cancels a reminder that an earlier launch scheduled', async () => {
  await createPhoneNotifications().scheduleReminder(REMINDER);

  await createPhoneNotifications().cancelReminder();

  const [{ identifier }] = ExpoNotifications.scheduleNotificationAsync.mock.lastCall;
  expect(ExpoNotifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(identifier);
});

it('reports the press that launched the app', () => {
  ExpoNotifications.getLastNotificationResponse.mockReturnValueOnce(PRESS_RESPONSE);
  const listener = jest.fn();

  createPhoneNotifications().subscribeToReminderPresses(listener);

  expect(listener.mock.calls).toEqual([['entry-1']]);
});

it('reports a press while the app runs', () => {
  const listener = jest.fn();
  createPhoneNotifications().subscribeToReminderPresses(listener);
  const [emitResponse] = ExpoNotifications.addNotificationResponseReceivedListener.mock.lastCall;

  emitResponse(PRESS_RESPONSE);

  expect(listener.mock.calls).toEqual([['entry-1']]);
});

it.each([
  ['timer-reminder', true],
  ['daily-reminder 1000 Title Body', true],
  ['running-timer', false],
])('lists %s while the app is open, with banner and sound: %s', async (identifier, expected) => {
  createPhoneNotifications();
  const [{ handleNotification }] = ExpoNotifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification({ request: { identifier } })).toMatchObject({
    shouldShowList: true,
    shouldShowBanner: expected,
    shouldPlaySound: expected,
  });
});

it('reports the date of the daily reminder that launched the app', () => {
  const response = { notification: { request: { content: { data: { date: '2027-01-14' } } } } };
  ExpoNotifications.getLastNotificationResponse.mockReturnValueOnce(response);
  const listener = jest.fn();

  createPhoneNotifications().subscribeToDailyReminderPresses(listener);

  expect(listener.mock.calls).toEqual([['2027-01-14']]);
});
