import { SAMPLE_SYNC_CODE } from '../../dev/sampleSyncCode';
import { getSyncState } from '../../src/sync/syncState';
import { OfflineError, type SyncTransport } from '../../src/sync/transport';
import {
  createDevice,
  createEntries,
  createJoinedDevice,
  createSyncedDevice,
  getRecordsByKey,
  launchDevice,
  type TestDevice,
} from '../../test/syncDevices';
import {
  createDevicePair,
  getNotes,
  saveEntry,
  setUpDevices,
  waitForIdenticalRecords,
} from './devices';
import { setUpServers } from './setUpServers';
import { waitUntil } from './waitUntil';

const { openApps } = setUpDevices();
const { getDatabase, startInstance } = setUpServers();

/** The server receives the device's next push, but its response does not arrive. */
function dropNextPushResponse({ transport }: TestDevice): void {
  const { push } = transport;
  transport.push = async (token, request) => {
    transport.push = push;
    await push(token, request);
    throw new OfflineError('The response was dropped');
  };
}

function getDisplayedState({ store, engine }: TestDevice) {
  const { syncLink } = store.getState();
  const access = { unlinkReason: null, isEntitled: true, isSyncEnabled: true };
  return getSyncState({ ...engine.status.getState(), ...access, syncLink });
}

it('delivers a change to a device that waits on another instance', async () => {
  const [first, second] = await Promise.all([startInstance(), startInstance()]);
  const { phone, laptop } = await createDevicePair(first.transport, second.transport);
  openApps(phone, laptop);
  await laptop.engine.requestSync();

  await saveEntry(phone, 'entry', 'from the phone');

  // Far below the 25 seconds after which a pull that nothing woke would also find the change.
  await waitUntil(() => expect(getNotes(laptop)).toEqual({ entry: 'from the phone' }), 10_000);
});

it("keeps another device's later edit when a push's response is lost", async () => {
  const { phone, laptop } = await createDevicePair((await startInstance()).transport);
  await saveEntry(phone, 'entry', 'from the phone');
  dropNextPushResponse(phone);
  await phone.engine.requestSync();
  expect(phone.engine.status.getState().result).toBe('offline');
  await laptop.engine.requestSync();
  expect(getNotes(laptop)).toEqual({ entry: 'from the phone' });
  await saveEntry(laptop, 'entry', 'from the laptop');

  openApps(phone, laptop);

  await waitForIdenticalRecords(phone, laptop);
  expect(getNotes(phone)).toEqual({ entry: 'from the laptop' });
});

it('converges when two devices push at once through two instances, with lost responses', async () => {
  const [first, second] = await Promise.all([startInstance(), startInstance()]);
  const { phone, laptop } = await createDevicePair(first.transport, second.transport);

  for (let round = 0; round < 20; round += 1) {
    for (const [name, device] of Object.entries({ phone, laptop })) {
      await saveEntry(device, `${name}-${round}`);
      await saveEntry(device, 'shared', `${name}-${round}`);
      if (round % 5 === 0) dropNextPushResponse(device);
    }
    await Promise.all([phone.engine.requestSync(), laptop.engine.requestSync()]);
  }
  openApps(phone, laptop);

  await waitForIdenticalRecords(phone, laptop);
  expect(Object.keys(getNotes(phone))).toHaveLength(41);
  expect(getRecordsByKey(await createJoinedDevice(first.transport))).toEqual(
    getRecordsByKey(phone),
  );
});

describe('an app that is closed during its first sync', () => {
  /** Returns a transport whose `method` never responds after its first call, as if the app ended. */
  function hangAfterFirstCall(transport: SyncTransport, method: 'pull' | 'push') {
    const spy = jest
      .fn(() => new Promise<never>(() => {}))
      .mockImplementationOnce(transport[method] as never);
    const waitForHang = () => waitUntil(() => expect(spy).toHaveBeenCalledTimes(2));
    return { transport: { ...transport, [method]: spy }, waitForHang };
  }

  it('continues the download, and shows until then that hours are arriving', async () => {
    const { transport } = await startInstance();
    const phone = await createSyncedDevice(transport, { entries: createEntries(1200) });
    const hanging = hangAfterFirstCall(transport, 'pull');
    const closedLaptop = await launchDevice(hanging.transport);
    await closedLaptop.engine.joinAccount(SAMPLE_SYNC_CODE);
    await hanging.waitForHang();
    const pull = jest.fn(transport.pull);

    const laptop = await launchDevice({ ...transport, pull }, closedLaptop);
    expect(getDisplayedState(laptop)).toBe('downloading');
    await laptop.engine.requestSync();

    expect(getDisplayedState(laptop)).toBe('synced');
    expect(getRecordsByKey(laptop)).toEqual(getRecordsByKey(phone));
    expect(pull.mock.calls.map(([, request]) => request.cursor)).not.toContain(null);
  });

  it('continues the upload, and sends no record twice', async () => {
    const { transport } = await startInstance();
    const hanging = hangAfterFirstCall(transport, 'push');
    const closedPhone = await createDevice(hanging.transport, { entries: createEntries(1200) });
    await closedPhone.engine.setUpAccount(SAMPLE_SYNC_CODE);
    await hanging.waitForHang();

    const phone = await launchDevice(transport, closedPhone);
    expect(getDisplayedState(phone)).toBe('uploading');
    await phone.engine.requestSync();

    expect(Object.keys(getNotes(await createJoinedDevice(transport)))).toHaveLength(1200);
    const sql = 'SELECT max(sequence) - count(*) AS replaced_count FROM records';
    expect(await getDatabase().query(sql)).toEqual([{ replaced_count: '0' }]);
  });
});
