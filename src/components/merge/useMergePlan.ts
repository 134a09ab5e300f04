import { useMemo, useState } from 'react';
import {
  compareRecordSets,
  type MergeComparison,
  type MergeOptions,
  type MergePlan,
  planMerge,
} from '../../domain/merging/mergePlan';
import type { RecordSet } from '../../domain/records/records';
import { useAppStore } from '../../hooks/useStoreState';
import { selectAllRecords } from '../../store/selectors';

export interface MergeState {
  comparison: MergeComparison;
  options: MergeOptions;
  setOptions: (options: MergeOptions) => void;
  plan: MergePlan;
}

/**
 * Compares `incoming` with the device once, so the preview does not change while the merge is
 * written. A record that changes in the meantime is safe, because the store keeps the newer version.
 */
export function useMergePlan(incoming: RecordSet): MergeState {
  const store = useAppStore();
  const [comparison] = useState(() =>
    compareRecordSets(incoming, selectAllRecords(store.getState()), Date.now()),
  );
  const [options, setOptions] = useState<MergeOptions>({});
  const plan = useMemo(() => planMerge(comparison, options), [comparison, options]);
  return { comparison, options, setOptions, plan };
}
