import { AutomaticBackupSection } from '../../components/backups/AutomaticBackupSection';
import { Sheet } from '../../components/layout/Sheet';
import { Button } from '../../components/ui/Button';
import { Hero } from '../../components/ui/Hero';
import { IconChip } from '../../components/ui/IconChip';
import { Notice } from '../../components/ui/Notice';
import { MAX_BACKUP_MEGABYTES } from '../../domain/backups/backup';
import type { Translate } from '../../locales/locale';
import { useLocale } from '../../locales/LocaleProvider';
import { useTheme } from '../../theme/ThemeProvider';
import { RestorePreview } from './RestorePreview';
import { type PickFailure, useBackupPicker } from './useBackupPicker';

function describeFailure(failure: PickFailure, t: Translate): string {
  const cause =
    failure.cause === 'invalidRecords'
      ? t('backup.failures.invalidRecords', { part: t(`backup.recordTypes.${failure.recordType}`) })
      : t(`backup.failures.${failure.cause}`, { megabytes: MAX_BACKUP_MEGABYTES });
  return `${cause} ${t('backup.unchanged')}`;
}

export function RestoreSheet() {
  const { t } = useLocale();
  const { colors } = useTheme();
  const { result, resultCount, isReading, pickBackup, openAutomaticBackup } = useBackupPicker();
  if (result && 'backup' in result) {
    return <RestorePreview key={resultCount} backup={result.backup} onPickAnother={pickBackup} />;
  }
  return (
    <Sheet title={t('backup.restore')}>
      <Hero title={t('backup.introduction.title')} message={t('backup.introduction.message')}>
        <IconChip icon="download" color={colors.accent} size={72} />
      </Hero>
      {result && <Notice kind="error" message={describeFailure(result.failure, t)} />}
      <AutomaticBackupSection onSelect={openAutomaticBackup} />
      <Button
        label={t(result ? 'backup.chooseAnotherFile' : 'backup.chooseFile')}
        isBusy={isReading}
        onPress={pickBackup}
      />
    </Sheet>
  );
}
