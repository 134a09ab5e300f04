import { createTestLogger } from '../../../test/logger';
import { createMemoryStorage } from '../../../test/memoryStorage';
import { CATEGORIES, createEntry } from '../../../test/records';
import { createSeededStore, loadStore } from '../../../test/stores';
import { listAllEntries } from '../entryIndex';
import { exportRawData } from './readStorage';
import { encodeValue } from './storageFormat';

const MONTH_KEY = 'afterbell/entries/2026-11';
const CORRUPT_TEXT = '{"version":1,"data":[{"id":"a';
const VALID_ENTRY = createEntry('2026-12-01 08:00', '09:00');

async function loadWithValues(textsByKey) {
  const { storage } = await createSeededStore({ entries: [VALID_ENTRY] });
  for (const [key, text] of Object.entries(textsByKey)) storage.values.set(key, text);
  return { storage, store: await loadStore(storage) };
}

async function listQuarantinedTexts(storage) {
  const textsByName = JSON.parse(await exportRawData(storage, createTestLogger()));
  return Object.keys(textsByName)
    .filter((name) => name.startsWith('quarantine/'))
    .map((name) => textsByName[name]);
}

it('loads the valid months, also after a restart', async () => {
  const { store, storage } = await loadWithValues({ [MONTH_KEY]: CORRUPT_TEXT });

  await store.quarantineAndLoad(CATEGORIES);

  const restarted = await loadStore(storage);
  expect(listAllEntries(store.getState().entries)).toEqual([VALID_ENTRY]);
  expect(restarted.getState()).toMatchObject({ status: 'ready', hasQuarantinedValues: true });
});

it('keeps both texts in the raw export when a month is corrupt twice', async () => {
  const { store, storage } = await loadWithValues({ [MONTH_KEY]: CORRUPT_TEXT });
  await store.quarantineAndLoad(CATEGORIES);
  storage.values.set(MONTH_KEY, 'second');

  await (await loadStore(storage)).quarantineAndLoad(CATEGORIES);

  expect(await listQuarantinedTexts(storage)).toEqual([CORRUPT_TEXT, 'second']);
});

it('keeps the valid entries of a corrupt month', async () => {
  const validEntry = createEntry('2026-11-02 08:00', '09:00');
  const text = encodeValue([validEntry, { ...validEntry, id: 'invalid', start: null }]);
  const { store } = await loadWithValues({ [MONTH_KEY]: text });

  await store.quarantineAndLoad(CATEGORIES);

  expect(store.getState().entries.byMonth.get('2026-11')).toEqual([validEntry]);
});

describe('in a month that is no longer JSON', () => {
  const addedNotes = ['a', 'b'].map((importId) => ({ importId, length: 1, hash: 'h' }));
  const entries = [
    createEntry('2026-11-02 08:00', '09:00', { note: 'a "},{" \\ b', addedNotes }),
    createEntry('2026-11-03 08:00', '09:00', { note: 'second' }),
    createEntry('2026-11-04 08:00', '09:00'),
  ];
  const text = encodeValue(entries);

  it.each([
    ['a truncated end', text.slice(0, -9), [0, 1]],
    ['a lost quote', text.replace('second"', 'second'), [0, 2]],
    ['a lost start', text.slice(5), [0, 1, 2]],
  ])('keeps the complete entries after %s', async (_name, corruptText, expectedIndexes) => {
    const { store } = await loadWithValues({ [MONTH_KEY]: corruptText });

    await store.quarantineAndLoad(CATEGORIES);

    expect(store.getState().entries.byMonth.get('2026-11')).toEqual(
      expectedIndexes.map((index) => entries[index]),
    );
  });
});

it('replaces lost categories with the default ones', async () => {
  const { store } = await loadWithValues({ 'afterbell/categories': CORRUPT_TEXT });

  await store.quarantineAndLoad(CATEGORIES);

  expect(store.getState().categories).toEqual(CATEGORIES);
});

it.each(['workSchedules', 'settings', 'preferences', 'entitlement', 'syncOutbox/0', 'syncLink'])(
  'loads with a corrupt %s value and keeps its text',
  async (name) => {
    const { store, storage } = await loadWithValues({ [`afterbell/${name}`]: CORRUPT_TEXT });

    await store.quarantineAndLoad(CATEGORIES);

    expect(store.getState().status).toBe('ready');
    expect(await listQuarantinedTexts(storage)).toEqual([CORRUPT_TEXT]);
  },
);

it('resets the sync position, so that the lost records are pulled again', async () => {
  const { store } = await loadWithValues({
    [MONTH_KEY]: CORRUPT_TEXT,
    'afterbell/syncAccountId': encodeValue('account'),
  });

  await store.quarantineAndLoad(CATEGORIES);

  expect(store.getState()).toMatchObject({ status: 'ready', syncAccountId: null });
});

it('makes one copy for two overlapping calls', async () => {
  const { store, storage } = await loadWithValues({ [MONTH_KEY]: CORRUPT_TEXT });

  await Promise.all([store.quarantineAndLoad(CATEGORIES), store.quarantineAndLoad(CATEGORIES)]);

  expect(await listQuarantinedTexts(storage)).toEqual([CORRUPT_TEXT]);
});

it.each(['{"version":3,"data":[]}', '{"version":3,"rows":[]}'])(
  'writes nothing while another value is the newer format %s',
  async (text) => {
    const { store, storage } = await loadWithValues({
      [MONTH_KEY]: CORRUPT_TEXT,
      'afterbell/absences': text,
    });

    await store.quarantineAndLoad(CATEGORIES);

    expect(storage.writtenKeys).toEqual([]);
  },
);

it('writes nothing when a read fails', async () => {
  const { store, storage } = await loadWithValues({ [MONTH_KEY]: CORRUPT_TEXT });
  storage.readValue = () => Promise.reject(new Error('Database is locked'));

  await store.quarantineAndLoad(CATEGORIES);

  expect(storage.writtenKeys).toEqual([]);
});

it('leaves the corrupt value unchanged when its copy cannot be read back', async () => {
  const { store, storage } = await loadWithValues({ [MONTH_KEY]: CORRUPT_TEXT });
  const { readValue } = storage;
  storage.readValue = async (key) => (key.includes('quarantine') ? null : readValue(key));

  await store.quarantineAndLoad(CATEGORIES);

  expect(storage.values.get(MONTH_KEY)).toBe(CORRUPT_TEXT);
});

it.each([0, 1, 2])('keeps the text when the disk is full after %i writes', async (writeCount) => {
  const storage = createMemoryStorage([[MONTH_KEY, CORRUPT_TEXT]]);
  const store = await loadStore(storage);
  const { writeValue } = storage;
  storage.writeValue = (key, value) => {
    storage.isFull = storage.writtenKeys.length >= writeCount;
    return writeValue(key, value);
  };

  await store.quarantineAndLoad(CATEGORIES);

  expect(store.getState().status).toBe('unreadable');
  expect(storage.values.get(MONTH_KEY)).toBe(CORRUPT_TEXT);
});
