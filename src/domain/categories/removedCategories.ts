import { compareIds, isNewerVersion } from '../records/merge';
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

/**
 * Returns `categories` with the needed tombstones undeleted. One whose name is erased stays deleted
 * until `completeNeededTombstones` finds the name, and its records have an unknown category.
 */
export function undeleteNeededCategories(
  lists: CategoryLists,
  entryCategoryIds: Iterable<string>,
): Category[] {
  const replacementIds = getReplacementIds(lists.categories);
  // One category breaks a cycle, and every device selects the same.
  const candidates = listNeededCategories(lists, entryCategoryIds)
    .filter(({ name }) => name !== '')
    .sort(compareIds);
  const shouldUndelete = ({ id }: Category) => {
    const chain = listReplacementChain(replacementIds, id);
    return candidates.find((candidate) => chain.includes(candidate.id))?.id === id;
  };
  return lists.categories.map((category) =>
    shouldUndelete(category) ? markUndeleted(category) : category,
  );
}

/**
 * Completes each needed tombstone from `otherVersions`: with the replacement that an earlier
 * deletion chose, or else with the name. It stays a tombstone, and is visible only while it is
 * needed. `updatedAt` is incremented by 1 only, so that any later decision wins.
 */
export function completeNeededTombstones(
  lists: CategoryLists,
  entryCategoryIds: Iterable<string>,
  otherVersions: readonly Category[],
): Category[] {
  const erasedTombstones = listNeededCategories(lists, entryCategoryIds).filter(
    ({ name }) => name === '',
  );
  return erasedTombstones.flatMap((tombstone) => {
    const versions = otherVersions
      .filter(({ id }) => id === tombstone.id)
      .sort((left, right) => (isNewerVersion(left, right) ? -1 : 1));
    const updatedAt = tombstone.updatedAt + 1;
    const replacedById = versions.find((version) => version.replacedById)?.replacedById;
    if (replacedById && !tombstone.replacedById) return { ...tombstone, replacedById, updatedAt };
    const name = versions.find((version) => version.name !== '')?.name;
    return name ? { ...tombstone, name, updatedAt } : [];
  });
}
