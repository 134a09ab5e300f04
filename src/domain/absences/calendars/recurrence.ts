import ICAL from 'ical.js';
import { fromEpochDay } from '../../time/calendarDate';
import { EventError } from './CalendarError';
import type { CalendarEvent } from './calendarEvents';
import { floorToEpochDay, parseClockTime } from './eventTimes';

/** One step is about the work for one occurrence of a daily rule. */
const MAX_RULE_STEP_COUNT = 10_000;
const MAX_FILE_STEP_COUNT = 50_000;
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

/**
 * The returned generator yields the local start of each occurrence up to `toDay`, as an epoch day.
 * All its calls share one step limit. It throws an `EventError`.
 */
export function createRuleExpander(fromDay: number, toDay: number) {
  let fileStepCount = 0;

  function* expandRule(rule: ICAL.Recur, event: CalendarEvent): Generator<number> {
    // A rule refers to the written date, which for a UTC time can differ from the local one.
    const startDay = floorToEpochDay(event.start.writtenMs);
    const offsetDays = floorToEpochDay(event.start.localMs) - startDay;
    const until = rule.until && parseClockTime(rule.until.toString(), event.timeZone);
    const lastLocalDay = Math.min(toDay, floorToEpochDay(until?.localMs ?? Infinity));
    if (startDay + offsetDays > lastLocalDay || lastLocalDay + event.dayCount <= fromDay) return;
    if (!isSupportedRule(rule)) {
      throw new EventError('unsupportedRecurrence', `Unsupported recurrence rule "${rule}"`);
    }

    let ruleStepCount = 0;
    function countSteps(count: number): void {
      ruleStepCount += count;
      if (ruleStepCount > MAX_RULE_STEP_COUNT || fileStepCount + count > MAX_FILE_STEP_COUNT) {
        throw new EventError('tooManyRepeats', `The rule "${rule}" exceeds the step limit`);
      }
      fileStepCount += count;
    }

    const firstDate = ICAL.Time.fromDateString(fromEpochDay(startDay));
    const boundedRule = rule.clone();
    boundedRule.until = ICAL.Time.fromDateString(fromEpochDay(lastLocalDay - offsetDays));
    const yearCount = boundedRule.until.year - firstDate.year + 1;
    countSteps(rule.freq === 'MONTHLY' ? yearCount * MONTHLY_STEPS_PER_YEAR : yearCount);

    const iterator = boundedRule.iterator(firstDate);
    let occurrenceCount = 0;
    for (let time = iterator.next(); time; time = iterator.next()) {
      countSteps(1);
      occurrenceCount += 1;
      yield floorToEpochDay(Date.UTC(time.year, time.month - 1, time.day)) + offsetDays;
    }
    if (occurrenceCount <= 1 && rule.parts.BYSETPOS) countSteps(UNMATCHED_RULE_STEPS);
  }

  return function* expandRules(event: CalendarEvent): Generator<number> {
    for (const rule of event.rules) yield* expandRule(rule, event);
  };
}
