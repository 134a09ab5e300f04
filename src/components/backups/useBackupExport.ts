import { useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { useAppStore } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import { saveBackup, shareBackup } from '../../store/actions/backupActions';
import { getCurrentMoment } from '../../store/clock';

const EXPORT_ACTIONS = { share: shareBackup, save: saveBackup };

export function useBackupExport(method: keyof typeof EXPORT_ACTIONS) {
  const store = useAppStore();
  const { files, logger } = useServices();
  const { t } = useLocale();
  const [status, setStatus] = useState<'idle' | 'exporting' | 'failed'>('idle');
  const isExporting = status === 'exporting';
  const error = status === 'failed' ? t('backup.createFailed') : undefined;

  function exportBackup(): void {
    if (isExporting) return;
    setStatus('exporting');
    EXPORT_ACTIONS[method](store, files, getCurrentMoment()).then(
      () => setStatus('idle'),
      (cause: unknown) => {
        logger.logError('Exporting the backup failed', cause);
        setStatus('failed');
      },
    );
  }

  return { isExporting, error, exportBackup };
}
