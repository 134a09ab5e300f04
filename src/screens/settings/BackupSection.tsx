import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { deviceTimeZone, toLocalTime, toMoment } from '../../domain/localTime';
import { useAppState, useAppStore } from '../../hooks/useAppState';
import { useServices } from '../../hooks/useServices';
import { useLocale } from '../../locales/LocaleProvider';
import { shareBackup } from '../../store/backupActions';
import { getCurrentMoment } from '../../store/clock';
import { useTheme } from '../../theme/ThemeProvider';

export function BackupSection() {
  const store = useAppStore();
  const navigation = useNavigation();
  const { files } = useServices();
  const { colors, getHueColor } = useTheme();
  const { t, formatDate } = useLocale();
  const lastBackupAt = useAppState((state) => state.preferences.lastBackupAt);
  const [status, setStatus] = useState<'idle' | 'sharing' | 'failed'>('idle');

  function describeLastBackup(): string {
    if (lastBackupAt === null) return t('backup.noBackup');
    const { date } = toLocalTime(toMoment(lastBackupAt, deviceTimeZone));
    return t('backup.lastBackup', { date: formatDate(date, 'medium') });
  }

  function createBackup(): void {
    setStatus('sharing');
    shareBackup(store, files, getCurrentMoment()).then(
      () => setStatus('idle'),
      () => setStatus('failed'),
    );
  }

  return (
    <Section title={t('backup.title')} footer={t('backup.footer')}>
      <RowGroup>
        <Row
          icon="archive"
          iconColor={getHueColor('blue')}
          title={t('backup.create')}
          subtitle={describeLastBackup()}
          trailingIcon={status === 'sharing' ? null : 'share'}
          disabled={status === 'sharing'}
          error={status === 'failed' ? t('backup.createFailed') : undefined}
          onPress={createBackup}
        >
          {status === 'sharing' && <ActivityIndicator aria-hidden color={colors.accent} />}
        </Row>
        <Row
          icon="download"
          iconColor={getHueColor('teal')}
          title={t('backup.restore')}
          onPress={() => navigation.navigate('Restore')}
        />
      </RowGroup>
    </Section>
  );
}
