import { selectNewerVersions } from '../records/merge';
import { mapRecordSet, upsertRecordSet } from '../records/recordSet';
import { resolveRecords } from '../records/resolveRecords';
import { getMergeEffects } from './mergeEffects';
import type { MergeComparison, MergePlan } from './mergePlan';

/** Returns what the device's `plan` changes in the account, and so on the other devices. */
export function planUpload({ stored, resolved }: MergeComparison, plan: MergePlan): MergePlan {
  const merged = upsertRecordSet(stored.device, plan.changes);
  const result = resolveRecords(merged);
  return {
    changes: mapRecordSet(merged, stored.incoming, selectNewerVersions),
    previous: resolved.incoming,
    result,
    effects: getMergeEffects(resolved.incoming, result, merged),
  };
}
