import { ALL_PDF_OPTIONS, buildPdfText, SCHOOL_YEAR } from '../../test/pdf';
import { createAbsence, createEntry, createSchedule } from '../../test/records';
import { DEFAULT_SETTINGS } from '../domain/records/settings';

const AUTUMN_HOLIDAY = createAbsence('holiday', '2026-10-19', { endDate: '2026-10-30' });
const settings = { ...DEFAULT_SETTINGS, annualTargetMinutes: 1265 * 60 };

it('sets the recorded time against the target in a school year', () => {
  const entries = [createEntry('2027-01-11 08:00', '13:00')];

  expect(
    buildPdfText({ range: SCHOOL_YEAR, entries, absences: [AUTUMN_HOLIDAY], settings }),
  ).toContain('Annual account Recorded 5:00 Annual target 1265:00 Annual balance −1260:00');
});

it('shows how the target follows from the weekly hours', () => {
  const absences = [AUTUMN_HOLIDAY, createAbsence('publicHoliday', '2027-01-01')];

  expect(buildPdfText({ range: SCHOOL_YEAR, absences })).toContain(
    '2080:00 hours on all workdays − 8:00 on public holidays − 240:00 for 30 days of leave = 1832:00.',
  );
});

it('does not explain contract hours with the leave allowance', () => {
  expect(buildPdfText({ range: SCHOOL_YEAR, absences: [AUTUMN_HOLIDAY], settings })).not.toContain(
    'leave',
  );
});

it('shows the share of the year that a later start leaves', () => {
  // July 2027 has 22 workdays, and the year 250 outside the holiday.
  const workSchedules = [createSchedule({ validFromDate: '2027-07-01' })];

  expect(
    buildPdfText({ range: SCHOOL_YEAR, absences: [AUTUMN_HOLIDAY], workSchedules, settings }),
  ).toMatch(/Annual target 111:19 .* covers 176:00 of a whole year’s 2000:00 planned hours/);
});

it('shows the share of the year that sick days leave once types are included', () => {
  const absences = [AUTUMN_HOLIDAY, createAbsence('sick', '2027-01-13')];

  expect(buildPdfText({ range: SCHOOL_YEAR, absences, options: ALL_PDF_OPTIONS })).toContain(
    '1992:00 of a whole year’s 2000:00 planned hours remain',
  );
});

it('is omitted for a year before the first schedule', () => {
  const workSchedules = [createSchedule({ validFromDate: '2027-08-02' })];

  expect(
    buildPdfText({ range: SCHOOL_YEAR, absences: [AUTUMN_HOLIDAY], workSchedules }),
  ).not.toContain('Annual account');
});

it('has no figures until school holidays are entered', () => {
  expect(buildPdfText({ range: SCHOOL_YEAR })).toContain('Annual account No school holidays');
});

it('is omitted for any other range', () => {
  expect(buildPdfText({ absences: [AUTUMN_HOLIDAY] })).not.toContain('Annual account');
});
