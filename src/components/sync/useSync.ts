import { useCallback, useEffect } from 'react';
import type { AppStore } from '../../store/appStore';
import { createSyncEngine, type SyncEngine } from '../../sync/syncEngine';
import { useAppStore } from '../../hooks/useAppState';
import { useForegroundEffect } from '../../hooks/useForegroundEffect';
import { useServices } from '../../hooks/useServices';

const enginesByStore = new WeakMap<AppStore, SyncEngine>();

/** Returns the store's one engine, or `null` when the entry point handed in no sync client. */
export function useSyncEngine(): SyncEngine | null {
  const store = useAppStore();
  const { syncClient } = useServices();
  if (!syncClient) return null;
  const engine = enginesByStore.get(store) ?? createSyncEngine(store, syncClient);
  enginesByStore.set(store, engine);
  return engine;
}

export function useSync(): void {
  const engine = useSyncEngine();
  useEffect(() => engine?.start(), [engine]);
  useForegroundEffect(useCallback(() => void engine?.requestSync(), [engine]));
}
