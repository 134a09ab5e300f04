import {
  createAbsence,
  createEntry,
  createSchedule,
  parseMoment,
  parseTimestamp,
  BERLIN,
} from '../../../test/records';
import { createSeededStore } from '../../../test/stores';
import { createSlot } from '../../../test/timetable';
import { setDeviceTimeZone } from '../../domain/time/localTime';
import { selectDailyReminders } from './dailyReminders';
import { savePreferences } from './settingsActions';

// The times below are those of a device in Berlin.
beforeAll(() => setDeviceTimeZone(BERLIN));

async function listReminders(
  records = {},
  { now = '2027-01-14 16:42', minuteOfDay = 18 * 60 } = {},
) {
  const { store } = await createSeededStore(records);
  await savePreferences(store, { dailyReminderMinuteOfDay: minuteOfDay });
  return selectDailyReminders(store.getState(), (key) => key, parseMoment(now));
}

it('returns none by default', async () => {
  const { store } = await createSeededStore();

  expect(
    selectDailyReminders(store.getState(), (key) => key, parseMoment('2027-01-14 16:42')),
  ).toEqual([]);
});

it('returns the chosen time on each coming workday', async () => {
  const reminders = await listReminders();

  expect(reminders.slice(0, 3).map(({ dueAtMs }) => dueAtMs)).toEqual(
    ['2027-01-14 18:00', '2027-01-15 18:00', '2027-01-18 18:00'].map(parseTimestamp),
  );
  expect(reminders).toHaveLength(30);
});

it.each([
  ['recorded time', { entries: [createEntry('2027-01-14 08:00', '09:00')] }],
  ['a timer that just started', { entries: [createEntry('2027-01-14 16:42', null)] }],
  ['an absence', { absences: [createAbsence('sick', '2027-01-14')] }],
  ['a half-day absence', { absences: [createAbsence('leave', '2027-01-14', { halfDay: true })] }],
  [
    'a slot that ends after the reminder',
    {
      entries: [createEntry('2027-01-14 08:00', '09:00')],
      timetableSlots: [createSlot(4, '18:00-20:00')],
    },
  ],
])('skips a day with %s', async (_name, records) => {
  expect((await listReminders(records))[0].date).toBe('2027-01-15');
});

it('keeps a day with recorded time whose slot waits by then', async () => {
  const entries = [createEntry('2027-01-14 08:00', '09:00')];

  const [reminder] = await listReminders({
    entries,
    timetableSlots: [createSlot(4, '17:00-17:45')],
  });

  expect(reminder).toMatchObject({
    date: '2027-01-14',
    body: 'reminders.daily.notification.slotsWaiting',
  });
});

it('skips today once its time has passed', async () => {
  expect((await listReminders({}, { now: '2027-01-14 18:00' }))[0].date).toBe('2027-01-15');
});

it('moves a time that the clocks skip by an hour', async () => {
  const workSchedules = [createSchedule({ model: 'weeklyHours', workdays: [7] })];

  const [reminder] = await listReminders(
    { workSchedules },
    { now: '2027-03-27 12:00', minuteOfDay: 150 },
  );

  expect(reminder.dueAtMs).toBe(Date.parse('2027-03-28T03:30+02:00'));
});
