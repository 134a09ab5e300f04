import { LOST_SERIES_RETENTION_DAYS } from '../../domain/backups/automaticBackup';
import { useStoreState } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import { useTheme } from '../../theme/ThemeProvider';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { useAutomaticBackups } from './useAutomaticBackups';

export function AutomaticBackupSection({ onSelect }: { onSelect: (fileName: string) => void }) {
  const { t, formatDate } = useLocale();
  const { getHueColor } = useTheme();
  const currentSeriesId = useStoreState((state) => state.backupSeriesId);
  const backups = useAutomaticBackups();
  if (backups.length === 0) return null;
  return (
    <Section
      title={t('storage.automatic.title')}
      footer={t('storage.automatic.footer', { days: LOST_SERIES_RETENTION_DAYS })}
    >
      <RowGroup>
        {backups.map(({ fileName, date, seriesId }) => (
          <Row
            key={fileName}
            icon="archive"
            iconColor={getHueColor('blue')}
            title={formatDate(date, 'medium')}
            subtitle={seriesId === currentSeriesId ? undefined : t('storage.automatic.beforeLoss')}
            onPress={() => onSelect(fileName)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
