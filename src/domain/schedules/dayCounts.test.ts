import { createAbsence, createSchedule } from '../../../test/records';
import {
  createAnnualSchedule,
  HOLIDAYS_2026,
  SUMMER_HOLIDAYS_2026,
  YEAR_2026,
} from '../../../test/schoolYear';
import { DEFAULT_SETTINGS } from '../records/settings';
import { countCalendarDays, suggestDayCounts } from './dayCounts';

const CALCULATED_SCHEDULE = createAnnualSchedule({
  schoolDayCount: 192.5,
  annualCalculation: {
    weeklyMinutes: 2460,
    weekdayCount: 260,
    publicHolidayCount: 9,
    leaveDayCount: 28,
  },
});

function suggestCounts(overrides = {}) {
  return suggestDayCounts({
    schedule: createSchedule(),
    validFromDate: '2027-01-14',
    absences: [],
    settings: DEFAULT_SETTINGS,
    ...overrides,
  });
}

it('prefills the counts from a complete calendar', () => {
  expect(suggestCounts({ absences: HOLIDAYS_2026 })).toEqual({
    weekdayCount: 260,
    publicHolidayCount: 7,
    leaveDayCount: 30,
    schoolDayCount: 193,
  });
});

it('prefills 8, 30 and 190 without a calendar', () => {
  expect(suggestCounts()).toMatchObject({
    publicHolidayCount: 8,
    leaveDayCount: 30,
    schoolDayCount: 190,
  });
});

it('prefills 190 school days while the past summer holidays are missing', () => {
  const absences = HOLIDAYS_2026.filter((absence) => absence !== SUMMER_HOLIDAYS_2026);

  expect(suggestCounts({ absences }).schoolDayCount).toBe(190);
});

it('prefills the leave days of format 1', () => {
  const settings = { ...DEFAULT_SETTINGS, annualLeaveDays: 27.5 };

  expect(suggestCounts({ settings }).leaveDayCount).toBe(27.5);
});

it('keeps the stored counts within their school year', () => {
  expect(suggestCounts({ schedule: CALCULATED_SCHEDULE, absences: HOLIDAYS_2026 })).toMatchObject({
    publicHolidayCount: 9,
    leaveDayCount: 28,
    schoolDayCount: 192.5,
  });
});

it('keeps only the leave days in the next school year', () => {
  expect(suggestCounts({ schedule: CALCULATED_SCHEDULE, validFromDate: '2027-08-01' })).toEqual({
    weekdayCount: 261,
    publicHolidayCount: 8,
    leaveDayCount: 28,
    schoolDayCount: 190,
  });
});

it('subtracts half a holiday from the school days, but neither leave nor sickness', () => {
  const absences = [
    createAbsence('holiday', '2027-01-11', { halfDay: true }),
    createAbsence('leave', '2027-01-12'),
    createAbsence('sick', '2027-01-13'),
  ];

  expect(countCalendarDays(absences, YEAR_2026).schoolDayCount).toBe(259.5);
});
