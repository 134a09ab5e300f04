import { createBudget } from '../../../test/budgets';
import {
  compareWithDevice,
  exchangeBackups,
  exportRecords,
  getMinutesByCategory,
  onboardDevice,
  setClock,
  syncDevices,
} from '../../../test/mergeDevices';
import { createAbsence, createEntry, BERLIN } from '../../../test/records';
import { listOpenSuggestions } from '../../../test/suggestions';
import { createSlot } from '../../../test/timetable';
import { planMerge } from '../../domain/merging/mergePlan';
import { markDeleted } from '../../domain/records/records';
import { runTask } from '../../domain/tasks/task';
import { addDays } from '../../domain/time/calendarDate';
import { setDeviceTimeZone } from '../../domain/time/localTime';
import { saveAbsences } from '../actions/absenceActions';
import { saveCategory } from '../actions/categoryActions';

// The times below are those of a device in Berlin.
beforeAll(() => setDeviceTimeZone(BERLIN));

const DRAFT = { colour: '#15803D', icon: 'tag', quickStart: true, archived: false };

beforeEach(() => jest.useFakeTimers());

/** Enters 8 public holidays, a category with 5 slots, and one hour. Ids start with `prefix`. */
async function setUpDevice(prefix, categoryName, entryDate) {
  const store = await onboardDevice();
  setClock('2027-01-14 08:00');
  const categoryId = `${prefix}-duty`;
  await saveCategory(store, categoryId, { ...DRAFT, name: categoryName });
  await store.saveRecords({
    absences: Array.from({ length: 8 }, (_, index) =>
      createAbsence('publicHoliday', addDays('2026-10-03', 20 * index), {
        id: `${prefix}-holiday-${index}`,
      }),
    ),
    timetableSlots: [1, 2, 3, 4, 5].map((weekday) =>
      createSlot(weekday, '09:30-09:50', { id: `${prefix}-slot-${weekday}`, categoryId }),
    ),
    entries: [createEntry(`${entryDate} 08:00`, '09:00', { categoryId })],
  });
  return store;
}

async function setUpDevices() {
  return [
    await setUpDevice('a', 'Break duty', '2027-01-11'),
    await setUpDevice('b', 'break duty', '2027-01-12'),
  ];
}

it.each([
  ['sync', syncDevices],
  ['restore', exchangeBackups],
])('has equal holidays, slots and categories once after a %s', async (_name, mergeDevices) => {
  const devices = await setUpDevices();

  await mergeDevices(...devices);

  for (const store of devices) {
    const { absences, timetableSlots, categories } = store.getState();
    expect([absences.length, timetableSlots.length, categories.length]).toEqual([8, 5, 7]);
    expect(getMinutesByCategory(store)).toEqual({ 'Break duty': 120 });
  }
});

it('previews no change for equal holidays and slots', async () => {
  const [deviceA, deviceB] = await setUpDevices();

  const { effects } = runTask(planMerge(compareWithDevice(deviceA, exportRecords(deviceB))));

  expect(effects.types).not.toContain('absences');
  expect(effects.types).not.toContain('timetableSlots');
});

describe('with duplicates from two devices', () => {
  async function createMergedDevice(prepareDeviceB = async () => {}) {
    const [deviceA, deviceB] = await setUpDevices();
    await prepareDeviceB(deviceB);
    await syncDevices(deviceA, deviceB);
    return deviceA;
  }

  it('renames the category with the entries and slots of both', async () => {
    const store = await createMergedDevice();

    await saveCategory(store, 'a-duty', { ...DRAFT, name: 'Supervision' });

    expect(getMinutesByCategory(store)).toEqual({ Supervision: 120 });
    expect(store.getState().timetableSlots).toHaveLength(5);
  });

  it('deletes a holiday together with its duplicate', async () => {
    const store = await createMergedDevice();

    await saveAbsences(store, [markDeleted(store.findRecord('absences', 'a-holiday-0'))]);

    expect(store.getState().absences).toHaveLength(7);
  });

  it('keeps a suggestion dismissed that was dismissed for the duplicate slot', async () => {
    const dismissal = markDeleted(
      createEntry('2027-01-13 09:30', '09:50', { id: 'b-slot-3_2027-01-13' }),
    );
    const store = await createMergedDevice((deviceB) =>
      deviceB.saveRecords({ entries: [dismissal] }),
    );

    setClock('2027-01-14 16:00');

    expect(listOpenSuggestions(store, '2027-01-13')).toEqual([]);
    expect(listOpenSuggestions(store, '2027-01-14')).toHaveLength(1);
  });

  it('resolves a category id in a budget', async () => {
    const store = await createMergedDevice((deviceB) =>
      deviceB.saveRecords({ budgets: [createBudget({ categoryIds: ['b-duty'] })] }),
    );

    expect(store.getState().budgets[0].categoryIds).toEqual(['a-duty']);
  });
});

it('keeps both notes of an equal absence', async () => {
  const [deviceA, deviceB] = [await onboardDevice(), await onboardDevice()];
  await saveAbsences(deviceA, [createAbsence('leave', '2027-01-11', { id: 'a', note: 'Moving' })]);
  await saveAbsences(deviceB, [
    createAbsence('leave', '2027-01-11', { id: 'b', note: 'Approved' }),
  ]);

  await syncDevices(deviceA, deviceB);

  expect(deviceB.getState().absences).toMatchObject([{ note: 'Moving · Approved' }]);
});
