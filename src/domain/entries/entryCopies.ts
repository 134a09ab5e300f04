import type { TimeEntry } from '../records/records';
import type { CalendarDate } from '../time/calendarDate';
import type { TimeZone } from '../time/localTime';
import { type DraftResolution, resolveEntryDraft, toEntryDraft } from './entryDraft';

/** Returns the ended `entry` at the same clock times on `date`. The copy has no id yet. */
export function resolveEntryCopy(
  entry: TimeEntry,
  date: CalendarDate,
  clock: { timeZone: TimeZone; nowMs: number },
): DraftResolution {
  const timeZone = entry.hasNoClockTimes ? () => entry.startOffsetMinutes : clock.timeZone;
  const context = { id: '', original: undefined, timeZone, nowMs: clock.nowMs };
  return resolveEntryDraft({ ...toEntryDraft(entry), date }, context);
}

/** Whether `entry` records what `copy` would, so that copying twice adds nothing. */
export function isEqualToCopy(entry: TimeEntry, copy: TimeEntry): boolean {
  return (
    !entry.deleted &&
    entry.categoryId === copy.categoryId &&
    entry.start === copy.start &&
    entry.end === copy.end
  );
}
