import { getTileLayout } from './tileLayout';

const GRID_WIDTH = 358;

it.each([
  ['Lesson preparation', 1, 114],
  ['Unterrichtsvorbereitung', 1, 358],
  ['Lesson preparation', 1.5, 175],
  ['Lesson preparation', 2, 358],
])('lays out "%s" at text scale %d in a tile of %i pt', (name, fontScale, expectedWidth) => {
  expect(getTileLayout([name], GRID_WIDTH, fontScale).tileWidth).toBe(expectedWidth);
});

it('limits the text scale so that a long word stays on one line', () => {
  expect(getTileLayout(['Unterrichtsvorbereitung'], 288, 2).maxTextScale).toBeCloseTo(1.24);
});
