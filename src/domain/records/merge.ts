import type { SyncedRecord } from './records';

function sortKeys(_key: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  return Object.fromEntries(
    Object.entries(value).sort(([left], [right]) => (left < right ? -1 : 1)),
  );
}

/** Key order differs between devices, so the keys are sorted. */
export function toCanonicalJson(value: unknown): string {
  return JSON.stringify(value, sortKeys);
}

type Fields = Record<string, unknown>;

/** A shallow comparison. */
export function hasEqualFields(left: object, right: object): boolean {
  if (left === right) return true;
  const [leftFields, rightFields] = [left, right] as [Fields, Fields];
  for (const key in leftFields) if (leftFields[key] !== rightFields[key]) return false;
  return Object.keys(left).length === Object.keys(right).length;
}

type RecordVersion = SyncedRecord & { createdAt?: number };

/**
 * The merge rule of loading, restore and sync: the newest `updatedAt` wins. On a tie the defaults
 * of the earlier onboarding win, and then the content decides, so every device selects the same.
 */
export function isNewerVersion(candidate: RecordVersion, current: RecordVersion): boolean {
  if (candidate.updatedAt !== current.updatedAt) return candidate.updatedAt > current.updatedAt;
  const createdEarlierMs = (current.createdAt ?? 0) - (candidate.createdAt ?? 0);
  if (createdEarlierMs !== 0) return createdEarlierMs > 0;
  // Most ties are copies of one version, which a shallow comparison finds much faster.
  return (
    !hasEqualFields(candidate, current) && toCanonicalJson(candidate) > toCanonicalJson(current)
  );
}

export function compareIds(left: { id: string }, right: { id: string }): number {
  return left.id < right.id ? -1 : 1;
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
