import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useEntitlementStatus } from '../../components/subscription/useIsEntitled';
import {
  type EntitlementStatus,
  getEntitlementStatus,
} from '../../domain/subscription/entitlement';
import { useServices } from '../../hooks/useServices';
import { useAppStore } from '../../hooks/useStoreState';
import type { BillingResult } from '../../services/billing';
import { withTimeout } from '../../services/withTimeout';
import {
  BILLING_TIMEOUT_MS,
  type BillingFlowOutcome,
  finishBillingFlow,
} from '../../store/actions/entitlementActions';

type FlowKind = 'purchase' | 'restore' | 'check';

interface FlowResult {
  kind: FlowKind;
  outcome: BillingFlowOutcome;
  /** The status that the flow left. */
  status: EntitlementStatus;
}

export interface BillingFlow {
  /** That of the latest flow, until the status changes or the screen loses focus. */
  result: FlowResult | null;
  /** While one runs, a call for another is ignored. */
  runningKind: FlowKind | null;
  purchase: (productId: string) => void;
  restore: () => void;
  /** Repeats the entitlement check, without the sign-in of a restore. */
  check: () => void;
}

function getCurrentResult(result: FlowResult | null, status: EntitlementStatus): FlowResult | null {
  if (!result || result.status === status) return result;
  const isConfirmed = result.outcome === 'pending' && status === 'active';
  return isConfirmed ? { ...result, outcome: 'active' } : null;
}

export function useBillingFlow(): BillingFlow {
  const store = useAppStore();
  const { billing } = useServices();
  const status = useEntitlementStatus();
  const [runningKind, setRunningKind] = useState<FlowKind | null>(null);
  const [result, setResult] = useState<FlowResult | null>(null);
  useFocusEffect(useCallback(() => () => setResult(null), []));

  async function runFlow(kind: FlowKind, startFlow: () => Promise<BillingResult>): Promise<void> {
    if (runningKind) return;
    setRunningKind(kind);
    setResult(null);
    const outcome = await finishBillingFlow(store, startFlow());
    const { entitlement } = store.getState();
    setResult({ kind, outcome, status: getEntitlementStatus(entitlement, Date.now()) });
    setRunningKind(null);
  }

  async function queryEntitlement(): Promise<BillingResult> {
    const entitlement = await withTimeout(billing.getEntitlement(), BILLING_TIMEOUT_MS);
    return { status: 'completed', entitlement };
  }

  return {
    result: getCurrentResult(result, status),
    runningKind,
    purchase: (productId) => void runFlow('purchase', () => billing.purchase(productId)),
    restore: () => void runFlow('restore', () => billing.restore()),
    check: () => void runFlow('check', queryEntitlement),
  };
}
