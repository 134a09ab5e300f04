import { ALL_PDF_OPTIONS, buildPdfText, createPdfInput, SCHOOL_YEAR } from '../../test/pdf';
import {
  CATEGORIES,
  CATEGORY_IDS,
  createAbsence,
  createEntry,
  createSchedule,
} from '../../test/records';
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
    ).toContain('Sick credit 8:00 Planned so far 31:12 Whole period: 40:00 Balance so far +2:05');
  });

  it('displays a note that time before the first schedule is not in the balance', () => {
    const entries = [createEntry('2027-01-11 08:00', '10:00')];
    const workSchedules = [createSchedule({ validFromDate: '2027-01-18' })];

    expect(buildPdfText({ entries, workSchedules })).toContain(
      'Balance 0:00 2:00 of the recorded time lies before the plan starts',
    );
  });

  it('explains the plan so far', () => {
    expect(buildPdfText({ now: '2027-01-14 16:00' })).toContain(
      'Planned so far is the plan of the days before 14 Jan 2027, and as much of that day’s plan',
    );
  });

  it('displays a note that the plan so far includes a sick day after today', () => {
    const absences = [createAbsence('sick', '2027-01-15')];

    expect(buildPdfText({ absences, options: ALL_PDF_OPTIONS, now: '2027-01-14 16:00' })).toMatch(
      /Planned so far 32:00 .* and that of all credited sick days\./,
    );
  });

  it('displays a note that time entered for a later day is not in the balance', () => {
    const entries = [createEntry('2027-01-15 08:00', '10:00')];

    expect(buildPdfText({ entries, now: '2027-01-11 07:00' })).toMatch(
      /Balance so far 0:00 .* 2:00 of the recorded time is entered for later days .* How the plan/,
    );
  });

  it('displays the credited legend when the bars include the sick credit', () => {
    const absences = [createAbsence('sick', '2027-01-13')];

    expect(buildPdfText({ absences, options: ALL_PDF_OPTIONS })).toContain(
      'Hours per week Recorded and credited Planned',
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
  it('displays no balance for a future week', () => {
    expect(buildPdfText({ now: '2027-01-05 12:00' })).toContain(
      '2 11 Jan – 17 Jan 2027 – 40:00 – 0:00 – Total',
    );
  });

  it('displays the planned time to date for a week in progress', () => {
    const entries = [createEntry('2027-01-11 08:00', '17:00')];

    expect(buildPdfText({ entries, now: '2027-01-12 07:00' })).toContain(
      'Planned Planned so far Recorded Balance so far 2 11 Jan – 17 Jan 2027 – 40:00 8:00 9:00 +1:00',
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

  it('repeats the header for each page of a long table', () => {
    const text = buildPdfText({ range: { fromDate: '2026-08-03', toDate: '2028-07-30' } });

    expect(text.match(/Weeks \(\d\/\d\) Week Period/g)).toEqual([
      'Weeks (1/2) Week Period',
      'Weeks (2/2) Week Period',
    ]);
  });
});

it('counts widget entries as timed and edited entries as manual', () => {
  const entries = [
    createEntry('2027-01-11 08:00', '10:00'),
    createEntry('2027-01-12 08:00', '09:00', { source: 'widget' }),
    createEntry('2027-01-13 08:00', '09:00', { source: 'manual' }),
  ];

  expect(buildPdfText({ entries })).toContain(
    'Measured with a timer 75% · 3:00 Entered or corrected by hand 25% · 1:00',
  );
});

it('displays a note that an entry over 24 hours is not counted', () => {
  expect(
    buildPdfText({ entries: [createEntry('2027-01-11 08:00', '2027-01-12 09:00')] }),
  ).toContain('1 entry is longer than 24 hours and is not counted.');
});

it("escapes every user's text", () => {
  const text = `<b id="x">&'`;
  const markup = buildPdfHtml(
    createPdfInput({
      range: SCHOOL_YEAR,
      categories: CATEGORIES.map((category) => ({ ...category, name: text })),
      entries: [createEntry('2027-01-11 08:00', '09:00', { note: text })],
      absences: [createAbsence('holiday', '2026-10-19', { note: text })],
      settings: {
        ...DEFAULT_SETTINGS,
        teacherName: text,
        schoolName: text,
      },
      options: ALL_PDF_OPTIONS,
    }),
  );

  expect(markup).not.toContain('<b id');
  // Name twice, school, category twice, and two notes.
  expect(markup.match(/&#60;b id=&#34;x&#34;&#62;&#38;&#39;/g)).toHaveLength(7);
});

it('refers to no external resource', () => {
  const entries = [createEntry('2027-01-11 08:00', '09:00')];

  expect(buildPdfHtml(createPdfInput({ entries, options: ALL_PDF_OPTIONS }))).not.toMatch(
    /https?:|url\(|@import|src=|href=/,
  );
});
