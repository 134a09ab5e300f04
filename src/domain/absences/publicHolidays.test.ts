import { listAreas, listPublicHolidays } from './publicHolidays';

const SCHOOL_YEAR = { fromDate: '2026-08-01', toDate: '2027-07-31' };

function findHoliday(path, startDate) {
  return listPublicHolidays(path, SCHOOL_YEAR, 'en').find(
    ({ draft }) => draft.startDate === startDate,
  );
}

it('selects the statutory holidays of a region in both calendar years', () => {
  const holidays = listPublicHolidays(['DE', 'NW'], SCHOOL_YEAR, 'de');

  expect(holidays.filter((item) => item.isSelected).map(({ draft }) => draft.startDate)).toEqual([
    ...['2026-10-03', '2026-11-01', '2026-12-25', '2026-12-26', '2027-01-01', '2027-03-26'],
    ...['2027-03-29', '2027-05-01', '2027-05-06', '2027-05-17', '2027-05-27'],
  ]);
});

it('offers a bank holiday that starts in the afternoon as an unselected half day', () => {
  expect(findHoliday(['DE'], '2026-12-24')).toMatchObject({
    isSelected: false,
    draft: { halfDay: true, note: 'Christmas Eve' },
  });
});

it.each([
  ['2027-03-17', 'St. Patrick’s Day'],
  ['2026-12-26', 'St. Stephen’s Day'],
])('selects the Irish statutory holiday on %s once', (date, name) => {
  const holidays = listPublicHolidays(['IE'], { fromDate: date, toDate: date }, 'en');

  expect(holidays).toMatchObject([{ isSelected: true, draft: { note: name } }]);
});

it('offers the Irish bank holiday on Good Friday unselected', () => {
  expect(findHoliday(['IE'], '2027-03-26').isSelected).toBe(false);
});

it('names a country in German, with its English and its own name for search', () => {
  expect(listAreas([], 'de').find(({ code }) => code === 'ES')).toEqual({
    code: 'ES',
    name: 'Spanien',
    searchNames: ['Spain', 'Spanien', 'España'],
  });
});

it('adds the holidays of a district', () => {
  expect(findHoliday(['DE', 'BY', 'A'], '2026-08-08').isSelected).toBe(true);
});

it('returns the daytime dates of a multi-day holiday that starts at sunset', () => {
  expect(findHoliday(['AE'], '2027-03-09').draft.endDate).toBe('2027-03-11');
});

it('limits a holiday to one date when DST ends on it', () => {
  const range = { fromDate: '2025-10-26', toDate: '2025-10-26' };

  expect(listPublicHolidays(['AT'], range, 'de')[0].draft.endDate).toBe('2025-10-26');
});

it.each([
  [['DE'], 16],
  [['DE', 'NW'], 0],
  [['DE', 'BY', 'A'], 0],
])('lists the areas below %j', (path, expectedCount) => {
  expect(listAreas(path, 'de')).toHaveLength(expectedCount);
});
