import { createBrowserKeyStore } from './browserKeyStore';

const mockValues = new Map();

jest.mock('idb-keyval', () => ({
  createStore: jest.fn(),
  get: async (key) => mockValues.get(key),
  set: async (key, value) => void mockValues.set(key, value),
  del: async (key) => void mockValues.delete(key),
}));

beforeEach(() => mockValues.clear());

it('returns the secret after a restart', async () => {
  await createBrowserKeyStore().writeSecret('the secret');

  expect(await createBrowserKeyStore().readSecret()).toBe('the secret');
});

it('stores ciphertext, with a key that cannot be exported', async () => {
  await createBrowserKeyStore().writeSecret('the secret');

  const { key, ciphertext } = mockValues.get('sync');
  expect(Buffer.from(ciphertext).includes('the secret')).toBe(false);
  await expect(crypto.subtle.exportKey('raw', key)).rejects.toThrow('not extractable');
});

it('returns a secret that was stored as plaintext, and encrypts it', async () => {
  mockValues.set('sync', 'the secret');
  const keyStore = createBrowserKeyStore();

  expect(await keyStore.readSecret()).toBe('the secret');
  expect(Object.keys(mockValues.get('sync'))).toEqual(['key', 'nonce', 'ciphertext']);
  expect(await keyStore.readSecret()).toBe('the secret');
});

it('returns null after the secret is deleted', async () => {
  const keyStore = createBrowserKeyStore();
  await keyStore.writeSecret('the secret');

  await keyStore.deleteSecret();

  expect(await keyStore.readSecret()).toBeNull();
});
