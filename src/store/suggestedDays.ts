import type { DayReport } from '../domain/counting/report';
import { toSettings } from '../domain/records/settings';
import type { CalendarDate } from '../domain/time/calendarDate';
import { deviceTimeZone, type Moment } from '../domain/time/localTime';
import { getSuggestionId, listSuggestions, type Suggestion } from '../domain/timetable/suggestions';
import { isSlotOnDate, sortSlots } from '../domain/timetable/timetable';
import { isSuggestionDecided } from './actions/timetableActions';
import type { StoreState } from './storeState';

export interface SuggestedDay {
  date: CalendarDate;
  /** The timetable does not determine which slots such an absence cancelled. */
  hasHalfDayAbsence: boolean;
  suggestions: Suggestion[];
}

/** Returns the part of the state that suggestions depend on, for a subscription. */
export function selectSuggestionRecords({
  entries,
  redirects,
  settings,
  timetableSlots,
  unworkedDays,
}: StoreState) {
  return { entries, redirects, settings, timetableSlots, unworkedDays };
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
  const allSlots = sortSlots(state.timetableSlots);
  const { weekAStartDate } = toSettings(state.settings);
  return days.map((day) => {
    const { date } = day;
    const slots = isDayUnworked(state, day)
      ? []
      : allSlots.filter(
          (slot) => slot.weekday === day.plan.weekday && isSlotOnDate(slot, date, weekAStartDate),
        );
    // Found by id, because an adjusted entry can lie on another date.
    const decidedIds = slots
      .filter((slot) => isSuggestionDecided(state, slot, date))
      .map((slot) => getSuggestionId(slot, date));
    const context = { slots, weekAStartDate, decidedIds, now, timeZone: deviceTimeZone };
    return {
      date,
      hasHalfDayAbsence: day.plan.absenceHalves.length === 1,
      suggestions: listSuggestions(day, context),
    };
  });
}
