import { parseServerUrl } from './serverUrl';

it.each([undefined, ''])('returns null for %p', (text) => {
  expect(parseServerUrl(text)).toBeNull();
});

it.each(['https://sync.example.org', 'http://localhost:4181', 'http://127.0.0.1/sync'])(
  'accepts %s',
  (text) => {
    expect(parseServerUrl(text)).toBe(text);
  },
);

it.each([
  'http://sync.example.org',
  'http://localhost.example.org',
  'sync.example.org',
  'https://',
])('rejects %s', (text) => {
  expect(() => parseServerUrl(text)).toThrow('EXPO_PUBLIC_SYNC_URL must start with https://');
});
