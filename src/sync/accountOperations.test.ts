import { SAMPLE_SYNC_CODE } from '../../dev/sampleSyncCode';
import { createFakeSyncBackend, type FakeSyncBackend } from '../../dev/syncBackend.fake';
import { createMemoryKeyStore } from '../../test/memoryKeyStore';
import { createMemoryStorage } from '../../test/memoryStorage';
import { createEntry } from '../../test/records';
import {
  createEntries,
  createJoinedDevice,
  createSyncedDevice,
  getRecordsByKey,
  launchDevice,
  type TestDevice,
} from '../../test/syncDevices';
import { savePreferences } from '../store/actions/settingsActions';
import { OfflineError } from './transport';

const ENTRY = createEntry('2027-01-11 08:00', '09:00', { id: 'entry' });
let server: FakeSyncBackend;
let phone: TestDevice;
let laptop: TestDevice;
let newCode: string;

beforeEach(async () => {
  server = createFakeSyncBackend();
  phone = await createSyncedDevice(server, { entries: createEntries(3) });
  laptop = await createJoinedDevice(server);
  newCode = phone.engine.generateCode();
});

async function joinFreshDevice(code: string) {
  return (await launchDevice(server)).engine.joinAccount(code);
}

describe('joining', () => {
  it('rejects a code without an account, and creates none', async () => {
    expect(await joinFreshDevice(newCode)).toEqual({ failure: 'unknownCode' });
    expect(Object.keys(server.dump())).toHaveLength(1);
  });

  it('leaves the device unlinked without a connection', async () => {
    const { engine, store, transport } = await launchDevice(server);
    transport.condition.setState('offline');

    expect(await engine.joinAccount(SAMPLE_SYNC_CODE)).toEqual({ failure: 'offline' });
    expect(store.getState().syncLink).toBeNull();
  });

  it('downloads every page for the preview, and merges nothing', async () => {
    await phone.store.saveRecords({ entries: createEntries(600) });
    await phone.engine.requestSync();
    const tablet = await launchDevice(server);
    const options = { signal: new AbortController().signal, onProgress: jest.fn() };

    const result = await tablet.engine.downloadAccount(SAMPLE_SYNC_CODE, options);

    expect(result).toMatchObject({ value: { records: { length: 607 }, hasMore: false } });
    expect(getRecordsByKey(tablet)).toEqual({});
  });
});

describe('changing the code', () => {
  it('carries over what this device had not pulled yet', async () => {
    await laptop.store.saveRecords({ entries: [ENTRY] });
    await laptop.engine.requestSync();

    await phone.engine.changeCode(newCode);
    await phone.engine.requestSync();

    const tablet = await createJoinedDevice(server, newCode);
    expect(getRecordsByKey(tablet)).toEqual(getRecordsByKey(laptop));
  });

  it('unlinks the other device, which keeps its records and loses Plus', async () => {
    await phone.engine.changeCode(newCode);
    await phone.engine.requestSync();

    await laptop.engine.requestSync();

    expect(laptop.store.getState()).toMatchObject({
      syncLink: null,
      syncUnlinkReason: 'codeChanged',
      linkedEntitlement: null,
    });
    expect(getRecordsByKey(laptop)).toEqual(getRecordsByKey(phone));
    expect(await joinFreshDevice(SAMPLE_SYNC_CODE)).toEqual({ failure: 'codeChanged' });
  });

  it('uploads the changes of an unlinked device once it has the new code', async () => {
    await phone.engine.changeCode(newCode);
    await phone.engine.requestSync();
    await laptop.store.saveRecords({ entries: [ENTRY] });
    await laptop.engine.requestSync();

    await laptop.engine.joinAccount(newCode);
    await laptop.engine.requestSync();

    await phone.engine.requestSync();
    expect(phone.store.findRecord('entries', 'entry')).toBeDefined();
    expect(laptop.store.getState().syncUnlinkReason).toBeNull();
  });

  it.each([
    ['has the old account', () => server.dump()],
    ['is older than both accounts', () => ({})],
  ])('retires the old code again after the restore of a dump that %s', async (_name, getDump) => {
    const dump = getDump();
    await phone.engine.changeCode(newCode);
    await phone.engine.changeCode(phone.engine.generateCode());
    await phone.engine.requestSync();
    server.restore(dump);

    await (await launchDevice(server, phone)).engine.requestSync();

    await laptop.engine.requestSync();
    expect(laptop.store.getState().syncLink).toBeNull();
    expect(await joinFreshDevice(SAMPLE_SYNC_CODE)).toEqual({ failure: 'codeChanged' });
    expect(await joinFreshDevice(newCode)).toEqual({ failure: 'codeChanged' });
  });

  it('changes nothing without a connection', async () => {
    phone.transport.condition.setState('offline');

    expect(await phone.engine.changeCode(newCode)).toEqual({ failure: 'offline' });
    expect(phone.engine.status.getState().code).toBe(SAMPLE_SYNC_CODE);
  });

  it.each(['createAccount', 'push', 'retireAccount'] as const)(
    'keeps the old account until a restart gets past a failing %s',
    async (request) => {
      jest.spyOn(phone.transport, request).mockRejectedValue(new OfflineError());
      await phone.engine.changeCode(newCode);
      await phone.engine.requestSync();
      expect(await joinFreshDevice(SAMPLE_SYNC_CODE)).toEqual({ value: undefined });

      await (await launchDevice(server, phone)).engine.requestSync();

      expect(await joinFreshDevice(SAMPLE_SYNC_CODE)).toEqual({ failure: 'codeChanged' });
      const tablet = await createJoinedDevice(server, newCode);
      expect(getRecordsByKey(tablet)).toEqual(getRecordsByKey(phone));
    },
  );

  it('uploads everything if the app ended right after storing the new key', async () => {
    const storage = createMemoryStorage(phone.storage.values);
    jest.spyOn(phone.transport, 'createAccount').mockRejectedValue(new OfflineError());
    await phone.engine.changeCode(newCode);

    await (await launchDevice(server, { storage, keyStore: phone.keyStore })).engine.requestSync();

    const tablet = await createJoinedDevice(server, newCode);
    expect(getRecordsByKey(tablet)).toEqual(getRecordsByKey(phone));
  });

  it('finishes with the switch off, on a device that thereby loses Plus', async () => {
    await savePreferences(laptop.store, { syncEnabled: false });

    await laptop.engine.changeCode(newCode);
    await laptop.engine.requestSync();

    expect(await joinFreshDevice(SAMPLE_SYNC_CODE)).toEqual({ failure: 'codeChanged' });
  });
});

describe('deleting the synced data', () => {
  it('removes the rows and the key, and keeps the records on both devices', async () => {
    const records = getRecordsByKey(phone);

    await phone.engine.deleteSyncedData();
    await laptop.engine.requestSync();

    expect(Object.values(server.dump())).toMatchObject([{ storedIds: [], subscriptions: [] }]);
    expect(await phone.keyStore.readSecret()).toBeNull();
    expect([getRecordsByKey(phone), getRecordsByKey(laptop)]).toEqual([records, records]);
    expect(laptop.store.getState().syncUnlinkReason).toBe('deleted');
  });

  it('keeps another device from uploading again to an account that the server had lost', async () => {
    server.restore({});

    await phone.engine.deleteSyncedData();

    await laptop.engine.requestSync();
    expect(Object.values(server.dump())).toMatchObject([
      { retireReason: 'deleted', storedIds: [] },
    ]);
  });

  it('removes both accounts during a change of the code', async () => {
    jest.spyOn(phone.transport, 'push').mockRejectedValue(new OfflineError());
    await phone.engine.changeCode(newCode);
    await phone.engine.requestSync();

    await phone.engine.deleteSyncedData();

    const retired = { retireReason: 'deleted' };
    expect(Object.values(server.dump())).toMatchObject([retired, retired]);
  });
});

it('asks for the code when a system backup restored the storage without the key', async () => {
  const keyStore = createMemoryKeyStore();
  const { store, engine } = await launchDevice(server, { storage: phone.storage, keyStore });

  await engine.requestSync();

  expect(store.getState()).toMatchObject({ syncLink: null, syncUnlinkReason: 'keyMissing' });
});

it('stays linked when the key store fails', async () => {
  const { store, engine, keyStore } = await launchDevice(server, phone);
  jest.spyOn(keyStore, 'readSecret').mockRejectedValueOnce(new Error('The keychain is locked'));
  await engine.requestSync();

  await engine.requestSync();

  expect(engine.status.getState().result).toBe('synced');
  expect(store.loggedErrors).toMatchObject([{ message: 'Sync failed' }]);
});
