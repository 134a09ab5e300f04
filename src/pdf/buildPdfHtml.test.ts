import {
  CATEGORIES,
  CATEGORY_IDS,
  createAbsence,
  createEntry,
  createSchedule,
} from '../../test/records';
import { createPdfInput, extractText } from '../../test/pdf';
import { DEFAULT_SETTINGS } from '../domain/defaults';
import { buildPdfHtml } from './buildPdfHtml';

const SCHOOL_YEAR = { fromDate: '2026-08-01', toDate: '2027-07-31' };
const ALL_OPTIONS = { includesEntries: true, includesNotes: true, includesAbsenceTypes: true };
const AUTUMN_HOLIDAY = createAbsence('holiday', '2026-10-19', { endDate: '2026-10-30' });

function buildText(overrides) {
  return extractText(buildPdfHtml(createPdfInput(overrides)));
}

describe('page one', () => {
  it('names the teacher, the school and the period', () => {
    const settings = { ...DEFAULT_SETTINGS, teacherName: 'Ms Ortiz', schoolName: 'Hill School' };

    expect(buildText({ settings })).toContain('11 Jan – 17 Jan 2027 Ms Ortiz Hill School');
  });

  it('shows 0:00 for a range without entries', () => {
    expect(buildText()).toContain('Hours by category 0:00 No time was recorded in this period.');
  });

  it('explains a teaching load that starts within the range', () => {
    const load = { lessonsPerWeek: 20, fullLoadLessons: 25, fullTimeWeeklyMinutes: 2460 };
    const workSchedules = [
      createSchedule({ validFromDate: '2025-08-04', targetWeeklyMinutes: 600 }),
      createSchedule(),
      createSchedule({ ...load, model: 'teachingLoad', validFromDate: '2027-01-13' }),
    ];

    expect(buildText({ workSchedules })).toContain(
      'How the plan is calculated 40:00 hours a week, spread evenly over Mon, Tue, Wed, Thu, Fri. ' +
        'From 13 Jan 2027: 41:00 full-time hours × 20 of 25 lessons = 32:48 hours a week',
    );
  });

  it('shows the plan and the balance so far while the range is in progress', () => {
    const entries = [
      createEntry('2027-01-11 08:00', '17:20'),
      createEntry('2027-01-12 08:00', '16:45'),
      createEntry('2027-01-14 08:00', '15:12'),
    ];
    const absences = [createAbsence('sick', '2027-01-13')];

    expect(
      buildText({ entries, absences, options: ALL_OPTIONS, now: '2027-01-14 16:00' }),
    ).toContain('Sick credit 8:00 Planned so far 31:12 Whole period: 40:00 Balance so far +2:05');
  });

  it('says that time before the first schedule is not in the balance', () => {
    const entries = [createEntry('2027-01-11 08:00', '10:00')];
    const workSchedules = [createSchedule({ validFromDate: '2027-01-18' })];

    expect(buildText({ entries, workSchedules })).toContain(
      'Balance 0:00 2:00 of the recorded time lies before the plan starts',
    );
  });

  it('lists the categories, largest first', () => {
    const entries = [
      createEntry('2027-01-11 08:00', '09:00'),
      createEntry('2027-01-11 09:00', '11:00', { categoryId: CATEGORY_IDS.marking }),
    ];

    expect(buildText({ entries })).toContain(
      '1 Marking 2:00 67% 2 School 1:00 33% Total 3:00 100%',
    );
  });
});

describe('the annual account', () => {
  const settings = { ...DEFAULT_SETTINGS, annualTargetMinutes: 1265 * 60 };

  it('sets the recorded time against the target in a school year', () => {
    const entries = [createEntry('2027-01-11 08:00', '13:00')];

    expect(
      buildText({ range: SCHOOL_YEAR, entries, absences: [AUTUMN_HOLIDAY], settings }),
    ).toContain('Annual account Recorded 5:00 Annual target 1265:00 Annual balance −1260:00');
  });

  it('has no figures until school holidays are entered', () => {
    expect(buildText({ range: SCHOOL_YEAR })).toContain('Annual account No school holidays');
  });

  it('is omitted for any other range', () => {
    expect(buildText({ absences: [AUTUMN_HOLIDAY] })).not.toContain('Annual account');
  });
});

describe('the tables', () => {
  it('gives a future week no balance', () => {
    expect(buildText({ now: '2027-01-05 12:00' })).toContain(
      '2 11 Jan – 17 Jan 2027 – 40:00 0:00 – Total',
    );
  });

  it('counts each workday of overlapping absences once', () => {
    const absences = [
      createAbsence('holiday', '2027-01-09', { endDate: '2027-01-13' }),
      createAbsence('publicHoliday', '2027-01-13'),
      createAbsence('leave', '2027-01-15', { halfDay: true }),
    ];

    expect(buildText({ absences, options: ALL_OPTIONS })).toContain(
      '11 Jan – 12 Jan 2027 Holiday 2 16:00 13 Jan 2027 Public holiday 1 8:00 ' +
        '15 Jan 2027 Leave, half day 0.5 4:00 Total 3.5 28:00',
    );
  });

  it('repeats the header for each page of a long table', () => {
    const text = buildText({ range: { fromDate: '2026-08-03', toDate: '2028-07-30' } });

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

  expect(buildText({ entries })).toContain(
    'Measured with a timer 75% · 3:00 Entered or corrected by hand 25% · 1:00',
  );
});

it('says that an entry over 24 hours is not counted', () => {
  expect(buildText({ entries: [createEntry('2027-01-11 08:00', '2027-01-12 09:00')] })).toContain(
    '1 entry is longer than 24 hours and is not counted.',
  );
});

it("escapes every user's text", () => {
  const text = `<b id="x">&'`;
  const markup = buildPdfHtml(
    createPdfInput({
      range: SCHOOL_YEAR,
      categories: CATEGORIES.map((category) => ({ ...category, name: text })),
      entries: [createEntry('2027-01-11 08:00', '09:00', { note: text })],
      absences: [{ ...AUTUMN_HOLIDAY, note: text }],
      settings: {
        ...DEFAULT_SETTINGS,
        teacherName: text,
        schoolName: text,
        annualCategoryIds: [CATEGORY_IDS.school],
      },
      options: ALL_OPTIONS,
    }),
  );

  expect(markup).not.toContain('<b id');
  // Name twice, school, category three times, and two notes.
  expect(markup.match(/&#60;b id=&#34;x&#34;&#62;&#38;&#39;/g)).toHaveLength(8);
});

it('refers to no external resource', () => {
  const entries = [createEntry('2027-01-11 08:00', '09:00')];

  expect(buildPdfHtml(createPdfInput({ entries, options: ALL_OPTIONS }))).not.toMatch(
    /https?:|url\(|@import|src=|href=/,
  );
});
