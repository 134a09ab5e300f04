import { createMemoryStorage } from '../../../test/memoryStorage';
import { createAbsence, createEntry } from '../../../test/records';
import { createSeededStore, loadStore } from '../../../test/stores';
import { savePreferences } from '../actions/settingsActions';
import { dismissInterruptedWrite } from '../actions/storageActions';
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

/** Returns the storage's values after each write of a merge of `ENTRIES`. */
async function recordCrashPoints(mergeMethod = 'mergeRecords') {
  const { store, storage } = await createSeededStore();
  const crashPoints = [];
  const { writeValue } = storage;
  storage.writeValue = async (key, value) => {
    await writeValue(key, value);
    crashPoints.push([...storage.values]);
  };
  await store[mergeMethod]({ entries: ENTRIES });
  return crashPoints;
}

function restart(values) {
  return loadStore(createMemoryStorage(values));
}

afterEach(() => jest.useRealTimers());

describe('a large write', () => {
  it('is reported at launch after an interruption at any write', async () => {
    const stores = await Promise.all((await recordCrashPoints()).map(restart));

    expect(
      stores.map((store) => [countEntries(store), store.getState().hasInterruptedWrite]),
    ).toEqual([
      [0, true],
      [10, true],
      [20, true],
      [30, true],
      [30, false],
    ]);
  });

  it('is not reported for an interrupted pull, which resumes', async () => {
    const store = await restart((await recordCrashPoints('mergePulledRecords'))[0]);

    expect(store.getState().hasInterruptedWrite).toBe(false);
  });

  it('is no longer reported once it is repeated', async () => {
    const store = await restart((await recordCrashPoints())[0]);

    await store.mergeRecords({ entries: ENTRIES });

    expect([countEntries(store), store.getState().hasInterruptedWrite]).toEqual([30, false]);
  });

  it('is not reported again after a dismissal', async () => {
    const storage = createMemoryStorage((await recordCrashPoints())[1]);

    await dismissInterruptedWrite(await loadStore(storage));

    expect((await loadStore(storage)).getState().hasInterruptedWrite).toBe(false);
  });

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

  it('stays empty without a change', async () => {
    const { store, storage } = await createSeededStore({ entries: ENTRIES });
    storage.values.clear();

    await store.flushWrites();

    expect(storage.values.size).toBe(0);
  });
});
