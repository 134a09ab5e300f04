import ICAL from 'ical.js';
import { MINUTES_PER_DAY, MS_PER_DAY, MS_PER_MINUTE, MS_PER_SECOND } from '../../time/calendarDate';
import type { TimeZone } from '../../time/localTime';
import { EventError } from './CalendarError';

const DAY_BOUNDARY_PATTERN = /T(00:00:00|23:59:\d\d)Z$/;

/** A time as milliseconds since 1970-01-01 00:00 on the clock that it is read from. */
export interface ClockTime {
  writtenMs: number;
  /** Differs from `writtenMs` only for a UTC time. */
  localMs: number;
}

export interface EventClockTimes {
  startMinuteOfDay: number;
  endMinuteOfDay: number;
}

export interface EventTimes {
  start: ClockTime;
  /** The number of dates that the event overlaps. Its end is exclusive. */
  dayCount: number;
  /** `null` for an event of whole days. */
  times: EventClockTimes | null;
}

export function floorToEpochDay(clockMs: number): number {
  return Math.floor(clockMs / MS_PER_DAY);
}

/**
 * Returns the jCal values (RFC 7265) of a property. `ICAL.Time` would turn month 13 into January,
 * and would expand the file's time zone rules without a bound.
 */
export function listValues(event: ICAL.Component, propertyName: string): string[] {
  return event
    .getAllProperties(propertyName)
    .flatMap((property): unknown[] => property.toJSON().slice(3))
    .map((value) => String(Array.isArray(value) ? value[0] : value));
}

/** A time with a TZID is not converted, so its date is the school's local date. */
export function parseClockTime(value: string, timeZone: TimeZone): ClockTime {
  const writtenMs = Date.parse(value.length === 10 ? value : `${value.slice(0, 19)}Z`);
  if (
    Number.isNaN(writtenMs) ||
    !new Date(writtenMs).toISOString().startsWith(value.slice(0, 10))
  ) {
    throw new RangeError(`expected a date or date-time, received "${value}"`);
  }
  const offsetMinutes = value.endsWith('Z') ? timeZone(writtenMs) : 0;
  return { writtenMs, localMs: writtenMs + offsetMinutes * MS_PER_MINUTE };
}

/** Some producers write whole days as UTC midnight to midnight. Such an event is read in UTC. */
export function getEventTimeZone(event: ICAL.Component, localTimeZone: TimeZone): TimeZone {
  const values = [...listValues(event, 'dtstart'), ...listValues(event, 'dtend')];
  return values.every((value) => DAY_BOUNDARY_PATTERN.test(value)) ? () => 0 : localTimeZone;
}

function readDurationMs(event: ICAL.Component, start: ClockTime, timeZone: TimeZone): number {
  const [end] = listValues(event, 'dtend');
  if (end) return parseClockTime(end, timeZone).localMs - start.localMs;
  const [duration] = listValues(event, 'duration');
  return duration ? ICAL.Duration.fromString(duration).toSeconds() * MS_PER_SECOND : 0;
}

function getMinuteOfDay(clockMs: number): number {
  return Math.floor((clockMs - floorToEpochDay(clockMs) * MS_PER_DAY) / MS_PER_MINUTE);
}

export function readEventTimes(event: ICAL.Component, timeZone: TimeZone): EventTimes {
  const start = parseClockTime(listValues(event, 'dtstart')[0] ?? '', timeZone);
  const durationMs = readDurationMs(event, start, timeZone);
  // A start and an end in different time zones can be out of order by some hours.
  if (durationMs <= -MS_PER_DAY) {
    throw new EventError('endBeforeStart', `the end is ${-durationMs} ms before DTSTART`);
  }
  const lastMs = start.localMs + Math.max(durationMs - 1, 0);
  const startMinuteOfDay = getMinuteOfDay(start.localMs);
  const endMinuteOfDay = getMinuteOfDay(start.localMs + Math.max(durationMs, 0));
  const isWholeDays = startMinuteOfDay === 0 && [0, MINUTES_PER_DAY - 1].includes(endMinuteOfDay);
  return {
    start,
    dayCount: floorToEpochDay(lastMs) - floorToEpochDay(start.localMs) + 1,
    times: isWholeDays ? null : { startMinuteOfDay, endMinuteOfDay },
  };
}
