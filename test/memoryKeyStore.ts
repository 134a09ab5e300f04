import type { KeyStore } from '../src/services/keyStore';

export function createMemoryKeyStore(): KeyStore {
  let storedSecret: string | null = null;
  return {
    readSecret: async () => storedSecret,
    writeSecret: async (secret) => void (storedSecret = secret),
    deleteSecret: async () => void (storedSecret = null),
  };
}
