import { markCheckFailed } from '../../domain/subscription/entitlement';
import type { Billing, BillingResult } from '../../services/billing';
import { withTimeout } from '../../services/withTimeout';
import type { AppStore } from '../appStore';

/** Applies to calls without storefront UI. A purchase or a sign-in has no timeout. */
export const BILLING_TIMEOUT_MS = 10_000;

/** Queries the storefront and saves its response. A timeout or a failure keeps the saved state. */
export async function checkEntitlement(store: AppStore, billing: Billing): Promise<void> {
  await store.load();
  if (store.getState().status !== 'ready') return;
  const startedAt = Date.now();
  const response = await withTimeout(billing.getEntitlement(), BILLING_TIMEOUT_MS).catch(
    (error: unknown) => store.logger.logError('The entitlement check failed', error),
  );

  const nowMs = Date.now();
  const saved = store.getState().entitlement;
  // A purchase or a later check that finished in the meantime has the newer response.
  if (saved && saved.lastCheckedAt > startedAt && saved.lastCheckedAt <= nowMs) return;
  if (response) {
    await store.saveDeviceData('entitlement', { ...response, lastCheckedAt: startedAt });
  } else if (saved?.active) {
    await store.saveDeviceData('entitlement', markCheckFailed(saved, nowMs));
  }
}

export type BillingFlowOutcome =
  | 'active'
  | 'suspended'
  | 'notFound'
  | 'unreachable'
  | Exclude<BillingResult['status'], 'completed'>;

/** Waits for a purchase or a restore, without a timeout. Only a completed one changes the state. */
export async function finishBillingFlow(
  store: AppStore,
  flow: Promise<BillingResult>,
): Promise<BillingFlowOutcome> {
  const result = await flow.catch((error: unknown) =>
    store.logger.logError('The billing flow failed', error),
  );
  if (!result) return 'unreachable';
  if (result.status !== 'completed') return result.status;
  await store.saveDeviceData('entitlement', { ...result.entitlement, lastCheckedAt: Date.now() });
  if (result.entitlement.isSuspended) return 'suspended';
  return result.entitlement.active ? 'active' : 'notFound';
}
