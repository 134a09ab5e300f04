import { useEffect, useState } from 'react';
import {
  compareRecordSets,
  type MergeComparison,
  type MergeOptions,
  type MergePlan,
} from '../../domain/merging/mergePlan';
import type { RecordSet } from '../../domain/records/records';
import type { Task } from '../../domain/tasks/task';
import { useAppStore } from '../../hooks/useStoreState';
import { runTaskInSlices } from '../../services/timeSlices';
import { selectAllRecords } from '../../store/selectors';

export interface MergeState<Plan extends MergePlan = MergePlan> {
  comparison: MergeComparison;
  options: MergeOptions;
  setOptions: (options: MergeOptions) => void;
  plan: Plan;
  /** While it is `true`, `plan` is that of earlier `options` and must not be applied. */
  isPlanStale: boolean;
}

/**
 * Compares `incoming` with the device once, so the preview does not change while the merge is
 * written. A record that changes in the meantime is safe, because the store keeps the newer version.
 * `merge` is `null` until the first plan is complete, and `progress` runs from 0 to 1.
 */
export function useMergePlan<Plan extends MergePlan>(
  incoming: RecordSet,
  createPlan: (comparison: MergeComparison, options: MergeOptions) => Task<Plan>,
): { merge: MergeState<Plan> | null; progress: number } {
  const store = useAppStore();
  const [firstIncoming] = useState(incoming);
  const [comparison, setComparison] = useState<MergeComparison | null>(null);
  const [options, setOptions] = useState<MergeOptions>({});
  const [planned, setPlanned] = useState<{ plan: Plan; options: MergeOptions }>();
  const [progress, setProgress] = useState(0);

  useEffect(() => {
    const controller = new AbortController();
    const task = compareRecordSets(firstIncoming, selectAllRecords(store.getState()), Date.now());
    void runTaskInSlices(task, controller.signal, setProgress).then(
      (result) => result && setComparison(result),
    );
    return () => controller.abort();
  }, [firstIncoming, store]);

  useEffect(() => {
    if (!comparison) return;
    const controller = new AbortController();
    void runTaskInSlices(createPlan(comparison, options), controller.signal, setProgress).then(
      (plan) => plan && setPlanned({ plan, options }),
    );
    return () => controller.abort();
  }, [createPlan, comparison, options]);

  if (!comparison || !planned) return { merge: null, progress };
  const isPlanStale = planned.options !== options;
  return { merge: { comparison, options, setOptions, plan: planned.plan, isPlanStale }, progress };
}
