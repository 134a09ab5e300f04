import { type BudgetFields, copyBudget, listYearBudgets } from '../../domain/budgets/budget';
import { type Budget, markDeleted } from '../../domain/records/records';
import type { AppStore } from '../appStore';

export function saveBudget(store: AppStore, id: string, fields: BudgetFields): Promise<boolean> {
  return store.saveRecords({ budgets: [{ ...fields, id, updatedAt: 0, deleted: false }] });
}

export function deleteBudget(store: AppStore, budget: Budget): Promise<boolean> {
  return store.saveRecords({ budgets: [markDeleted(budget)] });
}

export function copyYearBudgets(
  store: AppStore,
  fromYear: number,
  toYear: number,
): Promise<boolean> {
  const budgets = listYearBudgets(store.getState().budgets, fromYear);
  return store.saveRecords({ budgets: budgets.map((budget) => copyBudget(budget, toYear)) });
}
