import type { AdjustmentFields } from '../../domain/balance/adjustmentDraft';
import { type BalanceAdjustment, markDeleted } from '../../domain/records/records';
import type { AppStore } from '../appStore';

/** Updates the adjustment, or creates it if `id` is new. */
export function saveAdjustment(
  store: AppStore,
  id: string,
  fields: AdjustmentFields,
): Promise<boolean> {
  return store.saveRecords({
    balanceAdjustments: [{ ...fields, id, updatedAt: 0, deleted: false }],
  });
}

export function deleteAdjustment(store: AppStore, adjustment: BalanceAdjustment): Promise<boolean> {
  return store.saveRecords({ balanceAdjustments: [markDeleted(adjustment)] });
}
