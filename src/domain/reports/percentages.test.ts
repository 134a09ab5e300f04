import fc from 'fast-check';
import { addPercentages } from './percentages';

function listPercentages(minuteValues: number[]): number[] {
  const items = minuteValues.map((recordedMinutes) => ({ recordedMinutes }));
  return addPercentages(items).map((item) => item.percentage);
}

it.each([
  { minutes: [60, 60, 60], expected: [34, 33, 33] },
  { minutes: [504, 336, 160], expected: [50, 34, 16] },
  { minutes: [90], expected: [100] },
  { minutes: [0, 0], expected: [0, 0] },
])('returns $expected for $minutes', ({ minutes, expected }) => {
  expect(listPercentages(minutes)).toEqual(expected);
});

it('always sums to 100', () => {
  const minuteValues = fc.array(fc.integer({ min: 1, max: 200_000 }), { minLength: 1 });

  fc.assert(
    fc.property(minuteValues, (minutes) => {
      expect(listPercentages(minutes).reduce((sum, value) => sum + value)).toBe(100);
    }),
    { seed: 1 },
  );
});
