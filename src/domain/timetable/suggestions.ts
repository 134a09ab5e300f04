import type { DayReport } from '../counting/report';
import { sumBy } from '../counting/sum';
import { type EntryDraft, resolveEntryDraft } from '../entries/entryDraft';
import type { TimeEntry, TimetableSlot } from '../records/records';
import { type CalendarDate, MINUTES_PER_DAY, MS_PER_MINUTE } from '../time/calendarDate';
import { type DayInterval, getIntervalMinutes } from '../time/dayInterval';
import { type Moment, type TimeZone, toLocalTime } from '../time/localTime';
import { isSlotOnDate, MIN_INTERVAL_MINUTES } from './timetable';

/** The time of one slot on one date that has ended and is not recorded. */
export interface Suggestion {
  id: string;
  slot: TimetableSlot;
  date: CalendarDate;
  /** More than one when recorded time lies inside the slot. */
  intervals: DayInterval[];
  /** One for each interval. The first has the suggestion's `id`. */
  entries: TimeEntry[];
}

export interface SuggestionContext {
  /** In order of start, without tombstones. */
  slots: readonly TimetableSlot[];
  weekAStartDate: CalendarDate | null;
  /** The ids of the suggestions that were confirmed or dismissed. */
  decidedIds: readonly string[];
  now: Moment;
  timeZone: TimeZone;
}

/** The id is derived, so that every device confirms the suggestion as the same entry. */
export function getSuggestionId(slot: TimetableSlot, date: CalendarDate): string {
  return `${slot.id}_${date}`;
}

/** Undo cannot remove the record, because sync and restore would recreate it. */
export function markReopened(entry: TimeEntry): TimeEntry {
  return { ...entry, deleted: true, isSuggestionReopened: true };
}

/** `storedEntry` is the entry or tombstone that has the suggestion's id. */
export function isSuggestionOpen(storedEntry: TimeEntry | undefined): boolean {
  return !storedEntry || (storedEntry.deleted && storedEntry.isSuggestionReopened === true);
}

/** Subtracts `usedIntervals` from `slot`. Drops remainders under `MIN_INTERVAL_MINUTES`. */
function listFreeIntervals(
  slot: DayInterval,
  usedIntervals: readonly DayInterval[],
): DayInterval[] {
  const minMinutes = Math.min(MIN_INTERVAL_MINUTES, getIntervalMinutes(slot));
  let remainders = [
    { startMinuteOfDay: slot.startMinuteOfDay, endMinuteOfDay: slot.endMinuteOfDay },
  ];
  for (const other of usedIntervals) {
    remainders = remainders
      .flatMap(({ startMinuteOfDay, endMinuteOfDay }) => [
        { startMinuteOfDay, endMinuteOfDay: Math.min(endMinuteOfDay, other.startMinuteOfDay) },
        { startMinuteOfDay: Math.max(startMinuteOfDay, other.endMinuteOfDay), endMinuteOfDay },
      ])
      .filter((interval) => getIntervalMinutes(interval) >= minMinutes);
  }
  return remainders;
}

function createDraft(slot: TimetableSlot, date: CalendarDate, interval: DayInterval): EntryDraft {
  return {
    categoryId: slot.categoryId,
    date,
    startMinuteOfDay: interval.startMinuteOfDay,
    endMinuteOfDay: interval.endMinuteOfDay % MINUTES_PER_DAY,
    endDayOffset: Math.floor(interval.endMinuteOfDay / MINUTES_PER_DAY),
    isOvernightChosen: false,
    place: slot.place,
    note: '',
  };
}

/** Returns the draft for adjusting a suggestion: from its first free minute to its last. */
export function toAdjustmentDraft({ slot, date, intervals }: Suggestion): EntryDraft {
  return createDraft(slot, date, {
    startMinuteOfDay: Math.min(...intervals.map((interval) => interval.startMinuteOfDay)),
    endMinuteOfDay: Math.max(...intervals.map((interval) => interval.endMinuteOfDay)),
  });
}

/** Returns the day's suggestions in order of time. They overlap neither each other nor an entry. */
export function listSuggestions(day: DayReport, context: SuggestionContext): Suggestion[] {
  const { date } = day;
  const { now, timeZone } = context;
  const today = toLocalTime(now);
  if (date > today.date || day.plan.absenceHalves.length === 2) return [];

  const usedIntervals: DayInterval[] = [...day.segments];
  const suggestions: Suggestion[] = [];
  for (const slot of context.slots) {
    const id = getSuggestionId(slot, date);
    const hasEnded = date < today.date || slot.endMinuteOfDay <= today.minuteOfDay;
    if (!hasEnded || !isSlotOnDate(slot, date, context.weekAStartDate)) continue;
    if (context.decidedIds.includes(id)) continue;

    const suggestion: Suggestion = { id, slot, date, intervals: [], entries: [] };
    for (const interval of listFreeIntervals(slot, usedIntervals)) {
      const { entry } = resolveEntryDraft(createDraft(slot, date, interval), {
        id: suggestion.entries.length === 0 ? id : `${id}_${interval.startMinuteOfDay}`,
        original: undefined,
        timeZone,
        nowMs: now.timestampMs,
      });
      // An interval has no entry when its start or end is in a DST gap.
      if (!entry) continue;
      suggestion.intervals.push(interval);
      suggestion.entries.push(entry);
      usedIntervals.push(interval);
    }
    if (suggestion.entries.length > 0) suggestions.push(suggestion);
  }
  return suggestions;
}

/** Returns the elapsed minutes that confirming adds to the recorded time. */
export function sumSuggestedMinutes(suggestions: readonly Suggestion[]): number {
  const entries = suggestions.flatMap((suggestion) => suggestion.entries);
  const totalMs = sumBy(entries, ({ start, end }) => (end ?? start) - start);
  return totalMs / MS_PER_MINUTE;
}
