import { ALL_PDF_OPTIONS, buildPdfText, createPdfInput } from '../../test/pdf';
import { CATEGORY_IDS, createAbsence, createEntry, createSchedule } from '../../test/records';
import { DEFAULT_SETTINGS } from '../domain/records/settings';
import { buildPdfHtml } from './buildPdfHtml';

describe('page one', () => {
  it('displays the teacher, the school and the period', () => {
    const settings = { ...DEFAULT_SETTINGS, teacherName: 'Teacher 9b', schoolName: 'Hill School' };

    expect(buildPdfText({ settings })).toContain('11 Jan – 17 Jan 2027 Teacher 9b Hill School');
  });

  it('displays 0:00 for a range without entries', () => {
    expect(buildPdfText()).toContain('Hours by category 0:00 No time was recorded in this period.');
  });

  it('explains a teaching load that starts within the range', () => {
    const load = { lessonsPerWeek: 20, fullLoadLessons: 25, fullTimeWeeklyMinutes: 2460 };
    const workSchedules = [
      createSchedule({ validFromDate: '2025-08-04', targetWeeklyMinutes: 600 }),
      createSchedule(),
      createSchedule({ ...load, model: 'teachingLoad', validFromDate: '2027-01-13' }),
    ];

    expect(buildPdfText({ workSchedules })).toContain(
      'How the plan is calculated 40:00 hours a week, spread evenly over Mon, Tue, Wed, Thu, Fri. ' +
        'From 13 Jan 2027: 41:00 full-time hours × 20 of 25 lessons = 32:48 hours a week',
    );
  });

  it('displays the plan and the balance so far while the range is in progress', () => {
    const entries = [
      createEntry('2027-01-11 08:00', '17:20'),
      createEntry('2027-01-12 08:00', '16:45'),
      createEntry('2027-01-14 08:00', '15:12'),
    ];
    const absences = [createAbsence('sick', '2027-01-13')];

    expect(
      buildPdfText({ entries, absences, options: ALL_PDF_OPTIONS, now: '2027-01-14 16:00' }),
    ).toContain(
      'Balance so far +2:05 2:05 hours more than planned Recorded 25:17 Sick credit 8:00 Planned so far 31:12',
    );
  });

  it('displays a note that time before the first schedule is not in the balance', () => {
    const entries = [createEntry('2027-01-11 08:00', '10:00')];
    const workSchedules = [createSchedule({ validFromDate: '2027-01-18' })];

    expect(buildPdfText({ entries, workSchedules })).toContain(
      'Planned 0:00 Times are hours and minutes. 2:00 of the recorded time lies before the plan starts',
    );
  });

  it('displays the rest of a running period as hours to go', () => {
    expect(buildPdfText({ now: '2027-01-14 07:00' })).toContain(
      'it is counted up to 14 Jan 2027, whose plan counts only as far as it is worked. ' +
        '40:00 hours are still to go to meet the whole period’s plan.',
    );
  });

  it('displays the credited legend when the bars include the sick credit', () => {
    const absences = [createAbsence('sick', '2027-01-13')];

    expect(buildPdfText({ absences, options: ALL_PDF_OPTIONS })).toContain(
      'Hours per day Recorded and credited Planned',
    );
  });

  it("draws each category's icon in its color", () => {
    const entries = [
      createEntry('2027-01-11 08:00', '10:00'),
      createEntry('2027-01-11 10:00', '11:00', { categoryId: CATEGORY_IDS.marking }),
    ];

    const markup = buildPdfHtml(createPdfInput({ entries }));

    const icons = [...markup.matchAll(/category-icon"[^>]*stroke="(.*?)">\s*<path d="(.*?)"/g)];
    expect(icons.map(([, color]) => color)).toEqual(['#2563EB', '#7C3AED']);
    expect(new Set(icons.map(([, , path]) => path)).size).toBe(2);
  });

  it('lists the categories, largest first', () => {
    const entries = [
      createEntry('2027-01-11 08:00', '09:00'),
      createEntry('2027-01-11 09:00', '11:00', { categoryId: CATEGORY_IDS.marking }),
    ];

    expect(buildPdfText({ entries })).toContain(
      '1 Marking 2:00 67% 2 School 1:00 33% Total 3:00 100%',
    );
  });
});

describe('the tables', () => {
  it('displays the planned time to date for a week in progress', () => {
    const entries = [createEntry('2027-01-11 08:00', '17:00')];

    expect(buildPdfText({ entries, now: '2027-01-12 07:00' })).toContain(
      'Planned so far Recorded Balance so far 2 11 Jan – 12 Jan 2027 – 8:00 9:00 +1:00',
    );
  });

  it("displays under a week how much of its time precedes the plan's start", () => {
    const entries = [createEntry('2027-01-11 08:00', '10:00')];
    const workSchedules = [createSchedule({ validFromDate: '2027-01-15' })];

    expect(buildPdfText({ entries, workSchedules })).toContain(
      '8:00 2:00 −8:00 2:00 of the recorded time lies before the plan starts',
    );
  });

  it('counts each workday of overlapping absences once', () => {
    const absences = [
      createAbsence('holiday', '2027-01-09', { endDate: '2027-01-13' }),
      createAbsence('publicHoliday', '2027-01-13'),
      createAbsence('leave', '2027-01-15', { halfDay: true }),
    ];

    expect(buildPdfText({ absences, options: ALL_PDF_OPTIONS })).toContain(
      '11 Jan – 12 Jan 2027 Holiday 2 16:00 13 Jan 2027 Public holiday 1 8:00 ' +
        '15 Jan 2027 Leave, half day 0.5 4:00 Total 3.5 28:00',
    );
  });
});

it('separates timer, timetable, manual and imported time', () => {
  const entries = [
    createEntry('2027-01-11 08:00', '11:00'),
    createEntry('2027-01-12 08:00', '09:00', { source: 'widget' }),
    createEntry('2027-01-13 08:00', '11:00', { source: 'timetable' }),
    createEntry('2027-01-14 08:00', '10:00', { source: 'manual' }),
    createEntry('2027-01-15 08:00', '09:00', { source: 'import' }),
  ];

  expect(buildPdfText({ entries })).toContain(
    'Measured with a timer 4:00 40% Confirmed from the timetable 3:00 30% ' +
      'Entered or corrected by hand 2:00 20% Imported from a file 1:00 10%',
  );
});

it('lists no times for an entry without clock times', () => {
  const entries = [
    createEntry('2027-01-11 00:00', '02:30', { source: 'import', hasNoClockTimes: true }),
  ];

  expect(buildPdfText({ entries, options: ALL_PDF_OPTIONS })).toContain(
    '11 Jan 2027 School School Imported – – 2:30',
  );
});

it('displays a note that an entry over 24 hours is not counted', () => {
  expect(
    buildPdfText({ entries: [createEntry('2027-01-11 08:00', '2027-01-12 09:00')] }),
  ).toContain('1 entry is longer than 24 hours and is not counted.');
});

it('refers to no external resource', () => {
  const entries = [createEntry('2027-01-11 08:00', '09:00')];

  expect(buildPdfHtml(createPdfInput({ entries, options: ALL_PDF_OPTIONS }))).not.toMatch(
    /https?:|url\(|@import|src=|href=/,
  );
});
