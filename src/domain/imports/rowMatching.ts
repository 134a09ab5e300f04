import { toCategoryNameKey } from '../categories/categoryName';
import { memoize } from '../counting/memoize';
import type { Category, TimeEntry } from '../records/records';
import { MINUTES_PER_DAY } from '../time/calendarDate';
import { toEpochMinute } from '../time/localTime';
import type { ImportRow } from './importRow';
import { createRowIdGenerator } from './rowIds';

export interface MatchedRow {
  row: ImportRow;
  id: string;
  /**
   * `existing` is stored already, or repeats a row of the file. `onRecordedDate` has no clock
   * times, and its date has entries that do.
   */
  status: 'new' | 'existing' | 'onRecordedDate';
  /** The category that an earlier import of the row is in now. */
  storedCategoryId: string | null;
}

function getEpochDay(timestampMs: number, offsetMinutes: number): number {
  return Math.floor((toEpochMinute(timestampMs) + offsetMinutes) / MINUTES_PER_DAY);
}

/** One number for a start and a length, in whole minutes. */
function getSpanKey(startMs: number, endMs: number): number {
  const startMinute = toEpochMinute(startMs);
  return startMinute * 1_000_000 + toEpochMinute(endMs) - startMinute;
}

function getDurationKey(epochDay: number, lengthMs: number, nameKey: string): string {
  return `${epochDay} ${lengthMs} ${nameKey}`;
}

/** Compares a file's rows with the stored `entries`, which must exclude tombstones. */
export function matchRows(
  rows: readonly ImportRow[],
  entries: readonly TimeEntry[],
  categories: readonly Category[],
): MatchedRow[] {
  const createId = createRowIdGenerator();
  const matches = rows.map((row): MatchedRow => ({
    row,
    id: createId(row),
    status: 'new',
    storedCategoryId: null,
  }));
  const matchesById = new Map<string, MatchedRow>();
  for (const match of matches) matchesById.set(match.id, match);

  const getNameKey = memoize(toCategoryNameKey);
  const nameKeysById = new Map(categories.map(({ id, name }) => [id, getNameKey(name)]));
  const storedSpans = new Set<number>();
  const recordedDays = new Set<number>();
  const unmatchedCounts = new Map<string, number>();
  for (const entry of entries) {
    // The id still matches after the user has edited the entry.
    const match = matchesById.get(entry.id);
    if (match) {
      match.status = 'existing';
      match.storedCategoryId = entry.categoryId;
    }
    const epochDay = getEpochDay(entry.start, entry.startOffsetMinutes);
    const endMs = entry.end ?? entry.start;
    if (!entry.hasNoClockTimes) {
      storedSpans.add(getSpanKey(entry.start, endMs));
      recordedDays.add(epochDay);
    } else if (!match) {
      const key = getDurationKey(
        epochDay,
        endMs - entry.start,
        nameKeysById.get(entry.categoryId) ?? '',
      );
      unmatchedCounts.set(key, (unmatchedCounts.get(key) ?? 0) + 1);
    }
  }

  const previousMatchesBySpan = new Map<number, MatchedRow>();
  for (const match of matches) {
    if (match.status === 'existing') continue;
    const { start, end, startMinuteOfDay, categoryName } = match.row;
    if (startMinuteOfDay === null) {
      const epochDay = getEpochDay(start.timestampMs, start.offsetMinutes);
      const key = getDurationKey(
        epochDay,
        end.timestampMs - start.timestampMs,
        getNameKey(categoryName),
      );
      const unmatchedCount = unmatchedCounts.get(key) ?? 0;
      if (unmatchedCount > 0) {
        unmatchedCounts.set(key, unmatchedCount - 1);
        match.status = 'existing';
      } else if (recordedDays.has(epochDay)) match.status = 'onRecordedDate';
      continue;
    }
    const spanKey = getSpanKey(start.timestampMs, end.timestampMs);
    const previous = previousMatchesBySpan.get(spanKey);
    if (storedSpans.has(spanKey) || (previous && hasSameTexts(previous.row, match.row))) {
      match.status = 'existing';
    }
    previousMatchesBySpan.set(spanKey, match);
  }
  return matches;
}

function hasSameTexts(left: ImportRow, right: ImportRow): boolean {
  return (
    left.categoryName === right.categoryName &&
    left.note === right.note &&
    left.className === right.className &&
    left.place === right.place
  );
}
