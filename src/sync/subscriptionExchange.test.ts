import { SAMPLE_SYNC_CODE } from '../../dev/sampleSyncCode';
import { createFakeSyncBackend, type FakeSyncBackend } from '../../dev/syncBackend.fake';
import { parseTimestamp } from '../../test/records';
import {
  createJoinedDevice,
  createSyncedDevice,
  getRecordsByKey,
  launchDevice,
  subscribeDevice,
  type TestDevice,
} from '../../test/syncDevices';
import { NO_ENTITLEMENT } from '../domain/subscription/entitlement';
import { selectIsEntitled } from '../store/selectors';

let server: FakeSyncBackend;
let phone: TestDevice;
let laptop: TestDevice;

beforeEach(async () => {
  jest.useFakeTimers({ now: parseTimestamp('2027-01-14 12:00') });
  server = createFakeSyncBackend();
  phone = await createSyncedDevice(server);
  phone.engine.start();
  laptop = await createJoinedDevice(server);
});

function isEntitled({ store }: TestDevice): boolean {
  return selectIsEntitled(store.getState(), Date.now());
}

async function syncAt(device: TestDevice, time: string): Promise<void> {
  jest.setSystemTime(parseTimestamp(time));
  await device.engine.requestSync();
}

async function endSubscription({ store, engine }: TestDevice): Promise<void> {
  await store.saveDeviceData('entitlement', { ...NO_ENTITLEMENT, lastCheckedAt: Date.now() });
  await engine.requestSync();
}

it('gives Plus to a linked device without a subscription', () => {
  expect(isEntitled(laptop)).toBe(true);
});

it.each([
  ['2027-02-21 12:00', true],
  ['2027-02-21 12:01', false],
])('without an expiry, a read on %s gives %s', async (time, expected) => {
  await syncAt(laptop, time);

  expect(isEntitled(laptop)).toBe(expected);
});

it.each([
  ['2027-12-08 12:00', true],
  ['2027-12-08 12:01', false],
])('with an expiry on 1 December, a read on %s gives %s', async (time, expected) => {
  await subscribeDevice(phone.store, parseTimestamp('2027-12-01 12:00'));
  await phone.engine.requestSync();

  await syncAt(laptop, time);

  expect(isEntitled(laptop)).toBe(expected);
});

it.each([
  ['2027-01-21 12:00', true],
  ['2027-01-21 12:01', false],
])('a failed read on %s gives %s', async (time, expected) => {
  laptop.transport.condition.setState('offline');

  await syncAt(laptop, time);

  expect(isEntitled(laptop)).toBe(expected);
});

it('judges the validity by the server’s clock', async () => {
  const lateServer = createFakeSyncBackend({ getTimeMs: () => parseTimestamp('2027-06-01 12:00') });
  lateServer.restore(server.dump());

  expect(isEntitled(await createJoinedDevice(lateServer))).toBe(false);
});

it.each([
  ['2027-01-15 11:59', 0],
  ['2027-01-15 12:00', 1],
])('after an unchanged check on %s writes %i times', async (time, expectedCount) => {
  const putSubscription = jest.spyOn(phone.transport, 'putSubscription');
  jest.setSystemTime(parseTimestamp(time));

  await subscribeDevice(phone.store);
  await phone.engine.requestSync();

  expect(putSubscription).toHaveBeenCalledTimes(expectedCount);
});

it('withdraws its record although its own sync is then locked', async () => {
  await endSubscription(phone);

  await laptop.engine.requestSync();

  expect([isEntitled(phone), isEntitled(laptop)]).toEqual([false, false]);
});

it('does not withdraw the record of another device', async () => {
  laptop.engine.start();

  await endSubscription(laptop);

  expect(isEntitled(await createJoinedDevice(server))).toBe(true);
});

it('joins while locked, and downloads once a linked device subscribes', async () => {
  await endSubscription(phone);
  const tablet = await launchDevice(server);
  await tablet.engine.joinAccount(SAMPLE_SYNC_CODE);
  await tablet.engine.requestSync();
  expect(getRecordsByKey(tablet)).toEqual({});

  await subscribeDevice(phone.store);
  await phone.engine.requestSync();
  await tablet.engine.requestSync();

  expect(getRecordsByKey(tablet)).toEqual(getRecordsByKey(phone));
});

it('withdraws its record when it is unlinked', async () => {
  await phone.engine.unlinkDevice();

  await laptop.engine.requestSync();

  expect([isEntitled(phone), isEntitled(laptop)]).toEqual([true, false]);
});

it('loses a linked device’s Plus when it is unlinked, also offline', async () => {
  laptop.transport.condition.setState('offline');

  await laptop.engine.unlinkDevice();

  expect(isEntitled(laptop)).toBe(false);
});
