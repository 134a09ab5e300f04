import { CATEGORIES, CATEGORY_IDS, createEntry, parseMoment } from '../../../test/records';
import { createSeededStore, loadStore } from '../../../test/stores';
import { buildReport } from '../../domain/counting/report';
import { getDayRange, getWeekRange, MS_PER_MINUTE } from '../../domain/time/calendarDate';
import { stopTimer, toggleTimer } from '../actions/timerActions';
import { getCurrentMoment } from '../clock';
import { selectReportInput } from '../selectors';

const REPORT_MOMENT = parseMoment('2028-06-01 12:00');

function toggleCategory(store, moment, categoryId = CATEGORY_IDS.school) {
  return toggleTimer(store, { categoryId, moment, source: 'timer' }).isStored;
}

async function buildReportAfterRestart(storage, range) {
  const restarted = await loadStore(storage);
  return buildReport(selectReportInput(restarted.getState(), range, REPORT_MOMENT));
}

afterEach(() => jest.useRealTimers());

it.each([
  ['the start of daylight saving time', '2027-03-27 23:00', '2027-03-28 04:00', [60, 180]],
  ['the end of daylight saving time', '2026-10-24 23:00', '2026-10-25 04:00', [60, 300]],
  ['the end of 29 February', '2028-02-29 23:30', '2028-03-01 01:15', [30, 75]],
  ['the end of the year', '2026-12-31 23:00', '2027-01-01 02:00', [60, 120]],
])('splits a timer that runs across %s', async (_name, start, end, expectedMinutes) => {
  const { store, storage } = await createSeededStore();
  await toggleCategory(store, parseMoment(start));
  await toggleCategory(store, parseMoment(end));

  const range = { fromDate: start.slice(0, 10), toDate: end.slice(0, 10) };
  const { days } = await buildReportAfterRestart(storage, range);

  expect(days.map((day) => day.recordedMinutes)).toEqual(expectedMinutes);
});

it('counts week 53 from the months of both years', async () => {
  const entries = [
    createEntry('2026-12-28 08:00', '10:00'),
    createEntry('2027-01-03 23:00', '2027-01-04 01:00'),
  ];
  const { storage } = await createSeededStore({ entries });

  const report = await buildReportAfterRestart(storage, getWeekRange('2027-01-01'));

  expect(report).toMatchObject({ recordedMinutes: 180, plannedMinutes: 2400 });
});

it('counts elapsed time on the start’s date when the time zone changes while timing', async () => {
  const { store, storage } = await createSeededStore();
  await toggleCategory(store, parseMoment('2027-01-14 20:00'));
  await stopTimer(store, { ...parseMoment('2027-01-14 23:00'), offsetMinutes: 345 }).isStored;

  const report = await buildReportAfterRestart(storage, getDayRange('2027-01-14'));

  expect(report.recordedMinutes).toBe(180);
});

it('counts a timer on the device’s local date in the process’s time zone', async () => {
  const { store, storage } = await createSeededStore();
  jest.useFakeTimers({ now: new Date(2027, 0, 31, 23, 30) });
  await toggleCategory(store, getCurrentMoment());
  jest.setSystemTime(new Date(2027, 1, 1, 0, 45));
  await toggleCategory(store, getCurrentMoment());

  const range = { fromDate: '2027-01-31', toDate: '2027-02-01' };
  const { days } = await buildReportAfterRestart(storage, range);

  expect(days.map((day) => day.recordedMinutes)).toEqual([30, 45]);
});

it('keeps an edit that was made after the clock was set back', async () => {
  const { store, storage } = await createSeededStore();
  const entry = createEntry('2027-01-14 08:00', '09:00');
  jest.useFakeTimers({ now: parseMoment('2027-01-14 12:00').timestampMs });
  await store.saveRecords({ entries: [entry] });
  const firstVersion = store.findRecord('entries', entry.id);
  jest.setSystemTime(parseMoment('2026-01-14 12:00').timestampMs);
  await store.saveRecords({ entries: [{ ...entry, note: 'Edited' }] });

  const restarted = await loadStore(storage);
  await restarted.mergeRecords({ entries: [firstVersion] });

  expect(restarted.findRecord('entries', entry.id).note).toBe('Edited');
});

it('stops the timer on a second tap before the first write has finished', async () => {
  const { store, storage } = await createSeededStore();
  const moment = parseMoment('2027-01-14 08:00');

  await Promise.all([toggleCategory(store, moment), toggleCategory(store, moment)]);

  expect((await loadStore(storage)).getState().entries.running).toBeNull();
});

it('loses no minute in switches through 100 categories', async () => {
  const categories = Array.from({ length: 100 }, (_, sortIndex) => ({
    ...CATEGORIES[0],
    id: `category-${sortIndex}`,
    name: `Course ${sortIndex}`,
    sortIndex,
  }));
  const { store, storage } = await createSeededStore({ categories });
  const start = parseMoment('2027-01-14 08:00');
  for (const { id, sortIndex } of categories) {
    const timestampMs = start.timestampMs + sortIndex * 1.5 * MS_PER_MINUTE;
    void toggleCategory(store, { ...start, timestampMs }, id);
  }
  await stopTimer(store, parseMoment('2027-01-14 10:30')).isStored;

  const report = await buildReportAfterRestart(storage, getDayRange('2027-01-14'));

  expect(report.recordedMinutes).toBe(150);
  expect(report.categories).toHaveLength(100);
});
