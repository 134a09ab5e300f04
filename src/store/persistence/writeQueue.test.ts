import { createAbsence, createEntry } from '../../../test/records';
import { createSeededStore, loadStore } from '../../../test/stores';
import { savePreferences } from '../actions/settingsActions';
import { listAllEntries } from '../entryIndex';
import { selectAllRecords } from '../selectors';

/** 30 entries in three months. */
const ENTRIES = ['2026-09', '2026-10', '2026-11'].flatMap((month) =>
  Array.from({ length: 10 }, (_, index) => createEntry(`${month}-1${index} 08:00`, '09:00')),
);

function countEntries(store) {
  return listAllEntries(store.getState().entries).length;
}

function delayWrites(storage, delayMs) {
  const { writeValue } = storage;
  storage.writeValue = async (key, value) => {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    await writeValue(key, value);
  };
}

afterEach(() => jest.useRealTimers());

describe('a large write', () => {
  it('reports progress, and is not slow while it advances', async () => {
    const { store, storage } = await createSeededStore();
    jest.useFakeTimers();
    delayWrites(storage, 3000);

    void store.mergeRecords({ entries: ENTRIES });
    await jest.advanceTimersByTimeAsync(11_000);

    expect(store.getState()).toMatchObject({
      writeProgress: { storedCount: 3, totalCount: 5 },
      isWriteSlow: false,
    });
  });

  it('ends its progress after a second one that was enqueued during it', async () => {
    const { store } = await createSeededStore();

    void store.mergeRecords({ entries: ENTRIES });
    await store.saveRecords({ entries: ENTRIES });

    expect(store.getState().writeProgress).toBeNull();
  });
});

describe('a write that hangs', () => {
  async function startSlowWrite() {
    const { store, storage } = await createSeededStore();
    jest.useFakeTimers();
    delayWrites(storage, 60_000);
    void store.saveRecords({ entries: [ENTRIES[0]] });
    await jest.advanceTimersByTimeAsync(5000);
    return { store, storage };
  }

  it('is reported within 5 seconds', async () => {
    const { store } = await startSlowWrite();

    expect([store.getState().isWriteSlow, store.hasPendingWrites()]).toEqual([true, true]);
  });

  it('stores the later changes when the storage responds again', async () => {
    const { store, storage } = await startSlowWrite();
    void store.saveRecords({ entries: [ENTRIES[1]] });

    await jest.advanceTimersByTimeAsync(120_000);

    expect([store.getState().isWriteSlow, store.hasPendingWrites()]).toEqual([false, false]);
    expect(countEntries(await loadStore(storage))).toBe(2);
  });
});

describe('a storage that is emptied while the app runs', () => {
  it('gets every record and preference again with the next change', async () => {
    const absences = [createAbsence('leave', '2027-02-01')];
    const { storage } = await createSeededStore({ entries: ENTRIES, absences });
    const store = await loadStore(storage);
    await savePreferences(store, { appearance: 'dark' });
    storage.values.clear();

    await store.saveRecords({ entries: [createEntry('2027-01-14 08:00', '09:00')] });

    const restarted = await loadStore(storage);
    expect(countEntries(restarted)).toBe(31);
    expect(restarted.getState().preferences.appearance).toBe('dark');
    expect(selectAllRecords(restarted.getState()).absences).toEqual(absences);
    expect(restarted.getState().workSchedules).toHaveLength(1);
  });

  it('gets everything again each time', async () => {
    const { store, storage } = await createSeededStore({ entries: ENTRIES });

    for (const appearance of ['dark', 'light']) {
      storage.values.clear();
      await savePreferences(store, { appearance });
    }

    expect(countEntries(await loadStore(storage))).toBe(30);
  });

  it('is detected by one read, without listing the keys', async () => {
    const { store, storage } = await createSeededStore({ entries: ENTRIES });
    const [listKeys, readValue] = ['listKeys', 'readValue'].map((name) =>
      jest.spyOn(storage, name),
    );

    await store.saveRecords({ entries: [ENTRIES[0]] });

    expect([listKeys.mock.calls, readValue.mock.calls]).toEqual([[], [['afterbell/sentinel']]]);
  });

  it('has pending writes until it is checked', async () => {
    const { store, storage } = await createSeededStore();
    const hasPendingWrites = new Promise((resolve) => {
      storage.readValue = async () => resolve(store.hasPendingWrites());
    });

    await store.saveRecords({ entries: [ENTRIES[0]] });

    expect([await hasPendingWrites, store.hasPendingWrites()]).toEqual([true, false]);
  });

  it('stays empty without a change', async () => {
    const { store, storage } = await createSeededStore({ entries: ENTRIES });
    storage.values.clear();

    await store.flushWrites();

    expect(storage.values.size).toBe(0);
  });
});
