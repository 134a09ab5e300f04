import { utf8ToBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';
import type { CipherKey } from '../../services/cipher';
import type { EncryptedRecord } from '../protocol';

/** The format version takes 3 bytes, which are 4 base64 characters without padding. */
const HEADER_LENGTH = 4;
/** Nearly every record fits one block, so a row's size does not reveal its type. */
const PADDING_BLOCK_BYTES = 512;
const SPACE_BYTE = 0x20;

const textDecoder = new TextDecoder();

export interface RowContent {
  formatVersion: number;
  value: unknown;
}

/** Binds a ciphertext to its row id and its format version. */
function getAdditionalData(header: string, rowId: string): Uint8Array {
  return utf8ToBytes(header + rowId);
}

/** JSON allows trailing spaces. */
function padJson(json: Uint8Array): Uint8Array {
  const byteCount = Math.ceil(json.length / PADDING_BLOCK_BYTES) * PADDING_BLOCK_BYTES;
  const plaintext = new Uint8Array(byteCount).fill(SPACE_BYTE);
  plaintext.set(json);
  return plaintext;
}

export async function encryptRow(
  key: CipherKey,
  id: string,
  { formatVersion, value }: RowContent,
): Promise<EncryptedRecord> {
  const header = base64.encode(Uint8Array.of(0, 0, formatVersion));
  const plaintext = padJson(utf8ToBytes(JSON.stringify(value)));
  return { id, ciphertext: header + (await key.encrypt(plaintext, getAdditionalData(header, id))) };
}

/** Rejects if the row was altered or moved to another id. */
export async function decryptRow(key: CipherKey, row: EncryptedRecord): Promise<RowContent> {
  const header = row.ciphertext.slice(0, HEADER_LENGTH);
  const additionalData = getAdditionalData(header, row.id);
  const plaintext = await key.decrypt(row.ciphertext.slice(HEADER_LENGTH), additionalData);
  return {
    formatVersion: base64.decode(header).reduce((version, byte) => version * 256 + byte, 0),
    value: JSON.parse(textDecoder.decode(plaintext)),
  };
}
