/** Persistent text values by key. Each call rejects when the operation fails. */
export interface KeyValueStorage {
  listKeys(): Promise<readonly string[]>;
  readValue(key: string): Promise<string | null>;
  writeValue(key: string, value: string): Promise<void>;
  removeValues(keys: readonly string[]): Promise<void>;
}
