export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Returns the sum for each key, in the order in which the keys first occur. */
export function sumByKey<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
  getValue: (item: Item) => number,
): Map<Key, number> {
  const sums = new Map<Key, number>();
  for (const item of items) {
    const key = getKey(item);
    sums.set(key, (sums.get(key) ?? 0) + getValue(item));
  }
  return sums;
}
