import fc from 'fast-check';
import { importCsv, parseCsv, planCsv } from '../../../test/imports';
import { BERLIN, CATEGORIES, createEntry, parseTimestamp } from '../../../test/records';
import { buildReport } from '../counting/report';
import { PLACES, type TimeEntry } from '../records/records';
import { buildCsv } from '../reports/csv';
import { listEntryRows } from '../reports/entryRows';

const RANGE = { fromDate: '2026-10-22', toDate: '2026-10-27' };
const NOW_MS = parseTimestamp('2027-01-14 12:00');

function createReport(entries: TimeEntry[]) {
  return buildReport({
    entries,
    absences: [],
    workSchedules: [],
    range: RANGE,
    nowMs: NOW_MS,
    todayDate: '2027-01-14',
  });
}

function exportCsv(entries: TimeEntry[], decimalSeparator = '.'): string {
  return buildCsv(listEntryRows(createReport(entries), NOW_MS), {
    getCategoryName: (id) => CATEGORIES.find((category) => category.id === id).name,
    decimalSeparator,
    includesClass: true,
    timeZone: BERLIN,
  });
}

function getTotals(entries: TimeEntry[]) {
  const { days, categories, places } = createReport(entries);
  return {
    days: days.map((day) => day.recordedMinutes),
    categories: Object.fromEntries(
      categories.map((item) => [item.categoryId, item.recordedMinutes]),
    ),
    places,
  };
}

const entryArbitrary = fc
  .record({
    id: fc.uuid(),
    // Few distinct values, so that starts and ends coincide. They avoid the repeated hour.
    date: fc.constantFrom('2026-10-21', '2026-10-22', '2026-10-23', '2026-10-24', '2026-10-27'),
    time: fc.constantFrom('08:00', '08:00:40', '09:00', '23:00'),
    minutes: fc.constantFrom(45, 60, 120, 600, 1440, 1500),
    categoryId: fc.constantFrom(...CATEGORIES.map(({ id }) => id)),
    place: fc.constantFrom(...PLACES),
    hasClockTimes: fc.boolean(),
  })
  .map(({ date, time, minutes, hasClockTimes, ...fields }) => {
    const entry = createEntry(`${date} ${hasClockTimes ? time : '00:00'}`, null, {
      ...fields,
      note: fields.id,
    });
    const end = entry.start + (hasClockTimes ? minutes : Math.min(minutes, 1440)) * 60_000;
    return {
      ...entry,
      end,
      endOffsetMinutes: BERLIN(end),
      ...(!hasClockTimes && { hasNoClockTimes: true }),
    };
  });

it('preserves the totals by day, category and place', () => {
  fc.assert(
    fc.property(
      fc.uniqueArray(entryArbitrary, { selector: ({ id }) => id, minLength: 1 }),
      (entries) => {
        expect(getTotals(importCsv(exportCsv(entries)))).toEqual(getTotals(entries));
      },
    ),
    { seed: 1, numRuns: 400 },
  );
});

it.each([
  '=1+1',
  "'=1+1",
  "'quoted'",
  '-',
  '@home',
  'a "b"; c, d',
  'one\ntwo',
  'one\r\ntwo',
  'Größe 😀',
  'Total',
])('preserves the note and class %j', (text) => {
  const className = text.replace(/\s+/g, ' ');
  const entry = createEntry('2026-10-22 08:00', '09:00', { note: text, className });

  expect(importCsv(exportCsv([entry], ','))).toMatchObject([{ note: text, className }]);
});

it('preserves the note of an entry that others cover entirely', () => {
  const entries = [
    createEntry('2026-10-22 08:00', '10:00', { note: 'Covered' }),
    createEntry('2026-10-22 08:00', '09:00'),
    createEntry('2026-10-22 09:00', '10:00'),
  ];

  expect(importCsv(exportCsv(entries)).map(({ note }) => note)).toEqual(['Covered', '', '']);
});

it('preserves the totals and the notes across zone changes and the end of DST', () => {
  const offsetArbitrary = fc.constantFrom(null, null, null, 0, -300, 330, 780);
  const travelEntryArbitrary = fc
    .record({
      startHalfHour: fc.integer({ min: 0, max: 144 }),
      minutes: fc.constantFrom(0.2, 30, 60, 600, 1410, 1440, 1470, 4000),
      startOffset: offsetArbitrary,
      endOffset: offsetArbitrary,
      categoryId: fc.constantFrom(...CATEGORIES.map(({ id }) => id)),
    })
    .map(({ startHalfHour, minutes, startOffset, endOffset, categoryId }) => {
      const id = `entry-${startHalfHour}`;
      const start = parseTimestamp('2026-10-23 12:00') + startHalfHour * 30 * 60_000;
      const end = start + minutes * 60_000;
      return {
        ...createEntry('2026-10-23 12:00', null, { id, categoryId, note: id }),
        start,
        startOffsetMinutes: startOffset ?? BERLIN(start),
        end,
        endOffsetMinutes: endOffset ?? BERLIN(end),
      };
    });
  const homeEntry = createEntry('2026-10-22 08:00', '09:00', { note: 'At home' });
  const listNotes = (entries: TimeEntry[]) => entries.map(({ note }) => note).sort();

  fc.assert(
    fc.property(
      fc.uniqueArray(travelEntryArbitrary, { selector: ({ start }) => start }),
      (travel) => {
        const entries = [homeEntry, ...travel];

        const imported = importCsv(exportCsv(entries));

        expect(getTotals(imported)).toEqual(getTotals(entries));
        expect(listNotes(imported)).toEqual(listNotes(entries));
      },
    ),
    { seed: 1, numRuns: 150 },
  );
});

it('preserves the length and both clock times of an entry during which the zone changed', () => {
  const entry = createEntry('2026-10-22 00:30', '02:30', { endOffsetMinutes: -240 });

  expect(importCsv(exportCsv([entry]))).toMatchObject([
    {
      start: Date.parse('2026-10-22T00:30+02:00'),
      startOffsetMinutes: 120,
      end: Date.parse('2026-10-21T20:30-04:00'),
      endOffsetMinutes: -240,
    },
  ]);
});

describe.each([
  ['under a minute', '2026-10-22 08:00:30', 'noLength', '2026-10-22T08:00:01+02:00'],
  ['over 24 hours', '2026-10-24 10:00', 'tooLong', '2026-10-23T10:00+02:00'],
])('an entry %s', (_name, end, expectedReason, expectedEnd) => {
  it('is imported with its note, and counts as 0 again', () => {
    const text = exportCsv([createEntry('2026-10-22 08:00', end, { note: 'Call parents' })]);

    expect(planCsv(text)).toMatchObject({
      entries: [{ note: 'Call parents', end: Date.parse(expectedEnd) }],
      totalMinutes: 0,
    });
  });

  it('is listed as skipped without a note', () => {
    expect(parseCsv(exportCsv([createEntry('2026-10-22 08:00', end)]))).toMatchObject({
      rows: [],
      skippedRows: [{ lineNumber: 2, reason: expectedReason }],
    });
  });

  it('is not added again on the device that exported it', () => {
    const entries = [createEntry('2026-10-22 08:00', end, { note: 'Call parents' })];

    expect(planCsv(exportCsv(entries), { entries })).toMatchObject({
      entries: [],
      noteAdditions: [],
    });
  });
});

it('adds no entry from another zone on the device that exported it', () => {
  const offsets = { startOffsetMinutes: 60, endOffsetMinutes: 60 };
  const entries = [createEntry('2026-10-22 08:00', '10:00', offsets)];

  expect(planCsv(exportCsv(entries), { entries }).entries).toEqual([]);
});

it('exports no times for an entry without clock times', () => {
  const entry = createEntry('2026-10-22 00:00', '01:30', {
    hasNoClockTimes: true,
    className: '7a',
  });

  expect(exportCsv([entry])).toBe(
    '\uFEFFdate,start,end,minutes,category,place,note,class\r\n2026-10-22,,,90,School,school,,7a\r\n',
  );
});

it('adds nothing on the device that exported the file', () => {
  const entries = [
    createEntry('2026-10-22 08:00:40', '09:10:05'),
    createEntry('2026-10-22 00:00', '01:30', { hasNoClockTimes: true }),
  ];

  expect(planCsv(exportCsv(entries), { entries })).toMatchObject({
    entries: [],
    existingRowCount: 2,
  });
});
