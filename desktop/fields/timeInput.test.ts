import { parseTimeInput } from './timeInput';

it.each([
  ['9', 540],
  ['915', 555],
  ['0915', 555],
  ['1:30', 90],
  ['14.05', 845],
  ['2:30 pm', 870],
  ['12 a.m.', 0],
  ['24:00', 0],
  ['24:01', null],
  ['9:60', null],
  ['9:5', null],
  ['13 pm', null],
  ['', null],
])('parses "%s" on a 24-hour clock as %s', (input, expected) => {
  expect(parseTimeInput(input, true)).toBe(expected);
});

it.each([
  ['2:30', 870],
  ['02:30', 150],
  ['2:30 AM', 150],
  ['7', 420],
  ['12:15', 735],
])('parses "%s" on a 12-hour clock as %s', (input, expected) => {
  expect(parseTimeInput(input, false)).toBe(expected);
});
