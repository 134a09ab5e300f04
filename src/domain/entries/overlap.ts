import type { TimeEntry } from '../records/records';
import { toEpochMinute } from '../time/localTime';
import { isOverLimit } from './timeEntry';

export interface Overlap {
  /** The other entries that share minutes with the entry, oldest first. */
  entries: TimeEntry[];
  /** How many of the entry's minutes are shared. */
  sharedMinutes: number;
}

/** Compares whole minutes, as the totals do. Returns `null` when no minute is shared. */
export function findOverlap(
  entry: TimeEntry,
  otherEntries: readonly TimeEntry[],
  nowMs: number,
): Overlap | null {
  const startMinute = toEpochMinute(entry.start);
  const endMinute = toEpochMinute(entry.end ?? nowMs);
  const candidates = otherEntries
    .filter((other) => other.id !== entry.id && !other.deleted && !isOverLimit(other, nowMs))
    .sort((left, right) => left.start - right.start);

  const overlap: Overlap = { entries: [], sharedMinutes: 0 };
  let cursorMinute = startMinute;
  for (const other of candidates) {
    const sharedStart = Math.max(toEpochMinute(other.start), startMinute);
    const sharedEnd = Math.min(toEpochMinute(other.end ?? nowMs), endMinute);
    if (sharedEnd <= sharedStart) continue;
    overlap.entries.push(other);
    overlap.sharedMinutes += Math.max(0, sharedEnd - Math.max(sharedStart, cursorMinute));
    cursorMinute = Math.max(cursorMinute, sharedEnd);
  }
  return overlap.entries.length > 0 ? overlap : null;
}
