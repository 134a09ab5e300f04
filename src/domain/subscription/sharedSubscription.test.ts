import { getLinkedEntitlement, getValidUntilMs, needsRewrite } from './sharedSubscription';

const checkedAt = Date.parse('2027-01-14T12:00Z');
const YEARLY = { productId: 'yearly', expiresAt: Date.parse('2027-06-01T12:00Z'), checkedAt };

it.each([
  ['after the expiry', '2027-06-01T12:00Z', '2027-06-08T12:00Z'],
  ['after a check in the billing grace period', '2027-01-10T12:00Z', '2027-01-21T12:00Z'],
])('is valid until 7 days %s', (_name, expiry, expectedEnd) => {
  const subscription = { ...YEARLY, expiresAt: Date.parse(expiry) };

  expect(getValidUntilMs(subscription)).toBe(Date.parse(expectedEnd));
});

it('is valid for 38 days after the check without an expiry', () => {
  expect(getValidUntilMs({ ...YEARLY, expiresAt: null })).toBe(Date.parse('2027-02-21T12:00Z'));
});

it.each([
  ['a check 23:59 later', { checkedAt: Date.parse('2027-01-15T11:59Z') }, false],
  ['a check a day later', { checkedAt: Date.parse('2027-01-15T12:00Z') }, true],
  ['a renewal', { expiresAt: Date.parse('2028-06-01T12:00Z') }, true],
  ['another plan', { productId: 'monthly' }, true],
])('decides on a rewrite after %s', (_name, change, expected) => {
  expect(needsRewrite(YEARLY, { ...YEARLY, ...change })).toBe(expected);
});

it('grants the subscription that is valid longest', () => {
  const monthly = { productId: 'monthly', expiresAt: null, checkedAt };

  expect(getLinkedEntitlement([monthly, YEARLY], checkedAt)).toEqual({
    active: true,
    productId: 'yearly',
    expiresAt: Date.parse('2027-06-01T12:00Z'),
  });
});

it('grants nothing after the validity', () => {
  expect(getLinkedEntitlement([YEARLY], Date.parse('2027-06-08T12:01Z')).active).toBe(false);
});
