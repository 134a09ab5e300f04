import fc from 'fast-check';
import { findCategoryNameError, toCategoryDraft } from '../src/domain/categories/categoryDraft';
import { planImport } from '../src/domain/imports/importPlan';
import { markDeleted, omitDeleted } from '../src/domain/records/records';
import { MS_PER_HOUR } from '../src/domain/time/calendarDate';
import { createSlotLookup } from '../src/domain/timetable/slotLookup';
import { saveAbsences } from '../src/store/actions/absenceActions';
import { deleteAdjustment, saveAdjustment } from '../src/store/actions/adjustmentActions';
import { copyYearBudgets, deleteBudget, saveBudget } from '../src/store/actions/budgetActions';
import {
  deleteCategory,
  isCategoryInUse,
  moveCategory,
  saveCategory,
} from '../src/store/actions/categoryActions';
import { renameClass, setTimerClass, undoClassRename } from '../src/store/actions/classActions';
import { deleteEntry, saveEntry } from '../src/store/actions/entryActions';
import { importEntries, undoImport } from '../src/store/actions/importActions';
import { deleteSchedule, saveSchedule, saveSettings } from '../src/store/actions/settingsActions';
import { stopTimer, toggleTimer, undoTimerChange } from '../src/store/actions/timerActions';
import {
  addSlots,
  addTimetable,
  deleteTimetable,
  editSlot,
  removeSlots,
  saveCurrentWeek,
} from '../src/store/actions/timetableActions';
import { setDaysUnworked } from '../src/store/actions/unworkedDayActions';
import { getCurrentMoment } from '../src/store/clock';
import { listAllEntries } from '../src/store/entryIndex';
import { selectAllRecords } from '../src/store/selectors';
import { flattenRecords } from '../src/sync/typedRecords';
import { createBudget } from './budgets';
import { parseCsv } from './imports';
import { getWeeklyHoursByDate } from './mergeDevices';
import { createAbsence, createSchedule } from './records';
import { createSlot } from './timetable';

/** `PROPERTY_RUN_COUNT=3000` runs a longer search. */
export const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 50);

const TODAY = '2027-01-31';
const NAMES = ['Break duty', 'break duty', 'Choir'];
const CSV_TEXT = [
  'Date,Start,End,Hours,Category,Note,Class',
  '2026-06-16,8:00,9:30,,Choir,Break duty,Choir',
  '2026-06-17,8:00,9:00,,Marking,Choir,',
].join('\n');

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

function importFile(store, { indexes }) {
  const { entries, categories } = store.getState();
  const plan = planImport({
    rows: parseCsv(CSV_TEXT).rows,
    entries: listAllEntries(entries),
    categories,
    includesRecordedDates: true,
  });
  const trackingStartDate = indexes[0] % 2 === 0 ? '2026-06-15' : null;
  const request = { fileName: 'Choir.csv', plan, colours: ['#C92A2A'], trackingStartDate };
  if (plan.entries.length > 0) importEntries(store, { ...request, id: store.createId() });
}

const TIMETABLE_EDITS = {
  addSlot(store, { category, name, date }) {
    const fields = { id: store.createId(), categoryId: category.id, className: name };
    addSlots(store, [createSlot(1, '08:00-08:45', fields)], { fromDate: date, todayDate: TODAY });
  },
  editSlot: (store, { slot, category, date }) =>
    slot && editSlot(store, slot, { ...slot, categoryId: category.id }, date),
  removeSlot: (store, { slot, date }) => slot && removeSlots(store, [slot], date),
  copyTimetable: (store, { date }) =>
    addTimetable(store, { fromDate: date, todayDate: TODAY }, 'copy'),
  deleteTimetable: (store, { timetable }) => timetable && deleteTimetable(store, timetable),
  setWeek: (store, { date }) => saveCurrentWeek(store, 'b', { fromDate: date, todayDate: TODAY }),
};

/** What a user can do on one device, through the actions that the screens call. */
const EDITS = {
  ...TIMETABLE_EDITS,
  importFile,
  undoImport: (store, { entryImport }) => entryImport && undoImport(store, entryImport.id),
  saveAdjustment: (store, { adjustment, name, date }) =>
    saveAdjustment(store, adjustment?.id ?? store.createId(), { date, minutes: 60, reason: name }),
  deleteAdjustment: (store, { adjustment }) => adjustment && deleteAdjustment(store, adjustment),
  addBudget: (store, { category, name }) =>
    saveBudget(store, store.createId(), createBudget({ name, categoryIds: [category.id] })),
  copyBudgets: (store) => copyYearBudgets(store, 2026, 2027),
  deleteBudget: (store, { budget }) => budget && deleteBudget(store, budget),
  setClass: (store, { entry, name }) => entry && saveEntry(store, { ...entry, className: name }),
  setTimerClass: (store, { name }) => setTimerClass(store, name),
  renameClass: (store, { name, otherName }) =>
    renameClass(store, { id: store.createId(), fromName: name, toName: otherName }),
  undoClassRename: (store, { rename }) => rename && undoClassRename(store, rename.id),
  setUnworked: (store, { date, indexes }) => setDaysUnworked(store, [date], indexes[0] % 2 === 0),
  toggle: toggleCategory,
  toggleAndUndo: (store, step) => undoTimerChange(store, toggleCategory(store, step)),
  stop: (store) => stopTimer(store, getCurrentMoment()),
  editNote: (store, { entry, name }) => entry && saveEntry(store, { ...entry, note: name }),
  editStart: (store, { entry }) =>
    entry && saveEntry(store, { ...entry, start: entry.start - MS_PER_HOUR, source: 'manual' }),
  restoreAbsence: (store, { name }) =>
    store.mergeRecords({
      absences: [createAbsence('leave', '2027-02-01', { id: 'leave', note: name })],
    }),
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
  setName: (store, { name }) => saveSettings(store, { teacherName: name }),
  setSchoolYear: (store, { date }) => saveSettings(store, { schoolYearStart: date.slice(5) }),
  addSchedule: (store, { date }) =>
    saveSchedule(store, createSchedule({ id: store.createId(), validFromDate: date })),
  deleteSchedule: (store, { schedule }) =>
    Object.keys(getWeeklyHoursByDate(store)).length > 1 && deleteSchedule(store, schedule),
};

/** The fields of a step that `runEdit` reads. The dates are Mondays. */
export const EDIT_ARBITRARIES = {
  edit: fc.constantFrom(
    'toggle',
    'toggle',
    'toggle',
    'deleteCategory',
    'addSlot',
    ...Object.keys(EDITS),
  ),
  indexes: fc.tuple(fc.nat(50), fc.nat(50)),
  name: fc.constantFrom(...NAMES),
  otherName: fc.constantFrom(...NAMES),
  date: fc.constantFrom('2026-07-06', '2026-10-05', '2027-01-04'),
};

export function runEdit(store, step): void {
  const state = store.getState();
  const [index, targetIndex] = step.indexes;
  const pickItem = (items, itemIndex = index) => items[itemIndex % items.length];
  if (state.categories.length === 0) return;
  EDITS[step.edit](store, {
    ...step,
    category: pickItem(state.categories),
    target: pickItem(state.categories, targetIndex),
    entry: pickItem(omitDeleted(listAllEntries(state.entries))),
    schedule: pickItem(state.workSchedules),
    slot: pickItem(createSlotLookup(state)(step.date)),
    timetable: pickItem(state.timetables),
    adjustment: pickItem([...state.balanceAdjustments, undefined]),
    budget: pickItem(state.budgets),
    rename: pickItem(state.classRenames),
    entryImport: pickItem(state.imports),
  });
}

/** Omits categories, whose tombstone gets its name back when another device still uses it. */
export function listTombstonesWithText(store) {
  return flattenRecords({ ...selectAllRecords(store.getState()), categories: [] }).filter(
    ({ record }) => record.deleted && NAMES.some((name) => JSON.stringify(record).includes(name)),
  );
}
