import ICAL from 'ical.js';
import { type DateRange, fromEpochDay, SUPPORTED_DATES, toEpochDay } from '../../time/calendarDate';
import { deviceTimeZone, type TimeZone } from '../../time/localTime';
import { comparePeriods, type Period } from '../absence';
import { CalendarError } from './CalendarError';
import {
  getEventTimeZone,
  listValues,
  parseClockTime,
  readEventTimes,
  floorToEpochDay,
} from './eventTimes';
import { createRuleExpander, type ExpandRule } from './recurrence';

export const MAX_CALENDAR_BYTES = 5 * 1024 * 1024;
const MAX_PERIOD_COUNT = 1000;
const LAST_SUPPORTED_DAY = toEpochDay(SUPPORTED_DATES.toDate);

// Accepts a date without `VALUE=DATE`, as many producers write it.
ICAL.design.strict = false;

export interface HolidayPeriod extends Period {
  name: string;
}

interface ParseContext {
  range: DateRange;
  timeZone: TimeZone;
  expandRule: ExpandRule;
  /** By UID, the epoch days of the occurrences that an event with a RECURRENCE-ID replaces. */
  replacedDays: Map<string | undefined, number[]>;
}

/** Removes a byte-order mark, and trailing spaces except before a folded line, where they are text. */
function normalizeLines(icsText: string): string {
  return icsText
    .trim()
    .split(/\r\n?|\n/)
    .map((line, index, lines) => (/^[ \t]/.test(lines[index + 1] ?? '') ? line : line.trimEnd()))
    .join('\n');
}

function parseEvents(icsText: string): ICAL.Component[] {
  const text = normalizeLines(icsText);
  if (!/^BEGIN:VCALENDAR/i.test(text)) {
    throw new CalendarError('notCalendar', 'icsText is not a calendar: BEGIN:VCALENDAR is missing');
  }
  // The result is one jCal component, or a list of them for concatenated calendars.
  const parsed: unknown[][] = ICAL.parse(text);
  const calendars = typeof parsed[0] === 'string' ? [parsed] : parsed;
  return calendars.flatMap((jCal) => new ICAL.Component(jCal).getAllSubcomponents('vevent'));
}

function listEpochDays(event: ICAL.Component, propertyName: string, timeZone: TimeZone): number[] {
  return listValues(event, propertyName).map((value) =>
    floorToEpochDay(parseClockTime(value, timeZone).localMs),
  );
}

function indexReplacedDays(events: readonly ICAL.Component[], timeZone: TimeZone) {
  const replacedDays: ParseContext['replacedDays'] = new Map();
  for (const event of events.filter((item) => item.hasProperty('recurrence-id'))) {
    const [uid] = listValues(event, 'uid');
    const epochDays = replacedDays.get(uid) ?? [];
    epochDays.push(...listEpochDays(event, 'recurrence-id', getEventTimeZone(event, timeZone)));
    replacedDays.set(uid, epochDays);
  }
  return replacedDays;
}

/** Omits the empty `RRULE:` that some producers write on every event. */
function listRules(event: ICAL.Component): ICAL.Recur[] {
  return event
    .getAllProperties('rrule')
    .map((property) => property.getFirstValue())
    .filter((value) => value instanceof ICAL.Recur)
    .filter((rule) => rule.freq);
}

function listPeriods(event: ICAL.Component, context: ParseContext): HolidayPeriod[] {
  const { range, expandRule, replacedDays } = context;
  const timeZone = getEventTimeZone(event, context.timeZone);
  const name = (listValues(event, 'summary')[0] ?? '').replace(/\s+/g, ' ').trim();
  const { start, dayCount } = readEventTimes(event, timeZone);
  const [uid] = listValues(event, 'uid');
  const excludedDays = new Set([
    ...listEpochDays(event, 'exdate', timeZone),
    ...(event.hasProperty('recurrence-id') ? [] : (replacedDays.get(uid) ?? [])),
  ]);
  const [fromDay, toDay] = [toEpochDay(range.fromDate), toEpochDay(range.toDate)];
  return [
    floorToEpochDay(start.localMs),
    ...listEpochDays(event, 'rdate', timeZone),
    ...listRules(event).flatMap((rule) => expandRule(rule, start, timeZone)),
  ]
    .filter((day) => day <= toDay && day + dayCount > fromDay && !excludedDays.has(day))
    .map((day) => ({
      name,
      startDate: fromEpochDay(day),
      endDate: fromEpochDay(Math.min(day + dayCount - 1, LAST_SUPPORTED_DAY)),
    }));
}

function readPeriods(icsText: string, range: DateRange, timeZone: TimeZone): HolidayPeriod[] {
  try {
    const events = parseEvents(icsText);
    const expandRule = createRuleExpander(range.toDate);
    const replacedDays = indexReplacedDays(events, timeZone);
    return events
      .filter((event) => listValues(event, 'status')[0]?.toUpperCase() !== 'CANCELLED')
      .flatMap((event) => listPeriods(event, { range, timeZone, expandRule, replacedDays }));
  } catch (error) {
    if (error instanceof CalendarError) throw error;
    throw new CalendarError('corrupt', `icsText is corrupt: ${error}`, { cause: error });
  }
}

/**
 * Returns each period that overlaps `range` once, unclipped and earliest first. `timeZone` sets
 * the date of a UTC time. Throws a `CalendarError`.
 */
export function parseHolidayCalendar(
  icsText: string,
  range: DateRange,
  timeZone: TimeZone = deviceTimeZone,
): HolidayPeriod[] {
  if (icsText.length > MAX_CALENDAR_BYTES) {
    throw new CalendarError('tooLarge', `icsText is over 5 MB: ${icsText.length} characters`);
  }
  const periodsByJson = new Map(
    readPeriods(icsText, range, timeZone).map((period) => [JSON.stringify(period), period]),
  );
  const rangeText = `from ${range.fromDate} to ${range.toDate}`;
  if (periodsByJson.size === 0) {
    throw new CalendarError('noEvents', `The calendar has no events ${rangeText}`);
  }
  if (periodsByJson.size > MAX_PERIOD_COUNT) {
    throw new CalendarError(
      'tooManyEvents',
      `The calendar has ${periodsByJson.size} events ${rangeText}, more than ${MAX_PERIOD_COUNT}`,
    );
  }
  return [...periodsByJson.values()].sort(comparePeriods);
}
