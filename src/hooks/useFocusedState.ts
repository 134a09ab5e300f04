import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { shallow } from 'zustand/vanilla/shallow';
import type { StoreState } from '../store/storeState';
import { useDeferredStoreState } from './useStoreState';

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

/** For the input of expensive renders. It pauses while the screen is not focused. */
export function useFocusedStoreState<Selection>(
  selector: (state: StoreState) => Selection,
): Selection {
  return useDeferredStoreState(selector, useIsFocused());
}
