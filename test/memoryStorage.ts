import type { KeyValueStorage } from '../src/services/storage';

export interface MemoryStorage extends KeyValueStorage {
  values: Map<string, string>;
  /** The keys of the successful writes, in order. */
  writtenKeys: string[];
  /** While `true`, every write rejects. */
  isFull: boolean;
}

export function createMemoryStorage(initialValues: Iterable<[string, string]> = []): MemoryStorage {
  const storage: MemoryStorage = {
    values: new Map(initialValues),
    writtenKeys: [],
    isFull: false,
    listKeys: async () => [...storage.values.keys()],
    readValue: async (key) => storage.values.get(key) ?? null,
    async writeValue(key, value) {
      if (storage.isFull) throw new Error(`No space left for key ${key}`);
      storage.values.set(key, value);
      storage.writtenKeys.push(key);
    },
    removeValues: async (keys) => keys.forEach((key) => storage.values.delete(key)),
  };
  return storage;
}
