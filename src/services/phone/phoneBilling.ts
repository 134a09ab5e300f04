import { Platform } from 'react-native';
import type { NativePurchase, StoreBillingModule } from '../../../modules/store-billing';
import { NO_ENTITLEMENT, type BillingEntitlement } from '../../domain/subscription/entitlement';
import { findPlan, PRODUCT_IDS } from '../../domain/subscription/plans';
import type { Billing, Storefront } from '../billing';
import type { Logger } from '../logger';

const APP_STORE: Storefront = {
  name: 'App Store',
  managementUrl: 'https://apps.apple.com/account/subscriptions',
  termsUrl: 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
};

const GOOGLE_PLAY: Storefront = {
  name: 'Google Play',
  managementUrl: 'https://play.google.com/store/account/subscriptions',
  termsUrl: 'https://play.google.com/about/play-terms/',
};

function isPaidPlan(purchase: NativePurchase): boolean {
  return purchase.isPurchased && findPlan(purchase.productId) !== undefined;
}

export function createPhoneBilling(nativeModule: StoreBillingModule, logger: Logger): Billing {
  const isAppStore = Platform.OS === 'ios';

  /** Play refunds a purchase that is not acknowledged within three days. */
  function acknowledgePurchase({ unacknowledgedToken }: NativePurchase): void {
    if (!unacknowledgedToken) return;
    // The purchase is valid regardless, and the next check retries the acknowledgement.
    nativeModule
      .acknowledgePurchase(unacknowledgedToken)
      .catch((error: unknown) => logger.logError('Acknowledging a purchase failed', error));
  }

  async function getEntitlement(): Promise<BillingEntitlement> {
    const purchases = (await nativeModule.getPurchases()).filter(isPaidPlan);
    purchases.forEach(acknowledgePurchase);
    if (purchases.length === 0) return NO_ENTITLEMENT;
    const purchase = purchases.find(({ isSuspended }) => !isSuspended);
    if (!purchase) return { ...NO_ENTITLEMENT, isSuspended: true };
    return { active: true, productId: purchase.productId, expiresAt: purchase.expiresAt ?? null };
  }

  return {
    getEntitlement,
    getStorefront: async () => (isAppStore ? APP_STORE : GOOGLE_PLAY),
    listProducts: () => nativeModule.getProducts(Object.values(PRODUCT_IDS)),
    async purchase(productId) {
      // The saved state can be out of date, and Play would charge for both plans.
      const current = await getEntitlement();
      if (current.active || current.isSuspended)
        return { status: 'completed', entitlement: current };
      const status = await nativeModule.purchase(productId);
      if (status !== 'completed') return { status };
      const entitlement = await getEntitlement();
      // Play closes its sheet with success also when the payment is pending.
      return entitlement.active ? { status, entitlement } : { status: 'pending' };
    },
    async restore() {
      const status = isAppStore ? await nativeModule.restorePurchases() : 'completed';
      return status === 'completed' ? { status, entitlement: await getEntitlement() } : { status };
    },
    subscribeToUpdates(listener) {
      const subscription = nativeModule.addListener('onPurchasesChanged', listener);
      return () => subscription.remove();
    },
  };
}
