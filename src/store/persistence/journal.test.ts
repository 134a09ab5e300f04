import { createMemoryStorage } from '../../../test/memoryStorage';
import { CATEGORIES, createAbsence, createEntry } from '../../../test/records';
import { createSeededStore, loadStore } from '../../../test/stores';
import { listAllEntries } from '../entryIndex';
import { encodeValue } from './storageFormat';

const JOURNAL_KEY = 'afterbell/journal';
const ENTRIES = ['09', '10', '11'].map((month) => createEntry(`2026-${month}-10 08:00`, '09:00'));
const ABSENCE = createAbsence('leave', '2027-02-01');

/** Returns a copy of the storage after each write of `runAction`. */
async function recordCrashPoints(runAction, records = {}) {
  const { store, storage } = await createSeededStore(records);
  const crashPoints = [];
  const { writeValue } = storage;
  storage.writeValue = async (key, value) => {
    await writeValue(key, value);
    crashPoints.push(createMemoryStorage(storage.values));
  };
  await runAction(store);
  return crashPoints;
}

async function loadEntries(storage) {
  return listAllEntries((await loadStore(storage)).getState().entries);
}

function restoreEntries(store) {
  return store.mergeRecords({ entries: ENTRIES });
}

it('completes a restore that is interrupted after any write', async () => {
  const crashPoints = await recordCrashPoints(restoreEntries);

  expect(await Promise.all(crashPoints.map(loadEntries))).toEqual(Array(5).fill(ENTRIES));
});

it('stores the same values at the next launch as without the interruption', async () => {
  const crashPoints = await recordCrashPoints(restoreEntries);

  await loadStore(crashPoints[0]);

  expect(crashPoints[0].values).toEqual(crashPoints.at(-1).values);
});

it('stores the consecutive saves of one action atomically', async () => {
  const [storage] = await recordCrashPoints((store) => {
    void store.saveRecords({ entries: [ENTRIES[0]] });
    return store.saveRecords({ absences: [ABSENCE] });
  });

  const state = (await loadStore(storage)).getState();

  expect([listAllEntries(state.entries).length, state.absences.length]).toEqual([1, 1]);
});

it('keeps an entry that changes month once after an interruption at any write', async () => {
  const moved = { ...ENTRIES[1], id: ENTRIES[0].id };
  const crashPoints = await recordCrashPoints((store) => store.saveRecords({ entries: [moved] }), {
    entries: [ENTRIES[0]],
  });

  expect(await Promise.all(crashPoints.map(loadEntries))).toEqual(
    Array(4).fill([expect.objectContaining({ start: moved.start })]),
  );
});

it('does not overwrite a later change with the journal of one value', async () => {
  const journal = encodeValue({ 'entries/2026-09': [ENTRIES[0]] });
  const storage = createMemoryStorage([[JOURNAL_KEY, journal]]);

  await (await loadStore(storage)).saveRecords({ entries: [{ ...ENTRIES[0], note: 'Later' }] });

  expect(await loadEntries(storage)).toMatchObject([{ note: 'Later' }]);
});

it('opens an interrupted restore on a full storage', async () => {
  const [storage] = await recordCrashPoints(restoreEntries);
  storage.isFull = true;

  expect(await loadEntries(storage)).toEqual(ENTRIES);
});

it('is not used for a change of one value', async () => {
  const { store, storage } = await createSeededStore();

  await store.saveRecords({ entries: [ENTRIES[0]] });

  expect(storage.writtenKeys).toEqual(['afterbell/entries/2026-09']);
});

it.each([
  ['truncated JSON', '{"version":2,"data":{'],
  ['a list', encodeValue([])],
  ['an invalid entry', encodeValue({ absences: [ABSENCE], 'entries/2026-09': [{}] })],
])('reports a journal with %s as corrupt, and opens the rest without it', async (_name, text) => {
  const { storage } = await createSeededStore({ entries: ENTRIES });
  storage.values.set(JOURNAL_KEY, text);
  const store = await loadStore(storage);
  expect(store.getState().readErrors).toEqual([{ name: 'journal', cause: 'corrupt', text }]);

  await store.quarantineAndLoad(CATEGORIES);

  expect(listAllEntries(store.getState().entries)).toEqual(ENTRIES);
  expect(store.getState().absences).toEqual([]);
});
