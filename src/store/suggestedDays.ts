import { groupBy } from '../domain/counting/groupBy';
import type { DayReport } from '../domain/counting/report';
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

/** Returns one element for each of `days`, with the slots that wait for a decision at `now`. */
export function selectSuggestedDays(
  state: SuggestionRecords,
  days: readonly DayReport[],
  now: Moment,
): SuggestedDay[] {
  const listSlots = createSlotLookup(state);
  const storedSlotsByWeekday = groupBy(state.stored.timetableSlots, ({ weekday }) => weekday);
  // Decisions are found by id, because an adjusted entry can lie on another date.
  const isOpen = (id: string) => isSuggestionOpen(findEntry(state.entries, id));
  return days.map((day) => {
    const { date } = day;
    const dateSlots = isDayUnworked(state, day) ? [] : listSlots(date);
    const weekdaySlots = storedSlotsByWeekday.get(day.plan.weekday) ?? [];
    const slots = dateSlots.filter((slot) =>
      listDecisionIds(slot, date, { weekdaySlots, dateSlots }).every(isOpen),
    );
    const context = { slots, now, timeZone: deviceTimeZone };
    return {
      date,
      hasHalfDayAbsence: day.plan.absenceHalves.length === 1,
      suggestions: listSuggestions(day, context),
    };
  });
}
