import { Screen } from '../../components/layout/Screen';
import { useRequiredSyncEngine } from '../../components/sync/useSync';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { useLocale } from '../../locales/LocaleProvider';
import { SyncStatusCard } from './SyncStatusCard';
import { useAccountOperation } from './useAccountOperation';

/** Replaces onboarding from joining an account until its working time has arrived. */
export function FirstSyncScreen() {
  const engine = useRequiredSyncEngine();
  const { t } = useLocale();
  const { runOperation, isRunning, failure } = useAccountOperation();
  return (
    <Screen width="form" hidesDownloadNotice>
      <SyncStatusCard />
      {failure && <Notice kind="error" message={t(`sync.failures.${failure}`)} />}
      <Button
        variant="plain"
        isSmall
        label={t('sync.startWithoutSync')}
        isBusy={isRunning}
        onPress={() => runOperation(engine.unlinkDevice)}
      />
    </Screen>
  );
}
