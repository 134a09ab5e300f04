import type { AutomaticBackup } from '../../domain/backups/automaticBackup';
import { useServices } from '../../hooks/useServices';
import { useLocale } from '../../locales/LocaleProvider';
import { deleteAutomaticBackups } from '../../store/actions/storageActions';
import { DeletionRow } from './DeletionRow';

interface DeleteLostBackupsRowProps {
  /** The backups from before a data loss. */
  backups: readonly AutomaticBackup[];
  /** Also called after a failure, which may have deleted some. */
  onDeleted: () => void;
}

export function DeleteLostBackupsRow({ backups, onDeleted }: DeleteLostBackupsRowProps) {
  const { backupDirectory, logger } = useServices();
  const { t } = useLocale();
  const count = backups.length;

  function deleteBackups(): Promise<boolean> {
    return deleteAutomaticBackups(backupDirectory, backups)
      .then(() => true)
      .catch((error: unknown) => {
        logger.logError('Deleting the automatic backups failed', error);
        return false;
      })
      .finally(onDeleted);
  }

  return (
    <DeletionRow
      title={t('storage.automatic.deletion.action', { count })}
      prompt={{
        title: t('storage.automatic.deletion.title', { count }),
        message: t('storage.automatic.deletion.message'),
        confirmLabel: t('common.delete'),
      }}
      errorMessage={t('storage.automatic.deletion.failed')}
      onDelete={deleteBackups}
    />
  );
}
