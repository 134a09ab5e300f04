import type { BalanceAdjustment, SyncedRecord } from '../records/records';

export type AdjustmentFields = Omit<BalanceAdjustment, keyof SyncedRecord>;

/** Adjustments with the same key are one decision, entered on two devices. */
export function getAdjustmentKey({ date, minutes, reason }: AdjustmentFields): string {
  return [date, minutes, reason.toLowerCase()].join();
}
