import { createStore, del, get, set } from 'idb-keyval';
import type { KeyStore } from '../../src/services/keyStore';

const ITEM_KEY = 'sync';

/** A browser has no secure store, so the secret is in an IndexedDB database of its own. */
export function createBrowserKeyStore(): KeyStore {
  const objectStore = createStore('afterbell-keys', 'secrets');
  return {
    readSecret: async () => (await get<string>(ITEM_KEY, objectStore)) ?? null,
    writeSecret: (secret) => set(ITEM_KEY, secret, objectStore),
    deleteSecret: () => del(ITEM_KEY, objectStore),
  };
}
