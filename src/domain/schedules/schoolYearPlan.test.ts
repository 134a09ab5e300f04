import { createAbsence, createSchedule } from '../../../test/records';
import {
  createAnnualSchedule,
  HOLIDAYS_2026,
  YEAR_2026,
  YEAR_2027,
} from '../../../test/schoolYear';
import { DEFAULT_SETTINGS } from '../records/settings';
import { formatDuration } from '../time/duration';
import { addAnnualHours, findPlanPrompt, setSchoolDayCount } from './schoolYearPlan';
import { getWeeklyTargetMinutes } from './workSchedule';

function findPrompt(schedule, overrides = {}) {
  return findPlanPrompt({
    schedules: [schedule],
    absences: HOLIDAYS_2026,
    settings: DEFAULT_SETTINGS,
    year: YEAR_2026,
    todayDate: '2027-01-14',
    ...overrides,
  });
}

function listWeeklyTargets(schedules) {
  return schedules.map(
    (schedule) => `${schedule.validFromDate} ${formatDuration(getWeeklyTargetMinutes(schedule))}`,
  );
}

describe('the holiday prompt', () => {
  it.each([
    ['2026-09-11', null],
    ['2026-09-14', { kind: 'holidays', holidayCount: 31 }],
  ])('needs over 30 days of school holidays (3 August to %s)', (endDate, expected) => {
    const absences = [createAbsence('holiday', '2026-08-03', { endDate })];

    expect(findPrompt(createSchedule(), { absences })).toEqual(expected);
  });

  it('is absent once it is answered', () => {
    const settings = { ...DEFAULT_SETTINGS, isHolidayPromptAnswered: true };

    expect(findPrompt(createSchedule(), { settings })).toBeNull();
  });

  it('is absent with annual hours', () => {
    expect(findPrompt(createAnnualSchedule())).toBeNull();
  });

  it('is absent during a working time of 0', () => {
    expect(findPrompt(createSchedule({ targetWeeklyMinutes: 0 }))).toBeNull();
  });
});

it('prompts for the day counts of a new school year', () => {
  expect(findPrompt(createAnnualSchedule(), { year: YEAR_2027 })).toEqual({ kind: 'dayCounts' });
});

it('does not prompt for day counts after onboarding in the first week of a school year', () => {
  expect(findPrompt(createAnnualSchedule({ validFromDate: '2026-07-27' }))).toBeNull();
});

it.each([
  [191, null],
  [190.5, { kind: 'schoolDays', plannedCount: 190.5, calendarCount: 193 }],
  [196, { kind: 'schoolDays', plannedCount: 196, calendarCount: 193 }],
])('compares %d school days with the 193 of the calendar', (schoolDayCount, expected) => {
  expect(findPrompt(createAnnualSchedule({ schoolDayCount }))).toEqual(expected);
});

describe('addAnnualHours', () => {
  const schedules = [
    createSchedule({ validFromDate: '2025-08-01' }),
    createSchedule({ validFromDate: '2027-02-01', targetWeeklyMinutes: 20 * 60 }),
  ];

  it('keeps the previous year, and scales typed hours for a later part-time schedule', () => {
    const terms = { ...schedules[0], annualMinutes: 1800 * 60, schoolDayCount: 193 };

    const result = addAnnualHours(schedules, { year: YEAR_2026, newId: 'new', terms });

    expect(listWeeklyTargets(result)).toEqual([
      '2025-08-01 40:00',
      '2026-08-01 46:38',
      '2027-02-01 23:19',
    ]);
  });

  it('calculates the hours of each schedule from its own weekly hours', () => {
    const counts = { weekdayCount: 260, publicHolidayCount: 7, leaveDayCount: 30 };
    const annualCalculation = { ...counts, weeklyMinutes: 2400 };
    const terms = {
      ...schedules[0],
      annualMinutes: 107_040,
      schoolDayCount: 193,
      annualCalculation,
    };

    const result = addAnnualHours(schedules, { year: YEAR_2026, newId: 'new', terms });

    expect(result[2]).toMatchObject({
      annualMinutes: 892 * 60,
      annualCalculation: { weeklyMinutes: 1200 },
    });
  });
});

it('sets the school days in each schedule of the year, and in no other', () => {
  const schedules = ['2025-08-01', '2026-08-01', '2027-02-01', '2027-08-01'].map((validFromDate) =>
    createAnnualSchedule({ validFromDate, schoolDayCount: 190 }),
  );

  const result = setSchoolDayCount(schedules, {
    year: YEAR_2026,
    newId: 'new',
    schoolDayCount: 193,
  });

  expect(result.map(({ schoolDayCount }) => schoolDayCount)).toEqual([190, 193, 193, 190]);
});
