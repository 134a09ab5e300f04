import { createEntry } from '../../../test/records';
import { isNewerVersion, stampChange } from './merge';

const entry = createEntry('2027-01-11 08:00', '09:00', { updatedAt: 100 });

it('prefers the greater updatedAt', () => {
  expect(isNewerVersion({ ...entry, updatedAt: 101, deleted: true }, entry)).toBe(true);
});

it('breaks a tie the same way in both directions', () => {
  const otherVersion = { ...entry, note: 'changed' };

  expect([isNewerVersion(otherVersion, entry), isNewerVersion(entry, otherVersion)]).toEqual([
    true,
    false,
  ]);
});

it('treats the same content in another key order as the same version', () => {
  const reordered = Object.fromEntries(Object.entries(entry).reverse());

  expect([isNewerVersion(reordered, entry), isNewerVersion(entry, reordered)]).toEqual([
    false,
    false,
  ]);
});

it('increments updatedAt by 1 when the clock is behind the previous version', () => {
  expect(stampChange(entry, entry, 50).updatedAt).toBe(101);
});
