import { getBackupFileName, serializeBackup } from '../../domain/backups/backup';
import { type Moment, toLocalTime } from '../../domain/time/localTime';
import type { Files, TextFile } from '../../services/files';
import type { AppStore, RecordChanges } from '../appStore';
import { selectAllRecords } from '../selectors';
import { savePreferences } from './settingsActions';

function createBackupFile(store: AppStore, now: Moment): TextFile {
  const records = selectAllRecords(store.getState());
  const text = serializeBackup({ createdAt: now.timestampMs, records });
  return { fileName: getBackupFileName(toLocalTime(now).date), mimeType: 'application/json', text };
}

/** Rejects when the file cannot be written. It does not wait for the storage, which may hang. */
export async function shareBackup(store: AppStore, files: Files, now: Moment): Promise<void> {
  await files.shareTextFile(createBackupFile(store, now));
  void savePreferences(store, { lastBackupAt: now.timestampMs });
}

/** Like `shareBackup`, to a directory that the user picks. Requires `files.saveTextFile`. */
export async function saveBackup(store: AppStore, files: Files, now: Moment): Promise<void> {
  if (!files.saveTextFile) throw new Error('saveBackup requires files.saveTextFile');
  const result = await files.saveTextFile(createBackupFile(store, now));
  if (result === 'saved') void savePreferences(store, { lastSavedBackupAt: now.timestampMs });
}

export function restoreRecords(store: AppStore, records: RecordChanges): Promise<boolean> {
  return store.mergeRecords(records);
}
