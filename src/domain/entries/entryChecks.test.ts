import { BERLIN, createEntry, parseTimestamp } from '../../../test/records';
import { changeDraftEnd } from './draftTimes';
import { isForgottenTimer, isInFuture } from './entryChecks';
import { resolveEntryDraft, toEntryDraft } from './entryDraft';

const NOW_MS = parseTimestamp('2027-01-14 16:42');

describe('isForgottenTimer', () => {
  it.each([
    ['2027-01-13 20:30', '2027-01-14 07:30', true],
    ['2027-01-14 02:50', '03:10', true],
    ['2027-01-13 20:30', '2027-01-14 02:59', false],
    ['2027-01-14 03:00', '07:30', false],
    ['2027-01-13 07:00', '19:00', false],
    ['2027-01-13 07:00', '19:01', true],
    ['2027-01-14 02:00', null, true],
    ['2027-01-15 02:00', null, false],
  ])('returns for a timer from %s to %s: %s', (start, end, expected) => {
    expect(isForgottenTimer(createEntry(start, end), NOW_MS)).toBe(expected);
  });

  it('returns false for a typed night', () => {
    const entry = createEntry('2027-01-13 20:30', '2027-01-14 07:30', { source: 'manual' });

    expect(isForgottenTimer(entry, NOW_MS)).toBe(false);
  });

  it('returns true for a timer whose start was edited while it ran', () => {
    const overrides = { source: 'manual', timerStartedAt: parseTimestamp('2027-01-13 20:40') };
    const entry = createEntry('2027-01-13 20:30', '2027-01-14 07:30', overrides);

    expect(isForgottenTimer(entry, NOW_MS)).toBe(true);
  });

  it('returns false once the end is typed', () => {
    const original = createEntry('2027-01-13 20:30', '2027-01-14 07:30');
    const draft = changeDraftEnd(toEntryDraft(original), 4 * 60);
    const { entry } = resolveEntryDraft(draft, {
      id: original.id,
      original,
      timeZone: BERLIN,
      nowMs: NOW_MS,
    });

    expect(isForgottenTimer({ ...entry, timerStartedAt: original.start }, NOW_MS)).toBe(false);
  });

  it.each([
    ['2027-01-13 21:00', false],
    ['2027-01-14 03:30', true],
  ])('returns for a timer confirmed at 20:00 that runs until %s: %s', (end, expected) => {
    const confirmedUntil = parseTimestamp('2027-01-13 20:00');
    const entry = createEntry('2027-01-13 07:00', end, { confirmedUntil });

    expect(isForgottenTimer(entry, NOW_MS)).toBe(expected);
  });
});

describe('isInFuture', () => {
  it.each([
    ['2027-01-14 16:00', '16:42:59', false],
    ['2027-01-14 16:00', '17:00', true],
    ['2027-01-14 16:42:59', null, false],
    ['2028-01-14 08:00', null, true],
  ])('returns at 16:42 for %s to %s: %s', (start, end, expected) => {
    expect(isInFuture(createEntry(start, end), NOW_MS)).toBe(expected);
  });

  it('returns false for today’s 20 hours without clock times', () => {
    const entry = createEntry('2027-01-14 00:00', '20:00', { hasNoClockTimes: true });

    expect(isInFuture(entry, NOW_MS)).toBe(false);
  });
});
