import fc from 'fast-check';
import { setClock, syncDevices } from '../../../test/mergeDevices';
import { CATEGORIES, CATEGORY_IDS, createAbsence, BERLIN } from '../../../test/records';
import { createSeededStore } from '../../../test/stores';
import { formatSuggestion, listOpenSuggestions } from '../../../test/suggestions';
import { createSlot, listSlotTimes } from '../../../test/timetable';
import { HOLIDAY_RULES, ROTATION_WEEKS, TIMETABLE_ROTATIONS } from '../../domain/records/records';
import { addDays, getWeekRange } from '../../domain/time/calendarDate';
import { setDeviceTimeZone } from '../../domain/time/localTime';
import { createWeekLookup } from '../../domain/timetable/rotation';
import { listTimetableSlots } from '../../domain/timetable/slotLookup';
import {
  addSlots,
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

async function createDevice(timetableSlots = [], records = {}) {
  return (await createSeededStore({ timetableSlots, ...records })).store;
}

function enterSlot(store, slot, dates) {
  return addSlots(store, [{ ...slot, id: store.createId() }], dates);
}

function listSuggested(store, fromDate, toDate) {
  return listOpenSuggestions(store, fromDate, toDate).map(formatSuggestion);
}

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

describe('on two devices', () => {
  it('has one slot and one entry after both entered and confirmed the same lesson', async () => {
    const devices = [await createDevice(), await createDevice()];
    for (const store of devices) {
      await enterSlot(store, MONDAY_SLOT, { fromDate: '2027-01-11', todayDate: FRIDAY });
      decideSuggestions(store, listOpenSuggestions(store, '2027-01-11'), 'confirmed');
    }

    await syncDevices(...devices);

    expect(devices[0].getState().timetableSlots).toHaveLength(1);
    expect(devices[0].getState().entries.byMonth.get('2027-01')).toHaveLength(1);
  });

  it('deletes a slot together with the equal one that the other device edited', async () => {
    const otherSlot = createSlot(1, '09:00-09:45');
    const [first, second] = [await createDevice([MONDAY_SLOT]), await createDevice([otherSlot])];
    await editSlot(second, otherSlot, MONDAY_SLOT, FRIDAY);
    await syncDevices(first, second);
    expect(listSlotTimes(first, '2027-01-18')).toEqual(['08:00-08:45']);

    await removeSlots(first, listTimetableSlots(first.getState(), FRIDAY), FRIDAY);

    expect(listSlotTimes(first, '2027-01-18')).toEqual([]);
  });

  it('has one later timetable after both prepared it', async () => {
    const devices = [await createDevice([MONDAY_SLOT]), await createDevice([MONDAY_SLOT])];
    for (const store of devices) await addTimetable(store, FROM_FEBRUARY, 'copy');

    await syncDevices(...devices);

    expect(devices[0].getState().timetables).toHaveLength(1);
    expect(listSlotTimes(devices[0], '2027-02-01')).toEqual(['08:00-08:45']);
  });

  it('applies the later of two edits of one slot from its date', async () => {
    const [first, second] = [await createDevice([MONDAY_SLOT]), await createDevice([MONDAY_SLOT])];
    await editSlot(first, MONDAY_SLOT, createSlot(1, '09:00-10:00'), FRIDAY);
    setClock('2027-01-20 16:00');
    await editSlot(second, MONDAY_SLOT, createSlot(1, '11:00-12:00'), '2027-01-20');

    await syncDevices(first, second);

    expect(
      ['2027-01-11', '2027-01-18', '2027-01-25'].map((date) => listSlotTimes(first, date)),
    ).toEqual([['08:00-08:45'], ['09:00-10:00'], ['11:00-12:00']]);
  });
});

describe('a change made today', () => {
  const FIRST_DATE = '2026-12-14';
  const slotFields = fc
    .record({
      weekday: fc.integer({ min: 1, max: 3 }),
      hour: fc.integer({ min: 8, max: 10 }),
      rotation: fc.constantFrom(...TIMETABLE_ROTATIONS),
    })
    .map(({ weekday, hour, rotation }) =>
      createSlot(weekday, `${hour}:00-${hour}:45`, { rotation }),
    );
  const step = fc.record({
    dayCount: fc.integer({ min: 0, max: 6 }),
    kind: fc.constantFrom('add', 'add', 'edit', 'remove', 'clear', 'copy', 'empty', 'week', 'rule'),
    fields: slotFields,
    index: fc.nat(5),
    week: fc.constantFrom(...ROTATION_WEEKS),
    rule: fc.constantFrom(...HOLIDAY_RULES),
  });

  function applyStep(store, { kind, fields, index, week, rule }, todayDate) {
    const dates = { fromDate: todayDate, todayDate };
    const slots = listTimetableSlots(store.getState(), todayDate);
    const slot = slots[index % slots.length];
    if (kind === 'week') return saveCurrentWeek(store, week, dates);
    if (kind === 'rule') return saveHolidayRule(store, rule, dates);
    if (kind === 'copy' || kind === 'empty')
      return addTimetable(store, { fromDate: addDays(todayDate, index + 1), todayDate }, kind);
    if (kind === 'add' || !slot) return enterSlot(store, fields, dates);
    if (kind === 'edit') return editSlot(store, slot, fields, todayDate);
    return removeSlots(store, kind === 'clear' ? slots : [slot], todayDate);
  }

  it("never alters an earlier date's suggestions", async () => {
    const absences = [createAbsence('holiday', '2026-12-28', { endDate: '2027-01-01' })];
    const property = fc.asyncProperty(
      fc.array(step, { minLength: 8, maxLength: 16 }),
      async (steps) => {
        const store = await createDevice(
          [MONDAY_SLOT, createSlot(2, '08:00-08:45', { rotation: 'a' })],
          { absences },
        );
        let todayDate = addDays(FIRST_DATE, 7);
        for (const item of steps) {
          todayDate = addDays(todayDate, item.dayCount);
          setClock(`${todayDate} 16:00`);
          // "This week is" names the whole of this week.
          const lastDate = addDays(
            item.kind === 'week' ? getWeekRange(todayDate).fromDate : todayDate,
            -1,
          );
          const before = listSuggested(store, FIRST_DATE, lastDate);

          await applyStep(store, item, todayDate);

          expect(listSuggested(store, FIRST_DATE, lastDate)).toEqual(before);
        }
      },
    );

    await fc.assert(property, { seed: 1, numRuns: 50 });
  });
});
