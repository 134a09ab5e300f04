import type { BillingOutcome } from '../../dev/billing.fake';
import type { TranslationKey } from '../../src/locales/locale';
import { openApp, type OpenAppOptions } from '../support/openApp';
import type { Scene } from '../support/scenes';

type SceneContext = Parameters<Scene['runSteps']>[0];

async function openSheet(
  { page, t }: SceneContext,
  outcome: BillingOutcome,
  options?: OpenAppOptions,
) {
  await openApp(page, { ...options, path: `/?billing=${outcome}&sync=none` });
  await page.getByRole('tab', { name: t('common.tabs.settings') }).click();
  await page.getByRole('button', { name: new RegExp(`^${t('subscription.title')}`) }).click();
}

function createSheetScene(
  name: string,
  outcome: BillingOutcome,
  textKey: TranslationKey,
  options?: OpenAppOptions,
): Scene {
  return {
    name,
    async runSteps(context) {
      await openSheet(context, outcome, options);
      await context.page.getByText(context.t(textKey), { exact: true }).waitFor();
    },
  };
}

function createPurchaseScene(
  name: string,
  outcome: BillingOutcome,
  textKey: TranslationKey,
): Scene {
  return {
    name,
    async runSteps(context) {
      const { page, t } = context;
      await openSheet(context, outcome);
      await page.getByRole('button', { name: t('subscription.subscribe'), exact: true }).click();
      await page.getByText(t(textKey)).waitFor();
    },
  };
}

const OLD_ENTITLEMENT = { active: true, productId: null, expiresAt: null, lastCheckedAt: 0 };

export const scenes: Scene[] = [
  createSheetScene('offer', 'expired', 'subscription.subscribe'),
  createSheetScene('active', 'active', 'subscription.headlines.active'),
  createSheetScene('loading', 'slow', 'subscription.loadingPrices'),
  createSheetScene('unreachable', 'unreachable', 'subscription.pricesFailed'),
  createSheetScene('no-storefront', 'noStorefront', 'subscription.noStorefront'),
  createSheetScene('unverified', 'unreachable', 'subscription.headlines.unverified', {
    deviceData: { entitlement: OLD_ENTITLEMENT },
  }),
  {
    name: 'retry-failed',
    async runSteps(context) {
      const { page, t } = context;
      await openSheet(context, 'unreachable', { deviceData: { entitlement: OLD_ENTITLEMENT } });
      await page.getByRole('button', { name: t('common.retry') }).click();
      await page.getByText(t('subscription.outcomes.unreachable')).waitFor();
    },
  },
  createSheetScene('suspended', 'suspended', 'subscription.headlines.suspended'),
  createPurchaseScene('purchased', 'expired', 'subscription.outcomes.active'),
  createPurchaseScene('refused', 'refused', 'subscription.outcomes.refused'),
  createPurchaseScene('pending', 'pending', 'subscription.outcomes.pending'),
];
