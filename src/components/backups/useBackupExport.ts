import { useState } from 'react';
import { MAX_BACKUP_MEGABYTES } from '../../domain/backups/backup';
import { useServices } from '../../hooks/useServices';
import { useAppStore } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import { type BackupResult, saveBackup, shareBackup } from '../../store/actions/backupActions';
import { getCurrentMoment } from '../../store/clock';

const EXPORT_ACTIONS = { share: shareBackup, save: saveBackup };

export function useBackupExport(method: keyof typeof EXPORT_ACTIONS) {
  const store = useAppStore();
  const { files, logger } = useServices();
  const { t } = useLocale();
  const [status, setStatus] = useState<'idle' | 'exporting' | 'failed' | BackupResult>('idle');
  const isExporting = status === 'exporting';
  const error =
    status === 'failed' || status === 'tooLarge'
      ? t(`backup.createErrors.${status}`, { megabytes: MAX_BACKUP_MEGABYTES })
      : undefined;

  function exportBackup(): void {
    if (isExporting) return;
    setStatus('exporting');
    EXPORT_ACTIONS[method](store, files, getCurrentMoment()).then(setStatus, (cause: unknown) => {
      logger.logError('Exporting the backup failed', cause);
      setStatus('failed');
    });
  }

  return { isExporting, error, exportBackup };
}
