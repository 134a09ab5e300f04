import { sumBy } from '../counting/sum';

/**
 * Adds each item's share of the recorded time as a whole percentage. The percentages sum to 100
 * (largest remainder method), or are all 0 when nothing is recorded.
 */
export function addPercentages<Item extends { recordedMinutes: number }>(
  items: readonly Item[],
): (Item & { percentage: number })[] {
  const totalMinutes = sumBy(items, (item) => item.recordedMinutes);
  if (totalMinutes === 0) return items.map((item) => ({ ...item, percentage: 0 }));

  const shares = items.map((item) => ({
    ...item,
    percentage: Math.floor((item.recordedMinutes * 100) / totalMinutes),
  }));
  const getRemainder = (item: Item) => (item.recordedMinutes * 100) % totalMinutes;
  const remainingPoints = shares.reduce((points, share) => points - share.percentage, 100);
  const sharesByRemainder = [...shares].sort(
    (left, right) => getRemainder(right) - getRemainder(left),
  );
  for (const share of sharesByRemainder.slice(0, remainingPoints)) share.percentage += 1;
  return shares;
}
