import { shallow } from 'zustand/vanilla/shallow';
import { buildReport, type DayReport } from '../domain/counting/report';
import { isTimed } from '../domain/entries/timeEntry';
import { LIST_TYPES } from '../domain/records/records';
import {
  addDays,
  type CalendarDate,
  MS_PER_DAY,
  MS_PER_MINUTE,
  toEpochDay,
} from '../domain/time/calendarDate';
import { type Moment, toLocalTime } from '../domain/time/localTime';
import { getMonthKey } from './entryIndex';
import { selectReportInput } from './selectors';
import type { StoreState } from './storeState';
import { isDayUnworked, selectSuggestedDays, type SuggestedDay } from './suggestedDays';

const LOOKBACK_DAY_COUNT = 365;

/** A past day that has a plan but no hours, or slots that wait for a decision. */
export interface MissedDay extends SuggestedDay {
  report: DayReport;
}

/** Returns the missed days of the last year, oldest first. */
export function selectMissedDays(state: StoreState, now: Moment): MissedDay[] {
  const todayDate = toLocalTime(now).date;
  const range = {
    fromDate: addDays(todayDate, -LOOKBACK_DAY_COUNT),
    toDate: addDays(todayDate, -1),
  };
  const { days } = buildReport(selectReportInput(state, range, now));
  const trackedDays = days.filter((day) => day.plan.isTracked && !isDayUnworked(state, day));
  const suggestedDays = selectSuggestedDays(state, trackedDays, now);
  return trackedDays.flatMap((report, index) => {
    const day = suggestedDays[index];
    const hasNoHours = report.plan.dueMinutes > 0 && report.recordedMinutes === 0;
    return day && (hasNoHours || day.suggestions.length > 0) ? { ...day, report } : [];
  });
}

/** Returns values whose identity changes with any record that a day before today depends on. */
function listPastDependencies(state: StoreState, now: Moment, todayDate: CalendarDate): unknown[] {
  const midnightMs = toEpochDay(todayDate) * MS_PER_DAY - now.offsetMinutes * MS_PER_MINUTE;
  const firstOpenMonth = getMonthKey(midnightMs);
  const dependencies: unknown[] = [todayDate, ...LIST_TYPES.map((type) => state[type])];
  state.entries.byMonth.forEach((entries, month) => {
    if (month < firstOpenMonth) return void dependencies.push(entries);
    for (const entry of entries) {
      // A slot that was confirmed with other times can lie on any date. No timer confirms one.
      const isTimerOfToday = entry.start >= midnightMs && isTimed(entry);
      if (!isTimerOfToday) dependencies.push(entry);
    }
  });
  return dependencies;
}

/** Returns a `selectMissedDays` that keeps its result while only today's timers change. */
export function createMissedDaysSelector(): typeof selectMissedDays {
  let lastDependencies: unknown[] = [];
  let lastResult: MissedDay[] = [];
  return (state, now) => {
    const dependencies = listPastDependencies(state, now, toLocalTime(now).date);
    if (!shallow(dependencies, lastDependencies)) lastResult = selectMissedDays(state, now);
    lastDependencies = dependencies;
    return lastResult;
  };
}
