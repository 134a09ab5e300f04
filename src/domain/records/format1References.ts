import { type CalendarDate, MS_PER_MINUTE } from '../time/calendarDate';
import type { SyncedRecord } from './records';

// Two references of format 1 outlive the conversion. Resolving either needs records of another
// type or another backup, so a converted value could differ between devices and duplicate entries.

const SUGGESTION_ID_PATTERN = /_\d{4}-\d{2}-\d{2}(_\d+)?$/;

/** Returns the id of the entry that confirmed or dismissed a suggestion in format 1. */
export function getFormat1SuggestionId(slotId: string, date: CalendarDate): string {
  return `${slotId}_${date}`;
}

/** Also matches the id of a suggestion's later part, which ends in its first minute. */
export function isFormat1SuggestionId(entryId: string): boolean {
  return SUGGESTION_ID_PATTERN.test(entryId);
}

/** In format 1, deleting a category rewrote its records, and its tombstone names no replacement. */
export function wasMovedByFormat1Deletion(
  record: Pick<SyncedRecord, 'updatedAt'>,
  categoryTombstone: SyncedRecord,
): boolean {
  return Math.abs(record.updatedAt - categoryTombstone.updatedAt) < MS_PER_MINUTE;
}
