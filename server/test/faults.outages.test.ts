import { setTimeout as sleep } from 'node:timers/promises';
import type { SyncTransport } from '../../src/sync/transport';
import { createJoinedDevice, createSyncedDevice, type TestDevice } from '../../test/syncDevices';
import {
  createDevicePair,
  getNotes,
  saveEntry,
  setUpDevices,
  waitForIdenticalRecords,
} from './devices';
import { setUpCluster, setUpServers } from './setUpServers';
import { waitUntil } from './waitUntil';

const { getCluster } = setUpCluster();
const { openApps } = setUpDevices();
const { getDatabase, startInstance } = setUpServers(() => getCluster().url);

/** Records the rows that the server has acknowledged, and the codes of its refusals. */
function observeTransport(transport: SyncTransport) {
  const acknowledgedIds: string[] = [];
  const errorCodes = new Set<string>();
  function recordError(error: { code: string }): never {
    errorCodes.add(error.code);
    throw error;
  }
  const observedTransport: SyncTransport = {
    ...transport,
    pull: (...request) => transport.pull(...request).catch(recordError),
    async push(token, request) {
      const response = await transport.push(token, request).catch(recordError);
      acknowledgedIds.push(...request.records.map(({ id }) => id));
      return response;
    },
  };
  return { transport: observedTransport, acknowledgedIds, errorCodes };
}

/** Saves entries on each device until `causeFault` resolves, and returns how many. */
async function saveEntriesDuring(devices: TestDevice[], causeFault: () => Promise<void>) {
  let isSaving = true;
  let entryCount = 0;
  const fault = causeFault().finally(() => (isSaving = false));
  while (isSaving) {
    for (const device of devices) await saveEntry(device, `entry-${entryCount++}`);
    await sleep(10);
  }
  await fault;
  return entryCount;
}

async function listStoredIds(): Promise<string[]> {
  return (await getDatabase().query('SELECT id FROM records')).map(({ id }) => id);
}

async function openPushingDevices() {
  const server = await startInstance();
  const observed = observeTransport(server.transport);
  const { phone, laptop } = await createDevicePair(observed.transport);
  openApps(phone, laptop);
  const waitForPushes = () =>
    waitUntil(() => expect(observed.acknowledgedIds.length).toBeGreaterThan(60));
  return { server, phone, laptop, waitForPushes, ...observed };
}

it('loses no acknowledged record when the server is killed during pushes', async () => {
  const { server, phone, laptop, waitForPushes, acknowledgedIds } = await openPushingDevices();

  const entryCount = await saveEntriesDuring([phone, laptop], async () => {
    await waitForPushes();
    await server.stop('SIGKILL');
    await waitUntil(() => expect(phone.engine.status.getState().result).toBe('offline'));
  });
  expect(await listStoredIds()).toEqual(expect.arrayContaining(acknowledgedIds));
  await startInstance({ PORT: new URL(server.url).port });

  await waitForIdenticalRecords(phone, laptop);
  expect(Object.keys(getNotes(laptop))).toHaveLength(entryCount);
});

it('loses no acknowledged record when PostgreSQL crashes during pushes', async () => {
  const { server, phone, laptop, waitForPushes, errorCodes } = await openPushingDevices();

  const entryCount = await saveEntriesDuring([phone, laptop], async () => {
    await waitForPushes();
    await getCluster().crash();
    await waitUntil(() => expect(phone.engine.status.getState().result).toBe('failed'));
  });
  const healthStatus = (await fetch(`${server.url}/health`)).status;
  await getCluster().start();

  await waitForIdenticalRecords(phone, laptop);
  expect(Object.keys(getNotes(laptop))).toHaveLength(entryCount);
  // The loss of an acknowledged push would have made its cursor unknown.
  expect(errorCodes).not.toContain('unknownCursor');
  expect([healthStatus, (await fetch(`${server.url}/health`)).status]).toEqual([503, 200]);
});

describe('a restore from an older dump', () => {
  /** Returns the function that restores the dump, with the commands of docs/sync.md. */
  async function dumpDatabase() {
    const { url } = getDatabase();
    await getCluster().runProgram('pg_dump', ['--format=custom', '--file=dump', url]);
    return async (server: Awaited<ReturnType<typeof startInstance>>) => {
      await server.stop();
      const options = ['--clean', '--if-exists', '--single-transaction', `--dbname=${url}`];
      await getCluster().runProgram('pg_restore', [...options, 'dump']);
      await startInstance({ PORT: new URL(server.url).port });
    };
  }

  it('loses nothing, although another device pushes first', async () => {
    const server = await startInstance();
    const { phone, laptop } = await createDevicePair(server.transport);
    await saveEntry(phone, 'edited', 'before the dump');
    await phone.engine.requestSync();
    await laptop.engine.requestSync();
    const restoreDump = await dumpDatabase();
    await saveEntry(phone, 'edited', 'after the dump');
    await saveEntry(phone, 'added', 'after the dump');
    await phone.engine.requestSync();

    await restoreDump(server);
    // These take the sequence numbers of the phone's lost push, and one more.
    for (const id of ['first', 'second', 'third']) await saveEntry(laptop, id, 'after the restore');
    await laptop.engine.requestSync();
    openApps(phone, laptop);

    await waitForIdenticalRecords(phone, laptop);
    expect(getNotes(await createJoinedDevice(server.transport))).toEqual({
      edited: 'after the dump',
      added: 'after the dump',
      first: 'after the restore',
      second: 'after the restore',
      third: 'after the restore',
    });
  });

  it('recovers the record of a lost device from an open app that had pulled it', async () => {
    const server = await startInstance();
    const { phone, laptop } = await createDevicePair(server.transport);
    openApps(laptop);
    const restoreDump = await dumpDatabase();
    await saveEntry(phone, 'added', 'after the dump');
    await phone.engine.requestSync();
    await waitForIdenticalRecords(phone, laptop);

    await restoreDump(server);

    await waitUntil(async () => {
      expect(getNotes(await createJoinedDevice(server.transport))).toEqual({
        added: 'after the dump',
      });
    });
  });

  it('creates an account again that is younger than the dump', async () => {
    const server = await startInstance();
    const restoreDump = await dumpDatabase();
    const phone = await createSyncedDevice(server.transport);
    await saveEntry(phone, 'added', 'after the dump');
    await phone.engine.requestSync();

    await restoreDump(server);
    await phone.engine.requestSync();

    expect(getNotes(await createJoinedDevice(server.transport))).toEqual({
      added: 'after the dump',
    });
  });
});
