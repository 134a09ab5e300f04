import { createStore, type StoreApi } from 'zustand/vanilla';
import { NO_ENTITLEMENT, type BillingEntitlement } from '../src/domain/subscription/entitlement';
import { type Product, PRODUCT_IDS } from '../src/domain/subscription/plans';
import { MS_PER_DAY } from '../src/domain/time/calendarDate';
import type { Billing, BillingResult, Storefront } from '../src/services/billing';

/**
 * - `active`, `expired`: the storefront responds immediately, and a purchase succeeds.
 * - `slow`: as `active`, after 15 seconds.
 * - `unreachable`: every call rejects.
 * - `refused`: the check rejects, and a purchase or restore is refused.
 * - `cancelled`, `pending`: there is no subscription, and a purchase resolves with that status.
 * - `suspended`: the subscription is on hold.
 * - `noStorefront`: the device has no storefront.
 */
export const BILLING_OUTCOMES = [
  'active',
  'expired',
  'slow',
  'unreachable',
  'refused',
  'cancelled',
  'pending',
  'suspended',
  'noStorefront',
] as const;

export type BillingOutcome = (typeof BILLING_OUTCOMES)[number];

export interface FakeBilling extends Billing {
  /** Setting it also notifies the app, as a real storefront does when a subscription changes. */
  outcome: StoreApi<BillingOutcome>;
}

const SLOW_DELAY_MS = 15_000;

const STOREFRONT: Storefront = {
  name: 'Test Store',
  managementUrl: 'https://example.com/subscriptions',
  termsUrl: 'https://example.com/terms',
};

const PRODUCTS: Product[] = [
  { id: PRODUCT_IDS.monthly, price: 2.49, formattedPrice: '€2.49' },
  { id: PRODUCT_IDS.yearly, price: 19.99, formattedPrice: '€19.99' },
];

export function createFakeBilling(initialOutcome: BillingOutcome = 'active'): FakeBilling {
  const outcome = createStore(() => initialOutcome);
  let productId = PRODUCT_IDS.yearly;

  async function waitForOutcome(): Promise<BillingOutcome> {
    const current = outcome.getState();
    if (current === 'unreachable')
      throw new Error('The fake billing service has outcome "unreachable"');
    if (current === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
    return current;
  }

  function createEntitlement(current: BillingOutcome): BillingEntitlement {
    if (current === 'suspended') return { ...NO_ENTITLEMENT, isSuspended: true };
    if (current !== 'active' && current !== 'slow') return NO_ENTITLEMENT;
    const periodDays = productId === PRODUCT_IDS.yearly ? 365 : 30;
    return { active: true, productId, expiresAt: Date.now() + periodDays * MS_PER_DAY };
  }

  return {
    outcome,
    subscribeToUpdates: outcome.subscribe,
    getStorefront: async () => (outcome.getState() === 'noStorefront' ? null : STOREFRONT),
    listProducts: () => waitForOutcome().then(() => PRODUCTS),
    async getEntitlement() {
      const current = await waitForOutcome();
      if (current === 'refused') throw new Error('The fake billing service has outcome "refused"');
      return createEntitlement(current);
    },
    async purchase(purchasedProductId): Promise<BillingResult> {
      const current = await waitForOutcome();
      if (current === 'refused' || current === 'cancelled' || current === 'pending') {
        return { status: current };
      }
      productId = purchasedProductId;
      if (current === 'expired') outcome.setState('active');
      return { status: 'completed', entitlement: createEntitlement('active') };
    },
    async restore(): Promise<BillingResult> {
      const current = await waitForOutcome();
      if (current === 'refused' || current === 'cancelled') return { status: current };
      return { status: 'completed', entitlement: createEntitlement(current) };
    },
  };
}
