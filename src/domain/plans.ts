/** In the order in which they are offered. */
export const PLANS = ['yearly', 'monthly'] as const;

export type Plan = (typeof PLANS)[number];

/** The ids are the same in every store. */
export const PRODUCT_IDS: Record<Plan, string> = {
  yearly: 'afterbell.plus.yearly',
  monthly: 'afterbell.plus.monthly',
};

export interface Product {
  id: string;
  /** In the store account's currency. It serves only to compare plans. */
  price: number;
  /** The store's own text, such as `19,99 €`. */
  formattedPrice: string;
}

export function findPlan(productId: string | null): Plan | undefined {
  return PLANS.find((plan) => PRODUCT_IDS[plan] === productId);
}
