import { createDefaultCategories } from '../src/domain/records/defaults';
import type { Absence, RecordSet, WorkSchedule } from '../src/domain/records/records';
import { DEFAULT_SETTINGS } from '../src/domain/records/settings';
import { countCalendarDays } from '../src/domain/schedules/dayCounts';
import { NO_ANNUAL_HOURS } from '../src/domain/schedules/workSchedule';
import {
  addDays,
  type CalendarDate,
  getSchoolYearRange,
  getWeekRange,
  listDates,
  MONDAY_TO_FRIDAY,
} from '../src/domain/time/calendarDate';
import { deviceTimeZone, toLocalTime, toMoment } from '../src/domain/time/localTime';
import { createWeekChange } from '../src/domain/timetable/rotation';
import type { Locale } from '../src/locales/locale';
import { createAbsence, createHolidays, isTermDay } from './sampleAbsences';
import { createBudgets } from './sampleBudgets';
import { createEntries } from './sampleEntries';
import { createRecordFields } from './sampleRecordFields';
import { SAMPLE_TEXTS } from './sampleTexts';
import { createTimetable } from './sampleTimetable';

export interface SampleOptions {
  nowMs: number;
  locale: Pick<Locale, 'language' | 't'>;
}

/** Early in a school year, the sample includes the previous one. */
const MIN_HISTORY_DAYS = 90;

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
    ...NO_ANNUAL_HOURS,
  };
}

/** Has the annual hours that make a school week of this calendar 40:00. */
function createAnnualSchedule(yearStart: CalendarDate, holidays: readonly Absence[]): WorkSchedule {
  const year = getSchoolYearRange(yearStart, DEFAULT_SETTINGS.schoolYearStart);
  const { schoolDayCount } = countCalendarDays(holidays, year);
  return {
    ...createSchedule(yearStart),
    ...createRecordFields(`schedule-${yearStart}`),
    annualMinutes: schoolDayCount * 8 * 60,
    schoolDayCount,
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
    balanceAdjustments: [],
    budgets: [],
    imports: [],
    unworkedDays: [],
    settings: [],
    absences: [],
    classRenames: [],
    timetables: [],
    rotationChanges: [],
    timetableSlots: [],
    entries: [],
  };
}

/** Returns a full-time teacher's school year up to `nowMs`. The result is deterministic. */
export function createSampleRecords(options: SampleOptions): RecordSet {
  const texts = SAMPLE_TEXTS[options.locale.language];
  const todayDate = getTodayDate(options.nowMs);
  const getYearStart = (date: CalendarDate) =>
    getSchoolYearRange(date, DEFAULT_SETTINGS.schoolYearStart).fromDate;
  const fromDate = getYearStart(addDays(todayDate, -MIN_HISTORY_DAYS));
  const yearStarts = [...new Set([fromDate, getYearStart(todayDate)])];
  const holidays = yearStarts.flatMap((yearStart) =>
    createHolidays(Number(yearStart.slice(0, 4)), texts.holidays),
  );
  const dates = listDates({ fromDate, toDate: todayDate });
  const sickDates = dates.filter((date) => date < todayDate && isTermDay(date, holidays)).slice(-1);
  const workDates = dates.filter((date) => !sickDates.includes(date));
  const entries = createEntries(workDates, holidays, texts.notes);

  return {
    ...createOnboardedRecords(options),
    workSchedules: yearStarts.map((yearStart) => createAnnualSchedule(yearStart, holidays)),
    balanceAdjustments: [
      {
        ...createRecordFields('brought-along'),
        date: addDays(fromDate, -1),
        minutes: 62 * 60,
        reason: options.locale.t('balance.editor.presets.broughtAlong'),
      },
      {
        ...createRecordFields('paid-out'),
        date: addDays(todayDate, -30),
        minutes: -10 * 60,
        reason: options.locale.t('balance.editor.presets.paidOut'),
      },
    ],
    budgets: createBudgets(Number(getYearStart(todayDate).slice(0, 4)), texts.budgets),
    rotationChanges: [createWeekChange(fromDate, 'a')],
    absences: [...holidays, ...sickDates.map((date) => createAbsence('sick', '', date))],
    timetableSlots: createTimetable(fromDate),
    entries: entries.filter(({ end }) => end !== null && end <= options.nowMs),
  };
}
