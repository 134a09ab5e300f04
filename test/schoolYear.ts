import { randomUUID } from 'node:crypto';
import type { BalanceAdjustment, WorkSchedule } from '../src/domain/records/records';
import { createAbsence, createSchedule } from './records';

export const YEAR_2026 = { fromDate: '2026-08-01', toDate: '2027-07-31' };
export const YEAR_2027 = { fromDate: '2027-08-01', toDate: '2028-07-31' };

export const SUMMER_HOLIDAYS_2026 = createAbsence('holiday', '2026-07-20', {
  endDate: '2026-09-01',
});

/** North Rhine-Westphalia in 2026/27: 260 weekdays, 7 public holidays and 193 school days. */
export const HOLIDAYS_2026 = [
  SUMMER_HOLIDAYS_2026,
  ...[
    ['2026-10-17', '2026-10-31'],
    ['2026-12-23', '2027-01-06'],
    ['2027-03-22', '2027-04-03'],
    ['2027-05-18', '2027-05-18'],
    ['2027-07-19', '2027-08-31'],
  ].map(([startDate, endDate]) => createAbsence('holiday', startDate, { endDate })),
  ...[
    '2026-10-03',
    '2026-12-25',
    '2027-01-01',
    '2027-03-26',
    '2027-03-29',
    '2027-05-06',
    '2027-05-17',
    '2027-05-27',
  ].map((date) => createAbsence('publicHoliday', date)),
];

/** Defaults to 25 of 25 lessons at 1,800 hours over 193 days, which is 46:38 a school week. */
export function createAnnualSchedule(overrides: Partial<WorkSchedule> = {}): WorkSchedule {
  return createSchedule({
    validFromDate: YEAR_2026.fromDate,
    model: 'teachingLoad',
    annualMinutes: 1800 * 60,
    schoolDayCount: 193,
    ...overrides,
  });
}

export function createAdjustment(
  date: string,
  minutes: number,
  reason = 'Paid out',
): BalanceAdjustment {
  return { id: randomUUID(), updatedAt: 1, deleted: false, date, minutes, reason };
}
