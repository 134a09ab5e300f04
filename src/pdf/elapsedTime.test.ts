import { ALL_PDF_OPTIONS, buildPdfText, SCHOOL_YEAR } from '../../test/pdf';
import { createEntry } from '../../test/records';

const buildText = (entries) =>
  buildPdfText({ entries, options: ALL_PDF_OPTIONS, now: '2027-01-11 16:00' });

it('ends the table of weeks today', () => {
  expect(buildPdfText({ range: SCHOOL_YEAR, now: '2027-01-12 07:00' })).toContain(
    '2 11 Jan – 12 Jan 2027 – 8:00 0:00 −8:00 Total',
  );
});

it('omits an entry on a later date', () => {
  expect(buildText([createEntry('2027-01-15 08:00', '10:00')])).toBe(buildText([]));
});

it('omits an entry later today', () => {
  const text = buildText([
    createEntry('2027-01-11 08:00', '09:00'),
    createEntry('2027-01-11 19:00', '21:00', { source: 'manual' }),
  ]);

  expect(text).toContain('Recorded 1:00');
  expect(text).not.toMatch(/19:00|by hand|2:00 \d+%/);
});

it('truncates an entry that has begun', () => {
  expect(buildText([createEntry('2027-01-11 15:00', '18:00')])).toContain('15:00 16:00 1:00');
});

it("counts all of today's entry without clock times", () => {
  const entries = [createEntry('2027-01-11 00:00', '08:00', { hasNoClockTimes: true })];

  expect(buildPdfText({ entries, now: '2027-01-11 07:00' })).toContain('Recorded 8:00');
});

it('does not count an entry over 24 hours that has begun', () => {
  expect(buildText([createEntry('2027-01-11 08:00', '2027-01-12 09:00')])).toContain(
    'Recorded 0:00',
  );
});

it('omits the time later today from the balance', () => {
  const text = buildText([createEntry('2027-01-11 07:00', '18:00')]);

  expect(text).toMatch(/Balance so far \+1:00 .* Recorded 9:00/);
});

it('rejects a range that has not begun', () => {
  expect(() => buildPdfText({ now: '2027-01-10 12:00' })).toThrow(
    'range starts on 2027-01-11, after todayDate 2027-01-10',
  );
});
