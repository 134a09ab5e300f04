import { BERLIN, createEntry, parseTimestamp } from '../../../test/records';
import { formatMinuteOfDay } from '../time/duration';
import { toLocalTime } from '../time/localTime';
import { parseHours } from '../time/numberInput';
import {
  changeDraftDate,
  changeDraftDuration,
  changeDraftStart,
  findLatestPastDate,
} from './draftTimes';
import { resolveEntryDraft, toEntryDraft } from './entryDraft';
import { getEndMoment, getStartMoment } from './timeEntry';

function createContext(now, original) {
  return { id: 'entry', original, timeZone: BERLIN, nowMs: parseTimestamp(now) };
}

function createNewDraft(start, end) {
  return { ...toEntryDraft(createEntry(start, end)), isDateImplied: true, isEndFixed: true };
}

function changeStarts(draft, starts, context) {
  return starts.reduce(
    (result, start) => changeDraftStart(result, parseHours(start), context),
    draft,
  );
}

function formatDraft(draft, context) {
  const { entry, error } = resolveEntryDraft(draft, context);
  if (error) return error;
  return [getStartMoment(entry), getEndMoment(entry)]
    .filter(Boolean)
    .map(toLocalTime)
    .map(({ date, minuteOfDay }) => `${date.slice(8)} ${formatMinuteOfDay(minuteOfDay)}`)
    .join(' to ');
}

describe('a new entry at 00:32', () => {
  const context = createContext('2027-01-14 00:32');
  const draft = createNewDraft('2027-01-14 00:00', '00:30');

  it.each([
    [['22:30'], '13 22:30 to 14 00:30'],
    [['18:31'], '13 18:31 to 14 00:30'],
    [['18:30'], '14 18:30 to 15 00:30'],
    [['02:00', '22:00', '22:30'], '13 22:30 to 14 00:30'],
    [['22:30', '00:10'], '14 00:10 to 14 00:30'],
  ])('with the starts %j is %s', (starts, expected) => {
    expect(formatDraft(changeStarts(draft, starts, context), context)).toBe(expected);
  });

  it('keeps a chosen date', () => {
    const changed = changeStarts(changeDraftDate(draft, '2027-01-14'), ['22:30'], context);

    expect(formatDraft(changed, context)).toBe('14 22:30 to 15 00:30');
  });

  it('keeps its date when the result would not have ended', () => {
    const changed = changeStarts({ ...draft, endMinuteOfDay: 60 }, ['22:30'], context);

    expect(formatDraft(changed, context)).toBe('14 22:30 to 15 01:00');
  });

  it('starts on the previous date for a duration of 2 hours', () => {
    expect(formatDraft(changeDraftDuration(draft, 120, context), context)).toBe(
      '13 22:30 to 14 00:30',
    );
  });
});

describe('a new entry at 16:42', () => {
  const context = createContext('2027-01-14 16:42');
  const draft = createNewDraft('2027-01-14 15:40', '16:40');

  it('keeps its end for a duration of 3 hours', () => {
    expect(formatDraft(changeDraftDuration(draft, 180, context), context)).toBe(
      '14 13:40 to 14 16:40',
    );
  });

  it('keeps a start that the user set', () => {
    const changed = changeDraftDuration(changeStarts(draft, ['08:00'], context), 180, context);

    expect(formatDraft(changed, context)).toBe('14 08:00 to 14 11:00');
  });

  it.each([
    ['2027-01-14 17:00', '18:00', '2027-01-13'],
    ['2027-01-14 23:00', '2027-01-15 01:00', '2027-01-13'],
    ['2028-01-14 08:00', '09:00', '2027-01-14'],
    ['2028-01-14 18:00', null, '2027-01-13'],
  ])('moves %s to %s into the past on %s', (start, end, expected) => {
    expect(findLatestPastDate(createNewDraft(start, end), context)).toBe(expected);
  });
});

it.each([
  ['2027-01-10 23:30', '2027-01-11 01:30', ['00:15'], '11 00:15 to 11 01:30'],
  ['2027-01-10 23:30', '2027-01-11 01:30', ['00:15', '22:15'], '10 22:15 to 11 01:30'],
  ['2027-01-10 23:30', '2027-01-11 01:30', ['00:30', '01:30', '01:00'], '11 01:00 to 11 01:30'],
  ['2027-01-10 23:30', null, ['00:15'], '11 00:15'],
  ['2027-01-11 00:10', null, ['23:50'], '10 23:50'],
  ['2027-01-11 00:10', null, ['13:00'], 'startInFuture'],
])('edits %s to %s with the starts %j to %s', (start, end, starts, expected) => {
  const original = createEntry(start, end);
  const context = createContext('2027-01-11 02:00', original);

  expect(formatDraft(changeStarts(toEntryDraft(original), starts, context), context)).toBe(
    expected,
  );
});

describe('an entry without clock times', () => {
  const original = createEntry('2027-03-27 00:00', '05:00', { hasNoClockTimes: true });
  const context = createContext('2027-04-02 12:00', original);

  it('keeps its duration on the date of a clock change', () => {
    const { entry } = resolveEntryDraft(
      changeDraftDate(toEntryDraft(original), '2027-03-28'),
      context,
    );

    expect(entry.end - entry.start).toBe(5 * 3_600_000);
  });

  it('keeps its start and its flag when its duration changes', () => {
    const { entry } = resolveEntryDraft(
      changeDraftDuration(toEntryDraft(original), 90, context),
      context,
    );

    expect(entry).toMatchObject({
      start: original.start,
      end: parseTimestamp('2027-03-27 01:30'),
      hasNoClockTimes: true,
    });
  });
});
