import { CATEGORY_IDS, createEntry } from '../../../test/records';
import { createReportInput } from '../../../test/reportInput';
import { buildReport } from '../counting/report';
import { getDayRange } from '../time/calendarDate';
import { findOverlap, sumOverlapByCategory } from './overlap';

const school = createEntry('2027-01-11 07:45', '13:10');
const marking = createEntry('2027-01-11 12:00', '14:00', { categoryId: CATEGORY_IDS.marking });
const imported = createEntry('2027-01-11 00:00', '09:00', { hasNoClockTimes: true });

function sumOverlap(entry, entries) {
  const input = createReportInput({ entries, range: getDayRange('2027-01-11') });
  return [...sumOverlapByCategory(entry, buildReport(input).days[0], input.nowMs)];
}

it('returns the category that counts the shared minutes', () => {
  expect(sumOverlap(school, [school, marking])).toEqual([[CATEGORY_IDS.marking, 70]]);
});

it('returns nothing for the entry that counts the shared minutes', () => {
  expect(sumOverlap(marking, [school, marking])).toEqual([]);
});

it.each([
  [school, imported],
  [imported, school],
])('finds no overlap with an entry without clock times (%#)', (entry, other) => {
  expect(findOverlap(entry, [other], school.end)).toBeNull();
  expect(sumOverlap(entry, [entry, other])).toEqual([]);
});
