import { createAbsence, createEntry, createSchedule } from '../../../test/records';
import { createReportInput } from '../../../test/reportInput';
import { getWeeklyTargetMinutes } from '../schedules/workSchedule';
import { buildReport } from './report';

const WEDNESDAY = '2027-01-13';
const WHOLE_WEEK = { startDate: '2027-01-11', endDate: '2027-01-17' };
const TEACHING_LOAD = {
  model: 'teachingLoad',
  fullTimeWeeklyMinutes: 41 * 60,
  lessonsPerWeek: 20,
  fullLoadLessons: 25,
} as const;

function getDueMinutes(input) {
  return buildReport(createReportInput(input)).days.map((day) => day.plan.dueMinutes);
}

describe('schedules', () => {
  it('distributes 41:00 × 20 ÷ 25 with the remainder on the earliest days', () => {
    const workSchedules = [createSchedule(TEACHING_LOAD)];

    expect(getDueMinutes({ workSchedules })).toEqual([394, 394, 394, 393, 393, 0, 0]);
  });

  it('rounds 41:00 × 20 ÷ 25.5 to 32:09', () => {
    const schedule = createSchedule({ ...TEACHING_LOAD, fullLoadLessons: 25.5 });

    expect(getWeeklyTargetMinutes(schedule)).toBe(1929);
  });

  it('distributes weekly hours over the selected workdays', () => {
    const workSchedules = [createSchedule({ model: 'weeklyHours', workdays: [6, 1, 3, 2] })];

    expect(getDueMinutes({ workSchedules })).toEqual([600, 600, 600, 0, 0, 600, 0]);
  });

  it('uses Monday to Friday in the simple model', () => {
    const workSchedules = [createSchedule({ model: 'simple', workdays: [6] })];

    expect(getDueMinutes({ workSchedules })).toEqual([480, 480, 480, 480, 480, 0, 0]);
  });

  it('changes from 20:00 to 30:00 on a Wednesday', () => {
    const input = createReportInput({
      workSchedules: [
        createSchedule({ targetWeeklyMinutes: 30 * 60, validFromDate: WEDNESDAY }),
        createSchedule({ targetWeeklyMinutes: 20 * 60 }),
      ],
      range: { fromDate: '2027-01-04', toDate: '2027-01-24' },
    });

    expect(buildReport(input).weeks.map((week) => week.plannedMinutes / 60)).toEqual([20, 26, 30]);
  });

  it('uses the newer of two schedules for one date', () => {
    const workSchedules = [
      createSchedule({ targetWeeklyMinutes: 30 * 60, updatedAt: 2 }),
      createSchedule({ targetWeeklyMinutes: 20 * 60, updatedAt: 1 }),
    ];

    expect(buildReport(createReportInput({ workSchedules })).plannedMinutes).toBe(1800);
  });
});

describe('absences', () => {
  const halfDay = { halfDay: true };

  it.each([
    ['sick on Wednesday', [createAbsence('sick', WEDNESDAY)], 40, 8],
    ['leave on Wednesday', [createAbsence('leave', WEDNESDAY)], 32, 0],
    ['half a day of leave', [createAbsence('leave', WEDNESDAY, halfDay)], 36, 0],
    [
      'half a public holiday and half a day of leave',
      [
        createAbsence('publicHoliday', WEDNESDAY, halfDay),
        createAbsence('leave', WEDNESDAY, halfDay),
      ],
      32,
      0,
    ],
    [
      'two half days of leave on one date',
      [createAbsence('leave', WEDNESDAY, halfDay), createAbsence('leave', WEDNESDAY, halfDay)],
      36,
      0,
    ],
    [
      'sick on Wednesday in a holiday week',
      [createAbsence('sick', WEDNESDAY), createAbsence('holiday', WEDNESDAY, WHOLE_WEEK)],
      0,
      0,
    ],
    [
      'sick on Wednesday in a leave week',
      [createAbsence('leave', WEDNESDAY, WHOLE_WEEK), createAbsence('sick', WEDNESDAY)],
      8,
      8,
    ],
    ['a public holiday on Saturday', [createAbsence('publicHoliday', '2027-01-16')], 40, 0],
    [
      'a week of half days',
      [createAbsence('leave', WEDNESDAY, { ...WHOLE_WEEK, ...halfDay })],
      20,
      0,
    ],
    ['a deleted absence', [createAbsence('leave', WEDNESDAY, { deleted: true })], 40, 0],
  ])('plans and credits the week with %s', (_name, absences, plannedHours, creditedHours) => {
    expect(buildReport(createReportInput({ absences }))).toMatchObject({
      plannedMinutes: plannedHours * 60,
      creditedMinutes: creditedHours * 60,
      balanceMinutes: (creditedHours - plannedHours) * 60,
    });
  });

  it('returns 0 due minutes for a sick day', () => {
    expect(getDueMinutes({ absences: [createAbsence('sick', WEDNESDAY)] })[2]).toBe(0);
  });

  it('fills the smaller half of an odd day first', () => {
    const input = {
      workSchedules: [createSchedule(TEACHING_LOAD)],
      absences: [createAbsence('leave', '2027-01-14', halfDay)],
    };

    expect(getDueMinutes(input)[3]).toBe(197);
  });
});

describe('balanceToDateMinutes', () => {
  function buildThursdayReport(thursdayEnd) {
    const entries = [
      createEntry('2027-01-11 08:00', '17:20'),
      createEntry('2027-01-12 08:00', '16:45'),
      createEntry('2027-01-14 08:00', thursdayEnd),
    ];
    const absences = [createAbsence('sick', WEDNESDAY)];
    return buildReport(createReportInput({ entries, absences, now: '2027-01-14 18:00' }));
  }

  it('excludes today while today is under its plan', () => {
    expect(buildThursdayReport('15:12')).toMatchObject({
      balanceMinutes: -403,
      balanceToDateMinutes: 125,
    });
  });

  it('adds today once today is over its plan', () => {
    expect(buildThursdayReport('16:30').balanceToDateMinutes).toBe(155);
  });

  it('counts an entry that ends later today up to now', () => {
    expect(buildThursdayReport('21:00')).toMatchObject({
      recordedMinutes: 1865,
      balanceToDateMinutes: 245,
    });
  });

  it.each([
    ['09:00', 0],
    ['14:30', 30],
    ['16:00', 90],
  ])("at %s has %i minutes of a Saturday's entry from 14:00 to 15:30", (time, expectedMinutes) => {
    const entries = [createEntry('2027-01-16 14:00', '15:30')];
    const range = { fromDate: '2027-01-16', toDate: '2027-01-16' };

    const report = buildReport(createReportInput({ entries, range, now: `2027-01-16 ${time}` }));

    expect(report.balanceToDateMinutes).toBe(expectedMinutes);
  });
});

it('clips the first and last week to the range', () => {
  const range = { fromDate: '2027-01-01', toDate: '2027-01-12' };

  expect(buildReport(createReportInput({ range })).weeks.map((week) => week.range)).toEqual([
    { fromDate: '2027-01-01', toDate: '2027-01-03' },
    { fromDate: '2027-01-04', toDate: '2027-01-10' },
    { fromDate: '2027-01-11', toDate: '2027-01-12' },
  ]);
});
