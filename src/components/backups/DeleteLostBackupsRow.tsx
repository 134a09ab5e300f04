import { useState } from 'react';
import type { AutomaticBackup } from '../../domain/backups/automaticBackup';
import { useServices } from '../../hooks/useServices';
import { useLocale } from '../../locales/LocaleProvider';
import { deleteAutomaticBackups } from '../../store/actions/storageActions';
import { useTheme } from '../../theme/ThemeProvider';
import { Row } from '../ui/Row';

interface DeleteLostBackupsRowProps {
  /** The backups from before a data loss. */
  backups: readonly AutomaticBackup[];
  /** Also called after a failure, which may have deleted some. */
  onDeleted: () => void;
}

export function DeleteLostBackupsRow({ backups, onDeleted }: DeleteLostBackupsRowProps) {
  const { backupDirectory, dialogs, logger } = useServices();
  const { getHueColor } = useTheme();
  const { t } = useLocale();
  const [hasFailed, setHasFailed] = useState(false);
  const count = backups.length;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t('storage.automatic.deletion.title', { count }),
      message: t('storage.automatic.deletion.message'),
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteAutomaticBackups(backupDirectory, backups).catch((error: unknown) => {
      logger.logError('Deleting the automatic backups failed', error);
      setHasFailed(true);
    });
    onDeleted();
  }

  return (
    <Row
      icon="trash"
      iconColor={getHueColor('amber')}
      title={t('storage.automatic.deletion.action', { count })}
      trailingIcon={null}
      error={hasFailed ? t('storage.automatic.deletion.failed') : undefined}
      onPress={confirmDeletion}
    />
  );
}
