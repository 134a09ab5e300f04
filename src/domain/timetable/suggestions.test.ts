import fc from 'fast-check';
import {
  BERLIN,
  createAbsence,
  createEntry,
  createSchedule,
  parseMoment,
} from '../../../test/records';
import { createSlot } from '../../../test/timetable';
import { buildReport } from '../counting/report';
import { markDeleted } from '../records/records';
import { toRecordSet } from '../records/recordSet';
import { getDayRange } from '../time/calendarDate';
import { formatMinuteOfDay } from '../time/duration';
import { createWeekChange } from './rotation';
import { createSlotLookup } from './slotLookup';
import {
  getSuggestionId,
  isSuggestionOpen,
  listSuggestions,
  sumSuggestedMinutes,
  toSuggestionDraft,
} from './suggestions';

const THURSDAY = '2027-01-14';
const MORNING = createSlot(4, '08:00-13:00');

function buildDay({
  slots = [MORNING],
  entries = [],
  absences = [],
  date = THURSDAY,
  now = `${date} 23:59`,
  rotationChanges = [],
}) {
  const moment = parseMoment(now);
  const [day] = buildReport({
    entries,
    absences,
    workSchedules: [createSchedule()],
    range: getDayRange(date),
    nowMs: moment.timestampMs,
    todayDate: now.slice(0, 10),
  }).days;
  const dateSlots = createSlotLookup(toRecordSet({ timetableSlots: slots, rotationChanges }))(date);
  const suggestions = listSuggestions(day, {
    slots: dateSlots.filter((slot) =>
      isSuggestionOpen(entries.find(({ id }) => id === getSuggestionId(slot, date))),
    ),
    now: moment,
    timeZone: BERLIN,
  });
  return { suggestions, recordedMinutes: day.recordedMinutes };
}

function listTimes(options) {
  return buildDay(options)
    .suggestions.flatMap((suggestion) => suggestion.intervals)
    .map((item) => [item.startMinuteOfDay, item.endMinuteOfDay].map(formatMinuteOfDay).join('-'));
}

it.each([
  ['2027-01-13 23:00', []],
  ['2027-01-14 12:59', []],
  ['2027-01-14 13:00', ['08:00-13:00']],
  ['2027-01-15 06:00', ['08:00-13:00']],
])('suggests a slot only once it has ended: at %s, %j', (now, expectedTimes) => {
  expect(listTimes({ now })).toEqual(expectedTimes);
});

it.each([
  ['07:30', '13:30', []],
  ['08:04', '12:56', []],
  ['07:30', '09:00', ['09:00-13:00']],
  ['10:00', '10:30', ['08:00-10:00', '10:30-13:00']],
  ['08:05', '13:00', ['08:00-08:05']],
])('excludes the recorded time %s to %s', (start, end, expectedTimes) => {
  const entries = [createEntry(`${THURSDAY} ${start}`, end)];

  expect(listTimes({ entries })).toEqual(expectedTimes);
});

it('excludes the time of the running timer', () => {
  const entries = [createEntry(`${THURSDAY} 11:00`, null)];

  expect(listTimes({ entries, now: `${THURSDAY} 14:00` })).toEqual(['08:00-11:00']);
});

it('suggests a slot under a timer that counts as 0 for exceeding 24 hours', () => {
  expect(listTimes({ entries: [createEntry('2027-01-13 08:00', null)] })).toEqual(['08:00-13:00']);
});

it.each([
  ['a full day', [createAbsence('holiday', THURSDAY)], []],
  ['a half day', [createAbsence('sick', THURSDAY, { halfDay: true })], ['08:00-13:00']],
  [
    'two half days',
    ['sick', 'leave'].map((type) => createAbsence(type, THURSDAY, { halfDay: true })),
    [],
  ],
])('handles an absence of %s', (_name, absences, expectedTimes) => {
  expect(listTimes({ absences })).toEqual(expectedTimes);
});

it('suggests nothing on a date that has an entry without clock times', () => {
  const entries = [createEntry(`${THURSDAY} 00:00`, '02:00', { hasNoClockTimes: true })];

  expect(listTimes({ entries })).toEqual([]);
});

it("gives the entry the slot's class and the source timetable", () => {
  const [{ entries }] = buildDay({ slots: [{ ...MORNING, className: '9b German' }] }).suggestions;

  expect(entries).toMatchObject([{ className: '9b German', source: 'timetable' }]);
});

it('suggests nothing before validFromDate', () => {
  expect(listTimes({ slots: [{ ...MORNING, validFromDate: '2027-01-15' }] })).toEqual([]);
});

it.each([
  ['2026-12-10', '09:00-10:00'],
  ['2026-12-24', '09:00-10:00'],
  ['2026-12-31', '08:00-09:00'],
  ['2027-01-07', '09:00-10:00'],
  ['2027-01-14', '08:00-09:00'],
])('alternates A and B weeks across ISO week 53: %s has %s', (date, expectedTimes) => {
  const slots = [
    createSlot(4, '08:00-09:00', { rotation: 'a' }),
    createSlot(4, '09:00-10:00', { rotation: 'b' }),
  ];

  expect(
    listTimes({ slots, date, rotationChanges: [createWeekChange('2026-12-07', 'b')] }),
  ).toEqual([expectedTimes]);
});

it('does not suggest the rest of a slot whose entry was shortened', () => {
  const [{ id }] = buildDay({}).suggestions;

  expect(listTimes({ entries: [createEntry(`${THURSDAY} 08:00`, '09:00', { id })] })).toEqual([]);
});

it('does not suggest a slot whose entry is a tombstone', () => {
  const [{ entries }] = buildDay({}).suggestions;

  expect(listTimes({ entries: entries.map(markDeleted) })).toEqual([]);
});

it('adjusts a split slot from its first free minute to its last', () => {
  const entries = [
    createEntry(`${THURSDAY} 07:00`, '08:30'),
    createEntry(`${THURSDAY} 10:00`, '10:30'),
  ];

  const draft = toSuggestionDraft(buildDay({ entries }).suggestions[0]);

  expect(draft).toMatchObject({ startMinuteOfDay: 510, endMinuteOfDay: 780 });
});

it.each([
  ['2027-03-28', '01:00-04:00', 120],
  ['2026-10-25', '01:00-04:00', 240],
  ['2027-03-28', '02:15-02:45', 0],
  ['2027-03-28', '23:00-24:00', 60],
])('suggests elapsed time across a DST transition: %s %s', (date, times, expectedMinutes) => {
  const { suggestions } = buildDay({
    slots: [createSlot(7, times)],
    date,
    now: '2027-04-01 12:00',
  });

  expect(sumSuggestedMinutes(suggestions)).toBe(expectedMinutes);
});

it('adds exactly the suggested minutes on confirmation, and then suggests nothing', () => {
  const intervals = fc.array(
    fc
      .tuple(fc.integer({ min: 400, max: 900 }), fc.integer({ min: 1, max: 200 }))
      .map(([start, length]) => [start, start + length].map(formatMinuteOfDay)),
    { maxLength: 6 },
  );
  const property = fc.property(intervals, intervals, (slotTimes, entryTimes) => {
    const slots = slotTimes.map((times) => createSlot(4, times.join('-')));
    const entries = entryTimes.map(([start, end]) => createEntry(`${THURSDAY} ${start}`, end));
    const before = buildDay({ slots, entries });

    const confirmedEntries = before.suggestions.flatMap((suggestion) => suggestion.entries);
    const after = buildDay({ slots, entries: [...entries, ...confirmedEntries] });

    expect(after).toEqual({
      recordedMinutes: before.recordedMinutes + sumSuggestedMinutes(before.suggestions),
      suggestions: [],
    });
  });

  fc.assert(property, { seed: 1, numRuns: 200 });
});
