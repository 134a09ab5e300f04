import { Platform } from 'react-native';
import { createTestLogger } from '../../../test/logger';
import { PRODUCT_IDS } from '../../domain/subscription/plans';
import { createPhoneBilling } from './phoneBilling';

const PAID = { productId: PRODUCT_IDS.yearly, isPurchased: true };
const UNPAID = { ...PAID, isPurchased: false, unacknowledgedToken: 'token' };

function createBilling(purchases) {
  const nativeModule = {
    getPurchases: jest.fn().mockResolvedValue(purchases),
    purchase: jest.fn().mockResolvedValue('completed'),
    syncPurchases: jest.fn().mockResolvedValue('completed'),
    acknowledgePurchase: jest.fn().mockResolvedValue(undefined),
  };
  return { nativeModule, billing: createPhoneBilling(nativeModule, createTestLogger()) };
}

it.each([
  ['no purchase', false, []],
  ['a paid plan', true, [PAID]],
  ['a plan in the grace period', true, [{ ...PAID, expiresAt: 1 }]],
  ['a plan that waits for payment', false, [UNPAID]],
  ['another product', false, [{ ...PAID, productId: 'other' }]],
])('given %s, is active: %p', async (_name, isExpectedActive, purchases) => {
  const { billing } = createBilling(purchases);

  expect((await billing.getEntitlement()).active).toBe(isExpectedActive);
});

it('acknowledges only paid purchases that wait for it', async () => {
  const { billing, nativeModule } = createBilling([
    UNPAID,
    PAID,
    { ...PAID, unacknowledgedToken: 'new' },
  ]);

  await billing.getEntitlement();

  expect(nativeModule.acknowledgePurchase.mock.calls).toEqual([['new']]);
});

it('is active also when the acknowledgement fails', async () => {
  const { billing, nativeModule } = createBilling([{ ...PAID, unacknowledgedToken: 'new' }]);
  nativeModule.acknowledgePurchase.mockRejectedValue(new Error('NETWORK_ERROR'));

  expect((await billing.getEntitlement()).active).toBe(true);
});

it('returns the entitlement of a completed purchase', async () => {
  const { billing } = createBilling([{ ...PAID, expiresAt: 5000 }]);

  expect(await billing.purchase(PRODUCT_IDS.yearly)).toEqual({
    status: 'completed',
    entitlement: { active: true, productId: 'afterbell.plus.yearly', expiresAt: 5000 },
  });
});

it('reports a completed flow without payment as pending', async () => {
  const { billing } = createBilling([UNPAID]);

  expect(await billing.purchase(PRODUCT_IDS.yearly)).toEqual({ status: 'pending' });
});

it.each(['cancelled', 'refused', 'pending'])('passes on a purchase that is %s', async (status) => {
  const { billing, nativeModule } = createBilling([]);
  nativeModule.purchase.mockResolvedValue(status);

  expect(await billing.purchase(PRODUCT_IDS.yearly)).toEqual({ status });
});

it('never asks for a sign-in during a check', async () => {
  const { billing, nativeModule } = createBilling([PAID]);

  await billing.getEntitlement();

  expect(nativeModule.syncPurchases).not.toHaveBeenCalled();
});

it('restores through AppStore.sync on iOS only', async () => {
  const { billing, nativeModule } = createBilling([PAID]);

  expect(await billing.restore()).toMatchObject({ entitlement: { active: true } });
  expect(nativeModule.syncPurchases).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});
