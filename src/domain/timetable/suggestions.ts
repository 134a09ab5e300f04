import type { DayReport } from '../counting/report';
import { sumBy } from '../counting/sum';
import { type EntryDraft, resolveEntryDraft } from '../entries/entryDraft';
import { getFormat1SuggestionId } from '../records/format1References';
import type { TimeEntry, TimetableSlot } from '../records/records';
import { addDays, type CalendarDate, MINUTES_PER_DAY, MS_PER_MINUTE } from '../time/calendarDate';
import { type DayInterval, getIntervalMinutes, subtractIntervals } from '../time/dayInterval';
import { type Moment, type TimeZone, toLocalTime } from '../time/localTime';
import { getSeriesId, MIN_INTERVAL_MINUTES } from './timetable';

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
  /** The date's slots that are neither confirmed nor dismissed, in order of start. */
  slots: readonly TimetableSlot[];
  now: Moment;
  timeZone: TimeZone;
}

/** The id is derived from date and time, so every device confirms a lesson as the same entry. */
export function getSuggestionId(slot: DayInterval, date: CalendarDate): string {
  return `timetable_${slot.startMinuteOfDay}_${date}`;
}

/**
 * Returns the entry ids under which the decision about `slot` on `date` can be stored.
 * `weekdaySlots` are the stored slots of that weekday, with tombstones, and `dateSlots` those that
 * apply on `date`.
 */
export function listDecisionIds(
  slot: TimetableSlot,
  date: CalendarDate,
  { weekdaySlots, dateSlots }: Record<'weekdaySlots' | 'dateSlots', readonly TimetableSlot[]>,
): string[] {
  // The slot can have been decided at its old time, and then moved on the same day.
  const movedVersions = weekdaySlots.filter(
    (version) =>
      slot.validFromDate === date &&
      getSeriesId(version) === getSeriesId(slot) &&
      version.validToDate === addDays(date, -1) &&
      !dateSlots.some(({ startMinuteOfDay }) => startMinuteOfDay === version.startMinuteOfDay),
  );
  const versions = [slot, ...movedVersions];
  const convertedIds = weekdaySlots
    .filter((other) => versions.some((item) => item.startMinuteOfDay === other.startMinuteOfDay))
    .map(({ id }) => getFormat1SuggestionId(id, date));
  return [...versions.map((version) => getSuggestionId(version, date)), ...convertedIds];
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
export function listFreeIntervals(
  slot: DayInterval,
  usedIntervals: readonly DayInterval[],
): DayInterval[] {
  const minMinutes = Math.min(MIN_INTERVAL_MINUTES, getIntervalMinutes(slot));
  return subtractIntervals(slot, usedIntervals, minMinutes);
}

function createDraft(slot: TimetableSlot, date: CalendarDate, interval: DayInterval): EntryDraft {
  return {
    categoryId: slot.categoryId,
    date,
    startMinuteOfDay: interval.startMinuteOfDay,
    endMinuteOfDay: interval.endMinuteOfDay % MINUTES_PER_DAY,
    endDayOffset: Math.floor(interval.endMinuteOfDay / MINUTES_PER_DAY),
    isOvernightChosen: false,
    isLengthFixed: true,
    isFromTimetable: true,
    place: slot.place,
    className: slot.className,
    note: '',
  };
}

/** Returns the draft for adjusting a suggestion: from its first free minute to its last. */
export function toSuggestionDraft({ slot, date, intervals }: Suggestion): EntryDraft {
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
  // Such an entry may already include the day's slots.
  if (day.segments.some(({ entry }) => entry.hasNoClockTimes)) return [];

  const usedIntervals: DayInterval[] = [...day.segments];
  const suggestions: Suggestion[] = [];
  for (const slot of context.slots) {
    const id = getSuggestionId(slot, date);
    const hasEnded = date < today.date || slot.endMinuteOfDay <= today.minuteOfDay;
    // A merge can leave two slots with the same start.
    if (!hasEnded || suggestions.some((other) => other.id === id)) continue;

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
