import { buildPieSlices } from './pieChart';

it('draws a half as the right side of the ring', () => {
  const [slice] = buildPieSlices([{ recordedMinutes: 60 }, { recordedMinutes: 60 }], 100);

  expect(slice.path).toBe(
    'M50.00 0.00A50 50 0 0 1 100.00 50.00A50 50 0 0 1 50.00 100.00' +
      'L50.00 81.00A31 31 0 0 0 81.00 50.00A31 31 0 0 0 50.00 19.00Z',
  );
});

it('draws a single category as a whole ring without a seam', () => {
  const [slice] = buildPieSlices([{ recordedMinutes: 60 }], 100);

  expect(slice.path).toBe(
    'M50.00 0.00A50 50 0 0 1 50.00 100.00A50 50 0 0 1 50.00 0.00Z' +
      'M50.00 19.00A31 31 0 0 0 50.00 81.00A31 31 0 0 0 50.00 19.00Z',
  );
});

it('positions the center of a slice halfway across the ring', () => {
  const [slice] = buildPieSlices([{ recordedMinutes: 60 }, { recordedMinutes: 60 }], 100);

  expect(slice.center).toEqual({ x: 90.5, y: 50 });
});

it('has no slice for an item without recorded time', () => {
  expect(buildPieSlices([{ recordedMinutes: 0 }], 100)).toEqual([]);
});
