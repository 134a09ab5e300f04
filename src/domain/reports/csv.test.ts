import { parse } from 'csv-parse/sync';
import { BERLIN, createEntry } from '../../../test/records';
import { createReportInput } from '../../../test/reportInput';
import { buildReport } from '../counting/report';
import { buildCsv } from './csv';
import { listEntryRows } from './entryRows';

function exportCsv(entries, { decimalSeparator = '.', categoryName = 'School', now } = {}) {
  const input = createReportInput({ entries, now });
  const rows = listEntryRows(buildReport(input), input.nowMs);
  return buildCsv(rows, {
    decimalSeparator,
    getCategoryName: () => categoryName,
    timeZone: BERLIN,
  });
}

function parseCsv(text, delimiter = ',') {
  return parse(text, { bom: true, columns: true, delimiter });
}

function exportTimes(entries, options) {
  return parseCsv(exportCsv(entries, options)).map(
    ({ date, start, end, minutes }) => `${date} ${start}–${end} ${minutes}`,
  );
}

it('writes a byte-order mark, the header and CRLF line ends', () => {
  const entry = createEntry('2027-01-12 08:05', '09:35', { place: 'home', note: 'Year 9' });

  expect(exportCsv([entry])).toBe(
    '\uFEFFdate,start,end,minutes,category,place,note\r\n' +
      '2027-01-12,08:05,09:35,90,School,home,Year 9\r\n',
  );
});

it('separates with semicolons where the decimal separator is a comma', () => {
  expect(exportCsv([], { decimalSeparator: ',' })).toBe(
    '\uFEFFdate;start;end;minutes;category;place;note\r\n',
  );
});

describe.each([
  ['.', ','],
  [',', ';'],
])('with decimal separator "%s"', (decimalSeparator, delimiter) => {
  function roundTripNote(note) {
    const text = exportCsv([createEntry('2027-01-12 08:00', '09:00', { note })], {
      decimalSeparator,
    });
    return parseCsv(text, delimiter).map((record) => record.note);
  }

  it.each([
    'She said "again"',
    '"',
    'essays; tests, and more',
    'first\nsecond\r\nthird\rfourth',
    'Prüfung für Größere',
    'Class trip 🚌👩‍🏫',
    ' padded ',
    '1+1=2',
  ])('round-trips the note %j', (note) => {
    expect(roundTripNote(note)).toEqual([note]);
  });

  it.each(['=1+1', '+49 30', '-5', '@home', '\tx', '\rx', '=SUM(1;"2")'])(
    'prefixes the note %j with an apostrophe',
    (note) => {
      expect(roundTripNote(note)).toEqual([`'${note}`]);
    },
  );
});

it('encodes a category name as a text cell', () => {
  const text = exportCsv([createEntry('2027-01-12 08:00', '09:00')], { categoryName: '=A1,B1' });

  expect(parseCsv(text)[0].category).toBe("'=A1,B1");
});

it('orders entries that start in the same minute by their exact start', () => {
  const entries = [
    createEntry('2027-01-12 08:00:20', '09:00'),
    createEntry('2027-01-12 08:00:05', '08:00:20'),
  ];

  expect(exportTimes(entries)).toEqual(['2027-01-12 08:00–08:00 0', '2027-01-12 08:00–09:00 60']);
});

it('writes an overnight entry as one row', () => {
  expect(exportTimes([createEntry('2027-01-12 23:00', '2027-01-13 01:00')])).toEqual([
    '2027-01-12 23:00–01:00 120',
  ]);
});

it('clips entries to the range', () => {
  const entries = [
    createEntry('2027-01-17 23:15', '2027-01-18 01:00'),
    createEntry('2027-01-10 23:00', '2027-01-11 00:30'),
  ];

  expect(exportTimes(entries)).toEqual(['2027-01-11 00:00–00:30 30', '2027-01-17 23:15–00:00 45']);
});

it('omits a deleted entry', () => {
  const entries = [createEntry('2027-01-12 08:00', '09:00', { deleted: true })];

  expect(exportTimes(entries)).toEqual([]);
});

it('omits an entry outside the range', () => {
  const entries = [createEntry('2027-01-10 23:00', '2027-01-11 00:00')];

  expect(exportTimes(entries)).toEqual([]);
});

it('leaves the end of a running entry empty', () => {
  const entries = [createEntry('2027-01-14 14:00', null)];

  expect(exportTimes(entries, { now: '2027-01-14 16:00' })).toEqual(['2027-01-14 14:00– 120']);
});

it('writes the counted minutes of overlapping entries', () => {
  const entries = [
    createEntry('2027-01-12 08:00', '13:00'),
    createEntry('2027-01-12 12:00', '14:00'),
  ];

  expect(exportTimes(entries)).toEqual([
    '2027-01-12 08:00–13:00 240',
    '2027-01-12 12:00–14:00 120',
  ]);
});

it('writes 0 minutes for an entry over 24 hours', () => {
  expect(exportTimes([createEntry('2027-01-12 08:00', '2027-01-13 09:00')])).toEqual([
    '2027-01-12 08:00–09:00 0',
  ]);
});

it('adds UTC offsets to an entry during which the zone changed, and to no other', () => {
  const entries = [
    createEntry('2027-01-11 08:00', '10:00'),
    createEntry('2027-01-12 08:00', '10:00', { endOffsetMinutes: -210 }),
  ];

  expect(exportTimes(entries)).toEqual([
    '2027-01-11 08:00–10:00 120',
    '2027-01-12 08:00+01:00–05:30-03:30 120',
  ]);
});

it('adds no UTC offsets where all entries are from one other zone', () => {
  const offsets = { startOffsetMinutes: 0, endOffsetMinutes: 0 };

  expect(exportTimes([createEntry('2027-01-12 08:00', '10:00', offsets)])).toEqual([
    '2027-01-12 07:00–09:00 120',
  ]);
});
