/** Holds one secret apart from the app's storage, so that no backup or raw export includes it. */
export interface KeyStore {
  readSecret(): Promise<string | null>;
  writeSecret(secret: string): Promise<void>;
  deleteSecret(): Promise<void>;
}
