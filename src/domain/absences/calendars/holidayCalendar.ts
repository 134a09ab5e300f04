// This module evaluates ical.js. The app loads it with `import()` only.
import { runTask, type Task } from '../../tasks/task';
import { type DateRange, fromEpochDay, SUPPORTED_DATES, toEpochDay } from '../../time/calendarDate';
import { deviceTimeZone, type TimeZone } from '../../time/localTime';
import { comparePeriods, type Period } from '../absence';
import { CalendarError, type SkippedEvent, toSkippedEvent } from './CalendarError';
import { type Calendar, type CalendarEvent, readCalendar } from './calendarEvents';
import { type EventClockTimes, floorToEpochDay } from './eventTimes';
import { createRuleExpander } from './recurrence';

export { readCalendar };

const MAX_PERIOD_COUNT = 5000;
const LAST_SUPPORTED_DAY = toEpochDay(SUPPORTED_DATES.toDate);

export interface HolidayPeriod extends Period {
  name: string;
  /** Absent for an event of whole days. */
  times?: EventClockTimes;
}

export interface CalendarPeriods {
  periods: HolidayPeriod[];
  skippedEvents: SkippedEvent[];
}

function toPeriod({ name, dayCount, times }: CalendarEvent, startDay: number): HolidayPeriod {
  const endDay = Math.min(startDay + dayCount - 1, LAST_SUPPORTED_DAY);
  const period = { name, startDate: fromEpochDay(startDay), endDate: fromEpochDay(endDay) };
  return times ? { ...period, times } : period;
}

/**
 * Returns each period that overlaps `range` once, unclipped and earliest first. Throws a
 * `CalendarError`.
 */
export function* listCalendarPeriods(calendar: Calendar, range: DateRange): Task<CalendarPeriods> {
  const [fromDay, toDay] = [toEpochDay(range.fromDate), toEpochDay(range.toDate)];
  const expandRules = createRuleExpander(fromDay, toDay);
  const periodsByJson = new Map<string, HolidayPeriod>();
  const skippedEvents = [...calendar.skippedEvents];
  const skippedUids = new Set<string | undefined>();

  for (const [index, event] of calendar.events.entries()) {
    const progress = index / calendar.events.length;
    yield progress;
    if (calendar.unsupportedUids.has(event.uid)) {
      if (!skippedUids.has(event.uid)) {
        skippedEvents.push({ name: event.name, reason: 'unsupportedRecurrence' });
      }
      skippedUids.add(event.uid);
      continue;
    }
    const startDays = [floorToEpochDay(event.start.localMs), ...event.addedDays];
    try {
      for (const day of expandRules(event)) {
        startDays.push(day);
        yield progress;
      }
    } catch (error) {
      skippedEvents.push(toSkippedEvent(event.name, error));
      continue;
    }
    const replacedDays = event.isReplacement ? undefined : calendar.replacedDays.get(event.uid);
    for (const day of startDays) {
      if (day > toDay || day + event.dayCount <= fromDay) continue;
      if (event.excludedDays.includes(day) || replacedDays?.includes(day)) continue;
      const period = toPeriod(event, day);
      periodsByJson.set(JSON.stringify(period), period);
    }
    if (periodsByJson.size > MAX_PERIOD_COUNT) {
      throw new CalendarError(
        'tooManyEvents',
        `The calendar has more than ${MAX_PERIOD_COUNT} events from ${range.fromDate} to ${range.toDate}`,
      );
    }
  }
  return { periods: [...periodsByJson.values()].sort(comparePeriods), skippedEvents };
}

/** Runs `readCalendar` and `listCalendarPeriods` synchronously. */
export function parseHolidayCalendar(
  icsText: string,
  range: DateRange,
  timeZone: TimeZone = deviceTimeZone,
): CalendarPeriods {
  const calendar = runTask(readCalendar(icsText, timeZone));
  return runTask(listCalendarPeriods(calendar, range));
}
