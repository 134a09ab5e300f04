import { BERLIN, createEntry, createTimeZone, parseTimestamp } from '../../../test/records';
import { toEpochMinute } from '../time/localTime';
import { parseHours } from '../time/numberInput';
import {
  changeDraftDuration,
  changeDraftEnd,
  changeDraftStart,
  endDraftNow,
  moveDraftStart,
} from './draftTimes';
import { resolveEntryDraft, toEntryDraft } from './entryDraft';

const NOW_MS = parseTimestamp('2027-04-02 12:00');

function createContext(overrides = {}) {
  return { id: 'entry', original: undefined, timeZone: BERLIN, nowMs: NOW_MS, ...overrides };
}

function createDraft(date, start, end) {
  const draft = { ...toEntryDraft(createEntry('2027-01-11 08:00', '09:00')), date };
  return changeDraftEnd({ ...draft, startMinuteOfDay: parseHours(start) }, parseHours(end));
}

function editEnd(original, end, context = {}) {
  const draft = changeDraftEnd(toEntryDraft(original), parseHours(end));
  return resolveEntryDraft(draft, createContext({ original, ...context })).entry;
}

function getDurationMinutes(entry) {
  return toEpochMinute(entry.end) - toEpochMinute(entry.start);
}

it('keeps the record of imported notes through an edit', () => {
  const addedNotes = [{ importId: 'import-id', length: 6, hash: 'abc' }];
  const original = createEntry('2027-01-11 08:00', '09:00', { note: 'Essays', addedNotes });

  expect(editEnd(original, '10:00').addedNotes).toEqual(addedNotes);
});

describe('a new entry', () => {
  it.each([
    ['23:00', '01:00', 120],
    ['22:00', '06:00', 480],
  ])('ends %s–%s on the next day automatically', (start, end, expectedMinutes) => {
    const { entry } = resolveEntryDraft(createDraft('2027-01-11', start, end), createContext());

    expect(getDurationMinutes(entry)).toBe(expectedMinutes);
  });

  it.each([
    ['15:30', '14:00'],
    ['14:00', '14:00'],
    ['22:00', '06:01'],
  ])('rejects %s–%s', (start, end) => {
    const { error } = resolveEntryDraft(createDraft('2027-01-11', start, end), createContext());

    expect(error).toBe('endNotAfterStart');
  });

  it('rejects more than 24 hours', () => {
    const draft = { ...createDraft('2027-01-11', '08:00', '08:01'), endDayOffset: 1 };

    expect(resolveEntryDraft(draft, createContext()).error).toBe('tooLong');
  });

  it('keeps a chosen "Ends next day" when the end changes', () => {
    const draft = { ...createDraft('2027-01-11', '18:00', '08:00'), isOvernightChosen: true };

    expect(changeDraftEnd(draft, 540).endDayOffset).toBe(1);
  });

  it.each([
    ['2027-03-27', 120],
    ['2027-03-28', 60],
  ])('lasts from 00:30 to 02:30 in London on %s for %i minutes', (date, expectedMinutes) => {
    const context = createContext({ timeZone: createTimeZone('Europe/London') });

    const { entry } = resolveEntryDraft(createDraft(date, '00:30', '02:30'), context);

    expect(getDurationMinutes(entry)).toBe(expectedMinutes);
  });

  it.each([
    ['02:30', '04:00', 'start'],
    ['01:00', '02:30', 'end'],
  ])('rejects %s–%s with its %s in a DST gap', (start, end, field) => {
    const draft = createDraft('2027-03-28', start, end);

    expect(resolveEntryDraft(draft, createContext())).toEqual({ error: 'skippedTime', field });
  });

  it('rejects a year outside the supported range', () => {
    const draft = createDraft('0202-01-11', '08:00', '09:00');

    expect(resolveEntryDraft(draft, createContext()).error).toBe('unsupportedDate');
  });

  it('treats a duration as elapsed time across a DST transition', () => {
    const draft = createDraft('2027-03-28', '01:00', '01:30');

    expect(changeDraftDuration(draft, 120, createContext()).endMinuteOfDay).toBe(4 * 60);
  });
});

describe('an edit', () => {
  it('keeps a start in the repeated hour when only the end changes', () => {
    const original = createEntry('2026-10-25 02:05', '04:00');

    const entry = editEnd(original, '05:00');

    expect(entry.start).toBe(Date.parse('2026-10-25T02:05+02:00'));
    expect(getDurationMinutes(entry)).toBe(235);
  });

  it('uses the offset of the entry’s date, not today’s', () => {
    const entry = editEnd(createEntry('2027-03-01 15:00', '16:00'), '17:00');

    expect(toEntryDraft(entry)).toMatchObject({ startMinuteOfDay: 900, endMinuteOfDay: 1020 });
    expect(getDurationMinutes(entry)).toBe(120);
  });

  it('returns the recorded clock times', () => {
    const draft = toEntryDraft(createEntry('2026-11-09 10:00', '22:01'));

    expect(draft).toMatchObject({
      date: '2026-11-09',
      startMinuteOfDay: 600,
      endMinuteOfDay: 1321,
    });
  });

  it('stays in the entry’s time zone after travel', () => {
    const original = createEntry('2026-11-09 10:00', '22:01');

    const entry = editEnd(original, '12:00', { timeZone: createTimeZone('Europe/Istanbul') });

    expect(getDurationMinutes(entry)).toBe(120);
  });

  it('edits an end that was recorded in another time zone in that zone', () => {
    const original = createEntry('2026-11-09 10:00', '12:00', { endOffsetMinutes: 180 });

    expect(getDurationMinutes(editEnd(original, '14:30'))).toBe(150);
  });

  it('keeps the end of a long overnight entry when only the start changes', () => {
    const original = createEntry('2027-01-11 18:00', '2027-01-12 08:00');
    const draft = changeDraftStart(toEntryDraft(original), 19 * 60, createContext({ original }));

    expect(resolveEntryDraft(draft, createContext({ original })).entry.end).toBe(original.end);
  });

  it('keeps seconds and source when only the note changes', () => {
    const original = createEntry('2027-01-11 08:00:20', '08:00:50', { id: 'entry' });
    const draft = { ...toEntryDraft(original), note: 'Register' };

    const { entry } = resolveEntryDraft(draft, createContext({ original }));

    expect(entry).toEqual({ ...original, note: 'Register' });
  });

  it('sets source to manual when a time changes', () => {
    expect(editEnd(createEntry('2027-01-11 08:00', '09:00'), '10:00').source).toBe('manual');
  });

  it('moves a forgotten timer’s end to its start date', () => {
    const original = createEntry('2027-01-08 14:00', '2027-01-11 07:30');

    expect(getDurationMinutes(editEnd(original, '16:00'))).toBe(120);
  });
});

describe('a running entry', () => {
  const original = createEntry('2027-04-02 00:10', null);

  it('moves to the previous date when its start moves past midnight', () => {
    const draft = moveDraftStart(toEntryDraft(original), -20, createContext({ original }));

    expect(draft).toMatchObject({ date: '2027-04-01', startMinuteOfDay: 23 * 60 + 50 });
  });

  it('cannot be moved to start over 24 hours ago', () => {
    const draft = { ...toEntryDraft(original), date: '2027-04-01' };

    expect(resolveEntryDraft(draft, createContext({ original })).error).toBe('tooLong');
  });

  it('accepts a note after it has run for over 24 hours', () => {
    const context = createContext({ original, nowMs: parseTimestamp('2027-04-05 12:00') });
    const draft = { ...toEntryDraft(original), note: 'Class trip' };

    expect(resolveEntryDraft(draft, context).entry.note).toBe('Class trip');
  });

  it('cannot start in the future', () => {
    const draft = changeDraftStart(toEntryDraft(original), 13 * 60, createContext({ original }));

    expect(resolveEntryDraft(draft, createContext({ original })).error).toBe('startInFuture');
  });
});

describe('in the second pass of the hour that repeats on 2026-10-25', () => {
  const secondHalfPastTwoMs = Date.parse('2026-10-25T02:30+01:00');

  it('keeps a typed duration', () => {
    const context = createContext();
    const draft = changeDraftDuration(createDraft('2026-10-24', '18:00', '19:00'), 540, context);

    expect(getDurationMinutes(resolveEntryDraft(draft, context).entry)).toBe(540);
  });

  it('adds an hour to an entry that ended in the first pass', () => {
    const original = createEntry('2026-10-25 00:30', '02:30');
    const context = createContext({ original });
    const draft = changeDraftDuration(toEntryDraft(original), 180, context);

    expect(resolveEntryDraft(draft, context).entry.end).toBe(secondHalfPastTwoMs);
  });

  it('ends a running entry now', () => {
    const original = createEntry('2026-10-24 22:00', null);
    const context = createContext({ original, nowMs: secondHalfPastTwoMs });
    const draft = endDraftNow(toEntryDraft(original), context);

    expect(resolveEntryDraft(draft, context).entry.end).toBe(secondHalfPastTwoMs);
  });

  it('moves a start back by the requested minutes', () => {
    const overrides = { start: secondHalfPastTwoMs, startOffsetMinutes: 60 };
    const original = createEntry('2026-10-25 02:30', null, overrides);
    const context = createContext({ original, nowMs: secondHalfPastTwoMs });
    const draft = moveDraftStart(toEntryDraft(original), -5, context);

    expect(resolveEntryDraft(draft, context).entry.start).toBe(
      Date.parse('2026-10-25T02:25+01:00'),
    );
  });
});
