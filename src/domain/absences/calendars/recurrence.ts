import ICAL from 'ical.js';
import { type CalendarDate, fromEpochDay, toEpochDay } from '../../time/calendarDate';
import type { TimeZone } from '../../time/localTime';
import { CalendarError } from './CalendarError';
import { type ClockTime, parseClockTime, floorToEpochDay } from './eventTimes';

/** For a whole file. One step is about the work for one occurrence of a daily rule. */
const MAX_STEP_COUNT = 10_000;
/** A monthly rule tests every day of each month. */
const MONTHLY_STEPS_PER_YEAR = 100;
/** ical.js searches 28 years before it ends a rule whose BYSETPOS matches nothing. */
const UNMATCHED_RULE_STEPS = 28 * MONTHLY_STEPS_PER_YEAR;

/**
 * The iterator of ical.js does not return from `next()` for a rule that never matches, such as
 * daily on 30 February. With these parts and intervals it always does.
 */
const SUPPORTED_RULES: Record<string, { parts: string[]; maxInterval: number }> = {
  DAILY: { parts: ['BYDAY'], maxInterval: 366 },
  WEEKLY: { parts: ['BYDAY'], maxInterval: 53 },
  MONTHLY: { parts: ['BYDAY', 'BYMONTHDAY', 'BYMONTH', 'BYSETPOS'], maxInterval: 12 },
  YEARLY: { parts: ['BYDAY', 'BYMONTHDAY', 'BYMONTH', 'BYSETPOS', 'BYYEARDAY'], maxInterval: 100 },
};

function isSupportedRule({ freq, interval, parts }: ICAL.Recur): boolean {
  const limits = SUPPORTED_RULES[freq];
  if (!limits || interval > limits.maxInterval) return false;
  if (freq === 'DAILY' && parts.BYDAY) {
    if (interval % 7 === 0 || parts.BYDAY.some((weekday) => /\d/.test(weekday))) return false;
  }
  return Object.keys(parts).every((part) => limits.parts.includes(part));
}

/** Returns the local start of each occurrence, as an epoch day. */
export type ExpandRule = (rule: ICAL.Recur, start: ClockTime, timeZone: TimeZone) => number[];

/** The returned function expands up to `toDate`, and all its calls share one step limit. */
export function createRuleExpander(toDate: CalendarDate): ExpandRule {
  let stepCount = 0;

  function countSteps(count: number): void {
    stepCount += count;
    if (stepCount <= MAX_STEP_COUNT) return;
    throw new CalendarError(
      'tooManyEvents',
      `The recurrence rules need more than ${MAX_STEP_COUNT} steps to reach ${toDate}`,
    );
  }

  return (rule, start, timeZone) => {
    if (!isSupportedRule(rule)) {
      throw new CalendarError('unsupportedRecurrence', `Unsupported recurrence rule "${rule}"`);
    }
    // A rule refers to the written date, which for a UTC time can differ from the local one.
    const startDay = floorToEpochDay(start.writtenMs);
    const offsetDays = floorToEpochDay(start.localMs) - startDay;
    const until = rule.until && parseClockTime(rule.until.toString(), timeZone);
    const lastLocalDay = Math.min(toEpochDay(toDate), floorToEpochDay(until?.localMs ?? Infinity));
    if (startDay + offsetDays > lastLocalDay) return [];
    const firstDate = ICAL.Time.fromDateString(fromEpochDay(startDay));
    const boundedRule = rule.clone();
    boundedRule.until = ICAL.Time.fromDateString(fromEpochDay(lastLocalDay - offsetDays));
    const yearCount = boundedRule.until.year - firstDate.year + 1;
    countSteps(rule.freq === 'MONTHLY' ? yearCount * MONTHLY_STEPS_PER_YEAR : yearCount);

    const iterator = boundedRule.iterator(firstDate);
    const epochDays: number[] = [];
    for (let time = iterator.next(); time; time = iterator.next()) {
      countSteps(1);
      epochDays.push(floorToEpochDay(Date.UTC(time.year, time.month - 1, time.day)) + offsetDays);
    }
    if (epochDays.length <= 1 && rule.parts.BYSETPOS) countSteps(UNMATCHED_RULE_STEPS);
    return epochDays;
  };
}
