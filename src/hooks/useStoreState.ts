import { createContext, use } from 'react';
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
