import { addDays } from '../../time/calendarDate';
import { suggestCalendarHolidays } from './calendarSuggestions';

function createPeriod(name, dateCount = 1) {
  return { name, startDate: '2027-01-04', endDate: addDays('2027-01-04', dateCount - 1) };
}

function listSelection(periods, calendarName = '') {
  return suggestCalendarHolidays(periods, calendarName).map(({ isSelected }) => isSelected);
}

it.each([
  ['Half term', 5, true],
  ['Summer holidays', 44, true],
  ['Term 1 holidays', 16, true],
  ['Weihnachtsferien 2026', 15, true],
  ['Beweglicher Ferientag', 1, true],
  ['Christi Himmelfahrt', 1, true],
  ['New Year’s Day', 1, true],
  ['Spring term 1', 40, false],
  ['Second half term', 40, false],
  ['2. Halbjahr', 150, false],
  ['INSET day', 1, false],
  ['Christmas concert', 1, false],
  ['Letzter Schultag vor den Ferien', 1, false],
  ['Sports day', 1, false],
])('determines whether "%s" of %i days is a likely holiday', (name, dateCount, isExpected) => {
  expect(listSelection([createPeriod(name, dateCount)])).toEqual([isExpected]);
});

it('does not select a timed event, whatever its name', () => {
  const times = { startMinuteOfDay: 600, endMinuteOfDay: 620 };

  expect(listSelection([{ ...createPeriod('Coffee break'), times }])).toEqual([false]);
});

it.each([
  ['only holidays', [createPeriod('Epiphany')], [true]],
  ['a long period', [createPeriod('Spring 1', 40)], [false]],
  ['work', [createPeriod('Epiphany'), createPeriod('Staff meeting')], [false, false]],
  ['21 events', Array(21).fill(createPeriod('Epiphany')), Array(21).fill(false)],
])('selects unknown names in a holiday calendar with %s', (_name, periods, expectedSelection) => {
  expect(listSelection(periods, 'Holidays 2027')).toEqual(expectedSelection);
});

it.each([
  [[createPeriod('Good Friday'), createPeriod('Boxing Day')], 'publicHoliday'],
  [[createPeriod('Good Friday'), createPeriod('Easter holidays', 14)], 'holiday'],
])('derives the type from the periods %#', (periods, expectedType) => {
  expect(suggestCalendarHolidays(periods, '')[0].draft.type).toBe(expectedType);
});

it('truncates a name to the maximum note length', () => {
  const [{ draft }] = suggestCalendarHolidays([createPeriod('x'.repeat(600))], '');

  expect(draft.note).toHaveLength(500);
});

it('truncates a long name without splitting a surrogate pair', () => {
  const [{ draft }] = suggestCalendarHolidays([createPeriod('🎄'.repeat(251))], '');

  expect(draft.note).toBe(`${'🎄'.repeat(249)}…`);
});
