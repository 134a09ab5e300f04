import { parseValidBackup } from '../../test/backups';
import {
  CATEGORY_IDS,
  createAbsence,
  createEntry,
  createSchedule,
  parseMoment,
} from '../../test/records';
import { createSeededStore } from '../../test/stores';
import { createSlot } from '../../test/timetable';
import { serializeBackup } from '../domain/backups/backup';
import { saveEntry } from './actions/entryActions';
import { startTimer, stopTimer } from './actions/timerActions';
import { setDaysUnworked } from './actions/unworkedDayActions';
import { createMissedDaysSelector, selectMissedDays } from './missedDays';
import { selectAllRecords } from './selectors';

const NOW = parseMoment('2027-01-14 16:42');

async function createStore(records = {}) {
  const workSchedules = [createSchedule({ validFromDate: '2027-01-07' })];
  return (await createSeededStore({ workSchedules, ...records })).store;
}

function listMissedDates(store) {
  return selectMissedDays(store.getState(), NOW).map(({ date }) => date.slice(8));
}

it('lists the tracked workdays before today that have no hours', async () => {
  const store = await createStore({ entries: [createEntry('2027-01-12 08:00', '09:00')] });

  expect(listMissedDates(store)).toEqual(['07', '08', '11', '13']);
});

it('omits a whole-day absence and keeps a half-day one', async () => {
  const absences = [
    createAbsence('sick', '2027-01-07', { endDate: '2027-01-12' }),
    createAbsence('leave', '2027-01-13', { halfDay: true }),
  ];

  expect(listMissedDates(await createStore({ absences }))).toEqual(['13']);
});

it('lists a day with hours while one of its slots waits', async () => {
  const store = await createStore({
    entries: [createEntry('2027-01-12 08:00', '09:00')],
    timetableSlots: [createSlot(2, '10:00-11:00')],
  });

  expect(listMissedDates(store)).toContain('12');
});

it('lists no day before the last year', async () => {
  const store = await createStore({
    workSchedules: [createSchedule({ validFromDate: '2024-01-01' })],
  });

  expect(selectMissedDays(store.getState(), NOW)[0].date).toBe('2026-01-14');
});

it('omits a day that was not worked, also with slots', async () => {
  const store = await createStore({ timetableSlots: [createSlot(2, '10:00-11:00')] });

  await setDaysUnworked(store, ['2027-01-08', '2027-01-12'], true);

  expect(listMissedDates(store)).toEqual(['07', '11', '13']);
});

it('omits a day that a restored backup has as not worked', async () => {
  const [store, otherStore] = [await createStore(), await createStore()];
  await setDaysUnworked(otherStore, ['2027-01-08'], true);
  const text = serializeBackup({
    createdAt: NOW.timestampMs,
    records: selectAllRecords(otherStore.getState()),
  });

  await store.mergeRecords(parseValidBackup(text).records);

  expect(listMissedDates(store)).toEqual(['07', '11', '12', '13']);
});

describe('createMissedDaysSelector', () => {
  it('keeps its result when today’s timers change', async () => {
    const store = await createStore({ entries: [createEntry('2027-01-12 08:00', '09:00')] });
    const select = createMissedDaysSelector();
    const result = select(store.getState(), NOW);

    startTimer(store, { categoryId: CATEGORY_IDS.school, moment: NOW, source: 'timer' });
    startTimer(store, {
      categoryId: CATEGORY_IDS.tests,
      moment: parseMoment('2027-01-14 17:00'),
      source: 'timer',
    });
    stopTimer(store, parseMoment('2027-01-14 18:00'));

    expect(select(store.getState(), parseMoment('2027-01-14 18:00'))).toBe(result);
  });

  it('updates its result for an entry on an earlier day', async () => {
    const store = await createStore();
    const select = createMissedDaysSelector();
    select(store.getState(), NOW);

    await saveEntry(store, createEntry('2027-01-12 08:00', '09:00'));

    expect(select(store.getState(), NOW)).toHaveLength(4);
  });

  it('updates its result at midnight', async () => {
    const store = await createStore();
    const select = createMissedDaysSelector();
    select(store.getState(), NOW);

    expect(select(store.getState(), parseMoment('2027-01-15 00:00'))).toHaveLength(6);
  });
});
