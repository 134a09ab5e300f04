import { addDays, type CalendarDate, type DateRange, getWeekRange } from './calendarDate';
import type { Segment } from './countedTime';
import type { DayReport, WeekReport } from './report';
import { getIntervalMinutes, MIN_INTERVAL_MINUTES, type SlotFields } from './timetable';

const TIMER_ROUNDING_MINUTES = 5;
const RECENT_WEEK_COUNT = 8;
const MIN_TYPICAL_WEEK_SHARE = 0.85;

export type SlotCandidate = Omit<SlotFields, 'rotation' | 'validFromDate'>;

/** Typed times are exact bell times. A timer's times are rounded. */
function roundMinute(minuteOfDay: number, { entry }: Segment): number {
  if (entry.source === 'manual') return minuteOfDay;
  return Math.round(minuteOfDay / TIMER_ROUNDING_MINUTES) * TIMER_ROUNDING_MINUTES;
}

/** Returns a slot for each recorded interval of the day. No two of them overlap. */
export function listSlotCandidates(day: DayReport): SlotCandidate[] {
  const candidates: SlotCandidate[] = [];
  for (const segment of day.segments) {
    const { categoryId, place, end } = segment.entry;
    const previousEnd = candidates.at(-1)?.endMinuteOfDay ?? 0;
    const candidate = {
      weekday: day.plan.weekday,
      startMinuteOfDay: Math.max(roundMinute(segment.startMinuteOfDay, segment), previousEnd),
      endMinuteOfDay: roundMinute(segment.endMinuteOfDay, segment),
      categoryId,
      place,
    };
    const isLongEnough = [segment, candidate].every(
      (interval) => getIntervalMinutes(interval) >= MIN_INTERVAL_MINUTES,
    );
    if (end !== null && isLongEnough) candidates.push(candidate);
  }
  return candidates;
}

/** Returns the current week and the eight before it. */
export function getRecentWeeksRange(todayDate: CalendarDate): DateRange {
  const { fromDate, toDate } = getWeekRange(todayDate);
  return { fromDate: addDays(fromDate, -7 * RECENT_WEEK_COUNT), toDate };
}

/**
 * Returns the Monday of the week to offer first: the latest one with nearly as much recorded time
 * as the fullest, which skips holidays and a week that has just begun.
 */
export function findTypicalWeek(weeks: readonly WeekReport[]): CalendarDate | undefined {
  const maxMinutes = Math.max(...weeks.map((week) => week.recordedMinutes));
  const minMinutes = maxMinutes * MIN_TYPICAL_WEEK_SHARE;
  return weeks.findLast((week) => week.recordedMinutes >= minMinutes)?.range.fromDate;
}
