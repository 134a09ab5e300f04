import { CATEGORIES, CATEGORY_IDS, createEntry } from '../../../test/records';
import { createSeededStore, loadStore } from '../../../test/stores';
import { createSlot } from '../../../test/timetable';
import { selectActiveCategories } from '../selectors';
import { deleteCategory, moveCategory, selectCategoryUsage } from './categoryActions';

const { school, marking, tests } = CATEGORY_IDS;

it('moves the entries, the running timer and the slots of a deleted category', async () => {
  const { store, storage } = await createSeededStore({
    entries: [createEntry('2026-09-01 08:00', '09:00'), createEntry('2027-01-14 08:00', null)],
    timetableSlots: [createSlot(1, '08:00-08:45')],
  });

  await deleteCategory(store, school, marking);

  const usage = selectCategoryUsage((await loadStore(storage)).getState(), marking);
  expect(usage.entries.map((entry) => entry.end === null)).toEqual([false, true]);
  expect(usage.timetableSlots).toHaveLength(1);
});

it('writes only the tombstone, and no entry', async () => {
  const entries = [createEntry('2027-01-14 08:00', '09:00')];
  const { store, storage } = await createSeededStore({ entries });

  await deleteCategory(store, school, marking);

  expect(storage.writtenKeys).toEqual(['afterbell/categories']);
});

it.each([null, school, 'unknown'])(
  'rejects targetId %s for a category in use',
  async (targetId) => {
    const { store } = await createSeededStore({ timetableSlots: [createSlot(1, '08:00-08:45')] });

    expect(() => deleteCategory(store, school, targetId)).toThrow('targetId must be a category');
  },
);

it('rejects deleting the last category', async () => {
  const { store } = await createSeededStore({ categories: [CATEGORIES[0]] });

  expect(() => deleteCategory(store, school, null)).toThrow('is the last');
});

it('counts toIndex among the active categories, also when sortIndex values tie', async () => {
  const categories = CATEGORIES.slice(0, 4).map((category) => ({
    ...category,
    sortIndex: 0,
    archived: category.id === school,
  }));
  const { store } = await createSeededStore({ categories });

  await moveCategory(store, tests, 1);

  const names = selectActiveCategories(store.getState()).map(({ name }) => name);
  expect(names).toEqual(['Lesson preparation', 'Tests', 'Marking']);
});
