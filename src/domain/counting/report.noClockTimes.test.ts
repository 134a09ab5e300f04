import { createEntry, parseTimestamp } from '../../../test/records';
import { selectClockSegments } from './countedTime';
import { buildReport } from './report';

function createReport(entries, fromDate: string, toDate: string) {
  const clock = { nowMs: parseTimestamp('2027-01-14 12:00'), todayDate: '2027-01-14' };
  return buildReport({
    entries,
    absences: [],
    workSchedules: [],
    range: { fromDate, toDate },
    ...clock,
  });
}

const createDurationEntry = (date: string, end: string) =>
  createEntry(`${date} 00:00`, end, { hasNoClockTimes: true });

it('adds the whole duration to its date, beside overlapping entries', () => {
  const entries = [
    createDurationEntry('2027-01-12', '02:00'),
    createDurationEntry('2027-01-12', '02:00'),
    createEntry('2027-01-11 23:00', '2027-01-12 01:00'),
  ];

  const report = createReport(entries, '2027-01-11', '2027-01-12');

  expect(report.days.map((day) => day.recordedMinutes)).toEqual([60, 300]);
  expect(selectClockSegments(report.segments)).toHaveLength(2);
});

it('keeps 24 hours on the date on which DST starts', () => {
  const entries = [createDurationEntry('2026-03-29', '2026-03-30 01:00')];

  expect(
    createReport(entries, '2026-03-29', '2026-03-30').days.map((day) => day.recordedMinutes),
  ).toEqual([1440, 0]);
});

it('omits the entry from the neighbouring dates', () => {
  const entries = [
    createDurationEntry('2027-01-11', '2027-01-12 00:00'),
    createDurationEntry('2027-01-13', '01:00'),
  ];

  expect(createReport(entries, '2027-01-12', '2027-01-12').entries).toEqual([]);
});
