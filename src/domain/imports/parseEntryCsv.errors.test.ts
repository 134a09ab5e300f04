import { parseCsv, summarizeRows } from '../../../test/imports';

const HEADER = 'Date,Start,End,Category,Note';

function captureError(text: string, options = {}) {
  try {
    parseCsv(text, options);
  } catch (error) {
    return error;
  }
  throw new Error('parseEntryCsv did not throw');
}

describe('date order', () => {
  const createText = (...dates: string[]) =>
    ['Date,Hours', ...dates.map((date) => `${date},1`)].join('\n');

  it.each([
    ['05/10/2026', '17/10/2026', '2026-10-05'],
    ['05/10/2026', '10/17/2026', '2026-05-10'],
    ['05.10.2026', '06.10.2026', '2026-10-05'],
    ['05/05/2026', '06/06/2026', '2026-05-05'],
  ])('decides %s from all rows, with %s', (first, last, expected) => {
    expect(parseCsv(createText(first, last)).rows[0].date).toBe(expected);
  });

  it('throws with both readings if both orders fit', () => {
    expect(captureError(createText('05/10/2026'))).toMatchObject({
      code: 'ambiguousDateOrder',
      layout: {
        ambiguousDate: { cell: '05/10/2026', dayFirst: '2026-10-05', monthFirst: '2026-05-10' },
      },
    });
  });

  it('applies the order from the options', () => {
    expect(parseCsv(createText('05/10/2026'), { dateOrder: 'monthFirst' }).rows[0].date).toBe(
      '2026-05-10',
    );
  });
});

describe('skipped rows', () => {
  it.each([
    [',8:00,9:00,,A', 'noDate'],
    ['31/02/2026,8:00,9:00,,A', 'invalidDate'],
    ['yesterday,,,2,A', 'invalidDate'],
    ['yesterday,morning,noon,,A', 'invalidDate'],
    ['1999-11-17,8:00,9:00,,A', 'invalidDate'],
    ['2026-11-17,25:00,9:00,,A', 'invalidTime'],
    ['2026-11-17,,,-2,A', 'invalidDuration'],
    ['2026-03-29,2:30,4:00,,A', 'skippedTime'],
    ['2026-11-17,,9:00,,A', 'noStart'],
    ['2026-11-17,8:00,,,A', 'noEnd'],
    ['2026-11-17,8:00,8:00,,A', 'noLength'],
    ['2026-11-17,,,0,A', 'noLength'],
    ['2026-11-17,,,24:01,A', 'tooLong'],
    ['2026-11-17,8:00,2026-11-18 08:01,,A', 'tooLong'],
  ])('lists %s as %s, by its line in the file', (row, reason) => {
    const result = parseCsv(
      `Date,Start,End,Hours,Note\n\n2026-11-16,8:00,9:00,,"two\nlines"\n${row}`,
    );

    expect(result.rows).toMatchObject([{ note: 'two\nlines' }]);
    expect(result.skippedRows).toEqual([{ lineNumber: 5, reason }]);
  });
});

describe('unknown columns', () => {
  const text = 'Heures 2026\nJour;Début;Fin\n17/11/2026;8:00;9:00';

  it('throws with the header and sample rows', () => {
    expect(captureError(text)).toMatchObject({
      code: 'unknownColumns',
      layout: {
        columnNames: ['Jour', 'Début', 'Fin'],
        sampleRows: [['17/11/2026', '8:00', '9:00']],
      },
    });
  });

  it('reads the columns from the options', () => {
    expect(summarizeRows(text, { columns: { date: 0, start: 1, end: 2 } })).toEqual([
      '2026-11-17 08:00 1:00',
    ]);
  });

  it('reads the first row of a file without a header', () => {
    expect(
      summarizeRows('17.11.26;1,5\n18.11.26;2', { columns: { date: 0, hours: 1 } }),
    ).toHaveLength(2);
  });
});

describe('rejected files', () => {
  it.each([
    ['empty', ' \n,,\n'],
    ['workbook', 'PK\u0003\u0004\u0014\u0000'],
    ['notUtf8', 'Datum;T\uFFFDtigkeit'],
    ['notUtf8', 'D\u0000a\u0000t\u0000e\u0000'],
    ['tooLarge', 'x'.repeat(20 * 1024 * 1024 + 1)],
    ['tooManyRows', `Date,Hours\n${'2026-11-17,1\n'.repeat(100_001)}`],
  ])('throws %s (case %#)', (code, text) => {
    expect(captureError(text).code).toBe(code);
  });

  it('keeps a replacement character in strictly decoded text', () => {
    const { rows } = parseCsv(`${HEADER}\n2026-11-17,8:00,9:00,A,\uFFFD`, {
      isStrictlyDecoded: true,
    });

    expect(rows[0].note).toBe('\uFFFD');
  });
});
