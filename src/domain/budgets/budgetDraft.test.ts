import { createBudget } from '../../../test/budgets';
import {
  type BudgetDraft,
  EMPTY_BUDGET_DRAFT,
  resolveBudgetDraft,
  toBudgetDraft,
} from './budgetDraft';

const VALID_DRAFT = { ...EMPTY_BUDGET_DRAFT, name: 'Training', hoursText: '30' };

it.each<[Partial<BudgetDraft>, object]>([
  [{ name: '  In-service   training ' }, { name: 'In-service training' }],
  [{ hoursText: '1,265' }, { minutes: 75_900 }],
  [{ hoursText: '1.265' }, { minutes: 75_900 }],
  [{ hoursText: '77:36' }, { minutes: 4656, percentage: null }],
  [
    { unit: 'percentage', percentageText: '12,5 %' },
    { minutes: null, percentage: 12.5 },
  ],
])('accepts %j', (changes, expectedFields) => {
  expect(resolveBudgetDraft({ ...VALID_DRAFT, ...changes }, 2026).fields).toMatchObject(
    expectedFields,
  );
});

it.each<[Partial<BudgetDraft>, string]>([
  [{ name: ' \u200B' }, 'name'],
  [{ name: 'x'.repeat(41) }, 'name'],
  [{ hoursText: '0' }, 'hours'],
  [{ hoursText: '8785' }, 'hours'],
  [{ hoursText: 'many' }, 'hours'],
  [{ unit: 'percentage', percentageText: '100.01' }, 'percentage'],
  [{ categoryIds: [] }, 'categories'],
])('rejects %j', (changes, expectedField) => {
  expect(resolveBudgetDraft({ ...VALID_DRAFT, ...changes }, 2026)).toEqual({
    fields: null,
    invalidFields: [expectedField],
  });
});

it('selects no category, and not all, if each one was deleted', () => {
  const budget = createBudget({ categoryIds: ['deleted'] });

  expect(toBudgetDraft(budget, ['school'], String).categoryIds).toEqual([]);
});
