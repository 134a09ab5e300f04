import { useMemo } from 'react';
import type { Statement } from '../../domain/balance/statement';
import type { Report } from '../../domain/counting/report';
import { useNow } from '../../hooks/useClock';
import { useFocusedStoreState, useLastFocusedValue } from '../../hooks/useFocusedState';
import {
  type BalanceState,
  selectOverallBalance,
  selectStatement,
} from '../../store/balanceSelectors';

/** Like `useReport`, it pauses while its screen is not focused, so a timer tap counts nothing. */
export function useBalanceInput() {
  const state = useFocusedStoreState(
    ({ entries, absences, workSchedules, balanceAdjustments }): BalanceState => ({
      entries,
      absences,
      workSchedules,
      balanceAdjustments,
    }),
  );
  return { state, now: useLastFocusedValue(useNow()) };
}

/** The first statement counts the whole history, so it does not belong in a screen's first render. */
export function useStatement(report: Report): Statement {
  const { state, now } = useBalanceInput();
  return useMemo(() => selectStatement(state, report, now), [state, report, now]);
}

export function useOverallBalance(): number {
  const { state, now } = useBalanceInput();
  return useMemo(() => selectOverallBalance(state, now), [state, now]);
}
