import { createAbsence, createEntry } from '../../../test/records';
import { createReportInput } from '../../../test/reportInput';
import {
  createAnnualSchedule,
  HOLIDAYS_2026,
  SUMMER_HOLIDAYS_2026,
  YEAR_2026,
} from '../../../test/schoolYear';
import { buildReport } from '../counting/report';
import { formatDuration } from '../time/duration';

const FULL_TIME = createAnnualSchedule();

function buildYearReport(overrides) {
  const fields = { range: YEAR_2026, absences: HOLIDAYS_2026, workSchedules: [FULL_TIME] };
  return buildReport(createReportInput({ ...fields, ...overrides }));
}

function formatWeekPlan(report, fromDate: string): string {
  return formatDuration(
    report.weeks.find((week) => week.range.fromDate === fromDate).plannedMinutes,
  );
}

it('plans 46:38, and 27:59 once 25 lessons become 15 on 1 February', () => {
  const partTime = createAnnualSchedule({ validFromDate: '2027-02-01', lessonsPerWeek: 15 });

  const report = buildYearReport({ workSchedules: [FULL_TIME, partTime] });

  expect(formatWeekPlan(report, '2027-01-25')).toBe('46:38');
  expect(formatWeekPlan(report, '2027-02-01')).toBe('27:59');
});

it.each([
  ['15 lessons from 1 February', { validFromDate: '2027-02-01', lessonsPerWeek: 15 }, '2027-01-31'],
  ['next year’s hours', { validFromDate: '2027-08-01', annualMinutes: 90_000 }, '2027-07-31'],
])('leaves the earlier dates unchanged after %s', (_name, changes, toDate) => {
  const range = { fromDate: YEAR_2026.fromDate, toDate };

  const report = buildYearReport({
    range,
    workSchedules: [FULL_TIME, createAnnualSchedule(changes)],
  });

  expect(report).toEqual(buildYearReport({ range }));
});

it('returns the same metrics from September with and without the past summer holidays', () => {
  const workSchedules = [createAnnualSchedule({ validFromDate: '2026-09-07' })];
  const absences = HOLIDAYS_2026.filter((absence) => absence !== SUMMER_HOLIDAYS_2026);

  const report = buildYearReport({ workSchedules, absences });

  expect(report.weeks).toEqual(buildYearReport({ workSchedules }).weeks);
});

it('plans 0 from the first day of parental leave', () => {
  const parentalLeave = createAnnualSchedule({ validFromDate: '2027-02-01', lessonsPerWeek: 0 });
  const range = { fromDate: '2027-02-01', toDate: YEAR_2026.toDate };

  const report = buildYearReport({ range, workSchedules: [FULL_TIME, parentalLeave] });

  expect(report).toMatchObject({ plannedMinutes: 0, balanceMinutes: 0 });
});

it('credits a sick day with its share of the school week', () => {
  const report = buildYearReport({ absences: [createAbsence('sick', '2027-01-11')] });

  expect(report.creditedMinutes).toBe(560);
});

it.each([
  ['2027-01-11 16:00', { balanceToDateMinutes: 0, remainingMinutes: 32 * 60 + 19 }],
  ['2027-01-18 08:00', { balanceToDateMinutes: -(32 * 60 + 19), remainingMinutes: 0 }],
])('has hours to go only while the week is running (%s)', (now, expected) => {
  const entries = [createEntry('2027-01-11 08:00', '15:41')];

  expect(buildReport(createReportInput({ entries, now }))).toMatchObject(expected);
});
