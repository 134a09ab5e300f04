import {
  getAutomaticBackupFileName,
  LOST_SERIES_RETENTION_DAYS,
  parseAutomaticBackups,
  serializeBackupInParts,
} from '../../domain/backups/automaticBackup';
import { type CalendarDate, getDayDifference } from '../../domain/time/calendarDate';
import { type Moment, toLocalTime } from '../../domain/time/localTime';
import type { BackupDirectory } from '../../services/backupDirectory';
import type { AppStore } from '../appStore';
import { selectAllRecords, selectIsOnboarded } from '../selectors';

/** Resolves to `false` when the storage fails. */
export async function deleteQuarantinedValues(store: AppStore): Promise<boolean> {
  try {
    await store.removeQuarantinedValues();
    return true;
  } catch (error) {
    store.logger.logError('The removal of the quarantined values failed', error);
    return false;
  }
}

/** Returns this storage's series, and starts one on `todayDate` if it has none. */
function ensureBackupSeries(store: AppStore, todayDate: CalendarDate) {
  const { backupSeriesId, backupSeriesStartDate } = store.getState();
  if (backupSeriesId && backupSeriesStartDate) {
    return { seriesId: backupSeriesId, startDate: backupSeriesStartDate };
  }
  const seriesId = store.createId();
  void store.saveDeviceData('backupSeriesStartDate', todayDate);
  void store.saveDeviceData('backupSeriesId', seriesId);
  return { seriesId, startDate: todayDate };
}

/**
 * Writes the backup for the date of `now`, unless it exists, and then deletes the older ones of the
 * same series. An emptied storage starts a new series, so the file that holds the lost data is kept
 * for `LOST_SERIES_RETENTION_DAYS`. Rejects when the directory fails.
 */
export async function writeDailyBackup(
  store: AppStore,
  directory: BackupDirectory,
  now: Moment,
): Promise<void> {
  if (!selectIsOnboarded(store.getState())) return;
  const { date } = toLocalTime(now);
  const { seriesId, startDate } = ensureBackupSeries(store, date);
  const backups = parseAutomaticBackups(await directory.listFileNames());
  const seriesBackups = backups.filter((backup) => backup.seriesId === seriesId);
  if (seriesBackups.some((backup) => backup.date === date)) return;
  const records = selectAllRecords(store.getState());
  await directory.writeFile(
    getAutomaticBackupFileName(date, seriesId),
    serializeBackupInParts({ createdAt: now.timestampMs, records }),
  );
  const hasRetentionEnded = getDayDifference(startDate, date) >= LOST_SERIES_RETENTION_DAYS;
  for (const { fileName } of hasRetentionEnded ? backups : seriesBackups) {
    await directory.deleteFile(fileName);
  }
}
