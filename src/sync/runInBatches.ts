/** The time after which a loop lets the UI handle input. */
const TIME_SLICE_MS = 30;

/** Calls `runBatch` for consecutive slices of `items`, and yields to the event loop in between. */
export async function runInBatches<Item>(
  items: readonly Item[],
  batchSize: number,
  runBatch: (batch: Item[]) => unknown,
): Promise<void> {
  let sliceStartMs = performance.now();
  for (let index = 0; index < items.length; index += batchSize) {
    if (index > 0 && performance.now() - sliceStartMs > TIME_SLICE_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartMs = performance.now();
    }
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
