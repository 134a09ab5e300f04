import { getUtcBounds } from '../domain/counting/countedTime';
import { MAX_ENTRY_MS } from '../domain/entries/timeEntry';
import type { TimeEntry } from '../domain/records/records';
import { type DateRange, MS_PER_DAY } from '../domain/time/calendarDate';

/** All entries, grouped so that reading a week or writing an entry does not grow with history. */
export interface EntryIndex {
  /** By the UTC month of `start` as `YYYY-MM`. Includes tombstones. */
  byMonth: ReadonlyMap<string, readonly TimeEntry[]>;
  /** Returns the version with which the index was built. */
  findInitialEntry: (id: string) => TimeEntry | undefined;
  /** The later versions by id, split by `getIdBucketIndex`, so that a change copies one small map. */
  changeBuckets: readonly (ReadonlyMap<string, TimeEntry> | undefined)[];
  /** Meaningful in the index of resolved entries, of which at most one has no end. */
  running: TimeEntry | null;
  /** Ended entries over 24 hours, which can overlap dates far from their start month. */
  overLimit: readonly TimeEntry[];
}

const ID_BUCKET_COUNT = 251;

/** Hashes only the last two characters, because it runs for each lookup. */
export function getIdBucketIndex(id: string): number {
  return ((id.charCodeAt(id.length - 2) << 7) | id.charCodeAt(id.length - 1)) % ID_BUCKET_COUNT;
}

/** Finds tombstones too. */
export function findEntry(index: EntryIndex, id: string): TimeEntry | undefined {
  return index.changeBuckets[getIdBucketIndex(id)]?.get(id) ?? index.findInitialEntry(id);
}

export function getMonthKey(timestampMs: number): string {
  return new Date(timestampMs).toISOString().slice(0, 7);
}

export function isEndedOverLimit(entry: TimeEntry): boolean {
  return entry.end !== null && entry.end - entry.start > MAX_ENTRY_MS && !entry.deleted;
}

/** Returns every entry that can overlap `range`, and others from the same months. */
export function listEntriesNear(index: EntryIndex, range: DateRange): TimeEntry[] {
  const { fromMs, toMs } = getUtcBounds(range);
  const firstMonth = getMonthKey(fromMs - MS_PER_DAY);
  const lastMonth = getMonthKey(toMs);
  const months: (readonly TimeEntry[])[] = [];
  index.byMonth.forEach((entries, month) => {
    if (month >= firstMonth && month <= lastMonth) months.push(entries);
  });
  const unboundedEntries = index.running ? [...index.overLimit, index.running] : index.overLimit;
  return unboundedEntries
    .filter((entry) => getMonthKey(entry.start) < firstMonth)
    .concat(...months);
}

/** Includes tombstones. */
export function listAllEntries(index: EntryIndex): TimeEntry[] {
  // `flat` is slower without a JIT.
  return Array<TimeEntry>().concat(...index.byMonth.values());
}

/** Returns the entry of the category that started last. */
export function findLatestEntry(index: EntryIndex, categoryId: string): TimeEntry | undefined {
  const newestMonthsFirst = [...index.byMonth.keys()].sort().reverse();
  for (const month of newestMonthsFirst) {
    let latest: TimeEntry | undefined;
    for (const entry of index.byMonth.get(month) ?? []) {
      if (entry.categoryId !== categoryId || entry.deleted) continue;
      if (!latest || entry.start > latest.start) latest = entry;
    }
    if (latest) return latest;
  }
  return undefined;
}
