import { parseDurationInput } from './durationInput';

it.each([
  ['', '15', 15],
  ['15', '', 900],
  ['1', '30', 90],
  ['0', '90', 90],
  ['1,75', '0', 105],
  ['24', '0', 1440],
])('parses "%s" hours and "%s" minutes as %i minutes', (hours, minutes, durationMinutes) => {
  expect(parseDurationInput({ hours, minutes })).toEqual({ durationMinutes });
});

it.each([
  ['0', '0', 'zeroDuration'],
  ['', '', 'zeroDuration'],
  ['24', '1', 'tooLong'],
  ['-1', '0', 'invalidDuration'],
  ['1', '2.5', 'invalidDuration'],
])('rejects "%s" hours and "%s" minutes with %s', (hours, minutes, error) => {
  expect(parseDurationInput({ hours, minutes })).toEqual({ error });
});
