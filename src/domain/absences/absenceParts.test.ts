import { createAbsence } from '../../../test/records';
import { changeAbsencePart, removeDates } from './absenceParts';

function createWeek(type) {
  return createAbsence(type, '2027-01-11', { endDate: '2027-01-15' });
}

function formatRecords(records) {
  return records.map(({ type, startDate, endDate, deleted }) =>
    deleted ? 'deleted' : `${type} ${startDate.slice(8)}-${endDate.slice(8)}`,
  );
}

it.each([
  ['2027-01-11', '2027-01-11', ['leave 12-15']],
  ['2027-01-13', '2027-01-13', ['leave 11-12', 'leave 14-15']],
  ['2027-01-15', '2027-01-20', ['leave 11-14']],
  ['2027-01-11', '2027-01-15', ['deleted']],
  ['2027-01-18', '2027-01-18', []],
])('removes %s to %s from a week', (startDate, endDate, expectedRecords) => {
  const records = removeDates(createWeek('leave'), { startDate, endDate }, 'later');

  expect(formatRecords(records)).toEqual(expectedRecords);
});

it('keeps the id for the earlier dates of a split period', () => {
  const week = createWeek('leave');

  const records = removeDates(week, { startDate: '2027-01-13', endDate: '2027-01-13' }, 'later');

  expect(records.map(({ id }) => id)).toEqual([week.id, 'later']);
});

it.each([
  ['leave', 'sick', {}, ['sick 13-13']],
  ['holiday', 'sick', {}, ['sick 13-13']],
  ['leave', 'publicHoliday', {}, ['publicHoliday 13-13']],
  ['sick', 'leave', {}, ['sick 11-12', 'sick 14-15', 'leave 13-13']],
  ['leave', 'leave', { halfDay: true }, ['leave 11-12', 'leave 14-15', 'leave 13-13']],
  ['leave', 'leave', {}, []],
])('changes a day in a week of %s to %s with %j', (weekType, dayType, fields, expectedRecords) => {
  const day = createAbsence(dayType, '2027-01-13', fields);

  expect(formatRecords(changeAbsencePart(createWeek(weekType), day, 'later'))).toEqual(
    expectedRecords,
  );
});
