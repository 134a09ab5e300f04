import { CATEGORIES, CATEGORY_IDS, createEntry, parseTimestamp } from '../../../test/records';
import { SUPPORTED_DATES } from '../time/calendarDate';
import { buildSearchIndex, listFilterValues, searchEntries } from './entrySearch';

const ENTRIES = [
  createEntry('2026-11-16 08:00', '10:00', { note: 'Größe und Maß', className: '7a Français' }),
  createEntry('2026-11-16 09:00', '11:00', {
    note: 'Essays (a+b)',
    categoryId: CATEGORY_IDS.marking,
    place: 'home',
  }),
  createEntry('2026-11-18 23:00', '2026-11-19 01:00', { note: 'More essays', className: '9b' }),
  createEntry('2026-11-20 08:00', '09:00', { note: 'Deleted essays', deleted: true }),
];

function createIndex(range = SUPPORTED_DATES) {
  const getCategoryName = (id) => CATEGORIES.find((category) => category.id === id).name;
  return buildSearchIndex({
    entries: ENTRIES,
    range,
    nowMs: parseTimestamp('2027-01-14 12:00'),
    getCategoryName,
  });
}

function findNotes(query: string, filters = {}) {
  return searchEntries(createIndex(), query, filters).days.flatMap((day) =>
    day.items.map(({ entry }) => entry.note),
  );
}

it.each([
  ['ESSAY', ['More essays', 'Essays (a+b)']],
  ['grosse', ['Größe und Maß']],
  ['GRO\u0308ßE', ['Größe und Maß']],
  ['francais', ['Größe und Maß']],
  ['marking', ['Essays (a+b)']],
  [' 9b  essays ', ['More essays']],
  ['(a+b', ['Essays (a+b)']],
  ['9b marking', []],
])('finds %j in notes, classes and categories', (query, expected) => {
  expect(findNotes(query)).toEqual(expected);
});

it.each([
  [{ categoryId: CATEGORY_IDS.marking }, ['Essays (a+b)']],
  [{ className: '9b' }, ['More essays']],
  [{ place: 'school', categoryId: CATEGORY_IDS.school }, ['More essays', 'Größe und Maß']],
])('filters by %j', (filters, expected) => {
  expect(findNotes('', filters)).toEqual(expected);
});

it('groups by date, newest first, and counts overlapping minutes once', () => {
  expect(searchEntries(createIndex(), '', {})).toMatchObject({
    days: [{ date: '2026-11-18' }, { date: '2026-11-16' }],
    matchCount: 3,
    totalMinutes: 300,
  });
});

it('counts only the minutes within the range, as the report does', () => {
  const index = createIndex({ fromDate: '2026-11-19', toDate: '2026-11-30' });

  expect(searchEntries(index, '', {})).toMatchObject({ matchCount: 1, totalMinutes: 60 });
});

it('lists the classes that occur, most recent first', () => {
  expect(listFilterValues(createIndex()).classNames).toEqual(['9b', '7a Français']);
});
