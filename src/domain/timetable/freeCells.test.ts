import { CATEGORIES, CATEGORY_IDS } from '../../../test/records';
import { createSlot } from '../../../test/timetable';
import { toRecordSet } from '../records/recordSet';
import { formatMinuteOfDay } from '../time/duration';
import { listFreeCells, listGridPeriods } from './freeCells';

function listCells(weekday, slots) {
  const periods = listGridPeriods(toRecordSet({ categories: CATEGORIES }), slots, '2027-01-14');
  return listFreeCells(weekday, slots, periods);
}

function listUsualTimes(weekday, slots) {
  return listCells(weekday, slots)
    .filter(({ isEstimated }) => !isEstimated)
    .map((cell) => [cell.startMinuteOfDay, cell.endMinuteOfDay].map(formatMinuteOfDay).join('-'));
}

it('offers the more frequent of two periods that overlap', () => {
  const slots = [
    createSlot(1, '08:00-09:30'),
    createSlot(2, '08:00-09:30'),
    createSlot(3, '08:00-08:45'),
  ];

  expect(listUsualTimes(4, slots)).toEqual(['08:00-09:30']);
});

it('offers no period that overlaps a slot of the day', () => {
  const slots = [
    createSlot(1, '08:00-08:45'),
    createSlot(1, '09:50-10:35'),
    createSlot(2, '08:30-09:00'),
  ];

  expect(listUsualTimes(2, slots)).toEqual(['09:50-10:35']);
});

it('offers week B beside a slot of week A', () => {
  const [cell] = listCells(1, [createSlot(1, '08:00-08:45', { rotation: 'a' })]);

  expect(cell).toMatchObject({ startMinuteOfDay: 480, rotation: 'b', isEstimated: false });
});

it('gives a cell the category of its period', () => {
  const [cell] = listCells(2, [
    createSlot(1, '09:30-09:50', { categoryId: CATEGORY_IDS.outsideLessons }),
  ]);

  expect(cell.categoryId).toBe(CATEGORY_IDS.outsideLessons);
});

it('estimates one period after the last', () => {
  expect(listCells(1, [createSlot(1, '08:00-08:45')])).toMatchObject([
    { startMinuteOfDay: 525, endMinuteOfDay: 570, isEstimated: true },
  ]);
});

it('estimates no period after midnight', () => {
  expect(listCells(1, [createSlot(1, '23:00-24:00')])).toEqual([]);
});
