import { isRunning } from '../entries/timeEntry';
import { stampChange, upsertRecords } from '../records/merge';
import { markDeleted, type RecordSet, type TimeEntry } from '../records/records';
import { countRecords, mapRecordSet, upsertRecordSet } from '../records/recordSet';
import type { BackupComparison } from './backupComparison';

export const RESTORE_EFFECTS = ['added', 'updated', 'deleted'] as const;
export type RestoreEffect = (typeof RESTORE_EFFECTS)[number];

export interface RestoreOptions {
  recoversDeleted: boolean;
  replacesOnboardingSchedule: boolean;
}

export interface RestorePlan {
  /** The versions to merge into the store. */
  changes: RecordSet;
  /** Excludes the replaced onboarding schedule, which the preview lists separately. */
  effectCounts: Record<RestoreEffect, number>;
  /** The backup's running entry, if the restore would start it on this device. */
  runningEntry: TimeEntry | null;
}

export function planRestore(
  comparison: BackupComparison,
  options: RestoreOptions,
  nowMs: number,
): RestorePlan {
  const { device, newerRecords, recoverableRecords, onboardingSchedule } = comparison;
  const incoming = options.recoversDeleted
    ? upsertRecordSet(newerRecords, recoverableRecords)
    : newerRecords;
  const replacedSchedules =
    onboardingSchedule && options.replacesOnboardingSchedule
      ? [stampChange(markDeleted(onboardingSchedule), onboardingSchedule, nowMs)]
      : [];
  const deviceRunningId = device.entries.find(isRunning)?.id;
  const changes = incoming;
  return {
    changes: { ...changes, workSchedules: [...changes.workSchedules, ...replacedSchedules] },
    effectCounts: countRestoreEffects(changes, device),
    runningEntry:
      incoming.entries.find((entry) => isRunning(entry) && entry.id !== deviceRunningId) ?? null,
  };
}

/** `updatedAt` is incremented by 1 only, so that the real stop in a later backup still wins. */
export function includeEndedEntry(changes: RecordSet, endedEntry: TimeEntry): RecordSet {
  const entry = { ...endedEntry, updatedAt: endedEntry.updatedAt + 1 };
  return { ...changes, entries: upsertRecords(changes.entries, [entry]) };
}

function getEffect(isOnDevice: boolean, isDeleted: boolean): RestoreEffect | null {
  if (isDeleted) return isOnDevice ? 'deleted' : null;
  return isOnDevice ? 'updated' : 'added';
}

/** Counts the changes that the user would see. A tombstone of an unknown record is not counted. */
function countRestoreEffects(changes: RecordSet, device: RecordSet): Record<RestoreEffect, number> {
  const countEffect = (effect: RestoreEffect) =>
    countRecords(
      mapRecordSet(changes, device, (records, findCurrent) =>
        records.filter(
          ({ id, deleted }) => getEffect(findCurrent(id)?.deleted === false, deleted) === effect,
        ),
      ),
    );
  return {
    added: countEffect('added'),
    updated: countEffect('updated'),
    deleted: countEffect('deleted'),
  };
}
