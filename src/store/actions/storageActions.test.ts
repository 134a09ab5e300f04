import { parseValidBackup } from '../../../test/backups';
import { createMemoryBackupDirectory } from '../../../test/memoryBackupDirectory';
import { CATEGORIES, createEntry, parseMoment } from '../../../test/records';
import { createSeededStore, loadStore } from '../../../test/stores';
import { serializeBackupInParts } from '../../domain/backups/automaticBackup';
import { serializeBackup } from '../../domain/backups/backup';
import { selectAllRecords } from '../selectors';
import { writeDailyBackup } from './storageActions';

const THURSDAY = parseMoment('2027-01-14 08:00');
const FRIDAY = parseMoment('2027-01-15 08:00');
const ENTRY = createEntry('2027-01-11 08:00', '13:00');

async function createBackedUpStore() {
  const { store, storage } = await createSeededStore({ entries: [ENTRY] });
  const directory = createMemoryBackupDirectory();
  await writeDailyBackup(store, directory, THURSDAY);
  await store.flushWrites();
  return { store, storage, directory };
}

/** Returns the date and the entry count of each file. */
function listBackups(directory) {
  return [...directory.files].map(([fileName, text]) => [
    fileName.slice(0, 10),
    parseValidBackup(text).records.entries.length,
  ]);
}

it('writes one backup a day', async () => {
  const { store, directory } = await createBackedUpStore();
  await store.saveRecords({ entries: [createEntry('2027-01-12 08:00', '13:00')] });

  await writeDailyBackup(store, directory, parseMoment('2027-01-14 23:59'));

  expect(listBackups(directory)).toEqual([['2027-01-14', 1]]);
});

it('replaces the previous day’s backup after a restart', async () => {
  const { storage, directory } = await createBackedUpStore();

  await writeDailyBackup(await loadStore(storage), directory, FRIDAY);

  expect(listBackups(directory)).toEqual([['2027-01-15', 1]]);
});

it('keeps the previous backup when the write fails', async () => {
  const { store, directory } = await createBackedUpStore();
  directory.writeFile = () => Promise.reject(new Error('No space left'));

  await expect(writeDailyBackup(store, directory, FRIDAY)).rejects.toThrow('No space left');

  expect(listBackups(directory)).toEqual([['2027-01-14', 1]]);
});

it('writes no backup of an emptied storage', async () => {
  const { directory } = await createBackedUpStore();

  await writeDailyBackup(await loadStore(), directory, FRIDAY);

  expect(listBackups(directory)).toEqual([['2027-01-14', 1]]);
});

it('keeps the backup of the lost data after a new onboarding', async () => {
  const { directory } = await createBackedUpStore();
  const { store } = await createSeededStore();

  await writeDailyBackup(store, directory, THURSDAY);
  await writeDailyBackup(store, directory, FRIDAY);

  expect(listBackups(directory)).toEqual([
    ['2027-01-14', 1],
    ['2027-01-15', 0],
  ]);
});

it('keeps the backup of the lost data for years', async () => {
  const { directory } = await createBackedUpStore();
  const { store } = await createSeededStore();
  await writeDailyBackup(store, directory, parseMoment('2027-09-01 08:00'));

  await writeDailyBackup(store, directory, parseMoment('2030-09-01 08:00'));

  expect(listBackups(directory)).toEqual([
    ['2027-01-14', 1],
    ['2030-09-01', 0],
  ]);
});

it('keeps the backup of a month that was quarantined', async () => {
  const { storage, directory } = await createBackedUpStore();
  storage.values.set('afterbell/entries/2027-01', '{');
  const store = await loadStore(storage);
  await store.quarantineAndLoad(CATEGORIES);

  await writeDailyBackup(store, directory, FRIDAY);

  expect(listBackups(directory)).toEqual([
    ['2027-01-14', 1],
    ['2027-01-15', 0],
  ]);
});

it.each([
  [0, 2],
  [250, 3],
  [501, 5],
])('serializes %i entries in %i parts', async (entryCount, expectedPartCount) => {
  const { store } = await createSeededStore({
    categories: [{ ...CATEGORIES[0], name: '"entries":[]' }],
  });
  const entries = Array.from({ length: entryCount }, (_, index) => ({ ...ENTRY, id: `${index}` }));
  const backup = { createdAt: 0, records: { ...selectAllRecords(store.getState()), entries } };

  const parts = [...serializeBackupInParts(backup)];

  expect(parts).toHaveLength(expectedPartCount);
  expect(parts.join('')).toBe(serializeBackup(backup));
});
