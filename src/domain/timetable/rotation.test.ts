import { createAbsence } from '../../../test/records';
import { HOLIDAY_RULES } from '../records/records';
import {
  createInitialWeekChange,
  createRuleChange,
  createWeekChange,
  createWeekLookup,
} from './rotation';

function createHoliday(startDate, endDate, type = 'holiday') {
  return createAbsence(type, startDate, { endDate });
}

function getWeek(date, { week = 'a', rule, absences, ruleDate = '2026-10-19' }) {
  const rotationChanges = [createWeekChange('2026-10-19', week), createRuleChange(ruleDate, rule)];
  return createWeekLookup({ rotationChanges, absences })(date);
}

const HOLIDAY_WEEK = [createHoliday('2026-10-26', '2026-10-30')];

it.each([
  ['b', ['b', 'a', 'a']],
  ['a', ['a', 'b', 'a']],
])('after week %s and one holiday week, alternate, pause and restart give %j', (week, expected) => {
  const weeks = HOLIDAY_RULES.map((rule) =>
    getWeek('2026-11-02', { week, rule, absences: HOLIDAY_WEEK }),
  );

  expect(weeks).toEqual(expected);
});

it.each([
  ['two holiday weeks', [createHoliday('2026-10-24', '2026-11-08')], 'b'],
  ['two separate holiday weeks', [...HOLIDAY_WEEK, createHoliday('2026-11-09', '2026-11-13')], 'a'],
])('pauses over %s', (_name, absences, expectedWeek) => {
  const date = absences.length === 1 ? '2026-11-09' : '2026-11-16';

  expect(getWeek(date, { rule: 'pause', absences })).toBe(expectedWeek);
});

it.each([
  ['four holidays', [createHoliday('2026-10-27', '2026-10-30')], 'a'],
  ['a week of leave', [createHoliday('2026-10-26', '2026-10-30', 'leave')], 'a'],
  [
    'four holidays and a public holiday',
    [
      createHoliday('2026-10-27', '2026-10-30'),
      createHoliday('2026-10-26', '2026-10-26', 'publicHoliday'),
    ],
    'b',
  ],
])('pauses only in a whole holiday week: %s', (_name, absences, expectedWeek) => {
  expect(getWeek('2026-11-02', { rule: 'pause', absences })).toBe(expectedWeek);
});

it('does not apply a rule to holidays that ended before it', () => {
  const options = { rule: 'pause', absences: HOLIDAY_WEEK, ruleDate: '2026-11-02' };

  expect(getWeek('2026-11-02', options)).toBe('a');
});

it('prefers the letter that the user gave the week after the holidays', () => {
  const rotationChanges = [
    createRuleChange('2026-10-19', 'restart'),
    createWeekChange('2026-11-04', 'b'),
  ];

  expect(createWeekLookup({ rotationChanges, absences: HOLIDAY_WEEK })('2026-11-02')).toBe('b');
});

it.each([
  ['2026-10-19', ['b', 'a', 'b']],
  ['2026-10-26', ['a', 'b', 'a']],
])('applies the initial A week %s to earlier dates too', (monday, expectedWeeks) => {
  const getWeekOf = createWeekLookup({
    rotationChanges: [createInitialWeekChange(monday)],
    absences: [],
  });

  expect(['2026-10-18', '2026-10-19', '2026-10-26'].map(getWeekOf)).toEqual(expectedWeeks);
});
