import { createCalendar, createEvent, SCHOOL_CALENDAR } from '../../../../test/calendars';
import { BERLIN, createTimeZone } from '../../../../test/records';
import { parseHolidayCalendar } from './holidayCalendar';

const SCHOOL_YEAR = { fromDate: '2026-08-01', toDate: '2027-07-31' };

function listPeriods(events, timeZone = BERLIN) {
  return parseHolidayCalendar(createCalendar(...events), SCHOOL_YEAR, timeZone).periods.map(
    ({ startDate, endDate }) => (startDate === endDate ? startDate : `${startDate}/${endDate}`),
  );
}

/** Parses `lines` as an event named "Faulty", before a valid event. */
function parseFaultyEvent(lines) {
  const validEvent = createEvent('Valid', '20261005', '20261006');
  const icsText = createCalendar(['SUMMARY:Faulty', ...lines], validEvent);
  const { periods, skippedEvents } = parseHolidayCalendar(icsText, SCHOOL_YEAR);
  return { names: periods.map(({ name }) => name), skippedEvents };
}

function createSkipResult(reason) {
  return { names: ['Valid'], skippedEvents: [{ name: 'Faulty', reason }] };
}

function getErrorCode(icsText) {
  try {
    parseHolidayCalendar(icsText, SCHOOL_YEAR);
  } catch (error) {
    return error.code;
  }
}

it('returns the periods of the range with inclusive dates', () => {
  expect(parseHolidayCalendar(SCHOOL_CALENDAR, SCHOOL_YEAR).periods).toEqual([
    { name: 'Autumn break', startDate: '2026-10-26', endDate: '2026-10-30' },
    { name: 'Winter break', startDate: '2026-12-21', endDate: '2027-01-01' },
    { name: 'Spring break', startDate: '2027-03-29', endDate: '2027-04-09' },
  ]);
});

it.each([
  ['a byte-order mark', `\uFEFF${SCHOOL_CALENDAR}`],
  ['LF line ends', SCHOOL_CALENDAR.replaceAll('\r\n', '\n')],
  ['CR line ends', SCHOOL_CALENDAR.replaceAll('\r\n', '\r')],
  ['empty lines', `\n${SCHOOL_CALENDAR.replaceAll('\r\n', '\r\r\n')}`],
  ['trailing spaces', SCHOOL_CALENDAR.replaceAll('\r\n', '  \r\n')],
  ['a line folded after a space', SCHOOL_CALENDAR.replace('Autumn break', 'Autumn \r\n break')],
  ['a malformed line', SCHOOL_CALENDAR.replace('END:VEVENT', 'see the website\r\nEND:VEVENT')],
  ['a missing END:VEVENT', SCHOOL_CALENDAR.replace('END:VEVENT\r\n', '')],
  ['the calendar twice', SCHOOL_CALENDAR + SCHOOL_CALENDAR],
])('returns the same result with %s', (_name, icsText) => {
  expect(parseHolidayCalendar(icsText, SCHOOL_YEAR)).toEqual(
    parseHolidayCalendar(SCHOOL_CALENDAR, SCHOOL_YEAR),
  );
});

it('does not clip a period that overlaps the range by one date', () => {
  const events = [
    createEvent('Last', '20270731', '20270901'),
    createEvent('First', '20260720', '20260802'),
    createEvent('Before', '20260720', '20260801'),
  ];

  expect(listPeriods(events)).toEqual(['2026-07-20/2026-08-01', '2027-07-31/2027-08-31']);
});

it('unescapes a name and joins its lines', () => {
  const icsText = createCalendar(
    createEvent('Lehrer’s day\\, no\\nschool', '20261005', '20261006'),
  );

  expect(parseHolidayCalendar(icsText, SCHOOL_YEAR).periods[0].name).toBe(
    'Lehrer’s day, no school',
  );
});

it.each([
  ['untyped equal dates', ['DTSTART:20261005', 'DTEND:20261005', 'RRULE:'], '2026-10-05'],
  ['no end', ['DTSTART;VALUE=DATE:20261005'], '2026-10-05'],
  ['a duration', ['DTSTART;VALUE=DATE:20261005', 'DURATION:P2W'], '2026-10-05/2026-10-18'],
  [
    'local midnights with a TZID',
    ['DTSTART;TZID=Asia/Tokyo:20261005T000000', 'DTEND;TZID=Asia/Tokyo:20261010T000000'],
    '2026-10-05/2026-10-09',
  ],
  [
    'local midnights in UTC',
    ['DTSTART:20261016T220000Z', 'DTEND:20261031T230000Z'],
    '2026-10-17/2026-10-31',
  ],
  [
    'an end before UTC midnight',
    ['DTSTART:20261005T000000Z', 'DTEND:20261009T235959Z'],
    '2026-10-05/2026-10-09',
  ],
])('reads an event with %s', (_name, lines, expectedPeriod) => {
  expect(listPeriods([lines])).toEqual([expectedPeriod]);
});

it('reads UTC midnights as dates west of Greenwich', () => {
  const event = ['DTSTART:20261005T000000Z', 'DTEND:20261006T000000Z'];

  expect(listPeriods([event], createTimeZone('America/New_York'))).toEqual(['2026-10-05']);
});

it('reads an evening event that starts at UTC midnight on its local date', () => {
  const event = ['DTSTART:20261006T000000Z', 'DTEND:20261006T020000Z'];

  expect(listPeriods([event], createTimeZone('America/New_York'))).toEqual(['2026-10-05']);
});

it.each([
  ['20270120T153000', '20270120T163000', { startMinuteOfDay: 930, endMinuteOfDay: 990 }],
  ['20270120T143000Z', '20270120T153000Z', { startMinuteOfDay: 930, endMinuteOfDay: 990 }],
  ['20270120T000000', '20270122T235900', undefined],
])('returns the clock times from %s to %s', (start, end, expectedTimes) => {
  const icsText = createCalendar([`DTSTART:${start}`, `DTEND:${end}`]);

  const { periods } = parseHolidayCalendar(icsText, SCHOOL_YEAR, BERLIN);

  expect(periods.map(({ times }) => times)).toEqual([expectedTimes]);
});

it('returns no periods for a calendar of another year', () => {
  expect(listPeriods([['DTSTART:20190101']])).toEqual([]);
});

it.each([
  ['30 February', ['DTSTART:20270230'], 'unreadable'],
  ['no start', [], 'unreadable'],
  ['an unknown frequency', ['DTSTART:20261005', 'RRULE:FREQ=SOMETIMES'], 'unreadable'],
  ['an end before the start', ['DTSTART:20190310', 'DTEND:20190301'], 'endBeforeStart'],
])('skips an event with %s and reads the others', (_name, lines, reason) => {
  expect(parseFaultyEvent(lines)).toEqual(createSkipResult(reason));
});

it('omits a cancelled event', () => {
  const events = [['DTSTART:20261005', 'STATUS:CANCELLED'], ['DTSTART:20261006']];

  expect(listPeriods(events)).toEqual(['2026-10-06']);
});

describe('recurrence', () => {
  it.each([
    ['20101224', 'FREQ=YEARLY', ['2026-12-24']],
    ['20100509', 'FREQ=YEARLY;BYDAY=+2SU;BYMONTH=5', ['2027-05-09']],
    ['20261005', 'FREQ=WEEKLY;INTERVAL=2;COUNT=2', ['2026-10-05', '2026-10-19']],
    ['20270625', 'FREQ=MONTHLY;BYDAY=-1FR', ['2027-06-25', '2027-07-30']],
    ['20261009', 'FREQ=DAILY;BYDAY=MO,FR;UNTIL=20261012', ['2026-10-09', '2026-10-12']],
    [
      '20261004T220000Z',
      'FREQ=WEEKLY;BYDAY=SU;UNTIL=20261011T220000Z',
      ['2026-10-05', '2026-10-12'],
    ],
  ])('expands %s with %s', (start, rule, expectedDates) => {
    expect(listPeriods([[`DTSTART:${start}`, `RRULE:${rule}`]])).toEqual(expectedDates);
  });

  it('applies EXDATE and RDATE', () => {
    const event = [
      'DTSTART;VALUE=DATE:20261005',
      'RRULE:FREQ=DAILY;COUNT=3',
      'EXDATE;VALUE=DATE:20261005,20261006',
      'RDATE;VALUE=DATE:20261102',
    ];

    expect(listPeriods([event])).toEqual(['2026-10-07', '2026-11-02']);
  });

  it('moves only the occurrence that has the UID of the replacement', () => {
    const events = [
      ['UID:a', 'SUMMARY:A', 'DTSTART:20251005', 'RRULE:FREQ=YEARLY'],
      ['UID:b', 'SUMMARY:B', 'DTSTART:20251005', 'RRULE:FREQ=YEARLY'],
      ['UID:a', 'SUMMARY:A', 'DTSTART:20261009', 'RECURRENCE-ID:20261005'],
    ];

    expect(listPeriods(events)).toEqual(['2026-10-05', '2026-10-09']);
  });

  it.each(['CONFIRMED', 'CANCELLED'])('skips a series with a %s THISANDFUTURE change', (status) => {
    const icsText = createCalendar(
      ['UID:a', 'SUMMARY:Faulty', 'DTSTART:20261005', 'RRULE:FREQ=WEEKLY;COUNT=4'],
      [
        'UID:a',
        'SUMMARY:Faulty',
        `STATUS:${status}`,
        'DTSTART:20261013',
        'RECURRENCE-ID;RANGE=THISANDFUTURE:20261012',
      ],
      createEvent('Valid', '20261005', '20261006'),
    );

    const { periods, skippedEvents } = parseHolidayCalendar(icsText, SCHOOL_YEAR);

    expect(periods.map(({ name }) => name)).toEqual(['Valid']);
    expect(skippedEvents).toEqual([{ name: 'Faulty', reason: 'unsupportedRecurrence' }]);
  });

  it.each([
    'FREQ=SECONDLY',
    'FREQ=HOURLY;COUNT=5',
    'FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30',
    'FREQ=DAILY;INTERVAL=7;BYDAY=TU',
    'FREQ=DAILY;INTERVAL=2000000000',
    'FREQ=MONTHLY;INTERVAL=48;BYDAY=5MO',
    'FREQ=YEARLY;BYSECOND=1,2,3',
  ])('skips an event with %s', (rule) => {
    expect(parseFaultyEvent(['DTSTART:20270201T080000', `RRULE:${rule}`])).toEqual(
      createSkipResult('unsupportedRecurrence'),
    );
  });

  it('ignores an unsupported rule that ends before the range', () => {
    const lines = ['DTSTART:20190201T080000', 'RRULE:FREQ=HOURLY;UNTIL=20190202T080000'];

    expect(parseFaultyEvent(lines)).toEqual({ names: ['Valid'], skippedEvents: [] });
  });

  it.each(['FREQ=DAILY', 'FREQ=MONTHLY;BYDAY=-1FR'])('skips %s since 1900', (rule) => {
    expect(parseFaultyEvent(['DTSTART:19000101', `RRULE:${rule}`])).toEqual(
      createSkipResult('tooManyRepeats'),
    );
  });
});

it.each([
  ['an empty file', '', 'notCalendar'],
  ['a web page', '<!doctype html><title>Holidays</title>', 'notCalendar'],
  ['a truncated file', SCHOOL_CALENDAR.slice(0, 200), 'truncated'],
  ['over 5 MB', SCHOOL_CALENDAR.padEnd(5 * 1024 * 1024 + 1), 'tooLarge'],
  [
    '5,001 events',
    createCalendar(
      ...Array.from({ length: 5001 }, (_, index) => [`SUMMARY:${index}`, 'DTSTART:20261005']),
    ),
    'tooManyEvents',
  ],
])('throws the error code for %s', (_name, icsText, expectedCode) => {
  expect(getErrorCode(icsText)).toBe(expectedCode);
});
