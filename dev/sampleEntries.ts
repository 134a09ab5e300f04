import {
  DEFAULT_CATEGORY_IDS,
  type DefaultCategoryKey,
  getDefaultPlace,
} from '../src/domain/records/defaults';
import type { Absence, TimeEntry } from '../src/domain/records/records';
import {
  type CalendarDate,
  getWeekday,
  getWeekRange,
  listDates,
  MS_PER_MINUTE,
  toEpochDay,
} from '../src/domain/time/calendarDate';
import { deviceTimeZone, findMoments } from '../src/domain/time/localTime';
import { isTermDay } from './sampleAbsences';
import { createRecordFields } from './sampleRecordFields';
import { SAMPLE_CLASS_NAMES, type SampleTexts } from './sampleTexts';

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

/** Added to the days of an exam week, at hours that `TERM_DAY` and `DAY_OFF` leave free. */
const EXAM_TERM_DAY: Activity[] = [
  { category: 'marking', startHour: 22.5, minMinutes: 45, maxMinutes: 75, probability: 0.6 },
];
const EXAM_DAY_OFF: Activity[] = [
  { category: 'marking', startHour: 13.25, minMinutes: 120, maxMinutes: 150, probability: 1 },
  { category: 'tests', startHour: 19, minMinutes: 120, maxMinutes: 150, probability: 1 },
];

const DAILY_SEED = 20_270_114;
const EXAM_SEED = 20_261_207;
const TERM_WEEKS_PER_EXAM_WEEK = 6;
const MAX_START_DELAY_MINUTES = 10;
const NOTE_PROBABILITY = 0.3;
/** A morning at school spans several classes, so it has none. */
const CLASS_CATEGORIES: DefaultCategoryKey[] = ['lessonPreparation', 'marking', 'tests'];

/** Returns a Lehmer generator of numbers between 0 and 1. */
function createRandom(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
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
  const classIndex = (toEpochDay(date) + activity.minMinutes) % SAMPLE_CLASS_NAMES.length;
  return {
    ...createRecordFields(`${date}-${activity.startHour}`),
    categoryId,
    ...(CLASS_CATEGORIES.includes(activity.category) && {
      className: SAMPLE_CLASS_NAMES[classIndex],
    }),
    start: start.timestampMs,
    startOffsetMinutes: start.offsetMinutes,
    end,
    endOffsetMinutes: deviceTimeZone(end),
    place: getDefaultPlace(categoryId),
    note: note ?? '',
    source: 'timer',
  };
}

/** Returns the days of each sixth term week that is fully contained in `dates`. */
function listExamDates(dates: readonly CalendarDate[], holidays: readonly Absence[]) {
  return dates
    .filter((date) => getWeekday(date) === 1 && isTermDay(date, holidays))
    .filter((_monday, index) => (index + 1) % TERM_WEEKS_PER_EXAM_WEEK === 0)
    .map((monday) => listDates(getWeekRange(monday)))
    .filter((weekDates) => weekDates.every((date) => dates.includes(date)))
    .flat();
}

/** Returns the work on `dates`. An exam week has more than 48 hours. */
export function createEntries(
  dates: readonly CalendarDate[],
  holidays: readonly Absence[],
  notes: SampleTexts['notes'],
): TimeEntry[] {
  function createSeries(
    seed: number,
    seriesDates: readonly CalendarDate[],
    termDay: Activity[],
    dayOff: Activity[],
  ) {
    const getRandom = createRandom(seed);
    return seriesDates.flatMap((date) =>
      (isTermDay(date, holidays) ? termDay : dayOff)
        .filter((activity) => getRandom() < activity.probability)
        .map((activity) => createEntry(date, activity, notes[activity.category], getRandom)),
    );
  }

  return [
    ...createSeries(DAILY_SEED, dates, TERM_DAY, DAY_OFF),
    ...createSeries(EXAM_SEED, listExamDates(dates, holidays), EXAM_TERM_DAY, EXAM_DAY_OFF),
  ];
}
