import { NO_ENTITLEMENT, type StoreEntitlement } from '../../src/domain/subscription/entitlement';
import { findPlan, PRODUCT_IDS } from '../../src/domain/subscription/plans';
import type { Billing, Storefront } from '../../src/services/billing';

/** The part of https://wicg.github.io/digital-goods/ that the app uses. */
export interface DigitalGoodsService {
  getDetails(itemIds: string[]): Promise<{ itemId: string; price: PaymentCurrencyAmount }[]>;
  /** Leaves out expired subscriptions. */
  listPurchases(): Promise<{ itemId: string }[]>;
}

declare global {
  var getDigitalGoodsService: ((provider: string) => Promise<DigitalGoodsService>) | undefined;
}

// Google Play has this API too, but refunds a subscription that no server acknowledges.
const PAYMENT_METHOD = 'https://store.microsoft.com/billing';

const MICROSOFT_STORE: Storefront = {
  name: 'Microsoft Store',
  managementUrl: 'https://account.microsoft.com/services',
  termsUrl: 'https://www.microsoft.com/servicesagreement',
};

/** Resolves to `null` unless the app was installed from the store. */
async function connectToStore(): Promise<DigitalGoodsService | null> {
  return (await globalThis.getDigitalGoodsService?.(PAYMENT_METHOD).catch(() => null)) ?? null;
}

async function getEntitlement(): Promise<StoreEntitlement> {
  const purchases = (await (await connectToStore())?.listPurchases()) ?? [];
  const purchase = purchases.find(({ itemId }) => findPlan(itemId));
  return purchase ? { active: true, productId: purchase.itemId, expiresAt: null } : NO_ENTITLEMENT;
}

function formatPrice({ currency, value }: PaymentCurrencyAmount): string {
  return new Intl.NumberFormat(undefined, { style: 'currency', currency }).format(Number(value));
}

/** The store sets the price, so the request has no details. The DOM types still require them. */
function createPaymentRequest(productId: string): PaymentRequest {
  const StorePaymentRequest = PaymentRequest as new (
    methodData: PaymentMethodData[],
  ) => PaymentRequest;
  return new StorePaymentRequest([{ supportedMethods: PAYMENT_METHOD, data: { sku: productId } }]);
}

export function createBrowserBilling(): Billing {
  return {
    getEntitlement,
    getStorefront: async () => ((await connectToStore()) ? MICROSOFT_STORE : null),

    async listProducts() {
      const items = (await (await connectToStore())?.getDetails(Object.values(PRODUCT_IDS))) ?? [];
      return items.map(({ itemId, price }) => ({
        id: itemId,
        price: Number(price.value),
        formattedPrice: formatPrice(price),
      }));
    },

    async purchase(productId) {
      try {
        const response = await createPaymentRequest(productId).show();
        await response.complete('success');
      } catch (error) {
        const isCancelled = error instanceof DOMException && error.name === 'AbortError';
        return { status: isCancelled ? 'cancelled' : 'refused' };
      }
      const entitlement = await getEntitlement();
      return entitlement.active ? { status: 'completed', entitlement } : { status: 'pending' };
    },

    restore: async () => ({ status: 'completed', entitlement: await getEntitlement() }),

    // The API has no events. The app checks at launch, in the foreground and at an interval.
    subscribeToUpdates: () => () => {},
  };
}
