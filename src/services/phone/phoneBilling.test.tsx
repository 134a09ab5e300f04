import { Platform } from 'react-native';
import { createTestLogger } from '../../../test/logger';
import { PRODUCT_IDS } from '../../domain/subscription/plans';
import { createPhoneBilling } from './phoneBilling';

const PAID_PURCHASE = { productId: PRODUCT_IDS.yearly, isPurchased: true };
const UNPAID_PURCHASE = { ...PAID_PURCHASE, isPurchased: false, unacknowledgedToken: 'token' };
const SUSPENDED_PURCHASE = { ...PAID_PURCHASE, productId: PRODUCT_IDS.monthly, isSuspended: true };

function createBilling(purchases) {
  const nativeModule = {
    getPurchases: jest.fn().mockResolvedValue(purchases),
    purchase: jest.fn().mockResolvedValue('completed'),
    restorePurchases: jest.fn().mockResolvedValue('completed'),
    acknowledgePurchase: jest.fn().mockResolvedValue(undefined),
  };
  return { nativeModule, billing: createPhoneBilling(nativeModule, createTestLogger()) };
}

it.each([
  ['no purchase', false, []],
  ['a paid plan', true, [PAID_PURCHASE]],
  ['a plan in the grace period', true, [{ ...PAID_PURCHASE, expiresAt: 1 }]],
  ['a plan with a pending payment', false, [UNPAID_PURCHASE]],
  ['a suspended plan', false, [SUSPENDED_PURCHASE]],
  ['a suspended and a paid plan', true, [SUSPENDED_PURCHASE, PAID_PURCHASE]],
  ['another product', false, [{ ...PAID_PURCHASE, productId: 'other' }]],
])('given %s, is active: %p', async (_name, isExpectedActive, purchases) => {
  const { billing } = createBilling(purchases);

  expect((await billing.getEntitlement()).active).toBe(isExpectedActive);
});

it('acknowledges only paid, unacknowledged purchases', async () => {
  const { billing, nativeModule } = createBilling([
    UNPAID_PURCHASE,
    PAID_PURCHASE,
    { ...PAID_PURCHASE, unacknowledgedToken: 'new' },
  ]);

  await billing.getEntitlement();

  expect(nativeModule.acknowledgePurchase.mock.calls).toEqual([['new']]);
});

it('is active also when the acknowledgement fails', async () => {
  const { billing, nativeModule } = createBilling([
    { ...PAID_PURCHASE, unacknowledgedToken: 'new' },
  ]);
  nativeModule.acknowledgePurchase.mockRejectedValue(new Error('NETWORK_ERROR'));

  expect((await billing.getEntitlement()).active).toBe(true);
});

it('returns the entitlement of a completed purchase', async () => {
  const { billing, nativeModule } = createBilling([{ ...PAID_PURCHASE, expiresAt: 5000 }]);
  nativeModule.getPurchases.mockResolvedValueOnce([]);

  expect(await billing.purchase(PRODUCT_IDS.yearly)).toEqual({
    status: 'completed',
    entitlement: { active: true, productId: 'afterbell.plus.yearly', expiresAt: 5000 },
  });
});

it.each([
  ['suspended', SUSPENDED_PURCHASE, { active: false, isSuspended: true }],
  ['paid', { ...PAID_PURCHASE, productId: PRODUCT_IDS.monthly }, { active: true }],
])('sells no second plan beside a %s one', async (_name, purchase, entitlement) => {
  const { billing, nativeModule } = createBilling([purchase]);

  const result = await billing.purchase(PRODUCT_IDS.yearly);

  expect(result).toMatchObject({ status: 'completed', entitlement });
  expect(nativeModule.purchase).not.toHaveBeenCalled();
});

it('reports a completed flow without payment as pending', async () => {
  const { billing } = createBilling([UNPAID_PURCHASE]);

  expect(await billing.purchase(PRODUCT_IDS.yearly)).toEqual({ status: 'pending' });
});

it.each(['cancelled', 'refused', 'pending'])('returns the purchase status %s', async (status) => {
  const { billing, nativeModule } = createBilling([]);
  nativeModule.purchase.mockResolvedValue(status);

  expect(await billing.purchase(PRODUCT_IDS.yearly)).toEqual({ status });
});

it('never prompts for a sign-in during a check', async () => {
  const { billing, nativeModule } = createBilling([PAID_PURCHASE]);

  await billing.getEntitlement();

  expect(nativeModule.restorePurchases).not.toHaveBeenCalled();
});

it('restores through AppStore.sync on iOS only', async () => {
  const { billing, nativeModule } = createBilling([PAID_PURCHASE]);

  expect(await billing.restore()).toMatchObject({ entitlement: { active: true } });
  expect(nativeModule.restorePurchases).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});
