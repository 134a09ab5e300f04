import { randomUUID } from 'node:crypto';
import { createDefaultCategories, DEFAULT_CATEGORY_IDS } from '../src/domain/records/defaults';
import type { Absence, AbsenceType, TimeEntry, WorkSchedule } from '../src/domain/records/records';
import { DEFAULT_WORK_TERMS } from '../src/domain/schedules/workTermsDraft';
import { findMoments, type TimeZone } from '../src/domain/time/localTime';
import { en } from '../src/locales/en';

export const CATEGORY_IDS = DEFAULT_CATEGORY_IDS;
export const CATEGORIES = createDefaultCategories((key) => en.onboarding.categories[key]);

/** Returns an IANA zone that does not depend on the process's `TZ`. */
export function createTimeZone(timeZone: string): TimeZone {
  const format = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' });
  return (timestampMs) => {
    const [, sign, hours, minutes] =
      /GMT([+-])(\d\d):(\d\d)/.exec(format.format(timestampMs)) ?? [];
    return sign ? Number(sign + hours) * 60 + Number(sign + minutes) : 0;
  };
}

export const BERLIN = createTimeZone('Europe/Berlin');

/** Parses `2027-01-14 08:00` or `2027-01-14 08:00:30`. A repeated time is the earlier one. */
export function parseMoment(text: string, timeZone = BERLIN) {
  const [date = '', time = ''] = text.split(' ');
  const [hours = 0, minutes = 0, seconds = 0] = time.split(':').map(Number);
  const [moment] = findMoments({ date, minuteOfDay: hours * 60 + minutes }, timeZone);
  if (!moment) throw new RangeError(`The time "${text}" does not exist in the time zone`);
  return { ...moment, timestampMs: moment.timestampMs + seconds * 1000 };
}

export function parseTimestamp(text: string): number {
  return parseMoment(text).timestampMs;
}

/** `start` is a Berlin date and time. `end` may be a time alone, or `null` for a running entry. */
export function createEntry(
  start: string,
  end: string | null,
  overrides: Partial<TimeEntry> = {},
): TimeEntry {
  const startMoment = parseMoment(start);
  const endMoment = end && parseMoment(end.includes(' ') ? end : `${start.slice(0, 10)} ${end}`);
  return {
    id: randomUUID(),
    categoryId: CATEGORY_IDS.school,
    start: startMoment.timestampMs,
    startOffsetMinutes: startMoment.offsetMinutes,
    end: endMoment ? endMoment.timestampMs : null,
    endOffsetMinutes: endMoment ? endMoment.offsetMinutes : null,
    place: 'school',
    note: '',
    source: 'timer',
    updatedAt: 1,
    deleted: false,
    ...overrides,
  };
}

export function createAbsence(
  type: AbsenceType,
  startDate: string,
  overrides: Partial<Absence> = {},
): Absence {
  const fields = { type, startDate, endDate: startDate, halfDay: false, note: '' };
  return { id: randomUUID(), updatedAt: 1, deleted: false, ...fields, ...overrides };
}

/** Defaults to 40:00 over Monday to Friday, from Monday 2026-07-27. */
export function createSchedule(overrides: Partial<WorkSchedule> = {}): WorkSchedule {
  const fields = { ...DEFAULT_WORK_TERMS, validFromDate: '2026-07-27' };
  return { id: randomUUID(), updatedAt: 1, deleted: false, ...fields, ...overrides };
}
