import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useRawDataExport } from '../../components/backups/useRawDataExport';
import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { MAX_BACKUP_MEGABYTES } from '../../domain/backups/backup';
import { deviceTimeZone, toLocalTime, toMoment } from '../../domain/time/localTime';
import { useServices } from '../../hooks/useServices';
import { useStoreState, useAppStore } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import { type BackupResult, shareBackup } from '../../store/actions/backupActions';
import { getCurrentMoment } from '../../store/clock';
import { useTheme } from '../../theme/ThemeProvider';
import { ShareFileRow } from './ShareFileRow';

function RawDataRow() {
  const { getHueColor } = useTheme();
  const { t } = useLocale();
  const { status, shareRawData } = useRawDataExport();
  return (
    <ShareFileRow
      icon="warning"
      iconColor={getHueColor('amber')}
      title={t('recovery.export')}
      subtitle={t('recovery.quarantine.exportHint')}
      isSharing={status === 'sharing'}
      error={status === 'failed' ? t('recovery.exportFailed') : undefined}
      onPress={shareRawData}
    />
  );
}

export function BackupSection() {
  const store = useAppStore();
  const navigation = useNavigation();
  const { files, logger } = useServices();
  const { getHueColor } = useTheme();
  const { t, formatDate } = useLocale();
  const lastBackupAt = useStoreState((state) => state.preferences.lastBackupAt);
  const hasQuarantinedValues = useStoreState((state) => state.hasQuarantinedValues);
  const [status, setStatus] = useState<'idle' | 'sharing' | 'failed' | BackupResult>('idle');
  const error =
    status === 'failed' || status === 'tooLarge'
      ? t(`backup.createErrors.${status}`, { megabytes: MAX_BACKUP_MEGABYTES })
      : undefined;

  function describeLastBackup(): string {
    if (lastBackupAt === null) return t('backup.noBackup');
    const { date } = toLocalTime(toMoment(lastBackupAt, deviceTimeZone));
    return t('backup.lastBackup', { date: formatDate(date, 'medium') });
  }

  function createBackup(): void {
    setStatus('sharing');
    shareBackup(store, files, getCurrentMoment()).then(setStatus, (cause: unknown) => {
      logger.logError('Sharing the backup failed', cause);
      setStatus('failed');
    });
  }

  return (
    <Section title={t('backup.title')} footer={t('backup.footer')}>
      <RowGroup>
        <ShareFileRow
          icon="archive"
          iconColor={getHueColor('blue')}
          title={t('backup.create')}
          subtitle={describeLastBackup()}
          isSharing={status === 'sharing'}
          error={error}
          onPress={createBackup}
        />
        <Row
          icon="download"
          iconColor={getHueColor('teal')}
          title={t('backup.restore')}
          onPress={() => navigation.navigate('Restore')}
        />
        {hasQuarantinedValues && <RawDataRow />}
      </RowGroup>
    </Section>
  );
}
