import { createBudget } from '../../../test/budgets';
import { compareWithDevice, exportRecords } from '../../../test/mergeDevices';
import { CATEGORY_IDS, createEntry, parseMoment } from '../../../test/records';
import { createSeededStore } from '../../../test/stores';
import { describeEffects } from '../../components/merge/describeEffects';
import { planMerge } from '../../domain/merging/mergePlan';
import { runTask } from '../../domain/tasks/task';
import { createLocale } from '../../locales/locale';
import { copyYearBudgets, deleteBudget, saveBudget } from '../actions/budgetActions';
import { deleteCategory } from '../actions/categoryActions';
import type { AppStore } from '../appStore';
import { selectBudgetStatuses } from '../budgetSelectors';

const { marking, tests } = CATEGORY_IDS;
const BUDGET = createBudget({ id: 'exams', name: 'Exams', categoryIds: [tests] });
const ENTRIES = [
  createEntry('2027-01-11 08:00', '13:00'),
  createEntry('2027-01-11 14:00', '15:00', { categoryId: marking }),
];

async function createDevice(budgets = [BUDGET]) {
  return (await createSeededStore({ budgets, entries: ENTRIES })).store;
}

function listUsedMinutes(store: AppStore) {
  const statuses = selectBudgetStatuses(store.getState(), 2026, parseMoment('2027-01-14 16:42'));
  return statuses.map((status) => status.usedMinutes);
}

describe.each([
  ['nothing', null, 0],
  ['only the category that takes over', marking, 60],
])('a budget whose only category is deleted counts %s', (_name, targetId, expectedMinutes) => {
  it('on the deleting device', async () => {
    const store = await createDevice();

    await deleteCategory(store, tests, targetId);

    expect(listUsedMinutes(store)).toEqual([expectedMinutes]);
  });

  it('when the deletion arrives from a device without the budget', async () => {
    const [store, otherStore] = [await createDevice(), await createDevice([])];
    await deleteCategory(otherStore, tests, targetId);

    await store.mergeRecords(exportRecords(otherStore));

    expect(listUsedMinutes(store)).toEqual([expectedMinutes]);
  });
});

it('names the budget in the preview of a merge that deletes its category', async () => {
  const [store, otherStore] = [await createDevice(), await createDevice([])];
  await deleteCategory(otherStore, tests, marking);
  const locale = createLocale({
    languageCodes: ['en'],
    regionCode: 'GB',
    decimalSeparator: '.',
    uses24hourClock: true,
  });

  const plan = runTask(planMerge(compareWithDevice(store, exportRecords(otherStore))));

  expect(describeEffects('categories', plan, locale)).toContain(
    'The budget “Exams” will count “Marking” instead, with all of its hours.',
  );
});

it('resolves the same budget from two devices to one', async () => {
  const store = await createDevice();
  const otherStore = await createDevice([{ ...BUDGET, id: 'other', name: 'exams' }]);

  await store.mergeRecords(exportRecords(otherStore));

  expect(store.getState().budgets).toMatchObject([{ id: 'exams' }]);
});

it('keeps one copy when two devices copy a year and one edits its copy', async () => {
  const [store, otherStore] = [await createDevice(), await createDevice()];
  await copyYearBudgets(store, 2026, 2027);
  await copyYearBudgets(otherStore, 2026, 2027);
  await saveBudget(otherStore, 'exams_2027', { ...BUDGET, startYear: 2027, minutes: 600 });

  await store.mergeRecords(exportRecords(otherStore));

  expect(store.getState().budgets).toMatchObject([
    { startYear: 2026, minutes: 75_900 },
    { startYear: 2027, minutes: 600 },
  ]);
});

it('erases the name of a deleted budget', async () => {
  const store = await createDevice();

  await deleteBudget(store, BUDGET);

  expect(exportRecords(store).budgets).toMatchObject([{ deleted: true, name: '' }]);
});
