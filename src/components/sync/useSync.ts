import { createContext, use, useCallback, useEffect } from 'react';
import { useForegroundEffect } from '../../hooks/useForegroundEffect';
import type { SyncEngine } from '../../sync/syncEngine';

export const SyncEngineContext = createContext<SyncEngine | null>(null);

/** Returns `null` when the entry point provided no engine. */
export function useSyncEngine(): SyncEngine | null {
  return use(SyncEngineContext);
}

export function useSync(): void {
  const engine = useSyncEngine();
  useEffect(() => engine?.start(), [engine]);
  useForegroundEffect(useCallback(() => void engine?.requestSync(), [engine]));
}
