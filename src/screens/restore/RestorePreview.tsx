import { useState } from 'react';
import { Sheet } from '../../components/layout/Sheet';
import { useEditorSheet } from '../../components/layout/useEditorSheet';
import { MergePreview } from '../../components/merge/MergePreview';
import { MergeProgressSheet } from '../../components/merge/MergeProgressSheet';
import { type MergeState, useMergePlan } from '../../components/merge/useMergePlan';
import { Button } from '../../components/ui/Button';
import { RowGroup } from '../../components/ui/RowGroup';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useToast } from '../../components/ui/useToast';
import type { Backup } from '../../domain/backups/backup';
import {
  findRestoredTimer,
  includeEndedEntry,
  resolveTimerEnd,
  suggestTimerEnd,
} from '../../domain/backups/restoredTimer';
import { planMerge } from '../../domain/merging/mergePlan';
import { countRecords } from '../../domain/records/recordSet';
import { deviceTimeZone, type LocalTime } from '../../domain/time/localTime';
import { useAppStore } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import { restoreRecords } from '../../store/actions/backupActions';
import { BackupContents } from './BackupContents';
import { BackupSummary } from './BackupSummary';
import { TimerEndFields } from './TimerEndFields';

interface RestorePreviewProps {
  backup: Backup;
  onPickAnother: () => void;
}

export function RestorePreview(props: RestorePreviewProps) {
  const { t } = useLocale();
  const { merge, progress } = useMergePlan(props.backup.records, planMerge);
  if (!merge) return <MergeProgressSheet title={t('backup.restore')} progress={progress} />;
  return <PlannedRestore {...props} merge={merge} />;
}

function PlannedRestore({
  backup,
  onPickAnother,
  merge,
}: RestorePreviewProps & { merge: MergeState }) {
  const store = useAppStore();
  const showToast = useToast();
  const { t } = useLocale();
  const sheet = useEditorSheet(null);
  const { comparison, options, setOptions, plan, isPlanStale } = merge;
  const [pickedEnd, setPickedEnd] = useState<LocalTime | null>(null);
  const [isStillRunning, setIsStillRunning] = useState(false);

  const timer = findRestoredTimer(comparison, plan);
  const end = timer && (pickedEnd ?? suggestTimerEnd(timer.entry, backup.createdAt));
  const resolution =
    timer && end && !isStillRunning
      ? resolveTimerEnd(timer.entry, end, { timeZone: deviceTimeZone, nowMs: comparison.nowMs })
      : null;
  const recoverableCount = countRecords(comparison.recoverableRecords);
  const hasEffect = plan.effects.types.length > 0;

  async function restoreBackup(): Promise<boolean> {
    const records =
      timer && resolution?.entry
        ? includeEndedEntry(plan.changes, timer.entry, resolution.entry)
        : plan.changes;
    const isStored = await restoreRecords(store, records);
    if (isStored) showToast({ message: t('backup.restored') });
    return isStored;
  }

  return (
    <Sheet
      title={t('backup.restore')}
      action={{
        label: t('backup.restoreAction'),
        onPress: () => sheet.submit(restoreBackup),
        isDisabled: isPlanStale || !hasEffect || !!resolution?.error,
      }}
    >
      <BackupSummary createdAt={backup.createdAt} hasEffect={hasEffect} />
      {timer && end && (
        <TimerEndFields
          entry={timer.entry}
          categories={backup.records.categories}
          canKeepRunning={timer.canKeepRunning}
          end={end}
          error={resolution?.error}
          isStillRunning={isStillRunning}
          onEndChange={setPickedEnd}
          onStillRunningChange={setIsStillRunning}
        />
      )}
      <MergePreview merge={merge} source="backup" />
      {recoverableCount > 0 && (
        <RowGroup>
          <SwitchRow
            title={t('backup.recoverDeleted')}
            subtitle={t('backup.recoverDeletedHint', { count: recoverableCount })}
            value={options.recoversDeleted ?? false}
            onChange={(recoversDeleted) => setOptions({ ...options, recoversDeleted })}
          />
        </RowGroup>
      )}
      <BackupContents records={comparison.resolved.incoming} />
      <Button
        variant="plain"
        isSmall
        label={t('backup.chooseAnotherFile')}
        onPress={onPickAnother}
      />
    </Sheet>
  );
}
