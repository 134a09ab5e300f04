import { buildPdfText } from '../../test/pdf';
import { createAbsence, createEntry } from '../../test/records';
import { DEFAULT_PDF_OPTIONS } from './pdfContent';

const withOptions = (options) => ({ ...DEFAULT_PDF_OPTIONS, ...options });

describe('long hours', () => {
  // 55 hours from Monday 30 November, with a short night before 1 December.
  const entries = [
    createEntry('2026-11-30 11:00', '23:00'),
    createEntry('2026-12-01 08:00', '19:30'),
    createEntry('2026-12-02 08:00', '19:30'),
    createEntry('2026-12-03 08:00', '18:00'),
    createEntry('2026-12-04 08:00', '18:00'),
  ];
  const range = { fromDate: '2026-12-01', toDate: '2026-12-31' };

  it('counts long days, long weeks and short rests', () => {
    expect(buildPdfText({ entries, range })).toContain(
      'Days over 10 hours 2 Longest: 11:30 Weeks over 48 hours 1 Longest: 55:00 ' +
        'Nights with under 11 hours’ rest 1 Shortest: 9:00',
    );
  });

  it("lists a long week across the month's start whole", () => {
    expect(buildPdfText({ entries, range })).toContain('Week Hours 30 Nov – 6 Dec 2026 55:00');
  });

  it('counts no week that is long only with future entries', () => {
    expect(buildPdfText({ entries, range, now: '2026-12-03 20:00' })).toContain(
      'Weeks over 48 hours 0',
    );
  });

  it('is omitted on request', () => {
    const options = withOptions({ includesLongHours: false });

    expect(buildPdfText({ entries, range, options })).not.toMatch(/over 10 hours|short rests/);
  });
});

describe('evenings, weekends and holidays', () => {
  const entries = [
    createEntry('2027-01-11 16:00', '19:00'),
    createEntry('2027-01-13 08:00', '13:00'),
    createEntry('2027-01-16 10:00', '12:00'),
  ];
  const absences = [createAbsence('holiday', '2027-01-13')];

  it('displays each with its share', () => {
    expect(buildPdfText({ entries, absences })).toContain(
      'Evenings from 18:00 1:00 10% of the recorded time Weekends 2:00 20% of the recorded time ' +
        'Holidays and absences 5:00 50% of the recorded time',
    );
  });

  it('is omitted on request', () => {
    const options = withOptions({ includesOffHours: false });

    expect(buildPdfText({ entries, options })).not.toContain('Evenings');
  });
});

describe('classes', () => {
  const entries = [
    createEntry('2027-01-11 08:00', '09:00', { className: '7a History' }),
    createEntry('2027-01-11 09:00', '11:00', { className: '9b German' }),
    createEntry('2027-01-11 11:00', '11:30'),
  ];

  it('lists the classes, largest first, and the time without one', () => {
    expect(buildPdfText({ entries, options: withOptions({ includesClasses: true }) })).toContain(
      '9b German 2:00 7a History 1:00 Without a class 0:30 Total 3:30',
    );
  });

  it('are omitted from the list of entries unless they are included', () => {
    const options = withOptions({ includesEntries: true });

    expect(buildPdfText({ entries, options })).not.toContain('9b German');
  });
});
