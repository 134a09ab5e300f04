import { isNewerVersion, selectNewerVersions, stampChange } from '../records/merge';
import { omitDeleted, type RecordSet, type WorkSchedule } from '../records/records';
import { mapRecordSet, type RecordMapper } from '../records/recordSet';
import { MS_PER_DAY } from '../time/calendarDate';

/** A device without older entries than this counts as a fresh install. */
const FRESH_INSTALL_MS = 7 * MS_PER_DAY;

/** How a backup differs from the records on the device. */
export interface BackupComparison {
  device: RecordSet;
  /** The backup's versions that win the merge, tombstones included. */
  newerRecords: RecordSet;
  /** The records that the device deleted since the backup, in versions that win the merge. */
  recoverableRecords: RecordSet;
  /** The device's only schedule, if the device and the backup have none in common. */
  onboardingSchedule: WorkSchedule | null;
  isFreshInstall: boolean;
}

/** Unmodified defaults tie at `updatedAt: 0` and differ by language. The backup's names win. */
const selectWinningVersions: RecordMapper = (incoming, findCurrent) =>
  selectNewerVersions(
    incoming.map((record) => {
      const current = findCurrent(record.id);
      const losesToDefault = current?.updatedAt === 0 && isNewerVersion(current, record);
      return losesToDefault ? { ...record, updatedAt: 1 } : record;
    }),
    findCurrent,
  );

export function compareBackup(
  backup: RecordSet,
  device: RecordSet,
  nowMs: number,
): BackupComparison {
  const selectRecoverable: RecordMapper = (incoming, findCurrent) =>
    omitDeleted(incoming).flatMap((record) => {
      const current = findCurrent(record.id);
      if (!current?.deleted || isNewerVersion(record, current)) return [];
      return stampChange(record, current, nowMs);
    });
  const backupScheduleIds = new Set(backup.workSchedules.map(({ id }) => id));
  const sharesSchedule = device.workSchedules.some(({ id }) => backupScheduleIds.has(id));
  const [schedule = null, ...laterSchedules] = omitDeleted(device.workSchedules);
  return {
    device,
    newerRecords: mapRecordSet(backup, device, selectWinningVersions),
    recoverableRecords: mapRecordSet(backup, device, selectRecoverable),
    onboardingSchedule: sharesSchedule || laterSchedules.length > 0 ? null : schedule,
    isFreshInstall: omitDeleted(device.entries).every(
      ({ start }) => start > nowMs - FRESH_INSTALL_MS,
    ),
  };
}
