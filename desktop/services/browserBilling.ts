import { NO_ENTITLEMENT, type BillingEntitlement } from '../../src/domain/subscription/entitlement';
import { findPlan, PRODUCT_IDS } from '../../src/domain/subscription/plans';
import type { Billing, Storefront } from '../../src/services/billing';
import type { Logger } from '../../src/services/logger';

/** The part of https://wicg.github.io/digital-goods/ that the app uses. */
export interface DigitalGoodsService {
  getDetails(itemIds: string[]): Promise<{ itemId: string; price: PaymentCurrencyAmount }[]>;
  /** Omits expired subscriptions. */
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

/**
 * Resolves to `undefined` in a browser without the API. Rejects outside the app that was installed
 * from the storefront, and on a temporary failure: the error does not distinguish the two.
 */
async function connectToStorefront(): Promise<DigitalGoodsService | undefined> {
  return globalThis.getDigitalGoodsService?.(PAYMENT_METHOD);
}

async function getEntitlement(): Promise<BillingEntitlement> {
  const purchases = (await (await connectToStorefront())?.listPurchases()) ?? [];
  const purchase = purchases.find(({ itemId }) => findPlan(itemId));
  return purchase ? { active: true, productId: purchase.itemId, expiresAt: null } : NO_ENTITLEMENT;
}

function formatPrice({ currency, value }: PaymentCurrencyAmount): string {
  return new Intl.NumberFormat(undefined, { style: 'currency', currency }).format(Number(value));
}

/** The storefront sets the price, so the request has no details. The DOM types still require them. */
function createPaymentRequest(productId: string): PaymentRequest {
  const StorefrontPaymentRequest = PaymentRequest as new (
    methodData: PaymentMethodData[],
  ) => PaymentRequest;
  return new StorefrontPaymentRequest([
    { supportedMethods: PAYMENT_METHOD, data: { sku: productId } },
  ]);
}

export function createBrowserBilling(logger: Logger): Billing {
  return {
    getEntitlement,

    async getStorefront() {
      const service = await connectToStorefront().catch((error: unknown) =>
        logger.logError('Connecting to the storefront failed', error),
      );
      return service ? MICROSOFT_STORE : null;
    },

    async listProducts() {
      const items =
        (await (await connectToStorefront())?.getDetails(Object.values(PRODUCT_IDS))) ?? [];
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
        if (!isCancelled) logger.logError('The payment request failed', error);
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
