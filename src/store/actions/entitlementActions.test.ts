import { createFakeBilling } from '../../../dev/billing.fake';
import { parseTimestamp } from '../../../test/records';
import { createSeededStore, loadStore, createTestStore } from '../../../test/stores';
import { isEntitled } from '../../domain/subscription/entitlement';
import { PRODUCT_IDS } from '../../domain/subscription/plans';
import { MS_PER_DAY, MS_PER_HOUR } from '../../domain/time/calendarDate';
import { checkEntitlement, finishBillingFlow } from './entitlementActions';

const CHECKED_AT = parseTimestamp('2027-01-14 16:42');
let store;
let storage;

beforeEach(async () => {
  jest.useFakeTimers({ now: CHECKED_AT });
  ({ store, storage } = await createSeededStore());
});

async function checkEntitlementAt(elapsedMs, outcome) {
  jest.setSystemTime(CHECKED_AT + elapsedMs);
  const check = checkEntitlement(store, createFakeBilling(outcome));
  await jest.runAllTimersAsync();
  await check;
}

function isUnlocked() {
  return isEntitled(store.getState().entitlement, Date.now());
}

it('saves an active response with the time of the check', async () => {
  await checkEntitlementAt(0, 'active');

  expect((await loadStore(storage)).getState().entitlement).toEqual({
    active: true,
    productId: 'afterbell.plus.yearly',
    expiresAt: parseTimestamp('2028-01-14 16:42'),
    lastCheckedAt: CHECKED_AT,
  });
});

it('loads the store itself on a launch without a screen', async () => {
  store = createTestStore(storage);

  await checkEntitlementAt(0, 'active');

  expect(isUnlocked()).toBe(true);
});

it('writes nothing to an unreadable storage', async () => {
  storage.values.set('afterbell/absences', 'corrupt');
  store = createTestStore(storage);

  await checkEntitlementAt(0, 'active');

  expect(storage.writtenKeys).toEqual([]);
});

it('stays locked when the first check fails', async () => {
  await checkEntitlementAt(0, 'unreachable');

  expect(isUnlocked()).toBe(false);
});

it.each([
  [9_999, true],
  [10_001, false],
])('given an active response after %i ms, is unlocked: %s', async (delayMs, isExpectedUnlocked) => {
  const billing = createFakeBilling();
  const response = await billing.getEntitlement();
  billing.getEntitlement = () => new Promise((resolve) => setTimeout(resolve, delayMs, response));

  void checkEntitlement(store, billing);
  await jest.runAllTimersAsync();

  expect(isUnlocked()).toBe(isExpectedUnlocked);
});

it('stays unlocked in the storefront’s grace period, after expiresAt', () => {
  const entitlement = { active: true, productId: null, expiresAt: 1, lastCheckedAt: CHECKED_AT };

  expect(isEntitled(entitlement, CHECKED_AT)).toBe(true);
});

describe('after an active check', () => {
  beforeEach(() => checkEntitlementAt(0, 'active'));

  it('locks immediately when the storefront returns expired', async () => {
    await checkEntitlementAt(MS_PER_HOUR, 'expired');

    expect(isUnlocked()).toBe(false);
  });

  it.each(['slow', 'unreachable', 'refused'])(
    'keeps the state when the storefront is %s',
    async (outcome) => {
      await checkEntitlementAt(MS_PER_DAY, outcome);

      expect(store.getState().entitlement).toMatchObject({
        active: true,
        lastCheckedAt: CHECKED_AT,
      });
    },
  );

  it('is unlocked after exactly 7 days without a response', async () => {
    await checkEntitlementAt(7 * MS_PER_DAY, 'unreachable');

    expect(isUnlocked()).toBe(true);
  });

  it('is locked after 7 days and 1 ms without a response', async () => {
    await checkEntitlementAt(7 * MS_PER_DAY + 1, 'unreachable');

    expect(isUnlocked()).toBe(false);
  });

  it.each([
    ['to before the last check', 0, -MS_PER_DAY],
    ['from day 6 to day 1', 6 * MS_PER_DAY, MS_PER_DAY],
    ['from day 8 to day 6', 8 * MS_PER_DAY, 6 * MS_PER_DAY],
    ['by 2 ms across the limit', 7 * MS_PER_DAY + 1, 7 * MS_PER_DAY - 1],
  ])('is locked after a restart with the clock set back %s', async (_name, fromMs, toMs) => {
    await checkEntitlementAt(fromMs, 'unreachable');
    store = await loadStore(storage);

    await checkEntitlementAt(toMs, 'unreachable');

    expect(isUnlocked()).toBe(false);
  });

  it('stays unlocked when the clock is corrected by one minute', async () => {
    await checkEntitlementAt(-60_000, 'unreachable');

    expect(isUnlocked()).toBe(true);
  });

  it.each([
    ['30 days', 30 * MS_PER_DAY],
    ['a clock set back', -MS_PER_DAY],
  ])('unlocks again when the storefront responds after %s', async (_name, elapsedMs) => {
    await checkEntitlementAt(elapsedMs, 'unreachable');

    await checkEntitlementAt(elapsedMs, 'active');

    expect(isUnlocked()).toBe(true);
  });

  it.each(['refused', 'cancelled', 'pending', 'unreachable'])(
    'changes nothing when a purchase ends as %s',
    async (outcome) => {
      const { entitlement } = store.getState();

      const purchase = createFakeBilling(outcome).purchase(PRODUCT_IDS.monthly);

      expect(await finishBillingFlow(store, purchase)).toBe(outcome);
      expect(store.getState().entitlement).toBe(entitlement);
    },
  );
});

it('waits longer than 10 seconds for a purchase', async () => {
  const flow = finishBillingFlow(store, createFakeBilling('slow').purchase(PRODUCT_IDS.monthly));

  await jest.advanceTimersByTimeAsync(15_000);

  expect(await flow).toBe('active');
});

it('ignores an inactive response to a check that started before the purchase', async () => {
  const billing = createFakeBilling('expired');
  const response = await billing.getEntitlement();
  billing.getEntitlement = () => new Promise((resolve) => setTimeout(resolve, 5000, response));
  void checkEntitlement(store, billing);
  await jest.advanceTimersByTimeAsync(1000);

  await finishBillingFlow(store, billing.purchase(PRODUCT_IDS.yearly));
  await jest.runAllTimersAsync();

  expect(isUnlocked()).toBe(true);
});

it('keeps a suspended subscription after a restart', async () => {
  await checkEntitlementAt(0, 'suspended');

  const restartedStore = await loadStore(storage);

  expect(restartedStore.getState().entitlement).toMatchObject({ active: false, isSuspended: true });
});
