import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { AppState } from '../store/appState';
import type { AppStore } from '../store/appStore';

export const AppStoreContext = createContext<AppStore | null>(null);

export function useAppStore(): AppStore {
  const store = use(AppStoreContext);
  if (!store) throw new Error('useAppStore must be called inside AppStoreContext');
  return store;
}

/** Compares shallowly, so `selector` may build a new array or object of unchanged values. */
export function useAppState<Selection>(selector: (state: AppState) => Selection): Selection {
  return useStore(useAppStore(), useShallow(selector));
}
