import { useMemo, useState } from 'react';
import type { Backup } from '../../domain/backups/backup';
import { compareBackup } from '../../domain/backups/backupComparison';
import { planRestore, type RestoreOptions } from '../../domain/backups/restorePlan';
import { useAppStore } from '../../hooks/useStoreState';
import { selectAllRecords } from '../../store/selectors';

/**
 * Compares once, so the preview does not change while the restore is written. A record that
 * changes in the meantime is safe, because the store's merge keeps the newer version.
 */
export function useRestorePlan(backup: Backup) {
  const store = useAppStore();
  const [nowMs] = useState(Date.now);
  const [comparison] = useState(() =>
    compareBackup(backup.records, selectAllRecords(store.getState()), nowMs),
  );
  const [options, setOptions] = useState<RestoreOptions>({
    recoversDeleted: false,
    replacesOnboardingSchedule: comparison.isFreshInstall,
  });
  const plan = useMemo(() => planRestore(comparison, options, nowMs), [comparison, options, nowMs]);
  return { ...plan, comparison, options, setOptions, nowMs };
}
