import { act, screen } from '@testing-library/react-native';
import { createEntry, parseTimestamp } from '../../../test/records';
import { advanceTime, fillField, press, renderApp, setSwitch } from '../../../test/renderApp';
import type { TimeEntry } from '../../domain/records/records';
import type { NotificationPermission, TimerReminder } from '../../services/notifications';

const runningEntry = createEntry('2027-01-14 14:00', null);

interface ReminderSetup {
  entries?: TimeEntry[];
  permission?: NotificationPermission;
  permissionAfterRequest?: NotificationPermission;
}

async function renderWithNotifications(setup: ReminderSetup = {}) {
  const system = {
    permission: setup.permission ?? 'granted',
    requestCount: 0,
    reminder: null as TimerReminder | null,
    pressReminder: (_entryId: string) => {},
  };
  const notifications = {
    getPermission: async () => system.permission,
    async requestPermission(): Promise<NotificationPermission> {
      system.requestCount += 1;
      system.permission = setup.permissionAfterRequest ?? 'granted';
      return system.permission === 'granted' ? 'granted' : 'denied';
    },
    scheduleReminder: async (reminder: TimerReminder) => void (system.reminder = reminder),
    cancelReminder: async () => void (system.reminder = null),
    replaceDailyReminders: async () => {},
    subscribeToDailyReminderPresses: () => () => {},
    subscribeToReminderPresses(listener: (entryId: string) => void) {
      system.pressReminder = listener;
      return () => {};
    },
  };
  await renderApp({ records: { entries: setup.entries }, services: { notifications } });
  return system;
}

it('schedules the reminder for 12 hours after the start', async () => {
  const system = await renderWithNotifications();

  await press('Start Marking');

  expect(system.reminder).toMatchObject({
    dueAtMs: parseTimestamp('2027-01-15 04:42'),
    body: 'Marking has been running for 12 hours. Did you forget to stop it?',
  });
});

it('reschedules it when the start is edited', async () => {
  const system = await renderWithNotifications({ entries: [runningEntry] });
  await press(/^Edit the running timer/);

  await fillField('Start', '13:15');
  await press('Save');

  expect(system.reminder?.dueAtMs).toBe(parseTimestamp('2027-01-15 01:15'));
});

it('cancels it when the timer stops', async () => {
  const system = await renderWithNotifications({ entries: [runningEntry] });
  expect(system.reminder).not.toBeNull();

  await press('Stop');

  expect(system.reminder).toBeNull();
});

it('cancels it when reminders are switched off', async () => {
  const system = await renderWithNotifications({ entries: [runningEntry] });
  await press('Settings', 'tab');
  await press('Reminders');

  await setSwitch('Timer reminder', false);

  expect(system.reminder).toBeNull();
});

it('does not notify again at launch for a timer that is past 12 hours', async () => {
  const system = await renderWithNotifications({
    entries: [createEntry('2027-01-14 04:00', null)],
  });

  expect(system.reminder).toBeNull();
});

it('opens the entry’s editor when the reminder is pressed', async () => {
  const system = await renderWithNotifications({ entries: [runningEntry] });

  await act(async () => system.pressReminder(runningEntry.id));
  await advanceTime(0);

  expect(screen.getByLabelText('Start')).toHaveDisplayValue('14:00');
});

it('does not request permission at launch, even with a running timer', async () => {
  const system = await renderWithNotifications({
    entries: [runningEntry],
    permission: 'undetermined',
  });

  expect(system.requestCount).toBe(0);
});

it('requests permission at the first start, then schedules', async () => {
  const system = await renderWithNotifications({ permission: 'undetermined' });

  await press('Start Marking');

  expect(system.requestCount).toBe(1);
  expect(system.reminder).not.toBeNull();
});

it('keeps timers working after a denial, and does not prompt again', async () => {
  const system = await renderWithNotifications({
    permission: 'undetermined',
    permissionAfterRequest: 'undetermined',
  });

  await press('Start Marking');
  await press('Start Tests');

  expect(screen.getByRole('button', { name: /^Edit the running timer: Tests/ })).toBeOnTheScreen();
  expect(system).toMatchObject({ requestCount: 1, reminder: null });
});

it('displays in Settings that notifications are turned off', async () => {
  await renderWithNotifications({ permission: 'denied' });

  await press('Settings', 'tab');
  await press('Reminders');

  expect(screen.getByRole('button', { name: 'Open system settings' })).toBeOnTheScreen();
});
