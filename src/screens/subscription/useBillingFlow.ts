import { useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { useAppStore } from '../../hooks/useStoreState';
import type { BillingResult } from '../../services/billing';
import { type BillingFlowOutcome, finishBillingFlow } from '../../store/actions/entitlementActions';

type FlowKind = 'purchase' | 'restore';

/** The latest purchase or restore. Its `outcome` is `null` while it runs. */
interface Attempt {
  kind: FlowKind;
  outcome: BillingFlowOutcome | null;
}

export interface BillingFlow {
  attempt: Attempt | null;
  /** While one runs, a call for another is ignored. */
  runningKind: FlowKind | null;
  purchase: (productId: string) => void;
  restore: () => void;
}

export function useBillingFlow(): BillingFlow {
  const store = useAppStore();
  const { billing } = useServices();
  const [attempt, setAttempt] = useState<Attempt | null>(null);
  const runningKind = attempt && !attempt.outcome ? attempt.kind : null;

  async function runFlow(kind: FlowKind, startFlow: () => Promise<BillingResult>): Promise<void> {
    if (runningKind) return;
    setAttempt({ kind, outcome: null });
    setAttempt({ kind, outcome: await finishBillingFlow(store, startFlow()) });
  }

  return {
    attempt,
    runningKind,
    purchase: (productId) => void runFlow('purchase', () => billing.purchase(productId)),
    restore: () => void runFlow('restore', () => billing.restore()),
  };
}
