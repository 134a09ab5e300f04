import { useState } from 'react';
import { Sheet } from '../../components/layout/Sheet';
import { MergeEffectsSection } from '../../components/merge/MergeEffectsSection';
import { MergePreview } from '../../components/merge/MergePreview';
import { MergeProgressSheet } from '../../components/merge/MergeProgressSheet';
import { useMergePlan } from '../../components/merge/useMergePlan';
import { useRequiredSyncEngine } from '../../components/sync/useSync';
import { Button } from '../../components/ui/Button';
import { Hero } from '../../components/ui/Hero';
import { IconChip } from '../../components/ui/IconChip';
import { Notice } from '../../components/ui/Notice';
import { planJoin } from '../../domain/merging/joinPlan';
import { toRecordSet } from '../../domain/records/recordSet';
import { useLocale } from '../../locales/LocaleProvider';
import type { AccountDownload } from '../../sync/accountOperations';
import type { SyncCode } from '../../sync/encryption/syncCode';
import { groupRecords } from '../../sync/typedRecords';
import { useTheme } from '../../theme/ThemeProvider';
import { useAccountOperation } from './useAccountOperation';
import { useSheetCompletion } from './useSheetCompletion';

/** Shows what joining merges and uploads. Nothing changes until the user confirms. */
export function JoinPreview({ code, download }: { code: SyncCode; download: AccountDownload }) {
  const engine = useRequiredSyncEngine();
  const { t } = useLocale();
  const { colors } = useTheme();
  const [accountRecords] = useState(() => toRecordSet(groupRecords(download.records)));
  const { merge, progress } = useMergePlan(accountRecords, planJoin);
  const { runOperation, isRunning, failure } = useAccountOperation();
  const closeSheet = useSheetCompletion();
  if (!merge) return <MergeProgressSheet title={t('sync.join.title')} progress={progress} />;

  const { effects, upload, changes } = merge.plan;
  const hasEffect = effects.types.length + upload.effects.types.length > 0;
  const joinAccount = () => engine.joinAccount(code, { download, changes });
  return (
    <Sheet
      title={t('sync.join.title')}
      footer={
        <>
          {failure && <Notice kind="error" message={t(`sync.failures.${failure}`)} />}
          <Button
            label={t('sync.join.confirm')}
            isBusy={isRunning || merge.isPlanStale}
            onPress={() => runOperation(joinAccount, closeSheet)}
          />
        </>
      }
    >
      <Hero
        title={t('sync.join.previewHeadline')}
        message={t(hasEffect ? 'sync.join.previewMessage' : 'sync.join.nothing')}
      >
        <IconChip icon="sync" color={colors.accent} size={56} />
      </Hero>
      <MergePreview merge={merge} source="account" />
      <MergeEffectsSection title={t('sync.join.outgoing')} plan={upload} />
    </Sheet>
  );
}
