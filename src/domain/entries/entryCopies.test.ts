import { BERLIN, createEntry, parseTimestamp } from '../../../test/records';
import { resolveEntryCopy } from './entryCopies';

const CLOCK = { timeZone: BERLIN, nowMs: parseTimestamp('2027-04-02 12:00') };

it('keeps the clock times and details across a clock change', () => {
  const entry = createEntry('2027-03-26 22:00', '2027-03-27 01:00', {
    place: 'other',
    note: 'Trip',
  });

  expect(resolveEntryCopy(entry, '2027-03-29', CLOCK).entry).toMatchObject({
    start: Date.parse('2027-03-29T22:00+02:00'),
    end: Date.parse('2027-03-30T01:00+02:00'),
    place: 'other',
    note: 'Trip',
    source: 'manual',
  });
});

it('rejects a date that skips the start', () => {
  const entry = createEntry('2027-03-26 02:30', '05:00');

  expect(resolveEntryCopy(entry, '2027-03-28', CLOCK).error).toBe('skippedTime');
});
