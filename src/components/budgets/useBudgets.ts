import { useMemo } from 'react';
import type { BudgetStatus } from '../../domain/budgets/budgetStatus';
import type { Budget } from '../../domain/records/records';
import { useNow } from '../../hooks/useClock';
import { useFocusedStoreState, useLastFocusedValue } from '../../hooks/useFocusedState';
import { useStoreState } from '../../hooks/useStoreState';
import { selectBudgetRecords, selectBudgetStatuses } from '../../store/budgetSelectors';
import { useTheme } from '../../theme/ThemeProvider';
import { useCategoryLookup } from '../categories/useCategoryLookup';

/** Like `useReport`, it keeps its result while its screen is not focused. */
export function useBudgetStatuses(startYear: number): BudgetStatus[] {
  const records = useFocusedStoreState(selectBudgetRecords);
  const now = useLastFocusedValue(useNow());
  return useMemo(() => selectBudgetStatuses(records, startYear, now), [records, startYear, now]);
}

/** `names` is `null` for a budget over all categories. `color` is that of its first category. */
export function useBudgetCategories({ categoryIds }: Budget): {
  names: string[] | null;
  color: string;
} {
  const { colors } = useTheme();
  const getCategory = useCategoryLookup();
  const existingIds = useStoreState((state) => state.categories.map(({ id }) => id));
  const categories = existingIds.filter((id) => categoryIds?.includes(id)).map(getCategory);
  return {
    names: categoryIds && categories.map(({ name }) => name),
    color: categories[0]?.color ?? colors.accent,
  };
}
