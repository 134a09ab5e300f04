import { overlapsRange } from '../src/domain/absences/absence';
import type { Absence } from '../src/domain/records/records';
import {
  addDays,
  type CalendarDate,
  getDayRange,
  getWeekday,
  getWeekRange,
} from '../src/domain/time/calendarDate';
import { createRecordFields } from './sampleRecordFields';
import type { SampleTexts } from './sampleTexts';

export function createAbsence(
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
export function createHolidays(year: number, names: SampleTexts['holidays']): Absence[] {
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

export function isTermDay(date: CalendarDate, holidays: readonly Absence[]): boolean {
  const isHoliday = holidays.some((holiday) => overlapsRange(holiday, getDayRange(date)));
  return getWeekday(date) <= 5 && !isHoliday;
}
