import { useState } from 'react';
import { Sheet } from '../../components/layout/Sheet';
import { useEditorSheet } from '../../components/layout/useEditorSheet';
import { Button } from '../../components/ui/Button';
import { RowGroup } from '../../components/ui/RowGroup';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useToast } from '../../components/ui/useToast';
import type { Backup } from '../../domain/backups/backup';
import { resolveTimerEnd, suggestTimerEnd } from '../../domain/backups/restoredTimer';
import { includeEndedEntry } from '../../domain/backups/restorePlan';
import { countRecords } from '../../domain/records/recordSet';
import { deviceTimeZone, type LocalTime } from '../../domain/time/localTime';
import { useAppStore } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import { restoreRecords } from '../../store/actions/backupActions';
import { BackupContents } from './BackupContents';
import { BackupSummary } from './BackupSummary';
import { TimerEndFields } from './TimerEndFields';
import { useRestorePlan } from './useRestorePlan';

interface RestorePreviewProps {
  backup: Backup;
  onPickAnother: () => void;
}

export function RestorePreview({ backup, onPickAnother }: RestorePreviewProps) {
  const store = useAppStore();
  const showToast = useToast();
  const { t } = useLocale();
  const sheet = useEditorSheet(null);
  const { comparison, options, setOptions, changes, runningEntry, effectCounts, nowMs } =
    useRestorePlan(backup);
  const [pickedEnd, setPickedEnd] = useState<LocalTime | null>(null);
  const [isStillRunning, setIsStillRunning] = useState(false);

  const end = runningEntry && (pickedEnd ?? suggestTimerEnd(runningEntry, backup.createdAt));
  const resolution =
    runningEntry && end && !isStillRunning
      ? resolveTimerEnd(runningEntry, end, { timeZone: deviceTimeZone, nowMs })
      : null;
  const recoverableCount = countRecords(comparison.recoverableRecords);
  const hasEffect = Object.values(effectCounts).some((count) => count > 0);

  async function restoreBackup(): Promise<boolean> {
    const records = resolution?.entry ? includeEndedEntry(changes, resolution.entry) : changes;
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
        isDisabled: !hasEffect || !!resolution?.error,
      }}
    >
      <BackupSummary createdAt={backup.createdAt} effectCounts={effectCounts} />
      {(comparison.onboardingSchedule || recoverableCount > 0) && (
        <RowGroup>
          {comparison.onboardingSchedule && (
            <SwitchRow
              title={t('backup.replaceSchedule')}
              subtitle={t('backup.replaceScheduleHint')}
              value={options.replacesOnboardingSchedule}
              onChange={(value) => setOptions({ ...options, replacesOnboardingSchedule: value })}
            />
          )}
          {recoverableCount > 0 && (
            <SwitchRow
              title={t('backup.recoverDeleted')}
              subtitle={t('backup.recoverDeletedHint', { count: recoverableCount })}
              value={options.recoversDeleted}
              onChange={(value) => setOptions({ ...options, recoversDeleted: value })}
            />
          )}
        </RowGroup>
      )}
      {runningEntry && end && (
        <TimerEndFields
          entry={runningEntry}
          categories={backup.records.categories}
          nowMs={nowMs}
          end={end}
          error={resolution?.error}
          isStillRunning={isStillRunning}
          onEndChange={setPickedEnd}
          onStillRunningChange={setIsStillRunning}
        />
      )}
      <BackupContents records={backup.records} />
      <Button
        variant="plain"
        isSmall
        label={t('backup.chooseAnotherFile')}
        onPress={onPickAnother}
      />
    </Sheet>
  );
}
