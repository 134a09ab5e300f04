import {
  exchangeBackups,
  exportRecords,
  getMinutesByCategory,
  listCategoryNames,
  onboardDevice,
  restoreInto,
  setClock,
  syncDevices,
} from '../../../test/mergeDevices';
import { CATEGORY_IDS, createEntry, parseTimestamp } from '../../../test/records';
import { toCategoryDraft } from '../../domain/categories/categoryDraft';
import {
  deleteCategory,
  moveCategory,
  saveCategory,
  setCategoryArchived,
  setCategoryQuickStart,
} from '../actions/categoryActions';
import { deleteEntry, saveEntry } from '../actions/entryActions';
import { selectQuickStartCategories } from '../selectors';

const { school, lessonPreparation, marking, tests, parentMeetings, outsideLessons } = CATEGORY_IDS;
const twoHours = createEntry('2027-01-11 08:00', '10:00', { categoryId: tests });
const threeHours = createEntry('2027-01-12 08:00', '11:00', { categoryId: tests });

beforeEach(() => jest.useFakeTimers());

async function createSyncedDevices(entries = []) {
  const devices = [await onboardDevice(), await onboardDevice()];
  await devices[0].saveRecords({ entries });
  await syncDevices(...devices);
  setClock('2027-01-14 08:00');
  return devices;
}

describe.each([
  ['sync', syncDevices],
  ['restore', exchangeBackups],
])('after a %s', (_name, mergeDevices) => {
  it('has one device’s changes of categories in the other’s order', async () => {
    const [deviceA, deviceB] = await createSyncedDevices();
    const getCategory = (id) => deviceA.findRecord('categories', id);
    await saveCategory(deviceA, school, {
      ...toCategoryDraft(getCategory(school)),
      name: 'Lessons',
    });
    await setCategoryArchived(deviceA, getCategory(lessonPreparation), true);
    await setCategoryQuickStart(deviceA, getCategory(parentMeetings), false);
    await deleteCategory(deviceA, outsideLessons, null);
    setClock('2027-01-14 09:00');
    await moveCategory(deviceB, tests, 0);

    await mergeDevices(deviceA, deviceB);

    for (const store of [deviceA, deviceB]) {
      expect(listCategoryNames(store)).toEqual([
        'Tests',
        'Lessons',
        'Lesson preparation',
        'Marking',
        'Parent meetings',
      ]);
      const tiles = selectQuickStartCategories(store.getState());
      expect(tiles.map(({ name }) => name)).toEqual(['Tests', 'Lessons', 'Marking']);
    }
  });

  it('keeps the edits of entries that the other device moved later', async () => {
    const [deviceA, deviceB] = await createSyncedDevices([twoHours, threeHours]);
    await deleteEntry(deviceA, twoHours);
    await saveEntry(deviceA, { ...threeHours, end: parseTimestamp('2027-01-12 09:00') });
    setClock('2027-01-14 09:00');
    await deleteCategory(deviceB, tests, marking);

    await mergeDevices(deviceA, deviceB);

    expect([deviceA, deviceB].map(getMinutesByCategory)).toEqual([
      { Marking: 60 },
      { Marking: 60 },
    ]);
  });
});

it('returns a category that was deleted as unused while the other device used it', async () => {
  const [deviceA, deviceB] = await createSyncedDevices();
  await deleteCategory(deviceA, tests, null);
  await saveEntry(deviceB, twoHours);

  await syncDevices(deviceA, deviceB);

  expect([deviceA, deviceB].map(getMinutesByCategory)).toEqual([{ Tests: 120 }, { Tests: 120 }]);
});

it('returns one category when each device deleted the other’s target', async () => {
  const [deviceA, deviceB] = await createSyncedDevices([
    twoHours,
    { ...threeHours, categoryId: marking },
  ]);
  await deleteCategory(deviceA, tests, marking);
  await deleteCategory(deviceB, marking, tests);

  await syncDevices(deviceA, deviceB);

  expect([deviceA, deviceB].map(getMinutesByCategory)).toEqual([
    { Marking: 300 },
    { Marking: 300 },
  ]);
});

it('keeps the replacement when the other device deletes the category later as unused', async () => {
  const [deviceA, deviceB] = await createSyncedDevices();
  await saveEntry(deviceA, twoHours);
  await deleteCategory(deviceA, tests, marking);
  setClock('2027-01-14 09:00');
  await deleteCategory(deviceB, tests, null);

  await syncDevices(deviceA, deviceB);

  expect([deviceA, deviceB].map(getMinutesByCategory)).toEqual([
    { Marking: 120 },
    { Marking: 120 },
  ]);
});

describe('an entry that arrives for a deleted category whose name is erased', () => {
  async function pullEntryAfterDeletion() {
    const [deviceA, deviceB] = await createSyncedDevices();
    await deleteCategory(deviceA, tests, null);
    await saveEntry(deviceB, twoHours);
    await deviceA.mergePulledRecords({ entries: exportRecords(deviceB).entries });
    return [deviceA, deviceB];
  }

  it('counts without adding a category', async () => {
    const [deviceA] = await pullEntryAfterDeletion();

    expect(getMinutesByCategory(deviceA)).toEqual({ Unknown: 120 });
    expect(deviceA.getState().categories).toHaveLength(5);
  });

  it('has its category once the other device has synchronized', async () => {
    const [deviceA, deviceB] = await pullEntryAfterDeletion();

    await deviceB.mergePulledRecords({ categories: exportRecords(deviceA).categories });
    await deviceA.mergePulledRecords({ categories: exportRecords(deviceB).categories });

    expect(getMinutesByCategory(deviceA)).toEqual({ Tests: 120 });
  });
});

it('follows a replacement that arrives before its target', async () => {
  const [deviceA, deviceB] = await createSyncedDevices([twoHours]);
  await saveCategory(deviceA, 'exams', {
    ...toCategoryDraft(deviceA.findRecord('categories', tests)),
    name: 'Exams',
  });
  await deleteCategory(deviceA, tests, 'exams');

  await deviceB.mergePulledRecords({ categories: [deviceA.findStoredRecord('categories', tests)] });
  await deviceB.mergePulledRecords({
    categories: [deviceA.findStoredRecord('categories', 'exams')],
  });

  expect(getMinutesByCategory(deviceB)).toEqual({ Exams: 120 });
});

it('removes a category whose tombstone arrives before that of its last entry', async () => {
  const [deviceA, deviceB] = await createSyncedDevices([twoHours]);
  await deleteEntry(deviceA, twoHours);
  await deleteCategory(deviceA, tests, null);
  const { categories, entries } = exportRecords(deviceA);

  await deviceB.mergePulledRecords({ categories });
  await deviceB.mergePulledRecords({ entries });

  expect(listCategoryNames(deviceB)).not.toContain('Tests');
});

describe('bringing back a category whose entries were moved', () => {
  it('returns its entries too', async () => {
    const [store] = await createSyncedDevices([twoHours, threeHours]);
    const backup = exportRecords(store);
    await deleteCategory(store, tests, marking);
    await saveEntry(store, { ...store.findRecord('entries', twoHours.id), note: 'Edited since' });

    await restoreInto(store, backup, { recoversDeleted: true });

    expect(getMinutesByCategory(store)).toEqual({ Tests: 300 });
  });

  it('returns the entries that 1.0.0 rewrote, except one that the user had moved before', async () => {
    const [store] = await createSyncedDevices([twoHours, threeHours]);
    const backup = exportRecords(store);
    await saveEntry(store, { ...threeHours, categoryId: school });
    setClock('2027-01-14 09:00');
    await saveEntry(store, { ...twoHours, categoryId: marking });
    await deleteCategory(store, tests, null);

    await restoreInto(store, backup, { recoversDeleted: true });

    expect(getMinutesByCategory(store)).toEqual({ Tests: 120, School: 180 });
  });
});
