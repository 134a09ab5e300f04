import { mapInBatches, runTaskInSlices } from './timeSlices';

/** Takes 20 ms on the fake clock for each of its four steps. */
function* createTask() {
  for (const progress of [0.25, 0.5, 0.75, 1]) {
    jest.advanceTimersByTime(20);
    yield progress;
  }
  return 'result';
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('reports progress after each slice and resolves to the result', async () => {
  const onProgress = jest.fn();

  const result = runTaskInSlices(createTask(), new AbortController().signal, onProgress);
  await jest.runAllTimersAsync();

  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
  await expect(result).resolves.toBe('result');
});

it('stops at the end of a slice when it is aborted', async () => {
  const controller = new AbortController();
  const onProgress = jest.fn();

  const result = runTaskInSlices(createTask(), controller.signal, onProgress);
  controller.abort();
  await jest.runAllTimersAsync();

  expect(onProgress.mock.calls).toEqual([[0.5]]);
  await expect(result).resolves.toBeNull();
});

it('maps batches until the slice is over, and the rest after the event loop has run', async () => {
  const mapItem = jest.fn((item: number) => {
    jest.advanceTimersByTime(10);
    return item * 2;
  });

  const results = mapInBatches([1, 2, 3, 4, 5], 2, mapItem);
  for (let count = 0; count < 20; count++) await Promise.resolve();
  expect(mapItem).toHaveBeenCalledTimes(4);
  await jest.runAllTimersAsync();

  await expect(results).resolves.toEqual([2, 4, 6, 8, 10]);
});
