import {
  exceedsBackupLimit,
  getBackupFileName,
  serializeBackup,
} from '../../domain/backups/backup';
import { type Moment, toLocalTime } from '../../domain/time/localTime';
import type { Files, TextFile } from '../../services/files';
import type { AppStore, RecordChanges } from '../appStore';
import { selectAllRecords } from '../selectors';
import { savePreferences } from './settingsActions';

export type BackupResult = 'shared' | 'saved' | 'cancelled' | 'tooLarge';

/** Returns `null` for a file that a restore would reject for its size. */
function createBackupFile(store: AppStore, now: Moment): TextFile | null {
  const records = selectAllRecords(store.getState());
  const text = serializeBackup({ createdAt: now.timestampMs, records });
  if (exceedsBackupLimit(text)) return null;
  return { fileName: getBackupFileName(toLocalTime(now).date), mimeType: 'application/json', text };
}

/** Rejects when the file cannot be written. It does not wait for the storage, which may hang. */
export async function shareBackup(
  store: AppStore,
  files: Files,
  now: Moment,
): Promise<BackupResult> {
  const file = createBackupFile(store, now);
  if (!file) return 'tooLarge';
  await files.shareTextFile(file);
  void savePreferences(store, { lastBackupAt: now.timestampMs });
  return 'shared';
}

/** Like `shareBackup`, to a directory that the user picks. Requires `files.saveTextFile`. */
export async function saveBackup(
  store: AppStore,
  files: Files,
  now: Moment,
): Promise<BackupResult> {
  if (!files.saveTextFile) throw new Error('saveBackup requires files.saveTextFile');
  const file = createBackupFile(store, now);
  if (!file) return 'tooLarge';
  const result = await files.saveTextFile(file);
  if (result === 'saved') void savePreferences(store, { lastSavedBackupAt: now.timestampMs });
  return result;
}

export function restoreRecords(store: AppStore, records: RecordChanges): Promise<boolean> {
  return store.mergeRecords(records);
}
