import { createContext, startTransition, use, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { AppStore } from '../store/appStore';
import type { StoreState } from '../store/storeState';

export const AppStoreContext = createContext<AppStore | null>(null);

export function useAppStore(): AppStore {
  const store = use(AppStoreContext);
  if (!store) throw new Error('useAppStore must be called inside AppStoreContext');
  return store;
}

/** Compares shallowly, so `selector` may build a new array or object of unchanged values. */
export function useStoreState<Selection>(selector: (state: StoreState) => Selection): Selection {
  return useStore(useAppStore(), useShallow(selector));
}

/**
 * Like `useStoreState`, but a change renders in the background, after the control that caused it.
 * While `isEnabled` is `false`, the result does not follow the store.
 */
export function useDeferredStoreState<Selection>(
  selector: (state: StoreState) => Selection,
  isEnabled = true,
): Selection {
  const store = useAppStore();
  const [state, setState] = useState(store.getState);
  const [wasEnabled, setWasEnabled] = useState(isEnabled);
  if (isEnabled !== wasEnabled) {
    setWasEnabled(isEnabled);
    // The first enabled render must not display an outdated state.
    if (isEnabled) setState(store.getState());
  }
  // `useStore` would render the component at once, even under `useDeferredValue`.
  useEffect(() => {
    if (!isEnabled) return;
    const updateState = () => startTransition(() => setState(store.getState()));
    updateState();
    return store.subscribe(updateState);
  }, [store, isEnabled]);
  return useShallow(selector)(state);
}
