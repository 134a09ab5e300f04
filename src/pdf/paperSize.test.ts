import { getPaperSize } from './paperSize';

it.each([
  ['US', 'letter'],
  ['CA', 'letter'],
  ['GB', 'a4'],
  ['DE', 'a4'],
  [null, 'a4'],
])('maps region %s to %s', (regionCode, expectedSize) => {
  expect(getPaperSize(regionCode)).toBe(expectedSize);
});
