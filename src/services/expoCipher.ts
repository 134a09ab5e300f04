import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  getRandomValues,
} from 'expo-crypto';
import type { Cipher } from './cipher';

/** Native on a phone, and Web Crypto in a browser. */
export const expoCipher: Cipher = {
  // expo-crypto's `getRandomBytes` can use `Math.random` in a development build.
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  async importKey(keyBytes) {
    const key = await AESEncryptionKey.import(keyBytes);
    return {
      async encrypt(plaintext, additionalData) {
        const sealedData = await aesEncryptAsync(plaintext, key, { additionalData });
        return sealedData.combined('base64');
      },
      decrypt: async (ciphertext, additionalData) =>
        aesDecryptAsync(AESSealedData.fromCombined(ciphertext), key, { additionalData }),
    };
  },
};
