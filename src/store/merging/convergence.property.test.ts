import fc from 'fast-check';
import { createMemoryStorage } from '../../../test/memoryStorage';
import {
  exportRecords,
  getMinutesByCategory,
  getWeeklyHoursByDate,
  onboardDevice,
  restoreInto,
} from '../../../test/mergeDevices';
import { createAbsence, createSchedule, parseTimestamp } from '../../../test/records';
import { loadStore } from '../../../test/stores';
import { createSlot } from '../../../test/timetable';
import { findCategoryNameError, toCategoryDraft } from '../../domain/categories/categoryDraft';
import { toCategoryNameKey } from '../../domain/categories/categoryName';
import { isRunning } from '../../domain/entries/timeEntry';
import { compareIds } from '../../domain/records/merge';
import { markDeleted, omitDeleted, RECORD_TYPES } from '../../domain/records/records';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../domain/time/calendarDate';
import { saveAbsences } from '../actions/absenceActions';
import {
  deleteCategory,
  isCategoryInUse,
  moveCategory,
  saveCategory,
} from '../actions/categoryActions';
import { deleteEntry, saveEntry } from '../actions/entryActions';
import { deleteSchedule, saveSchedule, saveSettings } from '../actions/settingsActions';
import { stopTimer, toggleTimer, undoTimerChange } from '../actions/timerActions';
import { getCurrentMoment } from '../clock';
import { listAllEntries } from '../entryIndex';
import { selectSettings } from '../selectors';

const SEED = 20270131;
// Close to a month's end, so that timers span two storage keys.
const START_MS = parseTimestamp('2027-01-31 20:00');
const PAGE_SIZE = 4;
const ONBOARDINGS = [
  { date: '2026-08-03', weeklyHours: 20, language: 'de' },
  { date: '2026-11-30', weeklyHours: 28 },
  { date: '2027-01-25', weeklyHours: 40 },
];

function toggleCategory(store, { category }) {
  return toggleTimer(store, {
    categoryId: category.id,
    moment: getCurrentMoment(),
    source: 'timer',
  });
}

function saveNamedCategory(store, id, { category, name }) {
  if (findCategoryNameError(name, id, store.getState().categories)) return;
  saveCategory(store, id, { ...toCategoryDraft(category), name });
}

/** What a user can do on one device, through the actions that the screens call. */
const EDITS = {
  toggle: toggleCategory,
  toggleAndUndo: (store, step) => undoTimerChange(store, toggleCategory(store, step)),
  stop: (store) => stopTimer(store, getCurrentMoment()),
  editNote: (store, { entry, name }) => entry && saveEntry(store, { ...entry, note: name }),
  editStart: (store, { entry }) =>
    entry && saveEntry(store, { ...entry, start: entry.start - MS_PER_HOUR, source: 'manual' }),
  deleteEntry: (store, { entry }) => entry && deleteEntry(store, entry),
  addCategory: (store, step) => saveNamedCategory(store, store.createId(), step),
  renameCategory: (store, step) => saveNamedCategory(store, step.category.id, step),
  moveCategory: (store, { category }) => moveCategory(store, category.id, 0),
  deleteCategory(store, { category, target }) {
    if (category === target) return;
    deleteCategory(
      store,
      category.id,
      isCategoryInUse(store.getState(), category.id) ? target.id : null,
    );
  },
  addHoliday: (store, { date }) =>
    saveAbsences(store, [createAbsence('publicHoliday', date, { id: store.createId() })]),
  deleteHoliday: (store) =>
    saveAbsences(store, store.getState().absences.slice(0, 1).map(markDeleted)),
  addSlot: (store, { category }) =>
    store.saveRecords({
      timetableSlots: [
        createSlot(1, '08:00-08:45', { id: store.createId(), categoryId: category.id }),
      ],
    }),
  setName: (store, { name }) => saveSettings(store, { teacherName: name }),
  setSchoolYear: (store, { date }) => saveSettings(store, { schoolYearStart: date.slice(5) }),
  addSchedule: (store, { date }) =>
    saveSchedule(store, createSchedule({ id: store.createId(), validFromDate: date })),
  deleteSchedule: (store, { schedule }) =>
    Object.keys(getWeeklyHoursByDate(store)).length > 1 && deleteSchedule(store, schedule),
};

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(2),
  delayMs: fc.constantFrom(0, MS_PER_MINUTE, MS_PER_HOUR),
  edit: fc.constantFrom('toggle', 'toggle', 'deleteCategory', ...Object.keys(EDITS)),
  indexes: fc.tuple(fc.nat(50), fc.nat(50)),
  name: fc.constantFrom('Break duty', 'break duty', 'Choir'),
  date: fc.constantFrom('2026-07-06', '2026-10-05', '2027-01-04'),
  transfer: fc.constantFrom('none', 'none', 'pull', 'pullReversed', 'restore'),
});

/** Merges the records of `source` page by page, in the order of their types or its reverse. */
async function pullRecords(store, source, isReversed) {
  const records = exportRecords(source);
  const pages = RECORD_TYPES.flatMap((type) =>
    Array.from({ length: Math.ceil(records[type].length / PAGE_SIZE) }, (_, pageIndex) => ({
      [type]: records[type].slice(pageIndex * PAGE_SIZE, (pageIndex + 1) * PAGE_SIZE),
    })),
  );
  for (const page of isReversed ? pages.reverse() : pages) await store.mergePulledRecords(page);
}

function runEdit(store, step) {
  const { categories, entries, workSchedules } = store.getState();
  const [index, targetIndex] = step.indexes;
  const pickItem = (items, itemIndex = index) => items[itemIndex % items.length];
  if (categories.length === 0) return;
  EDITS[step.edit](store, {
    ...step,
    category: pickItem(categories),
    target: pickItem(categories, targetIndex),
    entry: pickItem(omitDeleted(listAllEntries(entries))),
    schedule: pickItem(workSchedules),
  });
}

async function runSteps(skewsMs, steps) {
  let idCount = 0;
  const createId = () => `id-${(idCount += 1)}`;
  const devices = [];
  for (const options of ONBOARDINGS) devices.push({ ...(await onboardDevice(options)), createId });
  let nowMs = START_MS;
  for (const step of steps) {
    const store = devices[step.deviceIndex];
    const source = devices[(step.deviceIndex + 1 + (step.indexes[1] % 2)) % devices.length];
    nowMs += step.delayMs;
    jest.setSystemTime(nowMs + skewsMs[step.deviceIndex]);
    runEdit(store, step);
    if (step.transfer === 'restore') await restoreInto(store, exportRecords(source));
    else if (step.transfer !== 'none')
      await pullRecords(store, source, step.transfer === 'pullReversed');
  }
  return devices;
}

function getVisibleState(store) {
  const state = store.getState();
  return {
    minutesByCategory: getMinutesByCategory(store),
    entries: omitDeleted(listAllEntries(state.entries)).sort(compareIds),
    runningId: state.entries.running?.id,
    categoryNames: state.categories.map(({ name }) => name),
    settings: selectSettings(state),
    weeklyHoursByDate: getWeeklyHoursByDate(store),
    holidayDates: state.absences.map(({ startDate }) => startDate),
    slotCategoryIds: state.timetableSlots.map(({ categoryId }) => categoryId),
  };
}

function expectNoDuplicates(values) {
  expect(values).toEqual([...new Set(values)]);
}

it('displays the same on three devices that were set up apart', async () => {
  jest.useFakeTimers();
  const skewArbitrary = fc.constantFrom(0, 0, -MS_PER_MINUTE, 2 * MS_PER_HOUR);
  const property = fc.asyncProperty(
    fc.tuple(skewArbitrary, skewArbitrary, skewArbitrary),
    fc.array(stepArbitrary, { minLength: 5, maxLength: 40, size: 'max' }),
    async (skewsMs, steps) => {
      const devices = await runSteps(skewsMs, steps);
      for (const [index, store] of [...devices, ...devices, ...devices].entries()) {
        await pullRecords(store, devices[(index + 2) % devices.length], index % 2 === 0);
      }
      const storage = createMemoryStorage();
      const newDevice = await loadStore(storage);
      await restoreInto(newDevice, exportRecords(devices[0]));
      const restartedDevice = await loadStore(storage);

      const [visible, ...others] = [...devices, newDevice, restartedDevice].map(getVisibleState);
      expect(others).toEqual([visible, visible, visible, visible]);
      expect(visible.minutesByCategory).not.toHaveProperty('Unknown');
      expect(visible.categoryNames).not.toContain('?');
      expect(visible.weeklyHoursByDate).not.toEqual({});
      expect(visible.entries.filter(isRunning).length).toBeLessThanOrEqual(1);
      expectNoDuplicates(visible.categoryNames.map(toCategoryNameKey));
      expectNoDuplicates(visible.holidayDates);
      expectNoDuplicates(visible.slotCategoryIds);
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: 50 });
}, 60_000);
