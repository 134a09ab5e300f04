import { hkdf } from '@noble/hashes/hkdf.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { base64urlnopad } from '@scure/base';
import { decodeSyncCode, type SyncCode } from './syncCode';

const DERIVED_KEY_BYTES = 32;
const ROW_ID_BYTES = 16;

export interface AccountKeys {
  /** Authorizes requests. It reveals neither of the other keys. */
  accessToken: string;
  encryptionKey: Uint8Array;
  /** Returns the opaque id under which the server stores the row called `name`. */
  getRowId(name: string): string;
}

function deriveKey(code: SyncCode, purpose: string): Uint8Array {
  const info = utf8ToBytes(`afterbell/sync/v1/${purpose}`);
  return hkdf(sha256, decodeSyncCode(code), undefined, info, DERIVED_KEY_BYTES);
}

export function deriveAccountKeys(code: SyncCode): AccountKeys {
  // Cloning a keyed HMAC saves two of the four SHA-256 blocks for each id.
  const rowIdHmac = hmac.create(sha256, deriveKey(code, 'record-ids'));
  return {
    accessToken: base64urlnopad.encode(deriveKey(code, 'access-token')),
    encryptionKey: deriveKey(code, 'encryption'),
    getRowId: (name) =>
      bytesToHex(rowIdHmac.clone().update(utf8ToBytes(name)).digest().subarray(0, ROW_ID_BYTES)),
  };
}

/** Identifies the account in the app's storage, which must not hold the key. It is never sent. */
export function deriveAccountId(code: SyncCode): string {
  return bytesToHex(deriveKey(code, 'account-id'));
}
