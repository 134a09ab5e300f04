import { createStore, del, get, set } from 'idb-keyval';
import type { KeyStore } from '../../src/services/keyStore';

const ITEM_KEY = 'sync';
const ALGORITHM = { name: 'AES-GCM', length: 256 };
const NONCE_BYTES = 12;

/** One value, so that the key and its ciphertext are written atomically. */
interface EncryptedSecret {
  key: CryptoKey;
  nonce: Uint8Array<ArrayBuffer>;
  ciphertext: ArrayBuffer;
}

async function encryptSecret(secret: string): Promise<EncryptedSecret> {
  const isExtractable = false;
  const key = await crypto.subtle.generateKey(ALGORITHM, isExtractable, ['encrypt', 'decrypt']);
  const nonce = crypto.getRandomValues(new Uint8Array(NONCE_BYTES));
  const plaintext = new TextEncoder().encode(secret);
  const ciphertext = await crypto.subtle.encrypt({ ...ALGORITHM, iv: nonce }, key, plaintext);
  return { key, nonce, ciphertext };
}

async function decryptSecret({ key, nonce, ciphertext }: EncryptedSecret): Promise<string> {
  const plaintext = await crypto.subtle.decrypt({ ...ALGORITHM, iv: nonce }, key, ciphertext);
  return new TextDecoder().decode(plaintext);
}

/**
 * A browser has no secure store, so the secret is in an IndexedDB database of its own, encrypted
 * with a key that scripts can use but not export. docs/sync.md states what that protects.
 */
export function createBrowserKeyStore(): KeyStore {
  const objectStore = createStore('afterbell-keys', 'secrets');

  async function writeSecret(secret: string): Promise<void> {
    await set(ITEM_KEY, await encryptSecret(secret), objectStore);
  }

  async function readSecret(): Promise<string | null> {
    const stored = await get<EncryptedSecret | string>(ITEM_KEY, objectStore);
    if (stored === undefined) return null;
    if (typeof stored !== 'string') return decryptSecret(stored);
    // A plaintext secret is migrated on its first read.
    await writeSecret(stored);
    return stored;
  }

  return { readSecret, writeSecret, deleteSecret: () => del(ITEM_KEY, objectStore) };
}
