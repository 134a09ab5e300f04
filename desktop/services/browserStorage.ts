import { createStore, delMany, get, keys, set } from 'idb-keyval';
import type { KeyValueStorage } from '../../src/services/storage';

export const DATABASE_NAME = 'afterbell';
export const OBJECT_STORE_NAME = 'values';

export function createBrowserStorage(): KeyValueStorage {
  const objectStore = createStore(DATABASE_NAME, OBJECT_STORE_NAME);
  // Requests exemption from eviction on low disk space. Storage also works if that is denied.
  void navigator.storage.persist();

  return {
    listKeys: () => keys<string>(objectStore),
    readValue: async (key) => (await get<string>(key, objectStore)) ?? null,
    writeValue: (key, value) => set(key, value, objectStore),
    removeValues: (removedKeys) => delMany([...removedKeys], objectStore),
  };
}
