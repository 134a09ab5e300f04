/** AES-256-GCM with one key. `additionalData` is authenticated and not encrypted. */
export interface CipherKey {
  /** Returns base64 of a random 12-byte nonce, the ciphertext and a 16-byte tag. */
  encrypt(plaintext: Uint8Array, additionalData: Uint8Array): Promise<string>;
  /** Rejects if `ciphertext` or `additionalData` differs from the encrypted one. */
  decrypt(ciphertext: string, additionalData: Uint8Array): Promise<Uint8Array>;
}

/** The platform's cryptography. A cipher in JavaScript is too slow on Hermes. */
export interface Cipher {
  getRandomBytes(byteCount: number): Uint8Array;
  importKey(keyBytes: Uint8Array): Promise<CipherKey>;
}
