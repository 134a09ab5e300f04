import { type DraftResolution, resolveEntryDraft, toEntryDraft } from '../entries/entryDraft';
import type { TimeEntry } from '../records/records';
import { getDayDifference, MS_PER_MINUTE } from '../time/calendarDate';
import { type LocalTime, type TimeZone, toLocalTime } from '../time/localTime';

/** Suggests the backup's creation time, the last instant at which `entry` is known to have run. */
export function suggestTimerEnd(entry: TimeEntry, backupCreatedAt: number): LocalTime {
  return toLocalTime({
    timestampMs: Math.max(backupCreatedAt, entry.start + MS_PER_MINUTE),
    offsetMinutes: entry.startOffsetMinutes,
  });
}

/** Ends a backup's running entry at `end`, under the entry editor's rules. */
export function resolveTimerEnd(
  entry: TimeEntry,
  end: LocalTime,
  clock: { timeZone: TimeZone; nowMs: number },
): DraftResolution {
  const draft = toEntryDraft(entry);
  const endDayOffset = getDayDifference(draft.date, end.date);
  return resolveEntryDraft(
    { ...draft, endMinuteOfDay: end.minuteOfDay, endDayOffset },
    { ...clock, id: entry.id, original: entry },
  );
}
