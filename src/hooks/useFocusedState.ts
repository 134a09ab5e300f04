import { useIsFocused } from '@react-navigation/native';
import { startTransition, useEffect, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { shallow } from 'zustand/vanilla/shallow';
import type { StoreState } from '../store/storeState';
import { useAppStore } from './useStoreState';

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
  const [state, setState] = useState(store.getState);
  const [wasFocused, setWasFocused] = useState(isFocused);
  if (isFocused !== wasFocused) {
    setWasFocused(isFocused);
    // A screen that regains the focus must not display what it had when it lost it.
    if (isFocused) setState(store.getState());
  }
  // `useStore` would render the component at once, together with the control.
  useEffect(() => {
    if (!isFocused) return;
    const updateState = () => startTransition(() => setState(store.getState()));
    updateState();
    return store.subscribe(updateState);
  }, [store, isFocused]);
  return useShallow(selector)(state);
}
