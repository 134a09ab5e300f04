import { setClock } from '../../../test/mergeDevices';
import { CATEGORIES, CATEGORY_IDS, createAbsence, BERLIN } from '../../../test/records';
import { listOpenSuggestions } from '../../../test/suggestions';
import { createSlot, listSlotTimes } from '../../../test/timetable';
import { createDevice, enterSlot, listSuggested } from '../../../test/timetableDevices';
import { setDeviceTimeZone } from '../../domain/time/localTime';
import { createWeekLookup } from '../../domain/timetable/rotation';
import {
  addTimetable,
  decideSuggestions,
  editSlot,
  removeSlots,
  saveCurrentWeek,
  saveHolidayRule,
} from './timetableActions';

// The times below are those of a device in Berlin.
beforeAll(() => setDeviceTimeZone(BERLIN));

const FRIDAY = '2027-01-15';
const FROM_FRIDAY = { fromDate: FRIDAY, todayDate: FRIDAY };
const FROM_FEBRUARY = { fromDate: '2027-02-01', todayDate: '2027-01-14' };
const MONDAY_SLOT = createSlot(1, '08:00-08:45');

beforeEach(() => {
  jest.useFakeTimers();
  setClock(`${FRIDAY} 16:00`);
});

it('suggests nothing for four confirmed weeks after "This week is" changes', async () => {
  const store = await createDevice([
    createSlot(1, '08:00-10:15', { rotation: 'a' }),
    createSlot(2, '08:00-10:15', { rotation: 'b' }),
  ]);
  decideSuggestions(store, listOpenSuggestions(store, '2026-12-14', '2027-01-10'), 'confirmed');

  await saveCurrentWeek(store, 'b', FROM_FRIDAY);

  expect(listSuggested(store, '2026-12-14', '2027-01-10')).toEqual([]);
  expect(listSlotTimes(store, '2027-01-18')).toEqual(['08:00-10:15']);
});

it('suggests nothing more this week when a confirmed Tuesday slot moves to Wednesday', async () => {
  const slot = createSlot(2, '08:00-08:45');
  const store = await createDevice([slot]);
  decideSuggestions(store, listOpenSuggestions(store, '2027-01-12'), 'confirmed');

  await editSlot(store, slot, { ...slot, weekday: 3 }, FRIDAY);

  setClock('2027-01-22 16:00');
  expect(listSuggested(store, '2027-01-11', '2027-01-22')).toEqual(['2027-01-20 08:00-08:45']);
});

it("keeps last Monday's length when Monday's slot is lengthened", async () => {
  const store = await createDevice([MONDAY_SLOT]);

  await editSlot(store, MONDAY_SLOT, { ...MONDAY_SLOT, endMinuteOfDay: 570 }, FRIDAY);

  setClock('2027-01-18 16:00');
  expect(listSuggested(store, '2027-01-11', '2027-01-18')).toEqual([
    '2027-01-11 08:00-08:45',
    '2027-01-18 08:00-09:30',
  ]);
});

it('keeps a lesson dismissed when the timetable is cleared and entered again', async () => {
  const store = await createDevice([MONDAY_SLOT]);
  decideSuggestions(store, listOpenSuggestions(store, '2027-01-11'), 'dismissed');

  await removeSlots(store, [MONDAY_SLOT], FRIDAY);
  await enterSlot(store, MONDAY_SLOT, { fromDate: '2027-01-04', todayDate: FRIDAY });

  expect(listSuggested(store, '2027-01-04', FRIDAY)).toEqual(['2027-01-04 08:00-08:45']);
});

it('replaces the old slots back to the date that a new first entry chose', async () => {
  const store = await createDevice([MONDAY_SLOT]);

  await removeSlots(store, [MONDAY_SLOT], FRIDAY);
  await enterSlot(store, createSlot(2, '10:00-11:00'), {
    fromDate: '2027-01-11',
    todayDate: FRIDAY,
  });

  expect(listSuggested(store, '2027-01-04', FRIDAY)).toEqual([
    '2027-01-04 08:00-08:45',
    '2027-01-12 10:00-11:00',
  ]);
});

it('does not suggest a confirmed slot again when it moves within the same day', async () => {
  const slot = createSlot(5, '08:00-08:45');
  const store = await createDevice([slot]);
  decideSuggestions(store, listOpenSuggestions(store, FRIDAY), 'confirmed');

  await editSlot(store, slot, createSlot(5, '10:00-10:45'), FRIDAY);

  expect(listSuggested(store, FRIDAY)).toEqual([]);
});

it('does not suggest a slot in an archived category', async () => {
  const categories = CATEGORIES.map((item) => ({
    ...item,
    archived: item.id === CATEGORY_IDS.school,
  }));

  expect(listSuggested(await createDevice([MONDAY_SLOT], { categories }), '2027-01-11')).toEqual(
    [],
  );
});

it.each([
  ['copy', ['08:00-08:45']],
  ['empty', []],
])('applies a timetable until the next one starts: %s', async (content, expectedTimes) => {
  const store = await createDevice([MONDAY_SLOT]);

  await addTimetable(store, FROM_FEBRUARY, content);

  expect(listSlotTimes(store, '2027-01-25')).toEqual(['08:00-08:45']);
  expect(listSlotTimes(store, '2027-02-01')).toEqual(expectedTimes);
});

it('replaces the timetables up to today with one that starts in the past', async () => {
  const store = await createDevice([MONDAY_SLOT]);
  await addTimetable(store, { fromDate: '2027-02-08', todayDate: '2027-01-14' }, 'copy');

  await addTimetable(store, { fromDate: '2027-02-01', todayDate: '2027-02-17' }, 'empty');

  expect(listSlotTimes(store, '2027-01-25')).toEqual(['08:00-08:45']);
  expect(listSlotTimes(store, '2027-02-01')).toEqual([]);
  expect(listSlotTimes(store, '2027-02-22')).toEqual([]);
});

it("counts back from this week's letter when a first entry's rotation pauses", async () => {
  const absences = [createAbsence('holiday', '2027-01-04', { endDate: '2027-01-08' })];
  const store = await createDevice([], { absences });
  const dates = { fromDate: '2026-12-21', todayDate: FRIDAY };

  await saveCurrentWeek(store, 'b', dates);
  await saveHolidayRule(store, 'pause', dates);

  const weeks = ['2026-12-21', '2026-12-28', FRIDAY].map(createWeekLookup(store.getState()));
  expect(weeks).toEqual(['b', 'a', 'b']);
});
