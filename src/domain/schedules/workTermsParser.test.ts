import { formatDuration } from '../time/duration';
import { getWeeklyTargetMinutes } from './workSchedule';
import {
  createContractHoursFields,
  createWorkTermsDraft,
  DEFAULT_WORK_TERMS,
} from './workTermsDraft';
import { completeDraftChanges, parseWorkTermsDraft } from './workTermsParser';

const DAY_COUNTS = {
  weekdayCount: 260,
  publicHolidayCount: 7,
  leaveDayCount: 30,
  schoolDayCount: 193,
};
const TYPED = { hasAnnualHours: true, annualSource: 'typed' };
const LOAD_TERMS = {
  ...DEFAULT_WORK_TERMS,
  model: 'teachingLoad',
  lessonsPerWeek: 15,
  fullTimeWeeklyMinutes: 41 * 60,
};

function createDraft(fields = {}, terms = DEFAULT_WORK_TERMS) {
  return { ...createWorkTermsDraft(terms, DAY_COUNTS, String), ...fields };
}

function parseFields(fields, allowsZero = false) {
  return parseWorkTermsDraft(createDraft(fields), allowsZero);
}

function formatWeeklyTarget(draft) {
  return formatDuration(getWeeklyTargetMinutes(parseWorkTermsDraft(draft, true).terms));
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

describe('annual hours', () => {
  const calculated = { hasAnnualHours: true, weeklyHoursText: '41', fullTimeHoursText: '41' };
  const load = { ...TYPED, model: 'teachingLoad', fullTimeAnnualHoursText: '1800' };

  it.each([
    ['32:26', { ...TYPED, annualHoursText: '1265', schoolDaysText: '195' }],
    ['47:22', calculated],
    ['28:25', { ...calculated, model: 'teachingLoad', lessonsText: '15' }],
    ['46:38', load],
    ['27:59', { ...load, lessonsText: '15' }],
    [
      '35:48',
      {
        ...load,
        fullTimeAnnualHoursText: '1776',
        schoolDaysText: '190',
        lessonsText: '18',
        fullLoadText: '23.5',
      },
    ],
    ['32:48', { model: 'teachingLoad', fullTimeHoursText: '41', lessonsText: '20' }],
    ['46:45', { ...load, schoolDaysText: '192,5' }],
  ])('plans a school week of %s', (expected, fields) => {
    expect(formatWeeklyTarget(createDraft(fields))).toBe(expected);
  });

  it('stores 1828:36 with the inputs of its calculation', () => {
    expect(parseFields(calculated).terms).toMatchObject({
      annualMinutes: 1828 * 60 + 36,
      schoolDayCount: 193,
      annualCalculation: {
        weeklyMinutes: 2460,
        weekdayCount: 260,
        publicHolidayCount: 7,
        leaveDayCount: 30,
      },
    });
  });

  it.each(['1265', '1,265', '1.265', '1 265', '1265:00'])('parses "%s" as 1265 hours', (text) => {
    expect(parseFields({ ...TYPED, annualHoursText: text }).terms.annualMinutes).toBe(75_900);
  });

  it.each([
    [{ ...TYPED, annualHoursText: '' }, { annualHoursText: 'invalidAnnualHours' }],
    [{ ...TYPED, annualHoursText: '9000' }, { annualHoursText: 'invalidAnnualHours' }],
    [{ schoolDaysText: '0' }, { schoolDaysText: 'invalidSchoolDays' }],
    [{ schoolDaysText: '190.25' }, { schoolDaysText: 'invalidSchoolDays' }],
    [{ schoolDaysText: '261' }, { schoolDaysText: 'invalidSchoolDays' }],
    [{ schoolDaysText: '19' }, { schoolDaysText: 'tooFewSchoolDays' }],
    [{ publicHolidaysText: 'x' }, { publicHolidaysText: 'invalidDays' }],
    [{ leaveDaysText: '253' }, { leaveDaysText: 'noDaysLeft' }],
  ])('rejects %j', (fields, errors) => {
    expect(parseFields({ hasAnnualHours: true, ...fields })).toEqual({ terms: null, errors });
  });

  it('stores none once the switch is off', () => {
    const { terms } = parseFields({ ...load, hasAnnualHours: false });

    expect(terms).toMatchObject({ annualMinutes: null, schoolDayCount: null });
  });

  it('prefills the typed hours with the calculated ones', () => {
    const changes = completeDraftChanges(createDraft(calculated), { annualSource: 'typed' });

    expect(changes.annualHoursText).toBe('1828:36');
  });

  it('converts the contract hours of 15 of 25 lessons to full-time hours', () => {
    expect(createContractHoursFields(LOAD_TERMS, 1080 * 60)).toEqual({
      annualSource: 'typed',
      fullTimeAnnualHoursText: '1800:00',
    });
  });
});

it.each([
  { weeklyHoursText: '0' },
  { model: 'teachingLoad', lessonsText: '0' },
  { hasAnnualHours: true, weeklyHoursText: '0' },
  { ...TYPED, annualHoursText: '0' },
])('accepts %j only where a plan of 0 is allowed', (fields) => {
  expect(getWeeklyTargetMinutes(parseFields(fields, true).terms)).toBe(0);
  expect(parseFields(fields, false).terms).toBeNull();
});

describe('a switch from a teaching load to weekly hours', () => {
  it('offers the 24:36 of a stored load', () => {
    expect(createDraft({ model: 'weeklyHours' }, LOAD_TERMS).weeklyHoursText).toBe('24:36');
  });

  it('offers the 24:36 of a load that was just typed', () => {
    const draft = createDraft({ model: 'teachingLoad', fullTimeHoursText: '41' });

    expect(completeDraftChanges(draft, { lessonsText: '15' }).weeklyHoursText).toBe('24:36');
  });

  it('keeps the school week of typed annual hours', () => {
    const terms = { ...LOAD_TERMS, annualMinutes: 1800 * 60, schoolDayCount: 193 };

    expect(formatWeeklyTarget(createDraft({ model: 'weeklyHours' }, terms))).toBe('27:59');
  });
});
