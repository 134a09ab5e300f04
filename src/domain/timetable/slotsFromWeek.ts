import { type Segment, selectClockSegments } from '../counting/countedTime';
import type { DayReport, WeekReport } from '../counting/report';
import { isTimed } from '../entries/timeEntry';
import {
  addDays,
  type CalendarDate,
  type DateRange,
  getWeekRange,
  MINUTES_PER_DAY,
} from '../time/calendarDate';
import { type DayInterval, getIntervalMinutes } from '../time/dayInterval';
import { MIN_INTERVAL_MINUTES, type SlotFields } from './timetable';

const TIMER_ROUNDING_MINUTES = 5;
const RECENT_WEEK_COUNT = 8;
const MIN_TYPICAL_WEEK_SHARE = 0.85;

export type SlotCandidate = Omit<SlotFields, 'rotation'>;

function roundMinute(minuteOfDay: number): number {
  return Math.round(minuteOfDay / TIMER_ROUNDING_MINUTES) * TIMER_ROUNDING_MINUTES;
}

function isManualSegment(segment: Segment | undefined): segment is Segment {
  return segment !== undefined && !isTimed(segment.entry);
}

/** Rounds a timer's times, but never into an adjacent manual entry, whose times are exact. */
function getSlotTimes(segment: Segment, previous?: Segment, next?: Segment): DayInterval {
  const { startMinuteOfDay, endMinuteOfDay } = segment;
  if (isManualSegment(segment)) return { startMinuteOfDay, endMinuteOfDay };
  const minStart = isManualSegment(previous) ? previous.endMinuteOfDay : 0;
  const maxEnd = isManualSegment(next) ? next.startMinuteOfDay : MINUTES_PER_DAY;
  return {
    startMinuteOfDay: Math.max(roundMinute(startMinuteOfDay), minStart),
    endMinuteOfDay: Math.min(roundMinute(endMinuteOfDay), maxEnd),
  };
}

/** Returns a slot for each recorded interval of the day. No two of them overlap. */
export function listSlotCandidates(day: DayReport): SlotCandidate[] {
  const segments = selectClockSegments(day.segments).filter(
    (segment) => segment.entry.end !== null && getIntervalMinutes(segment) >= MIN_INTERVAL_MINUTES,
  );
  return segments
    .map((segment, index) => ({
      ...getSlotTimes(segment, segments[index - 1], segments[index + 1]),
      weekday: day.plan.weekday,
      categoryId: segment.entry.categoryId,
      place: segment.entry.place,
      ...(segment.entry.className && { className: segment.entry.className }),
    }))
    .filter((candidate) => getIntervalMinutes(candidate) > 0);
}

/** Returns the candidates to preselect: those at school, or all if none is. */
export function listPreselectedCandidates(candidates: readonly SlotCandidate[]) {
  const schoolCandidates = candidates.filter(({ place }) => place === 'school');
  return schoolCandidates.length > 0 ? schoolCandidates : candidates;
}

/** Returns the current week and the eight before it. */
export function getRecentWeeksRange(todayDate: CalendarDate): DateRange {
  const { fromDate, toDate } = getWeekRange(todayDate);
  return { fromDate: addDays(fromDate, -7 * RECENT_WEEK_COUNT), toDate };
}

/**
 * Returns the Monday of the week to offer first: the latest one with nearly the maximum recorded
 * time, which skips holidays and a week that has just begun.
 */
export function findTypicalWeek(weeks: readonly WeekReport[]): CalendarDate | undefined {
  const maxMinutes = Math.max(...weeks.map((week) => week.recordedMinutes));
  const minMinutes = maxMinutes * MIN_TYPICAL_WEEK_SHARE;
  return weeks.findLast((week) => week.recordedMinutes >= minMinutes)?.range.fromDate;
}
