import type { CategoryDraft } from '../../domain/categories/categoryDraft';
import { normalizeCategoryName } from '../../domain/categories/categoryName';
import { type Category, markDeleted, type RecordSet } from '../../domain/records/records';
import type { AppStore } from '../appStore';
import { listAllEntries } from '../entryIndex';
import { selectActiveCategories, selectCategories } from '../selectors';
import type { StoreState } from '../storeState';
import { saveSettings } from './settingsActions';

/** Returns the records that refer to the category, without tombstones. */
export function selectCategoryUsage(
  state: Pick<StoreState, 'entries' | 'timetableSlots'>,
  categoryId: string,
): Pick<RecordSet, 'entries' | 'timetableSlots'> {
  const isUsage = (record: { categoryId: string; deleted: boolean }) =>
    record.categoryId === categoryId && !record.deleted;
  return {
    entries: listAllEntries(state.entries).filter(isUsage),
    timetableSlots: state.timetableSlots.filter(isUsage),
  };
}

export function isCategoryInUse(state: StoreState, categoryId: string): boolean {
  const { entries, timetableSlots } = selectCategoryUsage(state, categoryId);
  return entries.length + timetableSlots.length > 0;
}

export function getNextSortIndex(categories: readonly Category[]): number {
  return Math.max(-1, ...categories.map(({ sortIndex }) => sortIndex)) + 1;
}

/** Updates the category, or appends it to the list if `id` is new. */
export function saveCategory(
  store: AppStore,
  id: string,
  changes: CategoryDraft,
): Promise<boolean> {
  const original = store.findRecord('categories', id) ?? {
    id,
    sortIndex: getNextSortIndex(store.getState().categories),
    createdAt: Date.now(),
    updatedAt: 0,
  };
  const name = normalizeCategoryName(changes.name);
  const { sortIndex, createdAt, updatedAt } = original;
  return store.saveRecords({
    categories: [{ ...changes, id, name, sortIndex, createdAt, updatedAt, deleted: false }],
  });
}

export function setCategoryArchived(
  store: AppStore,
  category: Category,
  archived: boolean,
): Promise<boolean> {
  return store.saveRecords({ categories: [{ ...category, archived }] });
}

export function setCategoryQuickStart(
  store: AppStore,
  category: Category,
  quickStart: boolean,
): Promise<boolean> {
  return store.saveRecords({ categories: [{ ...category, quickStart }] });
}

/** `toIndex` is an index among the active categories. Archived ones sort after them. */
export function moveCategory(store: AppStore, id: string, toIndex: number): Promise<boolean> {
  const state = store.getState();
  const activeCategories = selectActiveCategories(state);
  const reorderedCategories = activeCategories.filter((category) => category.id !== id);
  reorderedCategories.splice(
    toIndex,
    0,
    ...activeCategories.filter((category) => category.id === id),
  );
  const archivedCategories = selectCategories(state).filter((category) => category.archived);
  const categoryOrder = [...reorderedCategories, ...archivedCategories].map((item) => item.id);
  return saveSettings(store, { categoryOrder });
}

/**
 * Deletes the category. Its entries, slots and budgets resolve to `targetId`. Throws if it
 * is the last category, or if it is in use and `targetId` is not another category.
 */
export function deleteCategory(
  store: AppStore,
  id: string,
  targetId: string | null,
): Promise<boolean> {
  const state = store.getState();
  const categories = selectCategories(state);
  const otherIds = categories.map((category) => category.id).filter((otherId) => otherId !== id);
  if (otherIds.length === 0) throw new Error(`Category ${id} is the last and cannot be deleted`);
  if (targetId === null ? isCategoryInUse(state, id) : !otherIds.includes(targetId)) {
    throw new Error(`targetId must be a category other than ${id}, received ${targetId}`);
  }

  return store.saveRecords({
    categories: categories
      .filter((category) => category.id === id)
      .map((category) => ({
        ...markDeleted(category),
        ...(targetId && { replacedById: targetId }),
      })),
  });
}
