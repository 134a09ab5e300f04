import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import type { StoreState } from '../store/storeState';
import { useStoreState, useAppStore } from './useStoreState';

/** Returns `value` while the screen is focused, and otherwise the last one that it returned. */
export function useLastFocusedValue<Value>(value: Value): Value {
  const isFocused = useIsFocused();
  const [lastValue, setLastValue] = useState(value);
  if (isFocused && value !== lastValue) setLastValue(value);
  return isFocused ? value : lastValue;
}

/** Like `useStoreState`, but a change causes no render while the screen is not focused. */
export function useFocusedStoreState<Selection>(
  selector: (state: StoreState) => Selection,
): Selection {
  const store = useAppStore();
  const isFocused = useIsFocused();
  const [initialSelection] = useState(() => selector(store.getState()));
  return useLastFocusedValue(useStoreState(isFocused ? selector : () => initialSelection));
}
