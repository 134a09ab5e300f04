import { formatDateInput, getDateNotation, parseDateInput } from './dateInput';

it.each([
  ['17.12.26', 'dotted', '2026-12-17'],
  ['1.2.27', 'dayFirst', '2027-02-01'],
  ['01.10.2026', 'monthFirst', '2026-10-01'],
  ['1. 10. 2026', 'dotted', '2026-10-01'],
  ['1/10/2026', 'dayFirst', '2026-10-01'],
  ['1/10/2026', 'monthFirst', '2026-01-10'],
  ['171226', 'dayFirst', '2026-12-17'],
  ['2026-12-17', 'monthFirst', '2026-12-17'],
  ['17.12.', 'dotted', '2026-12-17'],
  ['3/2', 'dayFirst', '2027-02-03'],
  ['11/31/2026', 'monthFirst', null],
  ['11/31/2026', 'dayFirst', null],
  ['29.2.27', 'dotted', null],
  ['17.12.202', 'dotted', null],
  ['0020-01-14', 'dotted', null],
  ['', 'dotted', null],
] as const)('parses "%s" in %s notation as %s', (input, notation, expected) => {
  expect(parseDateInput(input, notation, '2027-01-14')).toBe(expected);
});

it.each([
  ['de-DE', '01.10.2026'],
  ['en-GB', '01/10/2026'],
  ['en-US', '10/01/2026'],
])('formats a date for %s', (languageTag, expected) => {
  expect(formatDateInput('2026-10-01', getDateNotation(languageTag))).toBe(expected);
});
