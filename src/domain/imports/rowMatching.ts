import { toCategoryNameKey } from '../categories/categoryName';
import { addToGroup } from '../counting/groupBy';
import { memoize } from '../counting/memoize';
import { getEndMoment, getStartMoment, MAX_ENTRY_MS } from '../entries/timeEntry';
import type { Category, TimeEntry } from '../records/records';
import { MINUTES_PER_DAY } from '../time/calendarDate';
import { type Moment, toEpochMinute, toLocalMinute } from '../time/localTime';
import type { ClockSpan, ImportRow } from './importRow';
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
  /** The entries that make the row `existing`. The one with the row's id comes first. */
  storedEntries: readonly TimeEntry[];
}

const NO_ENTRIES: readonly TimeEntry[] = [];
/** Separates the two parts of a numeric key. */
const KEY_FACTOR = 1_000_000;

function getEpochDay(moment: Moment): number {
  return Math.floor(toLocalMinute(moment) / MINUTES_PER_DAY);
}

/** One number for a start and a length, in whole minutes. */
function getSpanKey({ start, end }: ClockSpan): number {
  const startMinute = toEpochMinute(start.timestampMs);
  return startMinute * KEY_FACTOR + toEpochMinute(end.timestampMs) - startMinute;
}

/**
 * One number for what the clock showed, which is all that a file without UTC offsets states about
 * an entry from another zone. It ignores the end date of an entry over 24 hours, as the export does.
 */
function getClockKey({ start, end }: ClockSpan): number {
  const startMinute = toLocalMinute(start);
  const minutes = toLocalMinute(end) - startMinute;
  const isOverLimit = end.timestampMs - start.timestampMs > MAX_ENTRY_MS;
  return (
    startMinute * KEY_FACTOR +
    (isOverLimit ? 2 * MINUTES_PER_DAY + (minutes % MINUTES_PER_DAY) : minutes)
  );
}

function getDurationKey({ start, end }: ClockSpan, nameKey: string): string {
  return `${getEpochDay(start)} ${end.timestampMs - start.timestampMs} ${nameKey}`;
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
    storedEntries: NO_ENTRIES,
  }));
  const matchesById = new Map<string, MatchedRow>();
  for (const match of matches) matchesById.set(match.id, match);

  const getNameKey = memoize(toCategoryNameKey);
  const nameKeysById = new Map(categories.map(({ id, name }) => [id, getNameKey(name)]));
  const entriesBySpan = new Map<number, TimeEntry[]>();
  const entriesByClock = new Map<number, TimeEntry[]>();
  const unmatchedByDuration = new Map<string, TimeEntry[]>();
  const recordedDays = new Set<number>();
  for (const entry of entries) {
    // The id still matches after the user has edited the entry.
    const match = matchesById.get(entry.id);
    if (match) {
      match.storedCategoryId = entry.categoryId;
      match.storedEntries = [entry];
    }
    const start = getStartMoment(entry);
    const span = { start, end: getEndMoment(entry) ?? start };
    if (!entry.hasNoClockTimes) {
      addToGroup(entriesBySpan, getSpanKey(span), entry);
      addToGroup(entriesByClock, getClockKey(span), entry);
      recordedDays.add(getEpochDay(start));
    } else if (!match) {
      const key = getDurationKey(span, nameKeysById.get(entry.categoryId) ?? '');
      addToGroup(unmatchedByDuration, key, entry);
    }
  }

  function findStoredEntries({ row, storedEntries }: MatchedRow): readonly TimeEntry[] {
    const { clockSpan } = row;
    const sameSpanEntries =
      clockSpan &&
      (entriesBySpan.get(getSpanKey(clockSpan)) ?? entriesByClock.get(getClockKey(clockSpan)));
    if (sameSpanEntries) return [...storedEntries, ...sameSpanEntries];
    if (storedEntries.length > 0 || row.startMinuteOfDay !== null) return storedEntries;
    // Two equal rows without clock times are two entries, so each entry matches one row.
    const unmatched = unmatchedByDuration.get(getDurationKey(row, getNameKey(row.categoryName)));
    if (!unmatched) return NO_ENTRIES;
    const sameNoteIndex = unmatched.findIndex(({ note }) => note === row.note);
    return unmatched.splice(Math.max(0, sameNoteIndex), 1);
  }

  const previousRowsBySpan = new Map<number, ImportRow>();
  for (const match of matches) {
    const { row } = match;
    match.storedEntries = findStoredEntries(match);
    if (match.storedEntries.length > 0) match.status = 'existing';
    else if (row.startMinuteOfDay === null && recordedDays.has(getEpochDay(row.start))) {
      match.status = 'onRecordedDate';
    }
    if (!row.clockSpan) continue;
    const spanKey = getSpanKey(row.clockSpan);
    const previous = previousRowsBySpan.get(spanKey);
    if (previous && hasSameTexts(previous, row)) match.status = 'existing';
    previousRowsBySpan.set(spanKey, row);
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
