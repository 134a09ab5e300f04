import { parseMoment } from '../../../test/records';
import { createSeededStore, loadStore } from '../../../test/stores';
import { createSchoolDay } from '../../../test/timetable';
import { buildReport } from '../../domain/counting/report';
import { compareRecordSets, planMerge } from '../../domain/merging/mergePlan';
import { runTask } from '../../domain/tasks/task';
import { getDayRange } from '../../domain/time/calendarDate';
import { selectAllRecords, selectReportInput } from '../selectors';
import { selectSuggestedDays } from '../suggestedDays';
import { decideSuggestions, reopenSuggestions } from './timetableActions';

const NOW = parseMoment('2027-01-14 16:42');
const RECORDS = { timetableSlots: createSchoolDay(4) };

function getTodayState(store) {
  const report = buildReport(selectReportInput(store.getState(), getDayRange('2027-01-14'), NOW));
  const [{ suggestions }] = selectSuggestedDays(store.getState(), report.days, NOW);
  return { suggestions, entries: report.entries };
}

it('stores nothing when the same suggestions are confirmed twice', async () => {
  const { store } = await createSeededStore(RECORDS);
  const { suggestions } = getTodayState(store);
  decideSuggestions(store, suggestions, 'confirmed');

  expect(decideSuggestions(store, suggestions, 'confirmed')).toEqual([]);
});

it('merges the confirmations of two devices into one entry per slot', async () => {
  const { store: phone } = await createSeededStore(RECORDS);
  const { store: tablet } = await createSeededStore(RECORDS);
  decideSuggestions(phone, getTodayState(phone).suggestions, 'confirmed');
  decideSuggestions(tablet, getTodayState(tablet).suggestions, 'confirmed');

  await phone.mergeRecords(selectAllRecords(tablet.getState()));

  expect(getTodayState(phone).entries).toHaveLength(5);
});

it('keeps a dismissal after a restart', async () => {
  const { store, storage } = await createSeededStore(RECORDS);
  decideSuggestions(store, getTodayState(store).suggestions, 'dismissed');
  await store.flushWrites();

  expect(getTodayState(await loadStore(storage))).toEqual({ suggestions: [], entries: [] });
});

it('keeps an undone suggestion open after a restart', async () => {
  const { store, storage } = await createSeededStore(RECORDS);
  const decidedEntries = decideSuggestions(store, getTodayState(store).suggestions, 'confirmed');
  await reopenSuggestions(store, decidedEntries);

  expect(getTodayState(await loadStore(storage)).suggestions).toHaveLength(5);
});

it('keeps a dismissal through a restore that recovers deleted records', async () => {
  const { store } = await createSeededStore(RECORDS);
  decideSuggestions(store, getTodayState(store).suggestions, 'dismissed');
  const records = selectAllRecords(store.getState());

  const comparison = runTask(compareRecordSets(records, records, NOW.timestampMs));
  const options = { recoversDeleted: true };
  await store.mergeRecords(runTask(planMerge(comparison, options)).changes);

  expect(getTodayState(store)).toEqual({ suggestions: [], entries: [] });
});

it.each(['confirmed', 'dismissed'])(
  'reopens %s suggestions on a device that had received the decision',
  async (decision) => {
    const { store: phone } = await createSeededStore(RECORDS);
    const { store: tablet } = await createSeededStore(RECORDS);
    const decidedEntries = decideSuggestions(phone, getTodayState(phone).suggestions, decision);
    await tablet.mergeRecords(selectAllRecords(phone.getState()));

    await reopenSuggestions(phone, decidedEntries);
    await tablet.mergeRecords(selectAllRecords(phone.getState()));

    expect(getTodayState(tablet).suggestions).toHaveLength(5);
  },
);
