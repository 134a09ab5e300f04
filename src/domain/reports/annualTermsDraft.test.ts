import { DEFAULT_SETTINGS } from '../records/settings';
import {
  type AnnualTermsDraft,
  createAnnualTermsDraft,
  parseAnnualTermsDraft,
} from './annualTermsDraft';

function parseDraft(changes: Partial<AnnualTermsDraft>) {
  const draft = { ...createAnnualTermsDraft(DEFAULT_SETTINGS, String), ...changes };
  return parseAnnualTermsDraft(draft, DEFAULT_SETTINGS);
}

it.each([
  ['1265', 75_900],
  ['1,265', 75_900],
  ['1.265', 75_900],
  [' 1 265 h', 75_900],
  ['1265:30', 75_930],
  ['1.265,5', 75_930],
  ['1,265.5', 75_930],
])('parses the annual hours "%s" as %i minutes', (contractHoursText, expectedMinutes) => {
  const { terms } = parseDraft({ source: 'contractHours', contractHoursText });

  expect(terms?.annualTargetMinutes).toBe(expectedMinutes);
});

it.each(['', '0', '8761', 'abc'])('rejects the annual hours "%s"', (contractHoursText) => {
  expect(parseDraft({ source: 'contractHours', contractHoursText })).toEqual({
    terms: null,
    invalidFields: ['contractHoursText'],
  });
});

it('parses leave days with a decimal comma', () => {
  expect(parseDraft({ leaveDaysText: '27,5' }).terms?.annualLeaveDays).toBe(27.5);
});

it.each(['', '-1', '261'])('rejects the leave days "%s"', (leaveDaysText) => {
  expect(parseDraft({ leaveDaysText }).invalidFields).toEqual(['leaveDaysText']);
});

it('rejects a limit to no category', () => {
  const result = parseDraft({
    source: 'contractHours',
    contractHoursText: '1265',
    categoryIds: [],
  });

  expect(result).toEqual({ terms: null, invalidFields: ['categoryIds'] });
});

it('clears the contract hours and categories when the target comes from leave days', () => {
  const { terms } = parseDraft({ contractHoursText: '1265', categoryIds: ['school'] });

  expect(terms).toEqual({
    annualLeaveDays: 30,
    annualTargetMinutes: null,
    annualCategoryIds: null,
  });
});
