import { parseTimestamp } from '../../../test/records';
import { getUnlockedUntilMs } from './entitlement';

const CHECKED_ENTITLEMENT = {
  active: true,
  productId: 'afterbell.plus.yearly',
  expiresAt: parseTimestamp('2027-12-01 08:00'),
  lastCheckedAt: parseTimestamp('2027-01-14 16:00'),
};

describe('getUnlockedUntilMs on 1 February, after a check on 14 January', () => {
  const nowMs = parseTimestamp('2027-02-01 12:00');

  it.each([
    ['a paid period', {}, '2027-12-08 08:00'],
    ['no expiresAt', { expiresAt: null }, '2027-01-21 16:00'],
    ['a past expiresAt', { expiresAt: parseTimestamp('2027-01-10 08:00') }, '2027-01-21 16:00'],
    [
      'a failed check within the grace',
      { lastFailedAt: parseTimestamp('2027-01-15 08:00') },
      '2027-12-08 08:00',
    ],
  ])('given %s', (_name, fields, expectedTime) => {
    expect(getUnlockedUntilMs({ ...CHECKED_ENTITLEMENT, ...fields }, nowMs)).toBe(
      parseTimestamp(expectedTime),
    );
  });

  it.each([
    ['an inactive subscription', { active: false }],
    ['a failed check after the grace', { lastFailedAt: parseTimestamp('2027-01-22 08:00') }],
    ['a clock behind the check', { lastCheckedAt: parseTimestamp('2027-02-02 08:00') }],
  ])('returns 0 given %s', (_name, fields) => {
    expect(getUnlockedUntilMs({ ...CHECKED_ENTITLEMENT, ...fields }, nowMs)).toBe(0);
  });
});
