import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import type { AppState } from '../store/appState';
import { useAppState, useAppStore } from './useAppState';

/** Returns `value` while the screen is focused, and otherwise the last one that it returned. */
export function useLastFocusedValue<Value>(value: Value): Value {
  const isFocused = useIsFocused();
  const [lastValue, setLastValue] = useState(value);
  if (isFocused && value !== lastValue) setLastValue(value);
  return isFocused ? value : lastValue;
}

/** Like `useAppState`, but a change causes no render while the screen is not focused. */
export function useFocusedAppState<Selection>(selector: (state: AppState) => Selection): Selection {
  const store = useAppStore();
  const isFocused = useIsFocused();
  const [initialSelection] = useState(() => selector(store.getState()));
  return useLastFocusedValue(useAppState(isFocused ? selector : () => initialSelection));
}
