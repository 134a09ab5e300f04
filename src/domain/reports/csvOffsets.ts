import { memoize } from '../counting/memoize';
import { MAX_ENTRY_MS } from '../entries/timeEntry';
import { MS_PER_DAY, MS_PER_HOUR } from '../time/calendarDate';
import type { Moment, TimeZone } from '../time/localTime';
import type { EntryRow } from './entryRows';

/** Returns a function that gives the minutes by which an import in `timeZone` misplaces a clock time. */
function createErrorGetter(timeZone: TimeZone): (moment: Moment) => number {
  // A zone lookup is slow, and the offset is constant around all but a few dates of a year.
  const getMidnightOffset = memoize((epochDay: number) => timeZone(epochDay * MS_PER_DAY));
  return ({ timestampMs, offsetMinutes }) => {
    const epochDay = Math.floor(timestampMs / MS_PER_DAY);
    const earlierOffset = getMidnightOffset(epochDay - 1);
    if (earlierOffset === getMidnightOffset(epochDay + 1)) return offsetMinutes - earlierOffset;
    // A clock time that occurs twice is read as the first, which has the greater offset.
    return offsetMinutes - Math.max(timeZone(timestampMs), timeZone(timestampMs - MS_PER_HOUR));
  };
}

/** Whether a DST change can put the end on another date than its clock time suggests. */
function isEndDateAmbiguous({ start, end }: EntryRow): boolean {
  if (!start || !end || start.offsetMinutes === end.offsetMinutes) return false;
  return end.timestampMs - start.timestampMs >= MAX_ENTRY_MS - MS_PER_HOUR;
}

/**
 * Returns the rows that need UTC offsets for an import in `timeZone` to give the same lengths and
 * overlaps. Rows that are all misplaced by the same amount keep both, and so need none.
 */
export function findRowsNeedingOffsets(
  rows: readonly EntryRow[],
  timeZone: TimeZone,
): Set<EntryRow> {
  const getErrorMinutes = createErrorGetter(timeZone);
  const distinctErrors = new Set<number>();
  const misplacedRows = rows.filter(({ start, end }) => {
    if (!start) return false;
    const startError = getErrorMinutes(start);
    const endError = getErrorMinutes(end ?? start);
    distinctErrors.add(startError).add(endError);
    return startError !== 0 || endError !== 0;
  });
  const ambiguousRows = rows.filter(isEndDateAmbiguous);
  const isUniform = distinctErrors.size <= 1 && ambiguousRows.length === 0;
  return new Set(isUniform ? [] : [...misplacedRows, ...ambiguousRows]);
}
