import { memoize } from '../../counting/memoize';
import { MAX_ENTRY_MS } from '../../entries/timeEntry';
import {
  addDays,
  type CalendarDate,
  MINUTES_PER_DAY,
  MS_PER_DAY,
  MS_PER_MINUTE,
  toEpochDay,
} from '../../time/calendarDate';
import {
  findMoments,
  type Moment,
  type TimeZone,
  toEpochMinute,
  toMoment,
} from '../../time/localTime';
import type { ClockTime } from './timeCells';

export type SkipReason =
  | 'noDate'
  | 'invalidDate'
  | 'invalidTime'
  | 'invalidDuration'
  | 'skippedTime'
  | 'noStart'
  | 'noEnd'
  | 'noLength'
  | 'tooLong';

/** The parsed time cells of a row. An empty cell is `null`. */
export interface TimeValues {
  date: CalendarDate;
  startTime: ClockTime | null;
  endDate: CalendarDate | null;
  endTime: ClockTime | null;
  durationMinutes: number | null;
}

export interface RowTimes {
  /** The date's midnight for a row without clock times. */
  start: Moment;
  end: Moment;
  hasNoClockTimes: boolean;
}

export function getElapsedMinutes(start: Moment, end: Moment): number {
  return toEpochMinute(end.timestampMs) - toEpochMinute(start.timestampMs);
}

/**
 * Returns a function that places a row in `timeZone`, or names why it has no valid length. With
 * `keepsOffsets`, a time that has a UTC offset keeps its clock time instead of being converted.
 */
export function createTimeResolver(
  timeZone: TimeZone,
  keepsOffsets: boolean,
): (values: TimeValues) => RowTimes | SkipReason {
  // A zone lookup is slow, and the offset is constant around all but a few dates of a year.
  const getDay = memoize((date: CalendarDate) => {
    const midnightMs = toEpochDay(date) * MS_PER_DAY;
    const offsetMinutes = timeZone(midnightMs - MS_PER_DAY);
    const isOffsetConstant = offsetMinutes === timeZone(midnightMs + 2 * MS_PER_DAY);
    return { midnightMs, offsetMinutes, isOffsetConstant };
  });

  function createMoment(timestampMs: number, { offsetMinutes }: ClockTime): Moment {
    return keepsOffsets && offsetMinutes !== null
      ? { timestampMs, offsetMinutes }
      : toMoment(timestampMs, timeZone);
  }

  function listMoments(date: CalendarDate, time: ClockTime): Moment[] {
    const { midnightMs, offsetMinutes, isOffsetConstant } = getDay(date);
    const localMs = midnightMs + time.minuteOfDay * MS_PER_MINUTE;
    if (time.offsetMinutes !== null) {
      return [createMoment(localMs - time.offsetMinutes * MS_PER_MINUTE, time)];
    }
    if (!isOffsetConstant) return findMoments({ date, minuteOfDay: time.minuteOfDay }, timeZone);
    return [{ timestampMs: localMs - offsetMinutes * MS_PER_MINUTE, offsetMinutes }];
  }

  function placeAtMidnight(date: CalendarDate, durationMinutes: number): RowTimes {
    const { midnightMs, offsetMinutes } = getDay(date);
    // Where DST skips midnight, the offset before the change applies.
    const start = listMoments(date, { minuteOfDay: 0, offsetMinutes: null })[0] ?? {
      timestampMs: midnightMs - offsetMinutes * MS_PER_MINUTE,
      offsetMinutes,
    };
    const end = { ...start, timestampMs: start.timestampMs + durationMinutes * MS_PER_MINUTE };
    return { start, end, hasNoClockTimes: true };
  }

  /** Where a clock time occurs twice, the row's duration selects among the possible spans. */
  function findSpan(starts: Moment[], ends: Moment[], durationMinutes: number | null) {
    let firstSpan: RowTimes | undefined;
    for (const start of starts) {
      for (const end of ends) {
        const minutes = getElapsedMinutes(start, end);
        const span = { start, end, hasNoClockTimes: false };
        if (minutes === durationMinutes) return span;
        if (minutes >= 0) firstSpan ??= span;
      }
    }
    return firstSpan;
  }

  function placeRow(values: TimeValues): RowTimes | SkipReason {
    const { date, startTime, endTime, durationMinutes } = values;
    if (durationMinutes !== null && !endTime && durationMinutes > MINUTES_PER_DAY) return 'tooLong';
    if (!startTime) {
      if (durationMinutes !== null) return placeAtMidnight(date, durationMinutes);
      return endTime ? 'noStart' : 'noLength';
    }
    const starts = listMoments(date, startTime);
    const [start] = starts;
    if (!start) return 'skippedTime';
    if (!endTime) {
      if (durationMinutes === null) return 'noEnd';
      const end = createMoment(start.timestampMs + durationMinutes * MS_PER_MINUTE, startTime);
      return { start, end, hasNoClockTimes: false };
    }

    // With an offset, the end is the next instant that has its clock time, on whichever date.
    if (endTime.offsetMinutes !== null && values.endDate === null) {
      const minutes =
        endTime.minuteOfDay - endTime.offsetMinutes - toEpochMinute(start.timestampMs);
      const lengthMinutes = ((minutes % MINUTES_PER_DAY) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
      const isDayLong = lengthMinutes === 0 && durationMinutes === MINUTES_PER_DAY;
      const endMs = start.timestampMs + (isDayLong ? MS_PER_DAY : lengthMinutes * MS_PER_MINUTE);
      return { start, end: createMoment(endMs, endTime), hasNoClockTimes: false };
    }

    const endDate = values.endDate ?? date;
    const isWholeDay =
      startTime.minuteOfDay === endTime.minuteOfDay && durationMinutes === MINUTES_PER_DAY;
    const span = findSpan(starts, listMoments(endDate, endTime), durationMinutes);
    if (span && !(isWholeDay && endDate === date)) return span;
    if (endDate < date) return 'invalidDate';
    if (endDate > date || endTime.minuteOfDay > startTime.minuteOfDay) return 'skippedTime';
    const nextDayEnds = listMoments(addDays(date, 1), endTime);
    return findSpan(starts, nextDayEnds, durationMinutes) ?? 'skippedTime';
  }

  return (values) => {
    const times = placeRow(values);
    if (typeof times === 'string') return times;
    const lengthMs = times.end.timestampMs - times.start.timestampMs;
    if (lengthMs <= 0) return 'noLength';
    return lengthMs > MAX_ENTRY_MS ? 'tooLong' : times;
  };
}
