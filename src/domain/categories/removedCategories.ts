import { isNewerVersion } from '../records/merge';
import { type Category, markUndeleted, omitDeleted, type RecordLists } from '../records/records';
import {
  followRedirect,
  getReplacementIds,
  listReplacementChain,
  toRedirects,
} from '../records/redirects';

type CategoryLists = Pick<RecordLists, 'categories' | 'timetableSlots'>;

/**
 * Returns the removed categories that may have to return: those that are in use and name no
 * replacement, and those in a cycle of replacements. `entryCategoryIds` are the stored
 * `categoryId` values of the entries that are not deleted.
 */
function listNeededCategories(
  { categories, timetableSlots }: CategoryLists,
  entryCategoryIds: Iterable<string>,
): Category[] {
  const replacementIds = getReplacementIds(categories);
  const redirects = toRedirects(replacementIds);
  const slotCategoryIds = omitDeleted(timetableSlots).map(({ categoryId }) => categoryId);
  const usedIds = new Set(
    [...entryCategoryIds, ...slotCategoryIds].map((id) => followRedirect(redirects, id)),
  );
  return categories.filter(({ id, deleted, replacedById }) => {
    if (!deleted) return false;
    if (!replacedById) return usedIds.has(id);
    return listReplacementChain(replacementIds, replacedById).includes(id);
  });
}

/** Returns `categories` with the needed tombstones undeleted. An erased one cannot return. */
export function returnNeededCategories(
  lists: CategoryLists,
  entryCategoryIds: Iterable<string>,
): Category[] {
  const replacementIds = getReplacementIds(lists.categories);
  const namedCategories = listNeededCategories(lists, entryCategoryIds).filter(
    ({ name }) => name !== '',
  );
  const namedIds = new Set(namedCategories.map(({ id }) => id));
  // One category breaks a cycle, and every device selects the one with the smallest id.
  const isReturning = (id: string) =>
    namedIds.has(id) &&
    listReplacementChain(replacementIds, id).every(
      (otherId) => otherId >= id || !namedIds.has(otherId),
    );
  return lists.categories.map((category) =>
    isReturning(category.id) ? markUndeleted(category) : category,
  );
}

/**
 * A tombstone has no name, so a category that has to return takes it from `otherVersions`. It
 * stays a tombstone, and is visible only while it is needed. `updatedAt` is incremented by 1 only,
 * so that any later decision wins.
 */
export function nameNeededCategories(
  lists: CategoryLists,
  entryCategoryIds: Iterable<string>,
  otherVersions: readonly Category[],
): Category[] {
  return listNeededCategories(lists, entryCategoryIds).flatMap((tombstone) => {
    const [namedVersion] = otherVersions
      .filter(({ id, name }) => id === tombstone.id && name !== '')
      .sort((left, right) => (isNewerVersion(left, right) ? -1 : 1));
    if (tombstone.name !== '' || !namedVersion) return [];
    return { ...tombstone, name: namedVersion.name, updatedAt: tombstone.updatedAt + 1 };
  });
}
