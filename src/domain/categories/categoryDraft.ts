import {
  type Category,
  MAX_CATEGORY_NAME_CODE_UNITS,
  MAX_CATEGORY_NAME_LENGTH,
} from '../records/records';
import { countCharacters, normalizeCategoryName, toCategoryNameKey } from './categoryName';

/** The category editor's fields. */
export type CategoryDraft = Pick<Category, 'name' | 'colour' | 'icon' | 'quickStart' | 'archived'>;

export type CategoryNameError = 'empty' | 'tooLong' | 'duplicate';

export function toCategoryDraft(category: Category): CategoryDraft {
  const { name, colour, icon, quickStart, archived } = category;
  return { name, colour, icon, quickStart, archived };
}

/** Names are unique, because exports and voice commands identify a category by name. */
export function findCategoryNameError(
  typedName: string,
  categoryId: string,
  categories: readonly Category[],
): CategoryNameError | null {
  const name = normalizeCategoryName(typedName);
  const key = toCategoryNameKey(name);
  if (key === '') return 'empty';
  if (
    countCharacters(name) > MAX_CATEGORY_NAME_LENGTH ||
    name.length > MAX_CATEGORY_NAME_CODE_UNITS
  ) {
    return 'tooLong';
  }
  const isTaken = categories.some(
    (item) => item.id !== categoryId && toCategoryNameKey(item.name) === key,
  );
  return isTaken ? 'duplicate' : null;
}
