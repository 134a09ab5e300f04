import {
  exceedsBackupLimit,
  getBackupFileName,
  serializeBackup,
} from '../../domain/backups/backup';
import { type Moment, toLocalTime } from '../../domain/time/localTime';
import type { Files } from '../../services/files';
import type { AppStore, RecordChanges } from '../appStore';
import { selectAllRecords } from '../selectors';
import { savePreferences } from './settingsActions';

export type BackupResult = 'shared' | 'tooLarge';

/** Rejects when the file cannot be written. The share sheet does not report a cancellation. */
export async function shareBackup(
  store: AppStore,
  files: Files,
  now: Moment,
): Promise<BackupResult> {
  const records = selectAllRecords(store.getState());
  const text = serializeBackup({ createdAt: now.timestampMs, records });
  if (exceedsBackupLimit(text)) return 'tooLarge';
  const fileName = getBackupFileName(toLocalTime(now).date);
  await files.shareTextFile({ fileName, mimeType: 'application/json', text });
  await savePreferences(store, { lastBackupAt: now.timestampMs });
  return 'shared';
}

export function restoreRecords(store: AppStore, records: RecordChanges): Promise<boolean> {
  return store.mergeRecords(records);
}
