import type { Task } from '../tasks/task';
import { getMergeEffects } from './mergeEffects';
import {
  type MergeComparison,
  type MergeOptions,
  type MergeOutcome,
  type MergePlan,
  planMerge,
} from './mergePlan';

export interface JoinPlan extends MergePlan {
  /** What joining changes in the account, and so on the other devices. */
  upload: MergeOutcome;
}

export function* planJoin(comparison: MergeComparison, options: MergeOptions): Task<JoinPlan> {
  const plan = yield* planMerge(comparison, options);
  yield 1;
  const { result, merged } = plan;
  const previous = comparison.resolved.incoming;
  const effects = yield* getMergeEffects(previous, result, merged, 1);
  return { ...plan, upload: { previous, result, effects } };
}
