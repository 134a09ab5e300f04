import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useRequiredSyncEngine, useSyncState, useSyncStatus } from '../../components/sync/useSync';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Hero } from '../../components/ui/Hero';
import { IconChip } from '../../components/ui/IconChip';
import { useAnnouncement } from '../../components/ui/useAnnouncement';
import { useLocale } from '../../locales/LocaleProvider';
import type { SyncState } from '../../sync/syncState';
import type { IconName } from '../../theme/icons';
import type { ThemeColors } from '../../theme/palette';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { SyncProgressBar } from './SyncProgressBar';

const STATE_STYLES: Record<SyncState, { icon: IconName; tone: keyof ThemeColors }> = {
  notSetUp: { icon: 'cloud', tone: 'accent' },
  locked: { icon: 'lock', tone: 'accent' },
  off: { icon: 'cloudOffline', tone: 'secondaryText' },
  downloading: { icon: 'cloudDownload', tone: 'accent' },
  uploading: { icon: 'cloudUpload', tone: 'accent' },
  changingCode: { icon: 'key', tone: 'accent' },
  syncing: { icon: 'sync', tone: 'accent' },
  synced: { icon: 'cloudDone', tone: 'accent' },
  offline: { icon: 'cloudOffline', tone: 'secondaryText' },
  failed: { icon: 'error', tone: 'negative' },
  overQuota: { icon: 'archive', tone: 'negative' },
  needsUpdate: { icon: 'download', tone: 'warning' },
  codeChanged: { icon: 'key', tone: 'warning' },
  deleted: { icon: 'trash', tone: 'warning' },
  keyMissing: { icon: 'key', tone: 'warning' },
};

function RetryButton() {
  const engine = useRequiredSyncEngine();
  const { t } = useLocale();
  const [isBusy, setIsBusy] = useState(false);

  async function retrySync(): Promise<void> {
    setIsBusy(true);
    await engine.requestSync();
    setIsBusy(false);
  }

  return (
    <Button
      isSmall
      variant="onTint"
      label={t('common.retry')}
      isBusy={isBusy}
      onPress={retrySync}
      style={styles.button}
    />
  );
}

export function SyncStatusCard() {
  const navigation = useNavigation();
  const state = useSyncState();
  const { progress } = useSyncStatus();
  const { t } = useLocale();
  const { icon, tone } = STATE_STYLES[state];
  const color = useTheme().colors[tone];
  const title = t(`sync.states.${state}.title`);
  const canRetry = state === 'offline' || state === 'failed' || state === 'overQuota';
  useAnnouncement(canRetry ? title : null);
  return (
    <Card tint={color} style={styles.card}>
      <Hero title={title} message={t(`sync.states.${state}.message`)}>
        <IconChip icon={icon} color={color} size={64} />
      </Hero>
      {progress && <SyncProgressBar progress={progress} />}
      {canRetry && <RetryButton />}
      {state === 'locked' && (
        <Button
          label={t('common.locked.action')}
          onPress={() => navigation.navigate('Subscription')}
          style={styles.button}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.sm },
  button: { alignSelf: 'center' },
});
