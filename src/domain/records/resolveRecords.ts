import { undeleteNeededCategories } from '../categories/removedCategories';
import { applyClassRenames, sortClassRenames } from '../classes/classRenames';
import {
  applyAllImpliedEnds,
  applyImpliedEnd,
  createTimerSequence,
  type TimerSequence,
} from '../entries/timerSequence';
import { resolveSchedules } from '../schedules/resolveSchedules';
import { runTask, type Task } from '../tasks/task';
import { compareIds } from './merge';
import { mapCategoryId, RECORD_RULES, type RecordRules } from './recordRules';
import {
  type Category,
  LIST_TYPES,
  type ListType,
  omitDeleted,
  type RecordLists,
  type RecordsByType,
  type RecordSet,
  type SyncedRecord,
  type TimeEntry,
} from './records';
import { followRedirect, getReplacementIds, type Redirects, toRedirects } from './redirects';
import { toSettings } from './settings';

// Stored records hold the user's decisions. What follows from them is computed here, as a pure
// function of the stored records, so devices with the same records display the same.

/** The lists that the user sees: without tombstones and duplicates, and with current references. */
export interface ResolvedLists extends RecordLists {
  redirects: Record<ListType, Redirects>;
}

function resolveList<Item extends SyncedRecord>(
  storedRecords: readonly Item[],
  { getEqualityKey, combineEqual = (kept) => kept, mapCategoryIds }: RecordRules<Item>,
  categoryRedirects: Redirects,
): { records: Item[]; redirects: Redirects } {
  const replacementIds = getReplacementIds(storedRecords);
  const recordsByKey = new Map<string, Item[]>();
  for (const storedRecord of omitDeleted(storedRecords).sort(compareIds)) {
    const record =
      mapCategoryIds?.(storedRecord, (id) => followRedirect(categoryRedirects, id)) ?? storedRecord;
    const key = getEqualityKey?.(record) ?? record.id;
    const keptRecords = recordsByKey.get(key) ?? [];
    const combined = keptRecords.map((kept) => combineEqual(kept, record)).find(Boolean);
    if (combined) replacementIds.set(record.id, combined.id);
    recordsByKey.set(
      key,
      combined
        ? keptRecords.map((kept) => (kept.id === combined.id ? combined : kept))
        : [...keptRecords, record],
    );
  }
  return { records: [...recordsByKey.values()].flat(), redirects: toRedirects(replacementIds) };
}

/** A category that `order` does not list takes the index of its duplicate, or comes last. */
function sortCategories(
  categories: readonly Category[],
  order: readonly string[],
  redirects: Redirects,
): Category[] {
  const redirectedOrder = order.map((id) => followRedirect(redirects, id));
  const getIndex = ({ id }: Category) =>
    [order.indexOf(id), redirectedOrder.indexOf(id)].find((index) => index !== -1) ?? order.length;
  return [...categories].sort(
    (left, right) =>
      getIndex(left) - getIndex(right) ||
      left.sortIndex - right.sortIndex ||
      compareIds(left, right),
  );
}

/** `entryCategoryIds` are the stored `categoryId` values of the entries that are not deleted. */
export function resolveLists(
  stored: RecordLists,
  entryCategoryIds: Iterable<string>,
): ResolvedLists {
  const lists: { [Type in ListType]: readonly RecordsByType[Type][] } = {
    ...stored,
    categories: undeleteNeededCategories(stored, entryCategoryIds),
    workSchedules: resolveSchedules(stored.workSchedules),
  };
  const categories = resolveList(lists.categories, RECORD_RULES.categories, new Map());
  const resolved = { redirects: {} } as ResolvedLists;
  const resolveType = <Type extends ListType>(type: Type) =>
    resolveList(lists[type], RECORD_RULES[type], categories.redirects);
  for (const type of LIST_TYPES) {
    const { records, redirects } = type === 'categories' ? categories : resolveType(type);
    Object.assign(resolved, { [type]: records });
    resolved.redirects[type] = redirects;
  }
  const { categoryOrder } = toSettings(stored.settings);
  const classRenames = sortClassRenames(resolved.classRenames);
  return {
    ...resolved,
    classRenames,
    timetableSlots: resolved.timetableSlots.map((slot) => applyClassRenames(slot, classRenames)),
    categories: sortCategories(categories.records, categoryOrder, categories.redirects),
  };
}

/** Returns `entry` itself if its end, category and class are the stored ones. */
export function resolveEntry(
  entry: TimeEntry,
  timers: TimerSequence,
  { redirects, classRenames }: Pick<ResolvedLists, 'redirects' | 'classRenames'>,
): TimeEntry {
  const endedEntry = entry.end === null ? applyImpliedEnd(entry, timers) : entry;
  const renamedEntry = applyClassRenames(endedEntry, classRenames);
  return mapCategoryId(renamedEntry, (id) => followRedirect(redirects.categories, id));
}

export function listEntryCategoryIds(entries: readonly TimeEntry[]): Set<string> {
  const categoryIds = new Set<string>();
  for (const { categoryId, deleted } of entries) if (!deleted) categoryIds.add(categoryId);
  return categoryIds;
}

/** `resolveRecords`, which yields `progress` before each pass over the entries. */
export function* resolveRecordsInSteps(
  stored: RecordSet,
  progress: number,
): Task<RecordSet & ResolvedLists> {
  yield progress;
  const lists = resolveLists(stored, listEntryCategoryIds(stored.entries));
  yield progress;
  const timers = createTimerSequence(stored.entries);
  yield progress;
  const endedEntries = applyAllImpliedEnds(timers);
  yield progress;
  const entries = omitDeleted(stored.entries).map((entry) =>
    resolveEntry(endedEntries.get(entry) ?? entry, timers, lists),
  );
  return { ...lists, entries };
}

/** Returns what a device with exactly these stored records displays. It has no tombstones. */
export function resolveRecords(stored: RecordSet): RecordSet & ResolvedLists {
  return runTask(resolveRecordsInSteps(stored, 0));
}
