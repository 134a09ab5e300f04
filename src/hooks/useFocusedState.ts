import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useState } from 'react';
import { shallow } from 'zustand/vanilla/shallow';
import type { StoreState } from '../store/storeState';
import { useStoreState, useAppStore } from './useStoreState';

/**
 * Returns `value` while the screen is focused, and otherwise the last one that it returned. A
 * shallowly equal value counts as unchanged.
 */
export function useLastFocusedValue<Value>(value: Value): Value {
  const isFocused = useIsFocused();
  const [lastValue, setLastValue] = useState(value);
  if (!isFocused || shallow(value, lastValue)) return lastValue;
  setLastValue(value);
  return value;
}

/**
 * Like `useStoreState`, for the input of expensive renders. A change renders in the background,
 * after the control that caused it, and not at all while the screen is not focused.
 */
export function useFocusedStoreState<Selection>(
  selector: (state: StoreState) => Selection,
): Selection {
  const store = useAppStore();
  const isFocused = useIsFocused();
  const [initialSelection] = useState(() => selector(store.getState()));
  const selection = useLastFocusedValue(
    useStoreState(isFocused ? selector : () => initialSelection),
  );
  const deferredSelection = useDeferredValue(selection);
  // A screen that regains the focus must not display what it had when it lost it.
  const wasFocused = useDeferredValue(isFocused);
  return wasFocused ? deferredSelection : selection;
}
