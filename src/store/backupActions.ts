import { getBackupFileName, serializeBackup } from '../domain/backups/backup';
import { type Moment, toLocalTime } from '../domain/localTime';
import type { Files } from '../services/files';
import type { AppStore } from './appStore';
import { selectAllRecords } from './selectors';
import { savePreferences } from './settingsActions';

/** Rejects when the file cannot be written. The share sheet does not report a cancellation. */
export async function shareBackup(store: AppStore, files: Files, now: Moment): Promise<void> {
  const records = selectAllRecords(store.getState());
  await files.shareTextFile({
    fileName: getBackupFileName(toLocalTime(now).date),
    mimeType: 'application/json',
    text: serializeBackup({ createdAt: now.timestampMs, records }),
  });
  await savePreferences(store, { lastBackupAt: now.timestampMs });
}
