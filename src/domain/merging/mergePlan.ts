import { selectNewerVersions, upsertRecords } from '../records/merge';
import { selectMergedVersions } from '../records/mergeRecordSets';
import { type Category, omitDeleted, type RecordSet } from '../records/records';
import { createRecordSet, mapRecordSet, toRecordSet, upsertRecordSet } from '../records/recordSet';
import { listEntryCategoryIds, resolveRecords } from '../records/resolveRecords';
import { getMergeEffects, type MergeEffects } from './mergeEffects';
import { selectMovedRecords, selectRecoverableRecords } from './recoverableRecords';
import {
  createScheduleJoin,
  joinSchedules,
  type MergeSide,
  type ScheduleJoin,
} from './scheduleJoin';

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

export interface MergePlan {
  /** The versions to merge into the store. */
  changes: RecordSet;
  /** The resolved records before the merge. */
  previous: RecordSet;
  /** The resolved records after the merge. */
  result: RecordSet;
  effects: MergeEffects;
}

export function compareRecordSets(
  incoming: RecordSet,
  device: RecordSet,
  nowMs: number,
): MergeComparison {
  const resolved = { incoming: resolveRecords(incoming), device: resolveRecords(device) };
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

export function planMerge(comparison: MergeComparison, options: MergeOptions = {}): MergePlan {
  const { device, incoming } = comparison.stored;
  const sources = [incoming, ...listDecisions(comparison, options)];
  const versions = createRecordSet((type) => sources.flatMap((records) => records[type]));
  const entriesById = new Map(device.entries.map((entry) => [entry.id, entry]));
  const changes = selectMergedVersions(versions, {
    lists: device,
    findEntry: (id) => entriesById.get(id),
    selectNewer: (records) => mapRecordSet(records, device, selectNewerVersions),
    listEntryCategoryIds: (entries) => listEntryCategoryIds(upsertRecords(device.entries, entries)),
  });
  const merged = upsertRecordSet(device, changes);
  const result = resolveRecords(merged);
  const previous = comparison.resolved.device;
  return { changes, previous, result, effects: getMergeEffects(previous, result, merged) };
}
