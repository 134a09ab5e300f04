import type { DayReport } from '../domain/counting/report';
import type { TimetableSlot } from '../domain/records/records';
import type { CalendarDate } from '../domain/time/calendarDate';
import { deviceTimeZone, type Moment } from '../domain/time/localTime';
import { createSlotLookup } from '../domain/timetable/slotLookup';
import {
  isSuggestionOpen,
  listDecisionIds,
  listSuggestions,
  type Suggestion,
} from '../domain/timetable/suggestions';
import { findEntry } from './entryIndex';
import type { StoreState } from './storeState';

export interface SuggestedDay {
  date: CalendarDate;
  /** The timetable does not determine which slots such an absence cancelled. */
  hasHalfDayAbsence: boolean;
  suggestions: Suggestion[];
}

/** Returns the part of the state that suggestions depend on, for a subscription. */
export function selectSuggestionRecords(state: StoreState) {
  return {
    absences: state.absences,
    categories: state.categories,
    entries: state.entries,
    rotationChanges: state.rotationChanges,
    stored: state.stored,
    timetables: state.timetables,
    timetableSlots: state.timetableSlots,
    unworkedDays: state.unworkedDays,
  };
}

type SuggestionRecords = ReturnType<typeof selectSuggestionRecords>;

/** "I did not work" has no effect once the day has recorded time. */
export function isDayUnworked(state: SuggestionRecords, day: DayReport): boolean {
  return day.recordedMinutes === 0 && state.unworkedDays.some(({ id }) => id === day.date);
}

/** Decisions are found by id, because an adjusted entry can lie on another date. */
function isSlotUndecided(
  { entries, stored }: SuggestionRecords,
  slot: TimetableSlot,
  date: CalendarDate,
  dateSlots: readonly TimetableSlot[],
): boolean {
  return listDecisionIds(slot, date, { storedSlots: stored.timetableSlots, dateSlots }).every(
    (id) => isSuggestionOpen(findEntry(entries, id)),
  );
}

/** Returns one element for each of `days`, with the slots that wait for a decision at `now`. */
export function selectSuggestedDays(
  state: SuggestionRecords,
  days: readonly DayReport[],
  now: Moment,
): SuggestedDay[] {
  const listSlots = createSlotLookup(state);
  return days.map((day) => {
    const { date } = day;
    const dateSlots = isDayUnworked(state, day) ? [] : listSlots(date);
    const slots = dateSlots.filter((slot) => isSlotUndecided(state, slot, date, dateSlots));
    const context = { slots, now, timeZone: deviceTimeZone };
    return {
      date,
      hasHalfDayAbsence: day.plan.absenceHalves.length === 1,
      suggestions: listSuggestions(day, context),
    };
  });
}
