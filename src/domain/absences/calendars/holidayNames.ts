import { countPeriodDates } from '../absence';
import type { HolidayPeriod } from './holidayCalendar';

export type PeriodKind = 'holiday' | 'publicHoliday' | 'work' | 'unknown';

/** A longer "half term" is the teaching time between two breaks. */
const MAX_HALF_TERM_DATE_COUNT = 17;
/** An event with clock times on at most this many dates is an appointment. */
const MAX_APPOINTMENT_DATE_COUNT = 2;

function createPattern(...alternatives: string[]): RegExp {
  return new RegExp(alternatives.join('|'), 'i');
}

/** Work, also where the name mentions a holiday, as in "Last day before the holidays". */
const ACTIVITY_PATTERN = createPattern(
  '\\b(meeting|evening|exams?|training|inset|trip|club|camp|concert|party|fair|assembly)\\b',
  '\\b(first day|last day|back to school|resumes?|reopens?|before|after)\\b',
  'konferenz|sitzung|prüfung|fortbildung|eltern|betreuung|programm|konzert|klassenfahrt',
  'schultag|schulbeginn|unterrichtsbeginn|\\b(vor|nach) den\\b',
);
const PUBLIC_HOLIDAY_PATTERN = createPattern(
  '(bank|public|national|federal) holiday|good friday|easter (sunday|monday)|whit monday',
  '(christmas|boxing|new year.?s|labou?r|memorial|independence|thanksgiving|may) day',
  'feiertag|neujahr|karfreitag|(oster|pfingst)(sonntag|montag)|himmelfahrt|fronleichnam',
  'deutschen einheit|tag der arbeit|reformationstag|allerheiligen|weihnachtstag|drei könige',
  'christtag|stefanitag|mariä empfängnis',
);
const HOLIDAY_PATTERN = createPattern(
  'holiday|vacation|\\bbreak\\b|recess|no school|school closed|closure|mid.?term$',
  'ferie|schulfrei|unterrichtsfrei|brückentag|vacances|vakantie|vacaciones|vacanze',
  '^(christmas|easter|weihnachten|ostern|pfingsten)[\\s\\d/]*$',
);
const HALF_TERM_PATTERN = /half.?term/i;
const TERM_PATTERN = /\bterm\b|semester|trimester|halbjahr|schuljahr|school year/i;

export function isHolidayName(name: string): boolean {
  return HOLIDAY_PATTERN.test(name) || PUBLIC_HOLIDAY_PATTERN.test(name);
}

/** Estimates what an event is from its clock times, its name and its length. */
export function classifyPeriod(period: HolidayPeriod): PeriodKind {
  const { name, times } = period;
  const dateCount = countPeriodDates(period);
  if (times && dateCount <= MAX_APPOINTMENT_DATE_COUNT) return 'work';
  if (ACTIVITY_PATTERN.test(name)) return 'work';
  if (PUBLIC_HOLIDAY_PATTERN.test(name)) return 'publicHoliday';
  if (HOLIDAY_PATTERN.test(name)) return 'holiday';
  if (HALF_TERM_PATTERN.test(name) && dateCount <= MAX_HALF_TERM_DATE_COUNT) return 'holiday';
  return TERM_PATTERN.test(name) ? 'work' : 'unknown';
}
