import * as ExpoNotifications from 'expo-notifications';
import { createDailyReminderScheduler } from './phoneDailyReminders';

const mockRequests = new Map();

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getAllScheduledNotificationsAsync: async () => [...mockRequests.values()],
  scheduleNotificationAsync: jest.fn(async (request) =>
    mockRequests.set(request.identifier, request),
  ),
  cancelScheduledNotificationAsync: async (identifier) => mockRequests.delete(identifier),
}));

const THURSDAY = { date: '2027-01-14', dueAtMs: 1000, title: 'Title', body: 'Body' };
const FRIDAY = { ...THURSDAY, date: '2027-01-15', dueAtMs: 2000 };

beforeEach(() => {
  mockRequests.clear();
  ExpoNotifications.scheduleNotificationAsync.mockClear();
});

it('schedules a reminder with its date, on its own channel', async () => {
  await createDailyReminderScheduler()([THURSDAY]);

  expect([...mockRequests.values()]).toMatchObject([
    {
      content: { data: { date: '2027-01-14' } },
      trigger: { type: 'date', date: 1000, channelId: 'daily-reminder' },
    },
  ]);
});

it('changes only what differs from an earlier launch', async () => {
  await createDailyReminderScheduler()([THURSDAY, FRIDAY]);

  await createDailyReminderScheduler()([FRIDAY]);

  expect([...mockRequests.values()]).toMatchObject([{ trigger: { date: 2000 } }]);
  expect(ExpoNotifications.scheduleNotificationAsync).toHaveBeenCalledTimes(2);
});

it('keeps the timer reminder', async () => {
  mockRequests.set('timer-reminder', { identifier: 'timer-reminder' });

  await createDailyReminderScheduler()([]);

  expect(mockRequests.size).toBe(1);
});

it('applies the last of overlapping calls', async () => {
  const replaceReminders = createDailyReminderScheduler();

  await Promise.all([replaceReminders([THURSDAY, FRIDAY]), replaceReminders([])]);

  expect(mockRequests.size).toBe(0);
});

it('schedules again after a failure', async () => {
  const replaceReminders = createDailyReminderScheduler();
  ExpoNotifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Scheduling failed'));
  await expect(replaceReminders([THURSDAY])).rejects.toThrow('Scheduling failed');

  await replaceReminders([THURSDAY]);

  expect(mockRequests.size).toBe(1);
});
