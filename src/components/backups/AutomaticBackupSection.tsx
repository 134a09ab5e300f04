import { useStoreState } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import { selectIsOnboarded } from '../../store/selectors';
import { useTheme } from '../../theme/ThemeProvider';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { DeleteLostBackupsRow } from './DeleteLostBackupsRow';
import { useAutomaticBackups } from './useAutomaticBackups';

export function AutomaticBackupSection({ onSelect }: { onSelect: (fileName: string) => void }) {
  const { t, formatDate } = useLocale();
  const { getHueColor } = useTheme();
  const currentSeriesId = useStoreState((state) => state.backupSeriesId);
  const isOnboarded = useStoreState(selectIsOnboarded);
  const { backups, reloadBackups } = useAutomaticBackups();
  if (backups.length === 0) return null;
  const lostBackups = backups.filter(({ seriesId }) => seriesId !== currentSeriesId);
  return (
    <Section title={t('storage.automatic.title')} footer={t('storage.automatic.footer')}>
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
        {isOnboarded && lostBackups.length > 0 && (
          <DeleteLostBackupsRow backups={lostBackups} onDeleted={reloadBackups} />
        )}
      </RowGroup>
    </Section>
  );
}
