import fc from 'fast-check';
import { ALL_PDF_OPTIONS, buildPdfText, createPdfInput, SCHOOL_YEAR } from '../../test/pdf';
import { createAbsence, createEntry, createSchedule } from '../../test/records';
import { buildReport } from '../domain/counting/report';
import { ABSENCE_TYPES } from '../domain/records/records';
import { addDays } from '../domain/time/calendarDate';
import { buildPdfHtml } from './buildPdfHtml';
import { buildPdfContent, DEFAULT_PDF_OPTIONS } from './pdfContent';

const PROPERTY_OPTIONS = { seed: 20_270_114, numRuns: 40 };
const HOLIDAY = createAbsence('holiday', '2026-12-23', { endDate: '2027-01-06' });
const ENTRY = createEntry('2027-01-11 08:00', '09:00', { note: 'Call with a parent' });
const SICK_DAY = createAbsence('sick', '2027-01-13', { note: 'Migraine' });
/** 40:00 a school week. */
const ANNUAL_HOURS = { annualMinutes: 1520 * 60, schoolDayCount: 190 };

const absenceArbitrary = fc
  .tuple(fc.constantFrom(...ABSENCE_TYPES), fc.nat(20), fc.nat(6), fc.boolean())
  .map(([type, dayIndex, extraDayCount, halfDay]) => {
    const startDate = addDays('2027-01-01', dayIndex);
    return createAbsence(type, startDate, { endDate: addDays(startDate, extraDayCount), halfDay });
  });

function buildText(options) {
  return buildPdfText({
    entries: [ENTRY],
    absences: [SICK_DAY],
    options: { ...DEFAULT_PDF_OPTIONS, ...options },
  });
}

it('subtracts the sick credit from planned time while types are hidden', () => {
  expect(buildText({})).toContain(
    'Balance −31:00 31:00 hours less than planned Recorded 1:00 Planned 32:00',
  );
});

it('displays the sick credit once types are included', () => {
  expect(buildText({ includesAbsenceTypes: true })).toContain(
    'Balance −31:00 31:00 hours less than planned Recorded 1:00 Sick credit 8:00 Planned 40:00',
  );
});

it('does not mention sickness while types are hidden', () => {
  expect(buildText({ includesEntries: true, includesNotes: true })).not.toMatch(/sick|Migraine/i);
});

it.each([
  [false, 'Holidays and absences 1:00'],
  [true, 'Holidays 0:00'],
])('labels work on a sick day with includesAbsenceTypes %s', (includesAbsenceTypes, expected) => {
  const entries = [createEntry('2027-01-13 08:00', '09:00')];
  const options = { ...ALL_PDF_OPTIONS, includesAbsenceTypes };

  expect(buildPdfText({ entries, absences: [SICK_DAY], options })).toContain(expected);
});

it('omits notes unless they are included', () => {
  expect(buildText({ includesEntries: true, includesAbsenceTypes: true })).not.toMatch(
    /Call with a parent|Migraine/,
  );
});

it('prints the notes of entries and absences with every option on', () => {
  expect(
    buildText({ includesEntries: true, includesNotes: true, includesAbsenceTypes: true }),
  ).toMatch(/Migraine.*Call with a parent/);
});

it('builds the same school-year document for sick days as for leave', () => {
  const buildMarkup = (absences) =>
    buildPdfHtml(
      createPdfInput({
        range: SCHOOL_YEAR,
        now: '2027-01-14 16:00',
        entries: [ENTRY],
        absences: [HOLIDAY, ...absences],
        options: { ...ALL_PDF_OPTIONS, includesAbsenceTypes: false },
      }),
    );

  fc.assert(
    fc.property(fc.array(absenceArbitrary, { minLength: 1, maxLength: 4 }), (absences) => {
      const retype = (type) => absences.map((absence) => ({ ...absence, type, note: type }));

      expect(buildMarkup(retype('sick'))).toBe(buildMarkup(retype('leave')));
    }),
    PROPERTY_OPTIONS,
  );
});

it('does not reveal a sick day within leave', () => {
  const leave = createAbsence('leave', '2027-01-11', { endDate: '2027-01-15' });

  expect(buildPdfHtml(createPdfInput({ absences: [leave, SICK_DAY] }))).toBe(
    buildPdfHtml(createPdfInput({ absences: [leave] })),
  );
});

it('keeps the balance of every week while types are hidden', () => {
  const listBalances = ({ weeks }) =>
    weeks.map((week) => [week.balanceMinutes, week.balanceToDateMinutes]);

  fc.assert(
    fc.property(fc.array(absenceArbitrary, { maxLength: 8 }), (absences) => {
      const input = createPdfInput({
        absences,
        range: { fromDate: '2027-01-03', toDate: '2027-01-24' },
        now: '2027-01-14 16:00',
        // Its days have an odd number of minutes, so their halves differ.
        workSchedules: [createSchedule({ targetWeeklyMinutes: 1965 })],
      });

      expect(listBalances(buildPdfContent(input).wholeReport)).toEqual(
        listBalances(buildReport(input)),
      );
    }),
    { ...PROPERTY_OPTIONS, numRuns: 200 },
  );
});

it('prints one balance for a year with 10.5 sick days, whether types are hidden or not', () => {
  const buildYearText = (includesAbsenceTypes) =>
    buildPdfText({
      range: SCHOOL_YEAR,
      now: '2027-01-20 07:00',
      workSchedules: [createSchedule({ validFromDate: '2027-01-04', ...ANNUAL_HOURS })],
      entries: [createEntry('2027-01-18 08:00', '12:00'), createEntry('2027-01-19 08:00', '18:00')],
      absences: [
        createAbsence('sick', '2027-01-04', { endDate: '2027-01-15' }),
        createAbsence('sick', '2027-01-18', { halfDay: true }),
      ],
      options: { ...DEFAULT_PDF_OPTIONS, includesAbsenceTypes },
    });

  expect(buildYearText(false)).toContain('Balance so far +2:00');
  expect(buildYearText(true)).toContain('Balance so far +2:00');
});
