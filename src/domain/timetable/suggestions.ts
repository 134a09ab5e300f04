import { type CalendarDate, MINUTES_PER_DAY, MS_PER_MINUTE } from '../calendarDate';
import { type EntryDraft, resolveEntryDraft } from '../entries/entryDraft';
import { type Moment, type TimeZone, toLocalTime } from '../localTime';
import type { TimeEntry, TimetableSlot } from '../records';
import type { DayReport } from '../report';
import {
  type DayInterval,
  getIntervalMinutes,
  isSlotOnDate,
  MIN_INTERVAL_MINUTES,
} from './timetable';

/**
 * A record is never removed, and a tombstone with a suggestion's id means "dismissed". Undo
 * therefore writes a tombstone with this note, which leaves the suggestion open on every device.
 */
const REOPENED_NOTE = 'suggestion:reopened';

/** The time of one slot on one date that has ended and is not recorded. */
export interface Suggestion {
  /** Derived from the slot and the date, so every device confirms it as the same entry. */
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
  /** Finds tombstones too. */
  findEntry: (id: string) => TimeEntry | undefined;
  now: Moment;
  timeZone: TimeZone;
}

export function markReopened(entry: TimeEntry): TimeEntry {
  return { ...entry, deleted: true, note: REOPENED_NOTE };
}

/** `storedEntry` is the entry or tombstone that has the suggestion's id. */
export function isSuggestionOpen(storedEntry: TimeEntry | undefined): boolean {
  return !storedEntry || (storedEntry.deleted && storedEntry.note === REOPENED_NOTE);
}

/** Returns what `occupied` leaves of the slot, without remainders that are too short. */
function listFreeIntervals(slot: DayInterval, occupied: readonly DayInterval[]): DayInterval[] {
  const minMinutes = Math.min(MIN_INTERVAL_MINUTES, getIntervalMinutes(slot));
  let free = [{ startMinuteOfDay: slot.startMinuteOfDay, endMinuteOfDay: slot.endMinuteOfDay }];
  for (const other of occupied) {
    free = free
      .flatMap(({ startMinuteOfDay, endMinuteOfDay }) => [
        { startMinuteOfDay, endMinuteOfDay: Math.min(endMinuteOfDay, other.startMinuteOfDay) },
        { startMinuteOfDay: Math.max(startMinuteOfDay, other.endMinuteOfDay), endMinuteOfDay },
      ])
      .filter((interval) => getIntervalMinutes(interval) >= minMinutes);
  }
  return free;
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

  const occupied: DayInterval[] = [...day.segments];
  const suggestions: Suggestion[] = [];
  for (const slot of context.slots) {
    const id = `${slot.id}_${date}`;
    const hasEnded = date < today.date || slot.endMinuteOfDay <= today.minuteOfDay;
    if (!hasEnded || !isSlotOnDate(slot, date, context.weekAStartDate)) continue;
    if (!isSuggestionOpen(context.findEntry(id))) continue;

    const suggestion: Suggestion = { id, slot, date, intervals: [], entries: [] };
    for (const interval of listFreeIntervals(slot, occupied)) {
      const { entry } = resolveEntryDraft(createDraft(slot, date, interval), {
        id: suggestion.entries.length === 0 ? id : `${id}_${interval.startMinuteOfDay}`,
        original: undefined,
        timeZone,
        nowMs: now.timestampMs,
      });
      // An interval has no entry when the clocks skip its start or end.
      if (!entry) continue;
      suggestion.intervals.push(interval);
      suggestion.entries.push(entry);
      occupied.push(interval);
    }
    if (suggestion.entries.length > 0) suggestions.push(suggestion);
  }
  return suggestions;
}

/** Returns the elapsed minutes that confirming adds to the recorded time. */
export function sumSuggestedMinutes(suggestions: readonly Suggestion[]): number {
  const entries = suggestions.flatMap((suggestion) => suggestion.entries);
  const totalMs = entries.reduce((sum, { start, end }) => sum + (end ?? start) - start, 0);
  return totalMs / MS_PER_MINUTE;
}
