/** In the order in which they are offered. */
export const PLANS = ['yearly', 'monthly'] as const;

export type Plan = (typeof PLANS)[number];

/** The ids are the same in every storefront. */
export const PRODUCT_IDS: Record<Plan, string> = {
  yearly: 'afterbell.plus.yearly',
  monthly: 'afterbell.plus.monthly',
};

export interface Product {
  id: string;
  /** In the storefront's currency. It serves only to compare plans. */
  price: number;
  /** The storefront's localized text, such as `19,99 €`. */
  formattedPrice: string;
}

export function findPlan(productId: string | null): Plan | undefined {
  return PLANS.find((plan) => PRODUCT_IDS[plan] === productId);
}

export interface Offer {
  plan: Plan;
  product: Product;
  /** Against twelve monthly payments, rounded down. 0 if there is nothing to compare or to save. */
  savingPercent: number;
}

/** Returns the plans that the storefront sells, in the order of `PLANS`. */
export function listOffers(products: readonly Product[]): Offer[] {
  const findProduct = (plan: Plan) => products.find(({ id }) => id === PRODUCT_IDS[plan]);
  const twelveMonthsPrice = 12 * (findProduct('monthly')?.price ?? 0);
  return PLANS.flatMap((plan) => {
    const product = findProduct(plan);
    if (!product) return [];
    const saving = plan === 'yearly' ? twelveMonthsPrice - product.price : 0;
    const savingPercent = saving > 0 ? Math.floor((100 * saving) / twelveMonthsPrice) : 0;
    return { plan, product, savingPercent };
  });
}
