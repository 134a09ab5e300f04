import { getWeeklyTargetMinutes } from './workSchedule';
import { createWorkTermsDraft, DEFAULT_WORK_TERMS, parseWorkTermsDraft } from './workTermsDraft';

function parseFields(fields) {
  return parseWorkTermsDraft({ ...createWorkTermsDraft(DEFAULT_WORK_TERMS, String), ...fields });
}

it.each(['38:30', '38,5', '38.5', ' 38,50 ', '38.5 h'])('parses "%s" as 2,310 minutes', (text) => {
  expect(parseFields({ weeklyHoursText: text }).terms.targetWeeklyMinutes).toBe(2310);
});

it.each(['', '0', '-1', '38:60', '38:5', '1.265', '1e2', '169', 'forty'])(
  'rejects "%s" as weekly hours',
  (text) => {
    expect(parseFields({ weeklyHoursText: text })).toEqual({
      terms: null,
      errors: { weeklyHoursText: 'invalidHours' },
    });
  },
);

it.each(['25,5', '25.5'])('plans 32:09 for 20 of "%s" lessons at 41 hours', (fullLoadText) => {
  const { terms } = parseFields({
    model: 'teachingLoad',
    lessonsText: '20',
    fullLoadText,
    fullTimeHoursText: '41',
  });

  expect(getWeeklyTargetMinutes(terms)).toBe(1929);
});

it('rejects a full load of 0 lessons', () => {
  const { errors } = parseFields({ model: 'teachingLoad', fullLoadText: '0' });

  expect(errors).toEqual({ fullLoadText: 'invalidLessons' });
});

it('rejects a load of more hours than a week has', () => {
  const { errors } = parseFields({ model: 'teachingLoad', fullLoadText: '2' });

  expect(errors).toEqual({ lessonsText: 'loadTooHigh' });
});

it('rejects weekly hours without a workday', () => {
  const { errors } = parseFields({ model: 'weeklyHours', workdays: [] });

  expect(errors).toEqual({ workdays: 'noWorkdays' });
});

it('ignores the fields of another model', () => {
  expect(parseFields({ model: 'simple', lessonsText: '' }).errors).toEqual({});
});
