import { createFakeSyncServer } from '../../dev/syncServer.fake';
import { createMemoryStorage } from '../../test/memoryStorage';
import { createEntry } from '../../test/records';
import {
  createDevice,
  createEntries,
  createSyncedDevice,
  launchDevice,
  listServerEntries,
} from '../../test/syncDevices';
import { selectAllRecords } from '../store/selectors';

const entry = createEntry('2027-01-11 08:00', '09:00');
let server;

beforeEach(() => {
  server = createFakeSyncServer();
});

describe('a crash after any write', () => {
  /** Returns the storage as it was after each write of `action`. */
  async function listCrashStorages(storage, action) {
    const storages = [];
    const { writeValue } = storage;
    storage.writeValue = async (key, value) => {
      await writeValue(key, value);
      storages.push(createMemoryStorage(storage.values));
    };
    await action();
    return storages;
  }

  it('of a change leaves no stored entry unsent', async () => {
    const { store, storage } = await createSyncedDevice(server);
    const entries = [entry, createEntry('2027-02-01 08:00', '09:00')];
    const storages = await listCrashStorages(storage, () => store.saveRecords({ entries }));

    const sentCounts = [];
    for (const crashStorage of storages) {
      await (await launchDevice(server, crashStorage)).engine.requestSync();
      sentCounts.push(listServerEntries(server).length);
    }

    expect(sentCounts).toEqual([0, 1, 2]);
  });

  it('of a pull skips no record', async () => {
    const { store, storage, engine } = await createSyncedDevice(server);
    server.storeChanges({ entries: [entry, createEntry('2027-02-01 08:00', '09:00')] });
    const storages = await listCrashStorages(storage, engine.requestSync);

    expect(storages).toHaveLength(3);
    for (const crashStorage of storages) {
      const restarted = await launchDevice(server, crashStorage);
      await restarted.engine.requestSync();
      expect(selectAllRecords(restarted.store.getState())).toEqual(
        selectAllRecords(store.getState()),
      );
    }
  });
});

describe('the outbox', () => {
  it('is not written before the first sync', async () => {
    const { store, storage } = await createDevice(server);
    storage.writtenKeys.length = 0;

    await store.saveRecords({ entries: [entry] });

    expect(storage.writtenKeys).toEqual(['afterbell/entries/2027-01']);
  });

  it('is written at most 201 times while nothing is sent', async () => {
    const { store, storage } = await createSyncedDevice(server);
    storage.writtenKeys.length = 0;

    for (const addedEntry of createEntries(250)) await store.saveRecords({ entries: [addedEntry] });

    expect(storage.writtenKeys.filter((key) => key === 'afterbell/syncOutbox')).toHaveLength(201);
  });
});
