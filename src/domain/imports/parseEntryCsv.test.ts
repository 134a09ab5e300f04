import { parseCsv, summarizeRows } from '../../../test/imports';

const HEADER = 'Date,Start,End,Category,Note';

describe('formats', () => {
  it.each([
    [
      'afterbell',
      '\uFEFFdate;start;end;minutes;category;place;note',
      '2026-11-17;14:00;15:15;75;Marking;home;Tests',
    ],
    [
      'toggl',
      'User,Client,Project,Task,Description,Start date,Start time,End date,End time,Duration,Tags',
      'A,,Marking,,Tests,2026-11-17,14:00:20,2026-11-17,15:15:40,01:15:20,',
    ],
    [
      'toggl',
      '"Description","Duration","Member","Project","Tags","Start date","Start time","Stop date","Stop time"',
      '"Tests","1:15:00","A","Marking","-","2026-11-17","14:00:00","2026-11-17","15:15:00"',
    ],
    [
      'clockify',
      'Project,Client,Description,Task,Tags,Start Date,Start Time,End Date,End Time,Duration (h),Duration (decimal)',
      'Marking,,Tests,,,11/17/2026,02:00:00 PM,11/17/2026,03:15:00 PM,01:15:00,1.25',
    ],
    [
      'kimai',
      'Date,From,To,Duration,Customer,Project,Activity,Description,Type,Category',
      '2026-11-17,14:00,15:15,1.25,School,7a,Marking,Tests,timesheet,work',
    ],
    [
      'kimai',
      'Datum,Von,Bis,Dauer,Kunde,Projekt,Tätigkeit,Beschreibung,Kategorie',
      '2026-11-17,14:00,15:15,4500,Schule,7a,Marking,Tests,work',
    ],
    [
      'simpleTimeTracker',
      'activity name,time started,time ended,comment,categories,record tags,duration,duration minutes',
      '"Marking",2026-11-17 14:00:00,2026-11-17 15:15:00,"Tests","Work","",1:15:0,75',
    ],
    [
      'simpleTimeTracker',
      'activity name,time started,time ended,comment',
      '"Marking",2026-11-17T13:00:00Z,2026-11-17T16:15:00+02:00,"Tests"',
    ],
    [
      'spreadsheet',
      'TAG\tDATUM\tVON (hh:mm)\tBIS (hh:mm)\tKATEGORIE\tBEMERKUNG',
      'Di\t17.11.26\t14.00\t15.15\tMarking\tTests',
    ],
    [
      'spreadsheet',
      'Date|Time|Duration|Category|Activity',
      '17 Nov 2026|2 pm|1h 15m|Marking|Tests',
    ],
  ])('reads the %s header %s', (format, header, row) => {
    const result = parseCsv(`${header}\r\n${row}\r\n`);

    expect(result.layout.format).toBe(format);
    expect(result.rows).toMatchObject([
      {
        date: '2026-11-17',
        startMinuteOfDay: 840,
        durationMinutes: 75,
        categoryName: 'Marking',
        note: 'Tests',
      },
    ]);
  });

  it('reads the dash of Toggl Track as an empty project', () => {
    const text = 'Project,Duration,Tags,Start date,Start time\n-,1:00:00,-,2026-11-17,08:00:00';

    expect(parseCsv(text).rows[0].categoryName).toBe('');
  });
});

describe('spelling', () => {
  it.each([
    '2026-11-17',
    '2026/11/17',
    '20261117',
    '17.11.2026',
    '17. 11. 26',
    '17-11-2026',
    '11/17/26',
    'Di, 17.11.26',
    '17.11.2026 (Di)',
    '17-Nov-26',
    '17. November 2026',
    'Tuesday, November 17th, 2026',
    '2026-11-17 00:00:00',
    '46343',
  ])('reads the date %s', (date) => {
    expect(summarizeRows(`Date;Hours\n${date};1`)).toEqual(['2026-11-17 no times 1:00']);
  });

  it.each([
    '16:05',
    '16:05:59',
    '16.05',
    '16:05 Uhr',
    '1605',
    '16h05',
    '4:05 PM',
    '4:05\u202Fp.m.',
    '15:05Z',
  ])('reads the time %s', (time) => {
    expect(summarizeRows(`Date;Start;End\n2026-11-17;${time};17:00`)).toEqual([
      '2026-11-17 16:05 0:55',
    ]);
  });

  it('reads 12 AM as midnight and 12 PM as noon', () => {
    expect(summarizeRows('Date,Start,End\n2026-11-17,12:00 AM,12:00 PM')).toEqual([
      '2026-11-17 00:00 12:00',
    ]);
  });

  it.each([
    ['Hours', '1,5'],
    ['Hours', '1.500'],
    ['Hours', '1:30'],
    ['Stunden', '1,5 Std.'],
    ['Dauer', '01:29:45'],
    ['Duration', '1h 30min'],
    ['Duration', '90 min'],
    ['Duration', '90'],
    ['Minutes', '90'],
    ['Dauer (in Minuten)', '90'],
    ['Hours;Minutes', '1;30'],
    ['Hours;Minutes', '1,5;90'],
  ])('reads the duration %s: %s', (header, cell) => {
    expect(summarizeRows(`Date;${header}\n2026-11-17;${cell}`)).toEqual([
      '2026-11-17 no times 1:30',
    ]);
  });

  it('reads a date and time from a serial number', () => {
    expect(summarizeRows('Start;End\n46343,3333333;46343,375')).toEqual(['2026-11-17 08:00 1:00']);
  });

  it('reads a start and an end from one cell', () => {
    expect(summarizeRows('Datum;Zeit\n17.11.26;8:00 – 9:30')).toEqual(['2026-11-17 08:00 1:30']);
  });

  it.each(['\n', '\r\n', '\r'])(
    'ignores titles, empty rows and totals with the line end %j',
    (lineEnd) => {
      const lines = [
        'sep=;',
        'My hours, autumn term;;;',
        'Von;01.11.2026;Bis;30.11.2026',
        '',
        'Datum;Von;Bis;Stunden',
        'November 2026;;;',
        '17.11.2026;8:00;9:30;1,5',
        ';;;1,5',
        'Datum;Von;Bis;Stunden',
        ';;;',
        'Summe KW 47;;;1,5',
      ];

      const { rows, skippedRows } = parseCsv(lines.join(lineEnd));

      expect(rows).toMatchObject([{ lineNumber: 7, durationMinutes: 90 }]);
      expect(skippedRows).toEqual([]);
    },
  );

  it('reads hours with an unquoted decimal comma in a comma-separated file', () => {
    const { rows } = parseCsv('Date,Hours,Activity\n2026-11-17,1,5,Marking\n2026-11-18,1,5');

    expect(rows).toMatchObject([
      { durationMinutes: 90, categoryName: 'Marking' },
      { durationMinutes: 60, categoryName: '5' },
    ]);
  });

  it('reads the morning and the afternoon of a row as two entries', () => {
    const text =
      'Datum;Von 1;Bis 1;Von 2;Bis 2;Stunden\n17.11.26;8:00;12:00;14:00;16:00;6\n18.11.26;;;14:00;15:00;1';

    expect(summarizeRows(text)).toEqual([
      '2026-11-17 08:00 4:00',
      '2026-11-17 14:00 2:00',
      '2026-11-18 14:00 1:00',
    ]);
  });

  it('ignores a total that has a date', () => {
    expect(summarizeRows('Date,Activity,Hours\n2026-11-17,Total,8')).toEqual([]);
  });

  it('keeps the rows after an unbalanced quote', () => {
    const { rows } = parseCsv(
      `${HEADER}\n2026-11-17,8:00,9:00,A,"Faust\n2026-11-18,8:00,9:00,A,"a, b"`,
    );

    expect(rows).toMatchObject([
      { lineNumber: 2, note: '"Faust' },
      { lineNumber: 3, note: 'a, b' },
    ]);
  });
});

describe('length', () => {
  it.each([
    ['start and end over the duration', '2026-11-17,8:00,9:00,5', '2026-11-17 08:00 1:00'],
    ['the duration without an end', '2026-11-17,8:00,,2', '2026-11-17 08:00 2:00'],
    ['an earlier end on the next day', '2026-11-17,23:00,0:30,', '2026-11-17 23:00 1:30'],
    ['an end at 24:00', '2026-11-17,23:00,24:00,', '2026-11-17 23:00 1:00'],
    ['a whole day', '2026-11-17,8:00,8:00,24', '2026-11-17 08:00 24:00'],
    ['elapsed time when DST starts', '2026-03-29,1:00,4:00,', '2026-03-29 01:00 2:00'],
    ['elapsed time when DST ends', '2026-10-25,1:00,4:00,', '2026-10-25 01:00 4:00'],
    ['a span within the repeated hour', '2026-10-25,2:40,2:10,0:30', '2026-10-25 02:40 0:30'],
  ])('uses %s', (_title, row, expected) => {
    expect(summarizeRows(`Date,Start,End,Hours\n${row}`)).toEqual([expected]);
  });

  it('deducts a break only on request, and then drops the clock times', () => {
    const text =
      'Datum;Beginn;Ende;Pause\n17.11.26;8:00;16:00;30\n18.11.26;8:00;16:00;0,75\n19.11.26;8:00;12:00;';

    expect(summarizeRows(text)[0]).toBe('2026-11-17 08:00 8:00');
    expect(summarizeRows(text, { deductsBreaks: true })).toEqual([
      '2026-11-17 no times 7:30',
      '2026-11-18 no times 7:15',
      '2026-11-19 08:00 4:00',
    ]);
  });
});
