import fc from 'fast-check';
import { setClock } from '../../../test/mergeDevices';
import { createAbsence, BERLIN } from '../../../test/records';
import { createSlot } from '../../../test/timetable';
import { createDevice, enterSlot, listSuggested } from '../../../test/timetableDevices';
import { HOLIDAY_RULES, ROTATION_WEEKS, TIMETABLE_ROTATIONS } from '../../domain/records/records';
import { addDays, getWeekRange } from '../../domain/time/calendarDate';
import { setDeviceTimeZone } from '../../domain/time/localTime';
import { listTimetableSlots } from '../../domain/timetable/slotLookup';
import {
  addTimetable,
  editSlot,
  removeSlots,
  saveCurrentWeek,
  saveHolidayRule,
} from './timetableActions';

// The times below are those of a device in Berlin.
beforeAll(() => setDeviceTimeZone(BERLIN));

const FRIDAY = '2027-01-15';
const MONDAY_SLOT = createSlot(1, '08:00-08:45');

beforeEach(() => {
  jest.useFakeTimers();
  setClock(`${FRIDAY} 16:00`);
});

const FIRST_DATE = '2026-12-14';
const slotFields = fc
  .record({
    weekday: fc.integer({ min: 1, max: 3 }),
    hour: fc.integer({ min: 8, max: 10 }),
    rotation: fc.constantFrom(...TIMETABLE_ROTATIONS),
  })
  .map(({ weekday, hour, rotation }) => createSlot(weekday, `${hour}:00-${hour}:45`, { rotation }));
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

it("never alters an earlier date's suggestions with a change made today", async () => {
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
