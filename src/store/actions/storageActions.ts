import {
  getAutomaticBackupFileName,
  parseAutomaticBackups,
  serializeBackupInParts,
} from '../../domain/backups/automaticBackup';
import { type Moment, toLocalTime } from '../../domain/time/localTime';
import type { BackupDirectory } from '../../services/backupDirectory';
import type { AppStore } from '../appStore';
import { selectAllRecords, selectIsOnboarded } from '../selectors';

export function dismissInterruptedWrite(store: AppStore): Promise<boolean> {
  return store.saveDeviceData('hasInterruptedWrite', false);
}

/**
 * Writes the backup for the date of `now`, unless it exists, and then deletes the older ones of the
 * same series. An emptied storage has lost its `backupSeriesId`, so it never replaces the file that
 * holds the lost data. Rejects when the directory fails.
 */
export async function writeDailyBackup(
  store: AppStore,
  directory: BackupDirectory,
  now: Moment,
): Promise<void> {
  if (!selectIsOnboarded(store.getState())) return;
  const storedSeriesId = store.getState().backupSeriesId;
  const seriesId = storedSeriesId ?? store.createId();
  if (storedSeriesId === null) void store.saveDeviceData('backupSeriesId', seriesId);

  const { date } = toLocalTime(now);
  const backups = parseAutomaticBackups(await directory.listFileNames()).filter(
    (backup) => backup.seriesId === seriesId,
  );
  if (backups.some((backup) => backup.date === date)) return;
  const records = selectAllRecords(store.getState());
  await directory.writeFile(
    getAutomaticBackupFileName(date, seriesId),
    serializeBackupInParts({ createdAt: now.timestampMs, records }),
  );
  for (const { fileName } of backups) await directory.deleteFile(fileName);
}
