import { CATEGORY_IDS, createAbsence, createEntry, createSchedule } from '../../../test/records';
import { createReportInput } from '../../../test/reportInput';
import { buildReport } from '../counting/report';
import { DEFAULT_SETTINGS } from '../records/settings';
import { type AnnualTerms, buildAnnualAccount } from './annualAccount';

const SCHOOL_YEAR = { fromDate: '2026-08-01', toDate: '2027-07-31' };

// North Rhine-Westphalia, 2026/27.
const PUBLIC_HOLIDAYS = [
  '2026-10-03',
  '2026-11-01',
  '2026-12-25',
  '2026-12-26',
  '2027-01-01',
  '2027-03-26',
  '2027-03-29',
  '2027-05-01',
  '2027-05-06',
  '2027-05-17',
  '2027-05-27',
].map((date) => createAbsence('publicHoliday', date));
const SCHOOL_HOLIDAYS = [
  ['2026-07-20', '2026-09-01'],
  ['2026-10-17', '2026-10-31'],
  ['2026-12-23', '2027-01-06'],
  ['2027-03-22', '2027-04-03'],
  ['2027-05-18', '2027-05-18'],
  ['2027-07-19', '2027-08-31'],
].map(([startDate, endDate]) => createAbsence('holiday', startDate, { endDate }));
const HOLIDAYS = [...PUBLIC_HOLIDAYS, ...SCHOOL_HOLIDAYS];

/** 193 planned days of 8:00 each, which makes 40:00 a term week. */
const CONTRACT = { annualTargetMinutes: 193 * 480 };

function buildYear(
  overrides: Parameters<typeof createReportInput>[0] & { trackedFromDate?: string } = {},
  terms: Partial<AnnualTerms> = {},
) {
  const validFromDate = overrides.trackedFromDate ?? '2026-07-27';
  const input = createReportInput({
    range: SCHOOL_YEAR,
    absences: HOLIDAYS,
    workSchedules: [createSchedule({ targetWeeklyMinutes: 41 * 60, validFromDate })],
    ...overrides,
  });
  const report = buildReport(input);
  const settings = { ...DEFAULT_SETTINGS, ...terms };
  return { report, account: buildAnnualAccount({ ...input, report, settings }) };
}

describe('the target', () => {
  it('is 1828:36 for the whole year, whose weekly plan totals 1582:36', () => {
    const { report, account } = buildYear();

    expect(report.plannedMinutes).toBe(1582 * 60 + 36);
    expect(account.targetMinutes).toBe(1828 * 60 + 36);
  });

  it('is 1146:26 when tracking starts on 2027-01-11, with a weekly plan of 992:12', () => {
    const { report, account } = buildYear({ trackedFromDate: '2027-01-11' });

    expect(report.plannedMinutes).toBe(992 * 60 + 12);
    expect(account.targetMinutes).toBe(1146 * 60 + 26);
  });

  it('is 1781:14 with one term week of sickness', () => {
    const sickWeek = createAbsence('sick', '2026-11-09', { endDate: '2026-11-13' });

    const { account } = buildYear({ absences: [...HOLIDAYS, sickWeek] });

    expect(account.targetMinutes).toBe(1781 * 60 + 14);
  });

  it('falls by one weekly target for five more leave days', () => {
    const { account } = buildYear({}, { annualLeaveDays: 35 });

    expect(account.targetMinutes).toBe(1787 * 60 + 36);
  });

  it('falls by half a day for a half public holiday', () => {
    const halfDay = createAbsence('publicHoliday', '2026-11-11', { halfDay: true });

    const { account } = buildYear({ absences: [...HOLIDAYS, halfDay] });

    expect(account.targetMinutes).toBe(1824 * 60 + 30);
  });

  it('is the annual hours of the contract where they are given', () => {
    const { account } = buildYear({}, { annualTargetMinutes: 1265 * 60 });

    expect(account.targetMinutes).toBe(1265 * 60);
  });

  it('is 0 for a year without a planned day', () => {
    const absences = [createAbsence('leave', '2026-08-01', { endDate: '2027-07-31' })];

    const { account } = buildYear({ absences, now: '2027-01-14 12:00' });

    expect(account).toMatchObject({ targetMinutes: 0, requiredWeeklyMinutes: null });
  });
});

describe('the recorded time', () => {
  it('counts only the minutes that the report gives to the chosen categories', () => {
    const entries = [
      createEntry('2027-01-11 08:00', '13:00'),
      createEntry('2027-01-11 12:00', '14:00', { categoryId: CATEGORY_IDS.marking }),
    ];

    const { account } = buildYear({ entries }, { annualCategoryIds: [CATEGORY_IDS.school] });

    expect(account.recordedMinutes).toBe(240);
  });

  it('leaves out the dates before the first schedule', () => {
    const entries = [createEntry('2027-01-08 08:00', '13:00')];

    const { account } = buildYear({ entries, trackedFromDate: '2027-01-11' });

    expect(account.recordedMinutes).toBe(0);
  });
});

describe('the balance so far', () => {
  it.each([
    { end: '12:00', expectedMinutes: 60 },
    { end: '16:30', expectedMinutes: 90 },
  ])('includes today only once it is positive: work until $end', ({ end, expectedMinutes }) => {
    const entries = [
      createEntry('2027-01-11 08:00', '17:00'),
      createEntry('2027-01-12 08:00', end),
    ];

    const { account } = buildYear(
      { entries, trackedFromDate: '2027-01-11', now: '2027-01-12 18:00' },
      CONTRACT,
    );

    expect(account.balanceToDateMinutes).toBe(expectedMinutes);
  });
});

describe('the time per remaining term week', () => {
  it.each([
    { name: 'spreads the target over the term weeks', now: '2027-07-05 07:00', expected: 2400 },
    { name: 'spreads a shortfall over the last week', now: '2027-07-12 07:00', expected: 4800 },
    { name: 'is not extrapolated from the last day', now: '2027-07-16 07:00', expected: 4800 },
    { name: 'is null after the last planned day', now: '2027-07-17 07:00', expected: null },
  ])('$name', ({ now, expected }) => {
    const { account } = buildYear({ trackedFromDate: '2027-07-05', now }, CONTRACT);

    expect(account.requiredWeeklyMinutes).toBe(expected);
  });

  it('does not change while today is worked at the target pace', () => {
    const entries = [createEntry('2027-07-05 08:00', '12:00')];

    const { account } = buildYear(
      { entries, trackedFromDate: '2027-07-05', now: '2027-07-05 12:00' },
      CONTRACT,
    );

    expect(account.requiredWeeklyMinutes).toBe(2400);
  });
});

describe('hasSchoolHolidays', () => {
  it.each([
    { name: 'is true with the school holidays', absences: HOLIDAYS, expected: true },
    { name: 'is false with public holidays alone', absences: PUBLIC_HOLIDAYS, expected: false },
    {
      name: "is false with only the end of the previous year's summer holidays",
      absences: SCHOOL_HOLIDAYS.slice(0, 1),
      expected: false,
    },
  ])('$name', ({ absences, expected }) => {
    expect(buildYear({ absences }).account.hasSchoolHolidays).toBe(expected);
  });
});
