import { nodeCipher } from '../../../test/nodeCipher';
import {
  decodeSyncCode,
  encodeSyncCode,
  generateSyncCode,
  parseSyncCode,
  splitCodeGroups,
} from './syncCode';

const KEY = Uint8Array.from({ length: 16 }, (_, index) => index);
const CODE = '000G40R40M30E209185GR38E1YZ4';

it('encodes the key and 12 bits of its SHA-256', () => {
  expect(encodeSyncCode(KEY)).toBe(CODE);
});

it('decodes the key', () => {
  expect(decodeSyncCode(CODE)).toEqual(KEY);
});

it('generates a different valid code each time', () => {
  const code = generateSyncCode(nodeCipher);

  expect(parseSyncCode(code)).toEqual({ code });
  expect(generateSyncCode(nodeCipher)).not.toBe(code);
});

it.each([
  ['lower case', CODE.toLowerCase()],
  ['spaces and line breaks', ` ${splitCodeGroups(CODE).join(' \n')}\u00A0`],
  ['dashes', splitCodeGroups(CODE).join('-').replace('-', '–')],
  ['O for 0', CODE.replaceAll('0', 'O')],
  ['I and l for 1', CODE.replace('1', 'I').replace('1', 'l')],
])('accepts %s', (_name, text) => {
  expect(parseSyncCode(text)).toEqual({ code: CODE });
});

it('reads U as V', () => {
  const code = encodeSyncCode(new Uint8Array(16).fill(0xde));

  expect(parseSyncCode(`u${code.slice(1)}`)).toEqual({ code });
});

it.each([
  ['tooShort', ''],
  ['tooShort', CODE.slice(1)],
  ['tooLong', `${CODE}0`],
  ['mistyped', CODE.replace('G', 'H')],
  ['mistyped', CODE.replace('G4', '4G')],
  ['mistyped', CODE.replace('G', 'Ä')],
])('returns %s for "%s"', (error, text) => {
  expect(parseSyncCode(text)).toEqual({ error });
});
