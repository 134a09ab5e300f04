import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import { useIsEntitled } from '../../components/subscription/useIsEntitled';
import { SyncNotice } from '../../components/sync/SyncNotice';
import { useSyncEngine } from '../../components/sync/useSync';
import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useStoreState, useAppStore } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import { savePreferences } from '../../store/actions/settingsActions';
import type { SyncEngine, SyncStatus } from '../../sync/syncEngine';
import { useTheme } from '../../theme/ThemeProvider';

function getStatusKey({ result, isSyncing }: SyncStatus, isSyncEnabled: boolean) {
  if (!isSyncEnabled) return result === 'noAccount' ? 'noAccount' : 'off';
  if (isSyncing || result === 'off') return 'syncing';
  return result === 'synced' ? 'synced' : 'waiting';
}

function SyncSwitchRow(props: { subtitle: string; value: boolean; isDisabled: boolean }) {
  const store = useAppStore();
  const { t } = useLocale();
  return (
    <SwitchRow
      {...props}
      icon="cloud"
      iconColor={useTheme().getHueColor('blue')}
      title={t('sync.title')}
      onChange={(syncEnabled) => savePreferences(store, { syncEnabled })}
    />
  );
}

function AvailableSyncRow({ engine }: { engine: SyncEngine }) {
  const navigation = useNavigation();
  const { t } = useLocale();
  const { getHueColor } = useTheme();
  const isEntitled = useIsEntitled();
  const isSyncEnabled = useStoreState((state) => state.preferences.syncEnabled);
  const statusKey = useStore(engine.status, (status) => getStatusKey(status, isSyncEnabled));
  if (!isEntitled) {
    return (
      <Row
        icon="cloud"
        iconColor={getHueColor('blue')}
        title={t('sync.title')}
        subtitle={t('sync.locked')}
        trailingIcon="lock"
        onPress={() => navigation.navigate('Subscription')}
      />
    );
  }
  return (
    <SyncSwitchRow
      subtitle={t(`sync.statuses.${statusKey}`)}
      value={isSyncEnabled}
      isDisabled={statusKey === 'noAccount'}
    />
  );
}

export function SyncSection() {
  const { t } = useLocale();
  const engine = useSyncEngine();
  return (
    <Section title={t('sync.section')}>
      <RowGroup>
        {engine ? (
          <AvailableSyncRow engine={engine} />
        ) : (
          <SyncSwitchRow subtitle={t('sync.unavailable')} value={false} isDisabled />
        )}
      </RowGroup>
      <SyncNotice />
    </Section>
  );
}
