import { selectNewerVersions } from '../records/merge';
import { type MergeTarget, selectMergedVersions } from '../records/mergeRecordSets';
import { type Category, omitDeleted, type RecordSet, type TimeEntry } from '../records/records';
import { createRecordSet, mapRecordSet, toRecordSet, upsertRecordSet } from '../records/recordSet';
import {
  listEntryCategoryIds,
  type ResolvedLists,
  resolveRecordsInSteps,
} from '../records/resolveRecords';
import type { Task } from '../tasks/task';
import { getMergeEffects, type MergeEffects } from './mergeEffects';
import { selectMovedRecords, selectRecoverableRecords } from './recoverableRecords';
import {
  createScheduleJoin,
  joinSchedules,
  type MergeSide,
  type ScheduleJoin,
} from './scheduleJoin';

const ENTRIES_PER_STEP = 2000;

/** The stored records of a backup or an account, and of the device, before their first merge. */
export interface MergeComparison {
  stored: Record<MergeSide, RecordSet>;
  resolved: Record<MergeSide, RecordSet>;
  recoverableRecords: RecordSet;
  /** `null` if the sides share a schedule, or one has none. */
  scheduleJoin: ScheduleJoin | null;
  nowMs: number;
}

/** The user's responses in the preview. */
export interface MergeOptions {
  recoversDeleted?: boolean;
  /** Defaults to the join's `suggestedSide`. */
  scheduleSide?: MergeSide;
}

/** What a merge changes for the user of one side. */
export interface MergeOutcome {
  /** The resolved records before the merge. */
  previous: RecordSet;
  /** The resolved records after the merge. */
  result: RecordSet & ResolvedLists;
  effects: MergeEffects;
}

export interface MergePlan extends MergeOutcome {
  /** The versions to merge into the store. */
  changes: RecordSet;
  /** The stored records after the merge. */
  merged: RecordSet;
}

/** It precedes `planMerge`, and yields the progress 0. */
export function* compareRecordSets(
  incoming: RecordSet,
  device: RecordSet,
  nowMs: number,
): Task<MergeComparison> {
  const resolved = {
    incoming: yield* resolveRecordsInSteps(incoming, 0),
    device: yield* resolveRecordsInSteps(device, 0),
  };
  yield 0;
  const deviceScheduleIds = new Set(device.workSchedules.map(({ id }) => id));
  const needsJoin =
    deviceScheduleIds.size > 0 &&
    incoming.workSchedules.length > 0 &&
    !incoming.workSchedules.some(({ id }) => deviceScheduleIds.has(id));
  return {
    stored: { incoming, device },
    resolved,
    recoverableRecords: selectRecoverableRecords(incoming, device, nowMs),
    scheduleJoin: needsJoin ? createScheduleJoin(resolved, nowMs) : null,
    nowMs,
  };
}

/** Unmodified defaults tie on `updatedAt` and differ by language. The leading side's names win. */
function selectLeadingNames({ stored }: MergeComparison, leadingSide: MergeSide): Category[] {
  const categories = omitDeleted([...stored.device.categories, ...stored.incoming.categories]);
  return omitDeleted(stored[leadingSide].categories)
    .filter(({ id, updatedAt, name }) =>
      categories.some(
        (other) => other.id === id && other.updatedAt === updatedAt && other.name !== name,
      ),
    )
    .map((category) => ({ ...category, updatedAt: category.updatedAt + 1 }));
}

/** Returns the versions that express the user's responses. */
function listDecisions(comparison: MergeComparison, options: MergeOptions): RecordSet[] {
  const { stored, recoverableRecords, scheduleJoin: join, nowMs } = comparison;
  const decisions: Partial<RecordSet>[] = [];
  if (options.recoversDeleted) {
    decisions.push(
      recoverableRecords,
      selectMovedRecords(stored.incoming, stored.device, recoverableRecords, nowMs),
    );
  }
  if (join) {
    decisions.push({
      categories: selectLeadingNames(comparison, join.leadingSide),
      workSchedules: joinSchedules(join, options.scheduleSide ?? join.suggestedSide, nowMs),
    });
  }
  return decisions.map(toRecordSet);
}

/** Merges the entries in steps, and then the lists, whose tombstones depend on the merged entries. */
function* mergeVersions(
  versions: RecordSet,
  device: RecordSet,
): Task<Pick<MergePlan, 'changes' | 'merged'>> {
  const storedById = new Map(device.entries.map((entry) => [entry.id, entry]));
  yield 0.2;
  const mergedById = new Map(storedById);
  const changedById = new Map<string, TimeEntry>();
  const deviceLists = { ...device, entries: [] };
  const target: MergeTarget = {
    lists: device,
    findEntry: (id) => storedById.get(id),
    selectNewer: (records) => ({
      ...mapRecordSet({ ...records, entries: [] }, deviceLists, selectNewerVersions),
      entries: selectNewerVersions(records.entries, (id) => mergedById.get(id)),
    }),
    listEntryCategoryIds: () => listEntryCategoryIds([...mergedById.values()]),
  };
  for (let index = 0; index < versions.entries.length; index += ENTRIES_PER_STEP) {
    yield 0.2 + 0.4 * (index / versions.entries.length);
    const entries = versions.entries.slice(index, index + ENTRIES_PER_STEP);
    for (const entry of selectMergedVersions(toRecordSet({ entries }), target).entries) {
      mergedById.set(entry.id, entry);
      changedById.set(entry.id, entry);
    }
  }
  yield 0.6;
  const listChanges = selectMergedVersions({ ...versions, entries: [] }, target);
  return {
    changes: { ...listChanges, entries: [...changedById.values()] },
    merged: { ...upsertRecordSet(deviceLists, listChanges), entries: [...mergedById.values()] },
  };
}

/** Yields before each pass over the entries, so that a long history does not block input. */
export function* planMerge(
  comparison: MergeComparison,
  options: MergeOptions = {},
): Task<MergePlan> {
  const { device, incoming } = comparison.stored;
  const sources = [incoming, ...listDecisions(comparison, options)];
  const versions = createRecordSet((type) => sources.flatMap((records) => records[type]));
  yield 0.1;
  const { changes, merged } = yield* mergeVersions(versions, device);
  const result = yield* resolveRecordsInSteps(merged, 0.7);
  yield 0.8;
  const previous = comparison.resolved.device;
  const effects = yield* getMergeEffects(previous, result, merged, 0.9);
  return { changes, merged, previous, result, effects };
}
