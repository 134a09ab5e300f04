import { shallow } from 'zustand/vanilla/shallow';
import { isRunning } from '../domain/entries/timeEntry';
import {
  applyAllImpliedEnds,
  createTimerSequence,
  findLastEvent,
  type TimerSequence,
  updateTimerSequence,
} from '../domain/entries/timerSequence';
import { upsertRecords } from '../domain/records/merge';
import {
  LIST_TYPES,
  type RecordLists,
  type RecordsByType,
  type RecordSet,
  type RecordType,
  type SyncedRecord,
  type TimeEntry,
} from '../domain/records/records';
import { toRecordSet } from '../domain/records/recordSet';
import { followRedirect } from '../domain/records/redirects';
import { type ResolvedLists, resolveEntry, resolveLists } from '../domain/records/resolveRecords';
import { type EntryIndex, findEntry, listAllEntries } from './entryIndex';
import {
  indexStoredMonths,
  type MonthWrite,
  replaceEntries,
  updateEntryIndex,
  updateMonths,
} from './entryUpdates';
import { getPartitionName } from './persistence/storageFormat';

/** From this many changed entries, building the state anew is faster than updating it. */
const MIN_REBUILD_ENTRY_COUNT = 2000;

/** The records as they are stored, backed up and synchronized, with tombstones. */
export interface StoredRecords extends RecordLists {
  entries: EntryIndex;
  timers: TimerSequence;
  /** By stored `categoryId`, without tombstones. A category without entries has no key. */
  entryCounts: ReadonlyMap<string, number>;
}

/** The resolved records, which screens read, and the stored ones that they are computed from. */
export interface RecordState extends ResolvedLists {
  /** Includes tombstones, because they dismiss timetable suggestions. */
  entries: EntryIndex;
  stored: StoredRecords;
}

export interface ValueWrite {
  name: string;
  data: unknown;
}

export function findRecordIn<Type extends RecordType>(
  records: RecordLists & { entries: EntryIndex },
  type: Type,
  id: string,
): RecordsByType[Type] | undefined {
  const listType: RecordType = type;
  const record =
    listType === 'entries'
      ? findEntry(records.entries, id)
      : records[listType].find((item) => item.id === id);
  return record as RecordsByType[Type] | undefined;
}

function listPreviousVersions(stored: StoredRecords, entries: readonly TimeEntry[]): TimeEntry[] {
  return entries.flatMap(({ id }) => findEntry(stored.entries, id) ?? []);
}

function addEntryCounts(
  counts: Map<string, number>,
  entries: readonly TimeEntry[],
  step: 1 | -1,
): void {
  for (const { categoryId, deleted } of entries) {
    if (deleted) continue;
    const count = (counts.get(categoryId) ?? 0) + step;
    if (count === 0) counts.delete(categoryId);
    else counts.set(categoryId, count);
  }
}

/** Returns `entryCounts` as it is once `changedEntries` are stored. */
export function countEntriesAfter(stored: StoredRecords, changedEntries: readonly TimeEntry[]) {
  const counts = new Map(stored.entryCounts);
  addEntryCounts(counts, changedEntries, 1);
  addEntryCounts(counts, listPreviousVersions(stored, changedEntries), -1);
  return counts;
}

export function createRecordState(
  lists: Partial<RecordLists> = {},
  months: ReadonlyMap<string, readonly TimeEntry[]> = new Map(),
): RecordState {
  const entries = indexStoredMonths(months);
  const allEntries = listAllEntries(entries);
  const entryCounts = new Map<string, number>();
  addEntryCounts(entryCounts, allEntries, 1);
  const timers = createTimerSequence(allEntries);
  const stored = { ...toRecordSet(lists), entries, timers, entryCounts };
  const resolved = resolveLists(stored, entryCounts.keys());
  const redirects = resolved.redirects.categories;

  const replacements = applyAllImpliedEnds(timers);
  const renamedClasses = new Set<string | undefined>(
    resolved.classRenames.map(({ fromName }) => fromName),
  );
  if (renamedClasses.size > 0 || [...entryCounts.keys()].some((id) => redirects.has(id))) {
    for (const entry of allEntries) {
      if (!redirects.has(entry.categoryId) && !renamedClasses.has(entry.className)) continue;
      replacements.set(entry, resolveEntry(replacements.get(entry) ?? entry, timers, resolved));
    }
  }
  const lastTimer = findLastEvent(timers)?.entry;
  const running =
    lastTimer && isRunning(lastTimer) ? (replacements.get(lastTimer) ?? lastTimer) : null;
  return { ...resolved, entries: { ...replaceEntries(entries, replacements), running }, stored };
}

/** Keeps the identity of each list that is unchanged, so that its subscribers do not render. */
function updateResolvedLists(state: RecordState, stored: StoredRecords): ResolvedLists {
  const hasListChange = LIST_TYPES.some((type) => stored[type] !== state.stored[type]);
  const hasUsageChange = !shallow(
    new Set(stored.entryCounts.keys()),
    new Set(state.stored.entryCounts.keys()),
  );
  if (!hasListChange && !hasUsageChange) return state;
  const lists = resolveLists(stored, stored.entryCounts.keys());
  for (const type of LIST_TYPES) {
    if (shallow(lists[type], state[type])) Object.assign(lists, { [type]: state[type] });
  }
  return lists;
}

/** Reads every entry only if a category was replaced or has returned, or a class was renamed. */
function listRedirectedEntries(
  state: RecordState,
  stored: StoredRecords,
  lists: ResolvedLists,
): TimeEntry[] {
  const isRedirected = (id: string) =>
    followRedirect(lists.redirects.categories, id) !==
    followRedirect(state.redirects.categories, id);
  const categoryIds = new Set([...stored.entryCounts.keys()].filter(isRedirected));
  const hasRename = lists.classRenames !== state.classRenames;
  if (categoryIds.size === 0 && !hasRename) return [];
  return listAllEntries(stored.entries).filter(
    ({ categoryId, className }) => categoryIds.has(categoryId) || (hasRename && !!className),
  );
}

function toValueWrite({ month, entries }: MonthWrite): ValueWrite {
  return { name: getPartitionName(month), data: entries };
}

/** Returns the state with the stored versions `changes`, and the writes that store them. */
export function applyRecordChanges(
  state: RecordState,
  changes: RecordSet,
): { state: RecordState; writes: ValueWrite[] } {
  const stored = { ...state.stored };
  const writes: ValueWrite[] = [];
  for (const type of LIST_TYPES.filter((item) => changes[item].length > 0)) {
    const data = upsertRecords<SyncedRecord>(stored[type], changes[type]);
    Object.assign(stored, { [type]: data });
    writes.push({ name: type, data });
  }

  if (changes.entries.length >= MIN_REBUILD_ENTRY_COUNT) {
    const update = updateMonths(stored.entries, changes.entries);
    writes.push(...update.writes.map(toValueWrite));
    const { entries: _entries, ...lists } = stored;
    return { state: createRecordState(lists, update.byMonth), writes };
  }

  let staleEntries: readonly TimeEntry[] = [];
  if (changes.entries.length > 0) {
    const timers = updateTimerSequence(
      stored.timers,
      listPreviousVersions(stored, changes.entries),
      changes.entries,
    );
    const update = updateEntryIndex(stored.entries, changes.entries);
    stored.entryCounts = countEntriesAfter(stored, changes.entries);
    stored.timers = timers.sequence;
    stored.entries = update.index;
    writes.push(...update.writes.map(toValueWrite));
    const previousTimers = timers.affectedIds.flatMap((id) => findEntry(update.index, id) ?? []);
    staleEntries = [...previousTimers.filter(({ end }) => end === null), ...changes.entries];
  }

  const lists = updateResolvedLists(state, stored);
  const resolvedEntries = upsertRecords(
    staleEntries,
    listRedirectedEntries(state, stored, lists),
  ).map((entry) => resolveEntry(entry, stored.timers, lists));
  const entries =
    resolvedEntries.length > 0
      ? updateEntryIndex(state.entries, resolvedEntries).index
      : state.entries;
  return { state: { ...lists, entries, stored }, writes };
}
