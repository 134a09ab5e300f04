import { useNavigation } from '@react-navigation/native';
import { Screen } from '../../components/layout/Screen';
import { BackHeader } from '../../components/layout/ScreenHeader';
import { useIsEntitled } from '../../components/subscription/useIsEntitled';
import { UnreadableRowsNotice } from '../../components/sync/SyncNotice';
import { useIsLinked, useSyncState, useSyncStatus } from '../../components/sync/useSync';
import { Button } from '../../components/ui/Button';
import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useAppStore, useStoreState } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import { savePreferences } from '../../store/actions/settingsActions';
import { useTheme } from '../../theme/ThemeProvider';
import { AccountRows } from './AccountRows';
import { SyncCodeCard } from './SyncCodeCard';
import { SyncStatusCard } from './SyncStatusCard';

function SyncSwitch() {
  const store = useAppStore();
  const { t } = useLocale();
  const isLinked = useIsLinked();
  const isEntitled = useIsEntitled();
  const isSyncEnabled = useStoreState((state) => state.preferences.syncEnabled);
  const disabledReason = !isLinked ? 'noAccount' : !isEntitled ? 'locked' : null;
  return (
    <RowGroup>
      <SwitchRow
        isEmphasized
        icon="sync"
        iconColor={useTheme().getHueColor('blue')}
        title={t('sync.switch.title')}
        subtitle={disabledReason ? t(`sync.switch.${disabledReason}`) : undefined}
        value={isSyncEnabled && !disabledReason}
        isDisabled={!!disabledReason}
        onChange={(syncEnabled) => savePreferences(store, { syncEnabled })}
      />
    </RowGroup>
  );
}

function LinkButtons() {
  const navigation = useNavigation();
  const { t } = useLocale();
  const isEntitled = useIsEntitled();
  const state = useSyncState();
  const needsCode = state === 'codeChanged' || state === 'keyMissing';
  const joinProps = { label: t('sync.enterCode'), onPress: () => navigation.navigate('JoinSync') };
  return (
    <>
      {needsCode && <Button {...joinProps} />}
      {isEntitled && (
        <Button
          variant={needsCode ? 'secondary' : 'primary'}
          label={t('sync.setUp.title')}
          onPress={() => navigation.navigate('SyncCode', { purpose: 'setUp' })}
        />
      )}
      {!needsCode && <Button variant="secondary" {...joinProps} />}
    </>
  );
}

function LinkedSections() {
  const { t } = useLocale();
  const { getHueColor } = useTheme();
  const { code } = useSyncStatus();
  const isEntitled = useIsEntitled();
  return (
    <>
      {code && (
        <Section title={t('sync.addDevice.title')}>
          <SyncCodeCard key={code} code={code} instruction={t('sync.addDevice.instruction')} />
        </Section>
      )}
      {isEntitled && (
        <RowGroup>
          <Row
            isEmphasized
            icon="sparkles"
            iconColor={getHueColor('violet')}
            title={t('subscription.title')}
            subtitle={t('sync.sharedPlus')}
          />
        </RowGroup>
      )}
      <AccountRows />
    </>
  );
}

export function SyncScreen() {
  const { t } = useLocale();
  const isLinked = useIsLinked();
  return (
    <Screen header={<BackHeader title={t('sync.title')} />} hidesDownloadNotice>
      <SyncStatusCard />
      <UnreadableRowsNotice />
      {!isLinked && <LinkButtons />}
      <SyncSwitch />
      {isLinked && <LinkedSections />}
    </Screen>
  );
}
