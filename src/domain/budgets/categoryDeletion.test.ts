import { createBudget } from '../../../test/budgets';
import { findDeletionEffect } from './categoryDeletion';

it.each([
  [['tests'], 'marking', 'countsTarget'],
  [['marking'], 'marking', 'countsMovedTime'],
  [['tests', 'marking'], 'marking', null],
  [['school'], 'marking', null],
  [null, 'marking', null],
  [['tests', 'school'], null, 'losesCategory'],
  [['tests', 'deletedEarlier'], null, 'countsNothing'],
  [['school'], null, null],
])(
  'for categoryIds %j, deleting "tests" with targetId %s returns %s',
  (categoryIds, targetId, expectedEffect) => {
    const deletion = {
      categoryId: 'tests',
      target: targetId && { id: targetId },
      categories: [{ id: 'school' }, { id: 'marking' }, { id: 'tests' }],
    };

    expect(findDeletionEffect(createBudget({ categoryIds }), deletion)).toBe(expectedEffect);
  },
);
