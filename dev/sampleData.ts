import {
  addDays,
  type CalendarDate,
  getSchoolYearRange,
  getWeekday,
  getWeekRange,
  isInRange,
  listDates,
  MONDAY_TO_FRIDAY,
  MS_PER_MINUTE,
} from '../src/domain/calendarDate';
import {
  createDefaultCategories,
  DEFAULT_CATEGORY_IDS,
  DEFAULT_SETTINGS,
  type DefaultCategoryKey,
  getDefaultPlace,
} from '../src/domain/defaults';
import { deviceTimeZone, findMoments, toLocalTime, toMoment } from '../src/domain/localTime';
import type { Absence, RecordSet, TimeEntry, WorkSchedule } from '../src/domain/records';
import type { Locale } from '../src/locales/locale';
import { SAMPLE_TEXTS, type SampleTexts } from './sampleTexts';

export interface SampleOptions {
  nowMs: number;
  locale: Pick<Locale, 'language' | 't'>;
}

/** Work that occurs on a day with the given probability. The activities of one list never overlap. */
interface Activity {
  category: DefaultCategoryKey;
  startHour: number;
  minMinutes: number;
  maxMinutes: number;
  probability: number;
}

const TERM_DAY: Activity[] = [
  { category: 'school', startHour: 7.5, minMinutes: 270, maxMinutes: 345, probability: 1 },
  { category: 'outsideLessons', startHour: 13.5, minMinutes: 30, maxMinutes: 50, probability: 0.4 },
  {
    category: 'parentMeetings',
    startHour: 14.5,
    minMinutes: 20,
    maxMinutes: 45,
    probability: 0.25,
  },
  {
    category: 'lessonPreparation',
    startHour: 15.5,
    minMinutes: 45,
    maxMinutes: 110,
    probability: 0.9,
  },
  { category: 'tests', startHour: 17.5, minMinutes: 40, maxMinutes: 90, probability: 0.25 },
  { category: 'marking', startHour: 20, minMinutes: 50, maxMinutes: 140, probability: 0.55 },
];

const DAY_OFF: Activity[] = [
  { category: 'marking', startHour: 10, minMinutes: 60, maxMinutes: 180, probability: 0.35 },
  {
    category: 'lessonPreparation',
    startHour: 16,
    minMinutes: 45,
    maxMinutes: 120,
    probability: 0.3,
  },
];

const MAX_START_DELAY_MINUTES = 10;
const NOTE_PROBABILITY = 0.3;
/** Early in a school year, the sample includes the previous one. */
const MIN_HISTORY_DAYS = 90;

/** Returns a Lehmer generator of numbers between 0 and 1. */
function createRandom(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

function createRecordFields(id: string) {
  return { id: `sample-${id}`, updatedAt: 1, deleted: false };
}

function createSchedule(validFromDate: CalendarDate): WorkSchedule {
  return {
    ...createRecordFields('schedule'),
    validFromDate,
    model: 'weeklyHours',
    targetWeeklyMinutes: 40 * 60,
    workdays: MONDAY_TO_FRIDAY,
    lessonsPerWeek: 25,
    fullLoadLessons: 25,
    fullTimeWeeklyMinutes: 40 * 60,
  };
}

function createAbsence(
  type: Absence['type'],
  note: string,
  startDate: CalendarDate,
  endDate = startDate,
): Absence {
  return {
    ...createRecordFields(`${type}-${startDate}`),
    type,
    startDate,
    endDate,
    halfDay: false,
    note,
  };
}

/** Returns the holidays of the school year that starts on 1 August of `year`. */
function createHolidays(year: number, names: SampleTexts['holidays']): Absence[] {
  function createSchoolHoliday(name: string, dateInFirstWeek: CalendarDate, weekCount: number) {
    const monday = getWeekRange(dateInFirstWeek).fromDate;
    return createAbsence('holiday', name, monday, addDays(monday, weekCount * 7 - 3));
  }

  return [
    createAbsence('holiday', names.summer, `${year}-08-01`, `${year}-08-31`),
    createSchoolHoliday(names.autumn, `${year}-10-19`, 2),
    createAbsence('holiday', names.christmas, `${year}-12-23`, `${year + 1}-01-06`),
    createSchoolHoliday(names.spring, `${year + 1}-03-25`, 2),
    createAbsence('holiday', names.summer, `${year + 1}-07-19`, `${year + 1}-07-31`),
    createAbsence('publicHoliday', names.christmasDay, `${year}-12-25`),
    createAbsence('publicHoliday', names.newYearsDay, `${year + 1}-01-01`),
    createAbsence('publicHoliday', names.mayDay, `${year + 1}-05-01`),
  ];
}

function isTermDay(date: CalendarDate, holidays: readonly Absence[]): boolean {
  const isHoliday = holidays.some(({ startDate, endDate }) =>
    isInRange(date, { fromDate: startDate, toDate: endDate }),
  );
  return getWeekday(date) <= 5 && !isHoliday;
}

function createEntry(
  date: CalendarDate,
  activity: Activity,
  notes: readonly string[],
  getRandom: () => number,
): TimeEntry {
  const getInteger = (min: number, max: number) => min + Math.floor(getRandom() * (max - min + 1));
  const minuteOfDay = activity.startHour * 60 + getInteger(0, MAX_START_DELAY_MINUTES);
  const [start] = findMoments({ date, minuteOfDay }, deviceTimeZone);
  if (start === undefined) {
    throw new RangeError(`minuteOfDay ${minuteOfDay} does not exist on ${date}`);
  }
  const end =
    start.timestampMs + getInteger(activity.minMinutes, activity.maxMinutes) * MS_PER_MINUTE;
  const categoryId = DEFAULT_CATEGORY_IDS[activity.category];
  const note = getRandom() < NOTE_PROBABILITY ? notes[getInteger(0, notes.length - 1)] : undefined;
  return {
    ...createRecordFields(`${date}-${activity.category}`),
    categoryId,
    start: start.timestampMs,
    startOffsetMinutes: start.offsetMinutes,
    end,
    endOffsetMinutes: deviceTimeZone(end),
    place: getDefaultPlace(categoryId),
    note: note ?? '',
    source: 'timer',
  };
}

function getTodayDate(nowMs: number): CalendarDate {
  return toLocalTime(toMoment(nowMs, deviceTimeZone)).date;
}

/** Returns the records that exist right after onboarding with 40:00 a week. */
export function createOnboardedRecords({ nowMs, locale }: SampleOptions): RecordSet {
  return {
    categories: createDefaultCategories((key) => locale.t(`onboarding.categories.${key}`)),
    workSchedules: [createSchedule(getWeekRange(getTodayDate(nowMs)).fromDate)],
    settings: [DEFAULT_SETTINGS],
    absences: [],
    timetableSlots: [],
    entries: [],
  };
}

/** Returns a full-time teacher's school year up to `nowMs`. Equal options give equal records. */
export function createSampleRecords(options: SampleOptions): RecordSet {
  const texts = SAMPLE_TEXTS[options.locale.language];
  const todayDate = getTodayDate(options.nowMs);
  const getYearStart = (date: CalendarDate) =>
    getSchoolYearRange(date, DEFAULT_SETTINGS.schoolYearStart).fromDate;
  const fromDate = getYearStart(addDays(todayDate, -MIN_HISTORY_DAYS));
  const holidays = [...new Set([fromDate, getYearStart(todayDate)])].flatMap((yearStart) =>
    createHolidays(Number(yearStart.slice(0, 4)), texts.holidays),
  );
  const dates = listDates({ fromDate, toDate: todayDate });
  const sickDates = dates.filter((date) => date < todayDate && isTermDay(date, holidays)).slice(-1);

  const getRandom = createRandom(20_270_114);
  const entries = dates
    .filter((date) => !sickDates.includes(date))
    .flatMap((date) =>
      (isTermDay(date, holidays) ? TERM_DAY : DAY_OFF)
        .filter((activity) => getRandom() < activity.probability)
        .map((activity) => createEntry(date, activity, texts.notes[activity.category], getRandom)),
    );

  return {
    ...createOnboardedRecords(options),
    workSchedules: [createSchedule(fromDate)],
    absences: [...holidays, ...sickDates.map((date) => createAbsence('sick', '', date))],
    entries: entries.filter(({ end }) => end !== null && end <= options.nowMs),
  };
}
