import { toCategoryNameKey } from '../categories/categoryName';
import { memoize } from '../counting/memoize';
import { MINUTES_PER_DAY } from '../time/calendarDate';
import { toEpochMinute } from '../time/localTime';
import type { ImportRow } from './importRow';

/** FNV-1a. It only has to separate the category names of one date, without spelling them out. */
function hashName(name: string): string {
  let hash = 0x811c9dc5;
  for (const character of toCategoryNameKey(name)) {
    hash = Math.imul(hash ^ (character.codePointAt(0) ?? 0), 0x01000193);
  }
  return (hash >>> 0).toString(36);
}

/**
 * Returns a function that derives the entry id of each row of a file, in order, from its local
 * start, its length and its occurrence. A row without clock times has its category as its start.
 * Of two rows with the same times, the later one has the greater id and so gets the minutes.
 */
export function createRowIdGenerator(): (row: ImportRow) => string {
  const getNameHash = memoize(hashName);
  const occurrencesByKey = new Map<string, number>();
  return (row) => {
    const localMinute = toEpochMinute(row.start.timestampMs) + row.start.offsetMinutes;
    const startKey =
      row.startMinuteOfDay === null
        ? `${getNameHash(row.categoryName)}-${(localMinute / MINUTES_PER_DAY).toString(36)}`
        : localMinute.toString(36);
    const key = `${row.durationMinutes}-${startKey}`;
    const occurrence = occurrencesByKey.get(key) ?? 0;
    occurrencesByKey.set(key, occurrence + 1);
    return `import-${occurrence}-${key}`;
  };
}
