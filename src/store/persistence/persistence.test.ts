import { createMemoryStorage } from '../../../test/memoryStorage';
import { CATEGORIES, createEntry, parseTimestamp } from '../../../test/records';
import { createSeededStore, loadStore } from '../../../test/stores';
import { listAllEntries, listEntriesNear } from '../entryIndex';
import { selectAllRecords } from '../selectors';
import { encodeValue } from './storageFormat';

const JANUARY_KEY = 'afterbell/entries/2027-01';
const FEBRUARY_KEY = 'afterbell/entries/2027-02';

function loadMonths(entriesByKey) {
  const values = Object.entries(entriesByKey).map(([key, entries]) => [key, encodeValue(entries)]);
  return loadStore(createMemoryStorage(values));
}

describe('writing', () => {
  it('produces the same records after a restart', async () => {
    const entries = [
      createEntry('2026-12-01 08:00', '09:00'),
      createEntry('2027-01-11 08:00', null),
    ];
    const { store, storage } = await createSeededStore({ entries });

    const restarted = await loadStore(storage);

    expect(selectAllRecords(restarted.getState())).toEqual(selectAllRecords(store.getState()));
  });

  it('stores a failed change with the next write', async () => {
    const { store, storage } = await createSeededStore();
    storage.isFull = true;
    await store.saveRecords({ entries: [createEntry('2027-01-11 08:00', '09:00')] });
    storage.isFull = false;

    await store.saveRecords({ entries: [createEntry('2027-02-11 08:00', '09:00')] });

    expect(storage.writtenKeys).toEqual([JANUARY_KEY, FEBRUARY_KEY]);
  });

  it('logs a failed write with its cause', async () => {
    const { store, storage } = await createSeededStore();
    const cause = new Error('Disk is full');
    storage.writeValue = () => Promise.reject(cause);

    await store.saveRecords({ entries: [createEntry('2027-01-11 08:00', '09:00')] });

    expect(store.loggedErrors).toEqual([{ message: 'Writing "entries/2027-01" failed', cause }]);
  });

  it('rejects a record that could not be read back', async () => {
    const { store, storage } = await createSeededStore();

    expect(() => store.saveRecords({ categories: [{ ...CATEGORIES[0], name: '' }] })).toThrow();
    expect(storage.writtenKeys).toEqual([]);
  });
});

describe('loading after an interrupted write', () => {
  it('keeps the newer version of an entry that is in two months', async () => {
    const stale = createEntry('2027-02-11 08:00', null, { id: 'moved', updatedAt: 1 });
    const current = createEntry('2027-01-11 08:00', '09:00', { id: 'moved', updatedAt: 2 });

    const store = await loadMonths({ [FEBRUARY_KEY]: [stale], [JANUARY_KEY]: [current] });

    expect(listAllEntries(store.getState().entries)).toEqual([current]);
    expect(store.getState().entries.running).toBeNull();
  });

  it('ends the earlier of two running entries', async () => {
    const earlier = createEntry('2027-01-31 22:00', null);
    const later = createEntry('2027-02-01 07:00', null);

    const store = await loadMonths({ [JANUARY_KEY]: [earlier], [FEBRUARY_KEY]: [later] });

    expect(store.getState().entries.running).toEqual(later);
    expect(store.findRecord('entries', earlier.id).end).toBe(parseTimestamp('2027-02-01 07:00'));
  });
});

describe('an unreadable storage', () => {
  const entry = createEntry('2027-01-11 08:00', '09:00');

  it.each([
    ['empty text', ''],
    ['truncated JSON', encodeValue([entry]).slice(0, -9)],
    ['a list without a version', JSON.stringify([entry])],
    ['an entry without a start', encodeValue([{ ...entry, start: undefined }])],
    ['an entry that ends before it starts', encodeValue([{ ...entry, end: entry.start - 1 }])],
  ])('reports %s as corrupt', async (_name, text) => {
    const store = await loadStore(createMemoryStorage([[JANUARY_KEY, text]]));

    expect(store.getState()).toMatchObject({
      status: 'unreadable',
      readErrors: [{ name: 'entries/2027-01', cause: 'corrupt' }],
    });
  });

  it('reports a list without data as corrupt, not as empty', async () => {
    const store = await loadStore(createMemoryStorage([['afterbell/absences', '{"version":1}']]));

    expect(store.getState().readErrors).toEqual([
      { name: 'absences', cause: 'corrupt', text: '{"version":1}' },
    ]);
  });

  it('reports a read that fails', async () => {
    const storage = createMemoryStorage([[JANUARY_KEY, encodeValue([entry])]]);
    storage.readValue = () => Promise.reject(new Error('Row too big to fit into CursorWindow'));

    const store = await loadStore(storage);

    expect(store.getState().readErrors).toEqual([{ name: 'entries/2027-01', cause: 'readFailed' }]);
  });

  it('logs a failed read with its cause', async () => {
    const storage = createMemoryStorage([[JANUARY_KEY, encodeValue([entry])]]);
    const cause = new Error('Database is locked');
    storage.readValue = () => Promise.reject(cause);

    const store = await loadStore(storage);

    expect(store.loggedErrors).toEqual([{ message: 'Reading "entries/2027-01" failed', cause }]);
  });

  it('throws on a write', async () => {
    const store = await loadStore(createMemoryStorage([[JANUARY_KEY, 'corrupt']]));

    expect(() => store.saveRecords({ entries: [entry] })).toThrow('received "unreadable"');
  });
});

it('finds a long entry from an earlier month that overlaps a range', async () => {
  const entry = createEntry('2026-10-01 08:00', '2027-01-12 08:00');
  const { store } = await createSeededStore({ entries: [entry] });
  const range = { fromDate: '2027-01-11', toDate: '2027-01-17' };

  expect(listEntriesNear(store.getState().entries, range)).toEqual([entry]);
});
