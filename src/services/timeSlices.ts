import type { Task } from '../domain/tasks/task';

/** The time after which a loop lets the UI handle input. */
const SLICE_DURATION_MS = 30;

function createSlicer() {
  let sliceStartMs = performance.now();
  return {
    isSliceOver: () => performance.now() - sliceStartMs >= SLICE_DURATION_MS,
    async yieldToEventLoop(): Promise<void> {
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartMs = performance.now();
    },
  };
}

/** Yields to the event loop between slices. Resolves to `null` once `signal` is aborted. */
export async function runTaskInSlices<Result>(
  task: Task<Result>,
  signal: AbortSignal,
  onProgress: (progress: number) => void,
): Promise<Result | null> {
  const { isSliceOver, yieldToEventLoop } = createSlicer();
  while (!signal.aborted) {
    const step = task.next();
    if (step.done) return step.value;
    if (!isSliceOver()) continue;
    onProgress(step.value);
    await yieldToEventLoop();
  }
  return null;
}

/** Calls `runBatch` for consecutive batches of `items`, and yields to the event loop between slices. */
export async function runInBatches<Item>(
  items: readonly Item[],
  batchSize: number,
  runBatch: (batch: Item[]) => unknown,
): Promise<void> {
  const { isSliceOver, yieldToEventLoop } = createSlicer();
  for (let index = 0; index < items.length; index += batchSize) {
    if (index > 0 && isSliceOver()) await yieldToEventLoop();
    await runBatch(items.slice(index, index + batchSize));
  }
}

export async function mapInBatches<Item, Result>(
  items: readonly Item[],
  batchSize: number,
  mapItem: (item: Item) => Result | Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  await runInBatches(items, batchSize, async (batch) => {
    results.push(...(await Promise.all(batch.map(mapItem))));
  });
  return results;
}
