import { createAbsence } from '../../../test/records';
import { createCalendarCandidates, isAlreadyAdded } from './holidayCandidates';

const PERIOD = { startDate: '2026-10-26', endDate: '2026-10-30' };
const DRAFT = { ...PERIOD, type: 'holiday', halfDay: false, note: 'Autumn break' };

it.each([
  ['the same dates under another name', { note: 'Half term' }, true],
  ['a longer period', { note: '', startDate: '2026-10-24', endDate: '2026-11-01' }, true],
  ['the same name, with another type and end date', { type: 'leave', endDate: '2026-10-28' }, true],
  ['the same name in another year', { startDate: '2025-10-27', endDate: '2025-10-31' }, false],
  ['a part of the period', { note: '', endDate: '2026-10-28' }, false],
  ['half days', { note: '', halfDay: true }, false],
  ['another type', { note: '', type: 'sick' }, false],
  ['a deleted copy', { deleted: true }, false],
])('determines whether %s is a duplicate', (_name, overrides, isExpectedDuplicate) => {
  const absence = createAbsence('holiday', PERIOD.startDate, { ...DRAFT, ...overrides });

  expect(isAlreadyAdded(DRAFT, [absence])).toBe(isExpectedDuplicate);
});

it.each([
  [20, 20],
  [21, 0],
])('preselects %i periods as %i', (periodCount, expectedCount) => {
  const periods = Array.from({ length: periodCount }, (_, index) => ({
    ...PERIOD,
    name: `${index}`,
  }));

  const candidates = createCalendarCandidates(periods, 'holiday');

  expect(candidates.filter(({ isSelected }) => isSelected)).toHaveLength(expectedCount);
});

it('truncates a name to the maximum note length', () => {
  const [{ draft }] = createCalendarCandidates([{ ...PERIOD, name: 'x'.repeat(600) }], 'holiday');

  expect(draft.note).toHaveLength(500);
});
