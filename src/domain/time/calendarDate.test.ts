import {
  addDays,
  getIsoWeek,
  getMonthRange,
  getSchoolYearRange,
  getWeekRange,
} from './calendarDate';

it('follows 2026-W52 with 2026-W53, from 28 December to 3 January', () => {
  const date = addDays('2026-12-21', 7);

  expect(getIsoWeek(date)).toEqual({ year: 2026, weekNumber: 53 });
  expect(getWeekRange(date)).toEqual({ fromDate: '2026-12-28', toDate: '2027-01-03' });
});

it('assigns the last days of December 2025 to 2026-W01', () => {
  expect(getIsoWeek('2025-12-29')).toEqual({ year: 2026, weekNumber: 1 });
});

it('ends the week on a Sunday', () => {
  expect(getWeekRange('2027-01-10')).toEqual({ fromDate: '2027-01-04', toDate: '2027-01-10' });
});

it('ends February on day 29 in a leap year', () => {
  expect(getMonthRange('2028-02-10')).toEqual({ fromDate: '2028-02-01', toDate: '2028-02-29' });
});

it.each([
  ['2027-07-31', '2026-08-01', '2027-07-31'],
  ['2027-08-01', '2027-08-01', '2028-07-31'],
])('assigns %s to the school year from %s to %s', (date, fromDate, toDate) => {
  expect(getSchoolYearRange(date, '08-01')).toEqual({ fromDate, toDate });
});
