import { act, screen } from '@testing-library/react-native';
import { parseTimestamp } from '../../../test/records';
import { advanceTime, fillField, press, renderApp, setSwitch } from '../../../test/renderApp';

async function renderWithReminder() {
  const { notifications } = (await renderApp()).services;
  await press('Settings', 'tab');
  await press('Reminders');
  await setSwitch('Daily reminder', true);
  return {
    notifications,
    listReminders: () => notifications.replaceDailyReminders.mock.lastCall[0],
  };
}

it('schedules the reminder at the chosen time', async () => {
  const { listReminders } = await renderWithReminder();

  await fillField('Remind me at', '19:30');
  await advanceTime(0);

  expect(listReminders()[0]).toMatchObject({
    dueAtMs: parseTimestamp('2027-01-14 19:30'),
    body: 'Nothing is recorded for today yet. Add your hours now.',
  });
});

it('cancels today’s reminder when a timer starts', async () => {
  const { listReminders } = await renderWithReminder();
  await press('Today', 'tab');

  await press('Start School');

  expect(listReminders()[0].date).toBe('2027-01-15');
});

it('cancels all reminders when it is switched off', async () => {
  const { listReminders } = await renderWithReminder();

  await setSwitch('Daily reminder', false);

  expect(listReminders()).toEqual([]);
});

it('opens the day of a pressed reminder', async () => {
  const { notifications } = await renderWithReminder();
  const [pressReminder] = notifications.subscribeToDailyReminderPresses.mock.lastCall;

  await act(async () => pressReminder('2027-01-13'));
  await advanceTime(0);

  expect(screen.getByRole('heading', { name: 'Wednesday' })).toBeOnTheScreen();
});
