import type { BillingEntitlement } from '../domain/subscription/entitlement';
import type { Product } from '../domain/subscription/plans';

export interface Storefront {
  /** The brand name, such as `Google Play`. It is not translated. */
  name: string;
  /** The storefront's page on which the user changes or cancels a subscription. */
  managementUrl: string;
  /** The licence terms under which the storefront sells the subscription. */
  termsUrl: string;
}

/** `pending`: the purchase waits for a payment or an approval. */
export type BillingResult =
  | { status: 'completed'; entitlement: BillingEntitlement }
  | { status: 'pending' | 'cancelled' | 'refused' };

/** The storefront's billing API. A call rejects when the storefront is unreachable. */
export interface Billing {
  /**
   * Never rejects. `null` means that no storefront is available on this device: the app then does
   * not call `listProducts`, `purchase` or `restore`.
   */
  getStorefront(): Promise<Storefront | null>;
  getEntitlement(): Promise<BillingEntitlement>;
  /** Returns those of `PRODUCT_IDS` that the storefront sells to this account, in any order. */
  listProducts(): Promise<Product[]>;
  /** Opens the storefront's purchase sheet and resolves when it closes. */
  purchase(productId: string): Promise<BillingResult>;
  /** Reloads the purchases from the storefront, which may prompt the user to sign in. */
  restore(): Promise<BillingResult>;
  /**
   * Calls `listener` on a renewal, a refund or a completed pending purchase. Returns the
   * unsubscribe function.
   */
  subscribeToUpdates(listener: () => void): () => void;
}
