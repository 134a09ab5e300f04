import { endEntry, getStartMoment } from '../entries/timeEntry';
import type { SyncedRecord, TimeEntry } from './records';

/** Key order differs between devices, so the keys are sorted. Records have no nested objects. */
function toCanonicalJson(record: SyncedRecord): string {
  return JSON.stringify(record, Object.keys(record).sort());
}

/**
 * The merge rule of loading, restore and sync: the newest `updatedAt` wins. A tie is broken on
 * content, so every device selects the same version.
 */
export function isNewerVersion(candidate: SyncedRecord, current: SyncedRecord): boolean {
  if (candidate.updatedAt !== current.updatedAt) return candidate.updatedAt > current.updatedAt;
  return toCanonicalJson(candidate) > toCanonicalJson(current);
}

/** Returns the incoming records that win over the current version of their id, one per id. */
export function selectNewerVersions<Item extends SyncedRecord>(
  incoming: readonly Item[],
  findCurrent: (id: string) => Item | undefined,
): Item[] {
  const winnersById = new Map<string, Item>();
  for (const record of incoming) {
    const current = winnersById.get(record.id) ?? findCurrent(record.id);
    if (!current || isNewerVersion(record, current)) winnersById.set(record.id, record);
  }
  return [...winnersById.values()];
}

/** Marks a local change. It wins over `previous` even when the clock was set back. */
export function stampChange<Item extends SyncedRecord>(
  record: Item,
  previous: Item | undefined,
  nowMs: number,
): Item {
  const previousUpdatedAt = Math.max(record.updatedAt, previous?.updatedAt ?? 0);
  return { ...record, updatedAt: Math.max(nowMs, previousUpdatedAt + 1) };
}

/**
 * Ends each running entry where the next one starts, and returns the ended ones. `updatedAt` is
 * incremented by 1 only, so that a real stop or edit from another device still wins.
 */
export function endSupersededEntries(runningEntries: readonly TimeEntry[]): TimeEntry[] {
  const sortedEntries = [...runningEntries].sort(
    (left, right) => left.start - right.start || (left.id < right.id ? -1 : 1),
  );
  return sortedEntries.flatMap((entry, index) => {
    const nextEntry = sortedEntries[index + 1];
    if (!nextEntry) return [];
    return { ...endEntry(entry, getStartMoment(nextEntry)), updatedAt: entry.updatedAt + 1 };
  });
}

/** Replaces records by id and appends new ones. */
export function upsertRecords<Item extends SyncedRecord>(
  current: readonly Item[],
  changed: readonly Item[],
): Item[] {
  const recordsById = new Map<string, Item>();
  for (const record of current) recordsById.set(record.id, record);
  for (const record of changed) recordsById.set(record.id, record);
  return [...recordsById.values()];
}
