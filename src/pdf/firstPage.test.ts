import { buildPdfText, SCHOOL_YEAR } from '../../test/pdf';
import { createAbsence, createEntry, createSchedule } from '../../test/records';
import { DEFAULT_SETTINGS } from '../domain/records/settings';
import { addDays } from '../domain/time/calendarDate';

const JANUARY = { fromDate: '2027-01-01', toDate: '2027-01-31' };

/** Returns an entry from 08:00 to `endTime` on each weekday. */
function createWeek(mondayDate, endTime) {
  return [0, 1, 2, 3, 4].map((index) =>
    createEntry(`${addDays(mondayDate, index)} 08:00`, endTime),
  );
}

describe('the statement', () => {
  it('runs from brought forward over each adjustment to overall', () => {
    const adjustments = [
      {
        id: 'a',
        date: '2027-01-15',
        minutes: -600,
        reason: 'Paid out',
        updatedAt: 1,
        deleted: false,
      },
    ];
    const entries = createWeek('2027-01-11', '19:42');

    expect(buildPdfText({ entries, adjustments, earlierBalanceMinutes: 3720 })).toContain(
      'Brought forward Before 11 Jan 2027 +62:00 This period 11 Jan – 17 Jan 2027 +18:30 ' +
        'Adjustment: Paid out 15 Jan 2027 −10:00 Overall +70:30',
    );
  });

  it("is omitted where it would repeat the period's balance", () => {
    expect(buildPdfText()).not.toContain('Overall');
  });
});

describe('the average school week', () => {
  const entries = [
    ...createWeek('2027-01-04', '17:00'),
    ...createWeek('2027-01-11', '15:30'),
    ...createWeek('2027-01-18', '12:00'),
    ...createWeek('2027-01-25', '10:00'),
  ];

  it('omits partial weeks, weeks with an absence and the running week', () => {
    const absences = [createAbsence('sick', '2027-01-20', { halfDay: true })];

    expect(buildPdfText({ range: JANUARY, entries, absences, now: '2027-01-31 12:00' })).toContain(
      'Average school week 41:15 against 40:00 planned (+1:15) ' +
        'From 2 whole weeks without holidays or absence, 1 of them over the plan.',
    );
  });

  it('omits weeks before the tracking start and weeks without a plan', () => {
    const workSchedules = [
      createSchedule({ validFromDate: '2027-01-05' }),
      createSchedule({ validFromDate: '2027-01-18', targetWeeklyMinutes: 0 }),
    ];

    expect(buildPdfText({ range: JANUARY, entries, workSchedules })).toContain(
      'Average school week 37:30 against 40:00 planned (−2:30) From 1 whole week',
    );
  });

  it('is omitted without a school week', () => {
    const absences = [createAbsence('holiday', '2027-01-01', { endDate: '2027-01-31' })];

    expect(buildPdfText({ range: JANUARY, entries, absences })).not.toContain('Average');
  });
});

describe('the personal statement', () => {
  const buildText = (personalStatement) =>
    buildPdfText({ settings: { ...DEFAULT_SETTINGS, personalStatement } });

  it('precedes the charts', () => {
    expect(buildText('First.\n\n\nSecond.')).toContain(
      'Personal statement First. Second. Hours per day',
    );
  });

  it('is omitted when it is blank', () => {
    expect(buildText(' \n')).not.toContain('Personal statement');
  });
});

describe('the plan', () => {
  const buildText = (terms) =>
    buildPdfText({ range: SCHOOL_YEAR, workSchedules: [createSchedule(terms)] });
  const calculatedHours = {
    annualMinutes: 1828 * 60 + 36,
    schoolDayCount: 193,
    annualCalculation: {
      weeklyMinutes: 2460,
      weekdayCount: 260,
      publicHolidayCount: 7,
      leaveDayCount: 30,
    },
  };

  it('derives the school week from typed annual hours', () => {
    expect(buildText({ annualMinutes: 1265 * 60, schoolDayCount: 195 })).toContain(
      '1265:00 hours a year × 5 ÷ 195 school days = 32:26 hours a school week',
    );
  });

  it('displays the calculation of the annual hours', () => {
    expect(buildText(calculatedHours)).toContain(
      '41:00 hours a week × (260 weekdays − 7 public holidays − 30 leave days) ÷ 5 = 1828:36 hours ' +
        'a year. 1828:36 hours a year × 5 ÷ 193 school days = 47:22 hours a school week',
    );
  });

  it("applies a teaching load's share to the annual hours", () => {
    const load = { model: 'teachingLoad', lessonsPerWeek: 15, fullLoadLessons: 25 };

    expect(buildText({ ...calculatedHours, ...load })).toContain(
      '1828:36 full-time hours a year × 5 ÷ 193 school days × 15 of 25 lessons = 28:25 hours',
    );
  });

  it('names a working time of 0', () => {
    expect(buildText({ validFromDate: '2027-02-01', targetWeeklyMinutes: 0 })).toContain(
      'From 1 Feb 2027: No hours are planned.',
    );
  });
});
