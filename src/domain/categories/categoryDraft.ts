import { type Category, MAX_CATEGORY_NAME_LENGTH } from '../records/records';

/** The category editor's fields. */
export type CategoryDraft = Pick<Category, 'name' | 'colour' | 'icon' | 'quickStart' | 'archived'>;

export type CategoryNameError = 'empty' | 'tooLong' | 'duplicate';

export function toCategoryDraft(category: Category): CategoryDraft {
  const { name, colour, icon, quickStart, archived } = category;
  return { name, colour, icon, quickStart, archived };
}

export function normalizeCategoryName(name: string): string {
  return name.normalize().trim().replace(/\s+/g, ' ');
}

/**
 * Names are unique case-insensitively, because exports and voice commands identify a category
 * by name. A duplicate that a restore or sync created stays editable under its stored name.
 */
export function findCategoryNameError(
  typedName: string,
  categoryId: string,
  categories: readonly Category[],
): CategoryNameError | null {
  const name = normalizeCategoryName(typedName);
  if (name.length === 0) return 'empty';
  if (name.length > MAX_CATEGORY_NAME_LENGTH) return 'tooLong';
  const matches = categories.filter((item) => item.name.toLowerCase() === name.toLowerCase());
  return matches.length > 0 && !matches.some(({ id }) => id === categoryId) ? 'duplicate' : null;
}

/**
 * Returns `annualCategoryIds` without the deleted category. A list is never left empty: it then
 * holds `targetId`, which received the entries, or becomes `null` when there is no target.
 */
export function removeAnnualCategory(
  annualCategoryIds: readonly string[],
  deletedId: string,
  targetId: string | null,
): string[] | null {
  const remainingIds = annualCategoryIds.filter((id) => id !== deletedId);
  if (remainingIds.length > 0) return remainingIds;
  return targetId === null ? null : [targetId];
}

export type AnnualAccountEffect = 'entriesAdded' | 'entriesRemoved' | 'categoryReplaced';

/** Returns how moving the entries changes an annual account that counts only some categories. */
export function getAnnualAccountEffect(
  annualCategoryIds: readonly string[] | null,
  deletedId: string,
  targetId: string,
): AnnualAccountEffect | null {
  if (annualCategoryIds === null) return null;
  const isTargetCounted = annualCategoryIds.includes(targetId);
  if (annualCategoryIds.includes(deletedId) === isTargetCounted) return null;
  if (isTargetCounted) return 'entriesAdded';
  return annualCategoryIds.length === 1 ? 'categoryReplaced' : 'entriesRemoved';
}
