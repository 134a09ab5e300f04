import {
  type AutomaticBackup,
  getAutomaticBackupFileName,
  parseAutomaticBackups,
  serializeBackupInParts,
} from '../../domain/backups/automaticBackup';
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

/** Returns the id of this storage's series, and starts one if it has none. */
function ensureBackupSeries(store: AppStore): string {
  const { backupSeriesId } = store.getState();
  if (backupSeriesId) return backupSeriesId;
  const seriesId = store.createId();
  void store.saveDeviceData('backupSeriesId', seriesId);
  return seriesId;
}

/** Rejects when the directory fails. */
export async function deleteAutomaticBackups(
  directory: BackupDirectory,
  backups: readonly AutomaticBackup[],
): Promise<void> {
  for (const { fileName } of backups) await directory.deleteFile(fileName);
}

/**
 * Writes the backup for the date of `now`, unless it exists, and then deletes the older ones of the
 * same series. An emptied storage starts a new series, so the file that holds the lost data is kept
 * until the user deletes it. Rejects when the directory fails.
 */
export async function writeDailyBackup(
  store: AppStore,
  directory: BackupDirectory,
  now: Moment,
): Promise<void> {
  if (!selectIsOnboarded(store.getState())) return;
  const { date } = toLocalTime(now);
  const seriesId = ensureBackupSeries(store);
  const backups = parseAutomaticBackups(await directory.listFileNames());
  const seriesBackups = backups.filter((backup) => backup.seriesId === seriesId);
  if (seriesBackups.some((backup) => backup.date === date)) return;
  const records = selectAllRecords(store.getState());
  await directory.writeFile(
    getAutomaticBackupFileName(date, seriesId),
    serializeBackupInParts({ createdAt: now.timestampMs, records }),
  );
  await deleteAutomaticBackups(directory, seriesBackups);
}
