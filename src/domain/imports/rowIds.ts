import { toCategoryNameKey } from '../categories/categoryName';
import { memoize } from '../counting/memoize';
import { MINUTES_PER_DAY } from '../time/calendarDate';
import { toLocalMinute } from '../time/localTime';
import { getElapsedMinutes } from './csv/rowTimes';
import { hashText } from './hashText';
import type { ImportRow } from './importRow';

/**
 * Returns a function that derives the entry id of each row of a file, in order, from its local
 * start, its length and its occurrence. A row without clock times has its category as its start.
 * The id is the same whether or not the row's break is deducted.
 * Of two rows with the same times, the later one has the greater id and so gets the minutes.
 */
export function createRowIdGenerator(): (row: ImportRow) => string {
  const getNameHash = memoize((name: string) => hashText(toCategoryNameKey(name)));
  const occurrencesByKey = new Map<string, number>();
  return (row) => {
    const { start, end } = row.clockSpan ?? row;
    const localMinute = toLocalMinute(start);
    const startKey = row.clockSpan
      ? localMinute.toString(36)
      : `${getNameHash(row.categoryName)}-${(localMinute / MINUTES_PER_DAY).toString(36)}`;
    const key = `${getElapsedMinutes(start, end)}-${startKey}`;
    const occurrence = occurrencesByKey.get(key) ?? 0;
    occurrencesByKey.set(key, occurrence + 1);
    return `import-${occurrence}-${key}`;
  };
}
