import { useState } from 'react';
import { useAppStore } from '../../hooks/useAppState';
import { useServices } from '../../hooks/useServices';
import type { BillingResult } from '../../services/billing';
import { type BillingFlowOutcome, finishBillingFlow } from '../../store/entitlementActions';

type FlowKind = 'purchase' | 'restore';

export interface BillingFlow {
  /** While one runs, a call for another is ignored. */
  runningKind: FlowKind | null;
  outcome: BillingFlowOutcome | null;
  purchase: (productId: string) => void;
  restore: () => void;
}

export function useBillingFlow(): BillingFlow {
  const store = useAppStore();
  const { billing } = useServices();
  const [runningKind, setRunningKind] = useState<FlowKind | null>(null);
  const [outcome, setOutcome] = useState<BillingFlowOutcome | null>(null);

  async function runFlow(kind: FlowKind, startFlow: () => Promise<BillingResult>): Promise<void> {
    if (runningKind) return;
    setRunningKind(kind);
    setOutcome(null);
    setOutcome(await finishBillingFlow(store, startFlow()));
    setRunningKind(null);
  }

  return {
    runningKind,
    outcome,
    purchase: (productId) => void runFlow('purchase', () => billing.purchase(productId)),
    restore: () => void runFlow('restore', () => billing.restore()),
  };
}
