import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import type { Cipher } from '../src/services/cipher';

const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** Produces the same bytes as `expoCipher`, without a timer or a thread. */
export const nodeCipher: Cipher = {
  getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
  importKey: async (keyBytes) => ({
    async encrypt(plaintext, additionalData) {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv('aes-256-gcm', keyBytes, nonce).setAAD(additionalData);
      const parts = [nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()];
      return Buffer.concat(parts).toString('base64');
    },
    async decrypt(ciphertext, additionalData) {
      const bytes = Buffer.from(ciphertext, 'base64');
      const decipher = createDecipheriv('aes-256-gcm', keyBytes, bytes.subarray(0, NONCE_BYTES))
        .setAAD(additionalData)
        .setAuthTag(bytes.subarray(-TAG_BYTES));
      const plaintext = decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES));
      return Buffer.concat([plaintext, decipher.final()]);
    },
  }),
};
