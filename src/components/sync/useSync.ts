import { createContext, use, useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { useServices } from '../../hooks/useServices';
import { useStoreState } from '../../hooks/useStoreState';
import { INITIAL_SYNC_STATUS, type SyncEngine, type SyncStatus } from '../../sync/syncEngine';
import { getSyncState, type SyncState } from '../../sync/syncState';
import { useIsEntitled } from '../subscription/useIsEntitled';

export const SyncEngineContext = createContext<SyncEngine | null>(null);

const statusWithoutEngine = createStore(() => INITIAL_SYNC_STATUS);

/** Returns `null` in a build without a sync server. */
export function useSyncEngine(): SyncEngine | null {
  return use(SyncEngineContext);
}

/** For a screen that only a build with a sync server leads to. */
export function useRequiredSyncEngine(): SyncEngine {
  const engine = useSyncEngine();
  if (!engine) throw new Error('This screen requires a syncEngine, received null');
  return engine;
}

export function useSyncStatus(): SyncStatus {
  return useStore(useSyncEngine()?.status ?? statusWithoutEngine);
}

export function useSyncState(): SyncState {
  return getSyncState({
    ...useSyncStatus(),
    syncLink: useStoreState((state) => state.syncLink),
    unlinkReason: useStoreState((state) => state.syncUnlinkReason),
    isSyncEnabled: useStoreState((state) => state.preferences.syncEnabled),
    isEntitled: useIsEntitled(),
  });
}

export function useIsLinked(): boolean {
  return useStoreState((state) => state.syncLink !== null);
}

/** Whether the device has joined an account and does not have all of its records yet. */
export function useIsDownloadingAccount(): boolean {
  const hasEngine = useSyncEngine() !== null;
  return useStoreState((state) => hasEngine && state.syncLink?.firstSyncStep === 'download');
}

/** Reports to the engine whether the app is in the foreground. */
export function useSync(): void {
  const engine = useSyncEngine();
  // The floating window stays visible while the main window is hidden.
  const staysInForeground = useServices().FloatingWindowButton !== null;
  useEffect(() => {
    if (!engine) return;
    engine.setForeground(true);
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') engine.setForeground(true);
      else if (status === 'background' && !staysInForeground) engine.setForeground(false);
    });
    return () => {
      subscription.remove();
      engine.setForeground(false);
    };
  }, [engine, staysInForeground]);
}
