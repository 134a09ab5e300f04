import { randomUUID } from 'expo-crypto';
import { expoCipher } from './services/expoCipher';
import type { KeyStore } from './services/keyStore';
import type { Services } from './services/services';
import { type AppStore, createAppStore } from './store/appStore';
import { createSyncEngine, type SyncEngine } from './sync/syncEngine';
import type { SyncTransport } from './sync/transport';

/** Creates an entry point's store and starts its sync engine. Without `transport` there is none. */
export function startStoreAndSync(
  { storage, logger }: Pick<Services, 'storage' | 'logger'>,
  keyStore: KeyStore,
  transport: SyncTransport | null,
): { store: AppStore; syncEngine: SyncEngine | null } {
  const store = createAppStore({ storage, logger, createId: randomUUID });
  const syncEngine =
    transport && createSyncEngine(store, { transport, cipher: expoCipher, keyStore });
  syncEngine?.start();
  return { store, syncEngine };
}
