import { deriveAccountKeys } from './accountKeys';

// The expected values come from Python's `hmac`. A change here invalidates every existing account.
const keys = deriveAccountKeys('000G40R40M30E209185GR38E1YZ4');

it('derives the access token with HKDF-SHA256', () => {
  expect(keys.accessToken).toBe('tXpkokZTW32XECOfOojzRIge6vlv43Lq3WG1zQYSVAo');
});

it('derives the encryption key with HKDF-SHA256', () => {
  expect(Buffer.from(keys.encryptionKey).toString('hex')).toBe(
    '05e59618ca733d4afa172271f4685fa65a924e9a8563fd21a47e4a2cafec1968',
  );
});

it('derives a row id with HMAC-SHA256, independent of earlier ids', () => {
  keys.getRowId('entries/other');

  expect(keys.getRowId('entries/a')).toBe('fd162788e763242f22d8d4059fe6d357');
});
