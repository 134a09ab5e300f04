import { createFakeSyncServer } from '../../dev/syncServer.fake';
import { createEntry, parseTimestamp } from '../../test/records';
import {
  createDevice,
  createEntries,
  listServerEntries,
  createSyncedDevice,
  launchDevice,
} from '../../test/syncDevices';
import { markDeleted } from '../domain/records/records';
import { savePreferences } from '../store/actions/settingsActions';
import { listAllEntries } from '../store/entryIndex';

const entry = createEntry('2027-01-11 08:00', '09:00');
let server;

beforeEach(() => {
  jest.useFakeTimers({ now: parseTimestamp('2027-01-14 16:42') });
  server = createFakeSyncServer();
});

async function syncInOrder(...devices) {
  for (const device of devices) await device.engine.requestSync();
}

it('logs a failed round with its cause', async () => {
  const { store, client, engine } = await createSyncedDevice(server);
  const cause = new Error('Status 500');
  client.pull = () => Promise.reject(cause);

  await engine.requestSync();

  expect(store.loggedErrors).toEqual([{ message: 'The sync round failed', cause }]);
});

describe('merging', () => {
  it('keeps the edit with the newest updatedAt, whichever arrives last', async () => {
    const phone = await createSyncedDevice(server, { entries: [entry] });
    const tablet = await createSyncedDevice(server);
    await phone.store.saveRecords({ entries: [{ ...entry, note: 'older' }] });
    jest.advanceTimersByTime(1000);
    await tablet.store.saveRecords({ entries: [{ ...entry, note: 'newer' }] });

    await syncInOrder(tablet, phone, tablet);

    expect(phone.store.findRecord('entries', entry.id).note).toBe('newer');
    expect(tablet.store.findRecord('entries', entry.id).note).toBe('newer');
  });

  it('sends a delete as a tombstone', async () => {
    const phone = await createSyncedDevice(server, { entries: [entry] });
    const tablet = await createSyncedDevice(server);
    await phone.store.saveRecords({ entries: [markDeleted(entry)] });

    await syncInOrder(phone, tablet);

    expect(tablet.store.findRecord('entries', entry.id).deleted).toBe(true);
  });

  it('pulls a change whose updatedAt is older than the last pull', async () => {
    const tablet = await createSyncedDevice(server);
    server.storeChanges({ entries: [{ ...entry, updatedAt: 1 }] });

    await tablet.engine.requestSync();

    expect(listAllEntries(tablet.store.getState().entries)).toEqual([entry]);
  });

  it('pulls every page', async () => {
    server = createFakeSyncServer({ pageSize: 2 });
    server.storeChanges({ entries: createEntries(5) });

    const tablet = await createSyncedDevice(server);

    expect(listAllEntries(tablet.store.getState().entries)).toHaveLength(5);
  });

  it.each([
    ['an entry that ends before it starts', { entries: [entry, { ...entry, id: 'x', end: 0 }] }],
    ['a category without a name', { categories: [{ id: 'x', updatedAt: 1, deleted: false }] }],
    ['text instead of records', '<html>'],
  ])('rejects a page with %s, and changes nothing', async (_name, changes) => {
    const { client, engine, storage } = await createSyncedDevice(server);
    const expectedValues = new Map(storage.values);
    client.pull = async () => ({ changes, cursor: '99', hasMore: false });

    await engine.requestSync();

    expect(engine.status.getState().result).toBe('invalidData');
    expect(storage.values).toEqual(expectedValues);
  });

  it('rejects a page with hasMore and an unchanged cursor', async () => {
    const { client, engine } = await createSyncedDevice(server);
    client.pull = async (since) => ({ changes: {}, cursor: since, hasMore: true });

    await engine.requestSync();

    expect(engine.status.getState().result).toBe('invalidData');
  });
});

describe('pushing', () => {
  it('sends only the changed record', async () => {
    const { store, client, engine } = await createSyncedDevice(server, {
      entries: createEntries(9),
    });
    const push = jest.spyOn(client, 'push');
    await store.saveRecords({ entries: [entry] });

    await engine.requestSync();

    expect(push.mock.calls).toEqual([[{ entries: [{ ...entry, updatedAt: Date.now() }] }]]);
  });

  it('does not send pulled records back', async () => {
    const { client, engine } = await createSyncedDevice(server);
    const push = jest.spyOn(client, 'push');
    server.storeChanges({ entries: [entry] });

    await engine.requestSync();
    await engine.requestSync();

    expect(push).not.toHaveBeenCalled();
  });

  it.each([1, 300])('sends a restored backup of %i entries', async (entryCount) => {
    const { store, engine } = await createSyncedDevice(server);
    await store.mergeRecords({ entries: createEntries(entryCount) });

    await engine.requestSync();

    expect(listServerEntries(server)).toHaveLength(entryCount);
  });

  it('keeps a change that is made while its record is being pushed', async () => {
    const { store, client, engine } = await createSyncedDevice(server);
    await store.saveRecords({ entries: [entry] });
    jest.spyOn(client, 'push').mockImplementationOnce(async (changes) => {
      server.storeChanges(changes);
      await store.saveRecords({ entries: [{ ...entry, note: 'edited' }] });
    });

    await engine.requestSync();
    await engine.requestSync();

    expect(listServerEntries(server)).toMatchObject([{ note: 'edited' }]);
  });

  it('continues a first sync at the batch that failed', async () => {
    const { client, engine } = await createDevice(server, { entries: createEntries(1200) });
    const push = jest.spyOn(client, 'push');
    push.mockResolvedValueOnce(undefined).mockRejectedValueOnce(new Error('Status 500'));

    await engine.requestSync();
    await engine.requestSync();

    // The first batch of 500 also holds six categories and the schedule.
    expect(push.mock.calls.map(([{ entries }]) => entries.length)).toEqual([493, 500, 500, 207]);
  });

  it('sends everything again when the account changes', async () => {
    const { storage } = await createSyncedDevice(server, { entries: [entry] });
    server = createFakeSyncServer({ accountId: 'other' });

    await (await launchDevice(server, storage)).engine.requestSync();

    expect(listServerEntries(server)).toEqual([entry]);
  });

  it('sends the changes made while sync was off once it is on again', async () => {
    const { store, engine } = await createSyncedDevice(server);
    await savePreferences(store, { syncEnabled: false });
    await store.saveRecords({ entries: [entry] });
    await savePreferences(store, { syncEnabled: true });

    await engine.requestSync();

    expect(listServerEntries(server)).toMatchObject([{ id: entry.id }]);
  });
});
