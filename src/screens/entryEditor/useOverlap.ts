import { findOverlap, type Overlap } from '../../domain/entries/overlap';
import type { TimeEntry } from '../../domain/records/records';
import { addDays, type CalendarDate } from '../../domain/time/calendarDate';
import { useStoreState } from '../../hooks/useStoreState';
import { listEntriesNear } from '../../store/entryIndex';

/** `date` is the date on which `entry` starts. Returns `null` without an `entry`. */
export function useOverlap(
  entry: TimeEntry | undefined,
  date: CalendarDate,
  nowMs: number,
): Overlap | null {
  const index = useStoreState((state) => state.entries);
  if (!entry) return null;
  const nearbyEntries = listEntriesNear(index, { fromDate: date, toDate: addDays(date, 1) });
  return findOverlap(entry, nearbyEntries, nowMs);
}
