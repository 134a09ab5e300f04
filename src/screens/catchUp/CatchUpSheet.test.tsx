import { screen } from '@testing-library/react-native';
import { createAbsence, createEntry, createSchedule } from '../../../test/records';
import { press, renderApp } from '../../../test/renderApp';
import { createSchoolDay } from '../../../test/timetable';

/** Monday, Tuesday and Wednesday are missed. The timetable has Monday and Tuesday. */
async function openCatchUp(records = {}) {
  const app = await renderApp({
    records: {
      workSchedules: [createSchedule({ validFromDate: '2027-01-08' })],
      entries: [createEntry('2027-01-08 08:00', '16:00')],
      timetableSlots: [1, 2].flatMap(createSchoolDay),
      ...records,
    },
  });
  await press(/days without hours/);
  return app;
}

it('confirms nine missed weeks in two presses', async () => {
  const workSchedules = [createSchedule({ validFromDate: '2026-11-09' })];
  const timetableSlots = [1, 2, 3, 4, 5].flatMap(createSchoolDay);
  await renderApp({ records: { workSchedules, timetableSlots }, now: '2027-01-11 07:00' });

  await press(/^45 days without hours/);
  await press('Confirm 45 days · 262 hours 30 minutes');

  expect(screen.getByText('225 slots recorded (262:30)')).toBeOnTheScreen();
  expect(screen.queryByText(/days without hours|Missing from your balance/)).toBeNull();
});

it('confirms only the selected days', async () => {
  await openCatchUp();

  await press(/^Monday,? 11 January/, 'checkbox');
  await press(/^Confirm 1 day · 5 hours 50/);

  expect(screen.getByText('2 days')).toBeOnTheScreen();
});

it('does not select a day with a half-day absence', async () => {
  await openCatchUp({ absences: [createAbsence('leave', '2027-01-12', { halfDay: true })] });

  expect(screen.getByRole('checkbox', { name: /^Tuesday/ })).not.toBeChecked();
});

it('dismisses one slot of a day after Change', async () => {
  await openCatchUp();

  await press(/^Change, Monday/);
  await press('Dismiss School, 08:00–09:30');

  expect(screen.getByText('Confirm 2 days · 10:10')).toBeOnTheScreen();
});

it.each([/^Add time, Wednesday/, /^I was away, Wednesday/])(
  'removes a day after %s',
  async (name) => {
    await openCatchUp();

    await press(name);
    await press('Save');

    expect(screen.getByText('2 days')).toBeOnTheScreen();
  },
);

it('keeps the deficit and stops asking after "I did not work"', async () => {
  const { storage } = await openCatchUp();
  await press(/^I did not work, Wednesday/);
  await screen.unmount();

  await renderApp({ storage });

  expect(screen.getByText('2 days without hours')).toBeOnTheScreen();
  expect(screen.getByText(/−24:00/)).toBeOnTheScreen();
});

it('asks again after Undo', async () => {
  await openCatchUp();
  await press(/^I did not work, Wednesday/);

  await press('Undo');

  expect(screen.getByText('3 days')).toBeOnTheScreen();
});

it('offers Undo after the last day', async () => {
  await openCatchUp({ timetableSlots: [] });
  await press('I did not work on the 3 days without slots');

  await press('Undo');

  expect(screen.getByText('3 days')).toBeOnTheScreen();
});

it('asks again after a press on the day’s page', async () => {
  await openCatchUp();
  await press(/^I did not work, Wednesday/);
  await press('Close');
  await press('Week', 'tab');
  await press(/^Wednesday/);

  await press('Ask me again');
  await press('Today', 'tab');

  expect(screen.getByText('3 days without hours')).toBeOnTheScreen();
});

it('marks all days without slots at once', async () => {
  await openCatchUp({ timetableSlots: [] });

  await press('I did not work on the 3 days without slots');

  expect(screen.getByText('All caught up')).toBeOnTheScreen();
});
