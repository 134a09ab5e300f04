import { findRangePreset, findRangeError } from './reportRange';

it.each([
  ['2027-01-11', '2027-01-17', 'week'],
  ['2028-02-01', '2028-02-29', 'month'],
  ['2026-08-01', '2027-07-31', 'schoolYear'],
  ['2027-01-12', '2027-01-18', undefined],
])('finds for %s to %s the preset %s', (fromDate, toDate, expectedPreset) => {
  expect(findRangePreset({ fromDate, toDate }, '08-01')).toBe(expectedPreset);
});

it.each([
  ['2027-01-11', '2027-01-11', null],
  ['2017-08-01', '2027-07-31', null],
  ['2017-08-01', '2027-08-01', 'tooLong'],
  ['2027-01-11', '2027-01-10', 'endBeforeStart'],
  ['0202-01-11', '2027-01-10', 'unsupportedDate'],
])('finds for %s to %s the error %s', (fromDate, toDate, expectedError) => {
  expect(findRangeError({ fromDate, toDate })).toBe(expectedError);
});
