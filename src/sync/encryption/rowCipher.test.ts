import { nodeCipher } from '../../../test/nodeCipher';
import type { CipherKey } from '../../services/cipher';
import { getCiphertextBytes } from '../protocol';
import { decryptRow, encryptRow } from './rowCipher';

const CONTENT = { formatVersion: 2, value: { note: 'Prüfung 🎓 \ud83c' } };
let key: CipherKey;

beforeAll(async () => {
  key = await nodeCipher.importKey(new Uint8Array(32));
});

it('decrypts what it encrypted', async () => {
  expect(await decryptRow(key, await encryptRow(key, 'a', CONTENT))).toEqual(CONTENT);
});

it('encrypts equal contents differently', async () => {
  expect(await encryptRow(key, 'a', CONTENT)).not.toEqual(await encryptRow(key, 'a', CONTENT));
});

it.each([1, 400])('pads a value of %i characters to 543 bytes', async (length) => {
  const row = await encryptRow(key, 'a', { formatVersion: 2, value: 'x'.repeat(length) });

  expect(getCiphertextBytes(row.ciphertext)).toBe(543);
});

it('rejects a row under another id', async () => {
  const row = await encryptRow(key, 'a', CONTENT);

  await expect(decryptRow(key, { ...row, id: 'b' })).rejects.toThrow('authenticate');
});

it('rejects a row whose format version was altered', async () => {
  const { ciphertext } = await encryptRow(key, 'a', CONTENT);
  const alteredRow = { id: 'a', ciphertext: `AAAD${ciphertext.slice(4)}` };

  await expect(decryptRow(key, alteredRow)).rejects.toThrow('authenticate');
});
