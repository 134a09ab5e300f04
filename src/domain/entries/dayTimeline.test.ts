import { createEntry } from '../../../test/records';
import { createReportInput } from '../../../test/reportInput';
import { buildReport } from '../counting/report';
import { getDayRange } from '../time/calendarDate';
import { buildDayTimeline } from './dayTimeline';

function listGaps(date, entries) {
  const report = buildReport(createReportInput({ entries, range: getDayRange(date) }));
  return buildDayTimeline(report).filter(({ kind }) => kind === 'gap');
}

it('lists a gap of 5 minutes, and none of 4', () => {
  const entries = [
    createEntry('2027-01-11 08:00', '09:00'),
    createEntry('2027-01-11 09:04', '10:00'),
    createEntry('2027-01-11 10:05', '11:00'),
  ];

  expect(listGaps('2027-01-11', entries)).toMatchObject([
    { startMinuteOfDay: 600, endMinuteOfDay: 605, durationMinutes: 5 },
  ]);
});

it('lists no gap between adjacent entries after DST starts', () => {
  const entries = [
    createEntry('2027-03-27 23:00', '2027-03-28 04:00'),
    createEntry('2027-03-28 04:00', '05:00'),
  ];

  expect(listGaps('2027-03-28', entries)).toEqual([]);
});

it('starts a gap at the previous end’s clock time after DST ends', () => {
  const entries = [
    createEntry('2026-10-24 23:00', '2026-10-25 04:00'),
    createEntry('2026-10-25 10:00', '11:00'),
  ];

  expect(listGaps('2026-10-25', entries)).toMatchObject([
    { startMinuteOfDay: 240, endMinuteOfDay: 600, durationMinutes: 360 },
  ]);
});

it('measures a gap across a DST transition in elapsed time', () => {
  const entries = [
    createEntry('2027-03-28 00:00', '01:00'),
    createEntry('2027-03-28 04:00', '05:00'),
  ];

  expect(listGaps('2027-03-28', entries)).toMatchObject([{ durationMinutes: 120 }]);
});

it('lists a gap before both of two equal entries', () => {
  const entries = [
    createEntry('2027-01-11 08:00', '09:00'),
    createEntry('2027-01-11 10:00', '11:00'),
    createEntry('2027-01-11 10:00', '11:00'),
  ];
  const report = buildReport(createReportInput({ entries, range: getDayRange('2027-01-11') }));

  expect(buildDayTimeline(report).map(({ kind }) => kind)).toEqual([
    'entry',
    'gap',
    'entry',
    'entry',
  ]);
});

it('lists no gap after an entry without clock times', () => {
  const entries = [
    createEntry('2027-01-11 00:00', '02:00', { hasNoClockTimes: true }),
    createEntry('2027-01-11 10:00', '11:00'),
  ];

  expect(listGaps('2027-01-11', entries)).toEqual([]);
});
