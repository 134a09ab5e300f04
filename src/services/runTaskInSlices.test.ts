import { runTaskInSlices } from './runTaskInSlices';

/** Takes 20 ms on the fake clock for each of its four steps. */
function* createTask() {
  for (const progress of [0.25, 0.5, 0.75, 1]) {
    jest.setSystemTime(Date.now() + 20);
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
