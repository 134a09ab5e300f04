import { type Segment, selectClockSegments } from '../counting/countedTime';
import type { DayPlan } from '../counting/plannedTime';
import type { Report } from '../counting/report';
import {
  addDays,
  type DateRange,
  getDayRange,
  getWeekRange,
  isInRange,
  MINUTES_PER_DAY,
} from '../time/calendarDate';

export const EVENING_START_MINUTE = 18 * 60;
export const LONG_DAY_MINUTES = 10 * 60;
export const LONG_WEEK_MINUTES = 48 * 60;
export const MIN_REST_MINUTES = 11 * 60;
/** A night's rest is the longest break that overlaps the time from midnight to this minute. */
const NIGHT_END_MINUTE = 6 * 60;

/** One minute can count in several of these. */
export interface OffHours {
  eveningMinutes: number;
  weekendMinutes: number;
  holidayMinutes: number;
}

/** A day or week with its recorded time, or a night with its rest. */
export interface PeriodDuration {
  range: DateRange;
  minutes: number;
}

/** The other half of a half day off is ordinary working time. */
function isWholeDayOff({ absenceHalves }: DayPlan): boolean {
  return absenceHalves.filter((type) => type !== 'sick').length === 2;
}

export function sumOffHours({ days, segments }: Report): OffHours {
  const offHours = { eveningMinutes: 0, weekendMinutes: 0, holidayMinutes: 0 };
  for (const { startMinuteOfDay, endMinuteOfDay } of selectClockSegments(segments)) {
    const eveningStart = Math.max(startMinuteOfDay, EVENING_START_MINUTE);
    offHours.eveningMinutes += Math.max(endMinuteOfDay - eveningStart, 0);
  }
  for (const { plan, recordedMinutes } of days) {
    if (plan.weekday >= 6) offHours.weekendMinutes += recordedMinutes;
    if (isWholeDayOff(plan)) offHours.holidayMinutes += recordedMinutes;
  }
  return offHours;
}

export function listLongDays({ days }: Report): PeriodDuration[] {
  return days
    .filter((day) => day.recordedMinutes > LONG_DAY_MINUTES)
    .map((day) => ({ range: getDayRange(day.date), minutes: day.recordedMinutes }));
}

/** Returns `range` with the rest of its first and last week, and with the evening before it. */
export function getContextRange({ fromDate, toDate }: DateRange): DateRange {
  return {
    fromDate: getWeekRange(addDays(fromDate, -1)).fromDate,
    toDate: getWeekRange(toDate).toDate,
  };
}

/** Covers the whole weeks that overlap `range`. The report must cover `getContextRange(range)`. */
export function listLongWeeks({ weeks }: Report, range: DateRange): PeriodDuration[] {
  return weeks
    .filter((week) => week.range.toDate >= range.fromDate && week.range.fromDate <= range.toDate)
    .filter((week) => week.recordedMinutes > LONG_WEEK_MINUTES)
    .map((week) => ({ range: week.range, minutes: week.recordedMinutes }));
}

/** Returns the longest rest by the index of the date on which the night ends. */
function measureNightRests(segments: readonly Segment[], dayCount: number): number[] {
  const restMinutesByDay = new Array<number>(dayCount).fill(0);
  // Work outside the range is unknown, so the breaks at both of its ends are unbounded.
  for (let index = 0; index <= segments.length; index += 1) {
    const [before, after] = [segments[index - 1], segments[index]];
    const start = before ? before.dayIndex * MINUTES_PER_DAY + before.endMinuteOfDay : -Infinity;
    const end = after ? after.dayIndex * MINUTES_PER_DAY + after.startMinuteOfDay : Infinity;
    const clockChangeMinutes =
      before && after ? after.entry.startOffsetMinutes - before.entry.startOffsetMinutes : 0;
    const restMinutes = end - start - clockChangeMinutes;

    const firstDayIndex = Math.max(Math.ceil((start - NIGHT_END_MINUTE) / MINUTES_PER_DAY), 0);
    const lastDayIndex = after?.dayIndex ?? dayCount - 1;
    for (let dayIndex = firstDayIndex; dayIndex <= lastDayIndex; dayIndex += 1) {
      restMinutesByDay[dayIndex] = Math.max(restMinutesByDay[dayIndex] ?? 0, restMinutes);
    }
  }
  return restMinutesByDay;
}

/** Covers the nights that end in `range`. The report must cover `getContextRange(range)`. */
export function listShortRests({ days, segments }: Report, range: DateRange): PeriodDuration[] {
  return measureNightRests(selectClockSegments(segments), days.length).flatMap(
    (minutes, dayIndex) => {
      const [evening, morning] = [days[dayIndex - 1], days[dayIndex]];
      if (!evening || !morning || minutes >= MIN_REST_MINUTES) return [];
      if (!isInRange(morning.date, range)) return [];
      return { range: { fromDate: evening.date, toDate: morning.date }, minutes };
    },
  );
}
