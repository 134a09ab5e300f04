import { useNavigation } from '@react-navigation/native';
import { useBackupExport } from '../../components/backups/useBackupExport';
import { useRawDataExport } from '../../components/backups/useRawDataExport';
import { Screen } from '../../components/layout/Screen';
import { BackHeader } from '../../components/layout/ScreenHeader';
import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { deviceTimeZone, toLocalTime, toMoment } from '../../domain/time/localTime';
import { useServices } from '../../hooks/useServices';
import { useStoreState } from '../../hooks/useStoreState';
import type { Locale } from '../../locales/locale';
import { useLocale } from '../../locales/LocaleProvider';
import { useTheme } from '../../theme/ThemeProvider';
import { DeleteQuarantinedValuesRow } from './DeleteQuarantinedValuesRow';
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

function formatDay(timestampMs: number, { formatDate }: Locale): string {
  return formatDate(toLocalTime(toMoment(timestampMs, deviceTimeZone)).date, 'medium');
}

function ShareBackupRow() {
  const { getHueColor } = useTheme();
  const locale = useLocale();
  const { t } = locale;
  const { lastBackupAt, lastSavedBackupAt } = useStoreState((state) => state.preferences);
  const { isExporting, error, exportBackup } = useBackupExport('share');

  function describeLastShare(): string | undefined {
    if (lastBackupAt === null) return lastSavedBackupAt ? undefined : t('backup.noBackup');
    return t('backup.lastShared', { date: formatDay(lastBackupAt, locale) });
  }

  return (
    <ShareFileRow
      icon="archive"
      iconColor={getHueColor('blue')}
      title={t('backup.create')}
      subtitle={describeLastShare()}
      isSharing={isExporting}
      error={error}
      onPress={exportBackup}
    />
  );
}

function SaveBackupRow() {
  const { getHueColor } = useTheme();
  const locale = useLocale();
  const { t } = locale;
  const savedAt = useStoreState((state) => state.preferences.lastSavedBackupAt);
  const { isExporting, error, exportBackup } = useBackupExport('save');
  return (
    <Row
      icon="folder"
      iconColor={getHueColor('blue')}
      title={t('backup.save')}
      subtitle={savedAt ? t('backup.lastSaved', { date: formatDay(savedAt, locale) }) : undefined}
      disabled={isExporting}
      error={error}
      onPress={exportBackup}
    />
  );
}

export function BackupScreen() {
  const navigation = useNavigation();
  const { files } = useServices();
  const { getHueColor } = useTheme();
  const { t } = useLocale();
  const hasQuarantinedValues = useStoreState((state) => state.hasQuarantinedValues);
  return (
    <Screen header={<BackHeader title={t('settings.backupAndImport')} />}>
      <Section footer={t('backup.footer')}>
        <RowGroup>
          <ShareBackupRow />
          {files.saveTextFile && <SaveBackupRow />}
        </RowGroup>
      </Section>
      <RowGroup>
        <Row
          icon="download"
          iconColor={getHueColor('teal')}
          title={t('backup.restore')}
          onPress={() => navigation.navigate('Restore')}
        />
        <Row
          icon="list"
          iconColor={getHueColor('green')}
          title={t('imports.title')}
          subtitle={t('imports.settingsHint')}
          onPress={() => navigation.navigate('ImportHours')}
        />
      </RowGroup>
      {hasQuarantinedValues && (
        <RowGroup>
          <RawDataRow />
          <DeleteQuarantinedValuesRow />
        </RowGroup>
      )}
    </Screen>
  );
}
