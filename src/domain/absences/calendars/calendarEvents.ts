import ICAL from 'ical.js';
import type { Task } from '../../tasks/task';
import type { TimeZone } from '../../time/localTime';
import {
  CalendarError,
  MAX_CALENDAR_BYTES,
  type SkippedEvent,
  toSkippedEvent,
} from './CalendarError';
import {
  type EventTimes,
  floorToEpochDay,
  getEventTimeZone,
  listValues,
  parseClockTime,
  readEventTimes,
} from './eventTimes';

/** Other lines are not parsed, so a malformed DESCRIPTION does not affect its event. */
const USED_LINE_PATTERN =
  /^(BEGIN:|END:|UID|SUMMARY|STATUS|DTSTART|DTEND|DURATION|RRULE|RDATE|EXDATE|RECURRENCE-ID)/i;

// Accepts a date without `VALUE=DATE`, as many producers write it.
ICAL.design.strict = false;

export interface CalendarEvent extends EventTimes {
  name: string;
  uid: string | undefined;
  timeZone: TimeZone;
  rules: ICAL.Recur[];
  /** The epoch days of RDATE and of EXDATE. */
  addedDays: number[];
  excludedDays: number[];
  /** Has a RECURRENCE-ID. */
  isReplacement: boolean;
}

/** The content of a file, independent of any date range. */
export interface Calendar {
  name: string;
  events: CalendarEvent[];
  /** By UID, the epoch days of the occurrences that an event with a RECURRENCE-ID replaces. */
  replacedDays: Map<string | undefined, number[]>;
  /** The UIDs of the series that have a RECURRENCE-ID with a RANGE, which is unsupported. */
  unsupportedUids: Set<string | undefined>;
  skippedEvents: SkippedEvent[];
}

function assertCalendar(icsText: string): void {
  if (icsText.length > MAX_CALENDAR_BYTES) {
    throw new CalendarError('tooLarge', `icsText is over 5 MB: ${icsText.length} characters`);
  }
  if (!/^\s*BEGIN:VCALENDAR/i.test(icsText)) {
    throw new CalendarError('notCalendar', 'icsText is not a calendar: BEGIN:VCALENDAR is missing');
  }
  if (!/END:VCALENDAR/i.test(icsText.trimEnd().slice(-1000))) {
    throw new CalendarError('truncated', 'icsText is truncated: END:VCALENDAR is missing');
  }
}

/** Yields each event's content and its end index. One of its two delimiters may be missing. */
function* splitEvents(icsText: string): Generator<[content: string, endIndex: number]> {
  let startIndex = 0;
  let isOpen = false;
  for (const match of icsText.matchAll(/^(BEGIN|END):VEVENT[ \t]*$/gim)) {
    const isBegin = match[1]?.toUpperCase() === 'BEGIN';
    if (isOpen || !isBegin) yield [icsText.slice(startIndex, match.index), match.index];
    startIndex = match.index + match[0].length;
    isOpen = isBegin;
  }
}

function listUsedLines(content: string): string[] {
  return content
    .replace(/[\r\n]+[ \t]/g, '')
    .split(/[\r\n]+/)
    .filter((line) => USED_LINE_PATTERN.test(line))
    .map((line) => line.trimEnd());
}

/** Reads SUMMARY without ical.js, so that an event that it rejects has a name too. */
function readName(lines: readonly string[]): string {
  const summaryLine = lines.find((line) => /^SUMMARY[;:]/i.test(line)) ?? '';
  return summaryLine
    .replace(/^(?:[^:"]|"[^"]*")*:/, '')
    .replace(/\\([\\;,n])/gi, (_match, character: string) => character.replace(/n/i, ' '))
    .replace(/\s+/g, ' ')
    .trim();
}

/** Omits the empty `RRULE:` that some producers write on every event. */
function listRules(event: ICAL.Component): ICAL.Recur[] {
  return event
    .getAllProperties('rrule')
    .map((property) => property.getFirstValue())
    .filter((value) => value instanceof ICAL.Recur)
    .filter((rule) => rule.freq);
}

function addEvent(calendar: Calendar, lines: readonly string[], localTimeZone: TimeZone): void {
  const event = ICAL.Component.fromString(['BEGIN:VEVENT', ...lines, 'END:VEVENT'].join('\n'));
  const timeZone = getEventTimeZone(event, localTimeZone);
  const listEpochDays = (propertyName: string) =>
    listValues(event, propertyName).map((value) =>
      floorToEpochDay(parseClockTime(value, timeZone).localMs),
    );
  const [uid] = listValues(event, 'uid');
  const replacedDays = listEpochDays('recurrence-id');
  if (replacedDays.length > 0) {
    calendar.replacedDays.set(uid, [...(calendar.replacedDays.get(uid) ?? []), ...replacedDays]);
  }
  if (uid && event.getFirstProperty('recurrence-id')?.getParameter('range')) {
    calendar.unsupportedUids.add(uid);
  }
  if (listValues(event, 'status')[0]?.toUpperCase() === 'CANCELLED') return;
  calendar.events.push({
    ...readEventTimes(event, timeZone),
    name: readName(lines),
    uid,
    timeZone,
    rules: listRules(event),
    addedDays: listEpochDays('rdate'),
    excludedDays: listEpochDays('exdate'),
    isReplacement: replacedDays.length > 0,
  });
}

/**
 * Parses each event on its own, so that an invalid one is skipped and the others are read.
 * `timeZone` sets the date of a UTC time. Throws a `CalendarError`.
 */
export function* readCalendar(icsText: string, timeZone: TimeZone): Task<Calendar> {
  assertCalendar(icsText);
  const name = /^X-WR-CALNAME[;:](.*)/im.exec(icsText.slice(0, 2000))?.[1] ?? '';
  const calendar: Calendar = {
    name,
    events: [],
    replacedDays: new Map(),
    unsupportedUids: new Set(),
    skippedEvents: [],
  };
  for (const [content, endIndex] of splitEvents(icsText)) {
    const lines = listUsedLines(content);
    try {
      addEvent(calendar, lines, timeZone);
    } catch (error) {
      calendar.skippedEvents.push(toSkippedEvent(readName(lines), error));
    }
    yield endIndex / icsText.length;
  }
  return calendar;
}
