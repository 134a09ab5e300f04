import { useState } from 'react';
import {
  type Backup,
  type BackupFailure,
  MAX_BACKUP_BYTES,
  parseBackup,
} from '../../domain/backups/backup';
import { useServices } from '../../hooks/useServices';
import type { Files } from '../../services/files';
import type { Logger } from '../../services/logger';

export type PickFailure = BackupFailure | { cause: 'tooLarge' | 'notUtf8' | 'readFailed' };
type PickResult = { backup: Backup } | { failure: PickFailure };

interface BackupPicker {
  /** `null` until a file is picked. */
  result: PickResult | null;
  /** Changes with each result, so that a preview does not keep the previous file's state. */
  resultCount: number;
  isReading: boolean;
  pickBackup: () => Promise<void>;
  openAutomaticBackup: (fileName: string) => Promise<void>;
}

/** Resolves to `null` when the user cancels. */
async function readBackupFile(files: Files, logger: Logger): Promise<PickResult | null> {
  const file = await files.pickTextFile({ maxBytes: MAX_BACKUP_BYTES }).catch((error: unknown) => {
    logger.logError('Reading the backup file failed', error);
    return null;
  });
  if (!file) return { failure: { cause: 'readFailed' } };
  if (file.status === 'tooLarge') return { failure: { cause: 'tooLarge' } };
  if (file.status === 'notUtf8') return { failure: { cause: 'notUtf8' } };
  return file.status === 'picked' ? parseBackup(file.text) : null;
}

export function useBackupPicker(): BackupPicker {
  const { backupDirectory, files, logger } = useServices();
  const [{ result, resultCount }, setPicked] = useState({
    result: null as PickResult | null,
    resultCount: 0,
  });
  const [isReading, setIsReading] = useState(false);

  function setResult(newResult: PickResult): void {
    setPicked((previous) => ({ result: newResult, resultCount: previous.resultCount + 1 }));
  }

  async function pickBackup(): Promise<void> {
    setIsReading(true);
    const newResult = await readBackupFile(files, logger);
    if (newResult) setResult(newResult);
    setIsReading(false);
  }

  async function openAutomaticBackup(fileName: string): Promise<void> {
    setIsReading(true);
    const text = await backupDirectory.readFile(fileName).catch((error: unknown) => {
      logger.logError('Reading the automatic backup failed', error);
      return null;
    });
    setResult(text === null ? { failure: { cause: 'readFailed' } } : parseBackup(text));
    setIsReading(false);
  }

  return { result, resultCount, isReading, pickBackup, openAutomaticBackup };
}
