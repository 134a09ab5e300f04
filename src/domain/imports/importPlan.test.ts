import { importCsv, planCsv } from '../../../test/imports';
import { CATEGORY_IDS, createEntry } from '../../../test/records';
import { isTimed } from '../entries/timeEntry';

const HEADER = 'Date,Start,End,Hours,Category,Note';
const createText = (...rows: string[]) => [HEADER, ...rows].join('\n');
const TIMED_ROW = '2026-11-17,8:00,9:30,,Lessons,';
const DURATION_ROW = '2026-11-18,,,0.75,Marking,';

it('gives the period, the total and each name with its category', () => {
  const plan = planCsv(createText(TIMED_ROW, DURATION_ROW, '2026-11-19,23:00,1:00,,MARKING,'));

  expect(plan).toMatchObject({
    range: { fromDate: '2026-11-17', toDate: '2026-11-19' },
    totalMinutes: 255,
    groups: [
      { name: 'Marking', minutes: 165, categoryId: CATEGORY_IDS.marking },
      { name: 'Lessons', minutes: 90, categoryId: null },
    ],
  });
});

it('counts overlapping rows once in the total', () => {
  expect(planCsv(createText(TIMED_ROW, '2026-11-17,9:00,10:00,,Marking,')).totalMinutes).toBe(120);
});

it('maps rows without a name to the first category', () => {
  expect(planCsv(createText('2026-11-17,8:00,9:00,,,')).groups).toMatchObject([
    { name: '', categoryId: CATEGORY_IDS.school },
  ]);
});

it('stores a row without clock times from its midnight, with a flag', () => {
  expect(importCsv(createText(DURATION_ROW))).toMatchObject([
    {
      start: Date.parse('2026-11-18T00:00+01:00'),
      end: Date.parse('2026-11-18T00:45+01:00'),
      hasNoClockTimes: true,
      source: 'import',
    },
  ]);
});

it('treats a row with the start and length of an entry as existing', () => {
  const entries = [createEntry('2026-11-17 08:00:20', '09:30:45')];

  expect(planCsv(createText(TIMED_ROW), { entries })).toMatchObject({
    entries: [],
    existingRowCount: 1,
  });
});

it('adds nothing on a second import, also after the entries were edited', () => {
  const text = createText(TIMED_ROW, DURATION_ROW, DURATION_ROW);
  const entries = importCsv(text).map((entry) => ({
    ...entry,
    end: entry.end + 60_000,
    categoryId: CATEGORY_IDS.tests,
  }));

  expect(planCsv(text, { entries })).toMatchObject({ entries: [], existingRowCount: 3 });
});

it('derives the same ids from a file with other rows and another spelling', () => {
  const [{ id }] = importCsv(createText(DURATION_ROW));

  expect(importCsv('Datum;Dauer;Kategorie\n16.11.26;1;Tests\n18.11.26;0:45;marking')[1].id).toBe(
    id,
  );
});

it('keeps two equal rows without clock times, and one of two equal rows with them', () => {
  const plan = planCsv(createText(DURATION_ROW, DURATION_ROW, TIMED_ROW, TIMED_ROW));

  expect(new Set(plan.entries.map(({ id }) => id)).size).toBe(3);
  expect(plan.existingRowCount).toBe(1);
});

it('adds a row without clock times whose category differs from the stored one', () => {
  const entries = importCsv(createText(DURATION_ROW));

  expect(planCsv(createText('2026-11-18,,,0.75,Tests,'), { entries }).entries).toHaveLength(1);
});

it('recognizes an entry without clock times under the name of the category that it was mapped to', () => {
  const entries = importCsv(createText(DURATION_ROW)).map((entry) => ({
    ...entry,
    categoryId: CATEGORY_IDS.tests,
  }));
  const row = '2026-11-18,,,0.75,Tests,';

  expect(planCsv(createText(row, row), { entries })).toMatchObject({
    existingRowCount: 1,
    totalMinutes: 45,
  });
});

it('imports deleted entries again', () => {
  const text = createText(TIMED_ROW, DURATION_ROW);
  const entries = importCsv(text).map((entry) => ({ ...entry, deleted: true }));

  expect(planCsv(text, { entries }).entries).toHaveLength(2);
});

it('skips a row without clock times on a date that has times, unless it is included', () => {
  const entries = [createEntry('2026-11-18 08:00', '09:00')];
  const text = createText(DURATION_ROW);

  expect(planCsv(text, { entries })).toMatchObject({
    entries: [],
    recordedDateRows: [{ lineNumber: 2 }],
  });
  expect(planCsv(text, { entries, includesRecordedDates: true }).totalMinutes).toBe(45);
});

it('maps a name as the previous import of the file did', () => {
  const entries = importCsv(createText(TIMED_ROW)).map((entry) => ({
    ...entry,
    categoryId: CATEGORY_IDS.school,
  }));

  const plan = planCsv(createText(TIMED_ROW, '2026-11-24,8:00,9:30,,Lessons,'), { entries });

  expect(plan.groups).toMatchObject([{ name: 'Lessons', categoryId: CATEGORY_IDS.school }]);
});

it('gives each class one spelling', () => {
  const entries = [createEntry('2026-11-02 08:00', '09:00', { className: '9b German' })];
  const text = 'Date,Hours,Class\n2026-11-17,1,9B  german\n2026-11-18,1,7a\n2026-11-19,1,7A';

  expect(planCsv(text, { entries }).entries.map(({ className }) => className)).toEqual([
    '9b German',
    '7a',
    '7a',
  ]);
});

it('creates entries that do not count as timed', () => {
  expect(importCsv(createText(TIMED_ROW, DURATION_ROW)).map(isTimed)).toEqual([false, false]);
});

it('truncates a name and a note to their limits, and counts the note', () => {
  const plan = planCsv(createText(`2026-11-17,8:00,9:00,,${'n'.repeat(41)},${'x'.repeat(498)}😀y`));

  expect(plan.groups[0].name).toBe(`${'n'.repeat(25)}…${'n'.repeat(14)}`);
  expect(plan.entries[0].note).toBe(`${'x'.repeat(498)}…`);
  expect(plan.truncatedNoteCount).toBe(1);
});

it('keeps two long names apart that differ at their end', () => {
  const name = 'Unterrichtsvorbereitung und Nachbereitung';
  const plan = planCsv(createText(`2026-11-17,,,2,${name} 7a,`, `2026-11-17,,,1,${name} 9b,`));

  expect(plan.groups.map((group) => group.name)).toEqual([
    'Unterrichtsvorbereitung u…chbereitung 7a',
    'Unterrichtsvorbereitung u…chbereitung 9b',
  ]);
});

describe('a row with a break', () => {
  const text = 'Date,Start,End,Break,Note\n2026-11-17,8:00,16:00,30,Open day';

  it('keeps its clock times in the note when the break is deducted', () => {
    expect(importCsv(text, { deductsBreaks: true })).toMatchObject([
      { hasNoClockTimes: true, note: '08:00–16:00 (−0:30) Open day' },
    ]);
  });

  it.each([true, false])(
    'is not added again after an import with deductsBreaks %s',
    (deductsBreaks) => {
      const entries = importCsv(text, { deductsBreaks });

      expect(planCsv(text, { entries }, { deductsBreaks: !deductsBreaks })).toMatchObject({
        existingRowCount: 1,
        noteAdditions: [],
      });
    },
  );
});
