import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { base32crockford } from '@scure/base';
import type { Cipher } from '../../services/cipher';

const KEY_BYTES = 16;
const GROUP_LENGTH = 4;

/** 140 bits: the 128-bit key, then the first 12 bits of its SHA-256. */
export const CODE_LENGTH = 28;

/** An account's key in Crockford's base 32: upper case, without separators. */
export type SyncCode = string;

export type CodeError = 'tooShort' | 'tooLong' | 'mistyped';

export function encodeSyncCode(key: Uint8Array): SyncCode {
  return base32crockford.encode(concatBytes(key, sha256(key))).slice(0, CODE_LENGTH);
}

export function decodeSyncCode(code: SyncCode): Uint8Array {
  // The decoder needs whole bytes, and 32 characters are 20.
  return base32crockford.decode(code.padEnd(32, '0')).slice(0, KEY_BYTES);
}

export function generateSyncCode(cipher: Cipher): SyncCode {
  return encodeSyncCode(cipher.getRandomBytes(KEY_BYTES));
}

/** Ignores letter case, white space and dashes, and reads O as 0, I and L as 1, and U as V. */
export function normalizeCodeText(text: string): string {
  return text
    .toUpperCase()
    .replace(/[\s\-\u2010-\u2015\u200B]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1')
    .replace(/U/g, 'V');
}

export function parseSyncCode(text: string): { code: SyncCode } | { error: CodeError } {
  const code = normalizeCodeText(text);
  if (!/^[0-9A-Z]*$/.test(code)) return { error: 'mistyped' };
  if (code.length < CODE_LENGTH) return { error: 'tooShort' };
  if (code.length > CODE_LENGTH) return { error: 'tooLong' };
  return encodeSyncCode(decodeSyncCode(code)) === code ? { code } : { error: 'mistyped' };
}

export function splitCodeGroups(code: SyncCode): string[] {
  return Array.from({ length: CODE_LENGTH / GROUP_LENGTH }, (_, index) =>
    code.slice(index * GROUP_LENGTH, (index + 1) * GROUP_LENGTH),
  );
}
