import fc from 'fast-check';
import { CATEGORY_IDS, createEntry } from '../../../test/records';
import { createReportInput } from '../../../test/reportInput';
import { PLACES } from '../records/records';
import { getDayRange, listDates } from '../time/calendarDate';
import { buildReport } from './report';

const RANGE = { fromDate: '2027-01-11', toDate: '2027-01-17' };
const RANGE_START_MINUTE = Date.UTC(2027, 0, 11) / 60_000;
const TEMPLATE = createEntry('2027-01-11 08:00', '09:00');
const OPTIONS = { seed: 20270111, numRuns: 200 };

const entriesArbitrary = fc.array(
  fc
    .record({
      id: fc.uuid(),
      startSecond: fc.integer({ min: -2 * 86_400, max: 8 * 86_400 }),
      durationSeconds: fc.integer({ min: 1, max: 26 * 3600 }),
      startOffsetMinutes: fc.constantFrom(60, 120, -480, 345, 780),
      categoryId: fc.constantFrom(...Object.values(CATEGORY_IDS)),
      place: fc.constantFrom(...PLACES),
    })
    .map(({ startSecond, durationSeconds, ...fields }) => {
      const start = RANGE_START_MINUTE * 60_000 + startSecond * 1000;
      return { ...TEMPLATE, ...fields, start, end: start + durationSeconds * 1000 };
    }),
  { maxLength: 25, size: 'max' },
);

function sumRecordedMinutes(items) {
  return items.reduce((sum, item) => sum + item.recordedMinutes, 0);
}

function assertForAllEntries(assertion) {
  fc.assert(
    fc.property(entriesArbitrary, (entries) =>
      assertion(buildReport(createReportInput({ entries, range: RANGE })), entries),
    ),
    OPTIONS,
  );
}

it.each(['days', 'weeks', 'categories', 'places'])('sums the %s to the total', (key) => {
  assertForAllEntries((report) =>
    expect(sumRecordedMinutes(report[key])).toBe(report.recordedMinutes),
  );
});

it('does not depend on the order of the entries', () => {
  assertForAllEntries((report, entries) => {
    const reversed = buildReport(createReportInput({ entries: [...entries].reverse() }));
    expect(reversed.categories).toEqual(report.categories);
  });
});

it('returns the same minutes for a date in a one-day report as in a longer one', () => {
  assertForAllEntries((report, entries) => {
    const minutesByDay = listDates(RANGE).map(
      (date) =>
        buildReport(createReportInput({ entries, range: getDayRange(date) })).recordedMinutes,
    );
    expect(report.days.map((day) => day.recordedMinutes)).toEqual(minutesByDay);
  });
});

it('counts each minute that any entry of at most 24 hours covers exactly once', () => {
  const range = { fromDate: '2027-01-01', toDate: '2027-01-31' };
  assertForAllEntries((_report, entries) => {
    const coveredMinutes = new Set();
    for (const { start, end } of entries.filter((entry) => entry.end - entry.start <= 86_400_000)) {
      for (
        let minute = Math.floor(start / 60_000);
        minute < Math.floor(end / 60_000);
        minute += 1
      ) {
        coveredMinutes.add(minute);
      }
    }
    expect(buildReport(createReportInput({ entries, range })).recordedMinutes).toBe(
      coveredMinutes.size,
    );
  });
});
