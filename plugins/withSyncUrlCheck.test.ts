import withSyncUrlCheck from './withSyncUrlCheck';

const CONFIG = { name: 'Afterbell', slug: 'afterbell' };

it.each([
  undefined,
  '',
  'https://sync.example.org',
  'http://localhost:4181',
  'http://127.0.0.1/sync',
])('accepts %p', (url) => {
  expect(withSyncUrlCheck(CONFIG, { url })).toBe(CONFIG);
});

it.each([
  'http://sync.example.org',
  'http://localhost.example.org',
  'sync.example.org',
  'https://',
  'https://sync.example.org ',
])('rejects %p', (url) => {
  expect(() => withSyncUrlCheck(CONFIG, { url })).toThrow(
    'EXPO_PUBLIC_SYNC_URL must start with https://',
  );
});
