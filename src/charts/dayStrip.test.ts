import { getStripPercentage, getStripRange } from './dayStrip';

function createInterval(startHour, endHour) {
  return { startMinuteOfDay: startHour * 60, endMinuteOfDay: endHour * 60 };
}

it.each([
  [8, 13, 7, 19],
  [6.5, 13, 6, 22],
  [20, 21.5, 7, 23],
  [22, 24, 4, 24],
  [0, 24, 0, 24],
])(
  'shows the hours %d to %d in a range from %i to %i',
  (start, end, expectedStart, expectedEnd) => {
    expect(getStripRange([createInterval(start, end)])).toEqual(
      createInterval(expectedStart, expectedEnd),
    );
  },
);

it('positions 10:00 at a quarter of 07:00–19:00', () => {
  expect(getStripPercentage(600, createInterval(7, 19))).toBe(25);
});
