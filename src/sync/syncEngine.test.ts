import { createFakeSyncServer } from '../../dev/syncServer.fake';
import { createEntry, parseTimestamp } from '../../test/records';
import { createDevice, createSyncedDevice, listServerEntries } from '../../test/syncDevices';
import { NO_ENTITLEMENT } from '../domain/subscription/entitlement';
import { MS_PER_MINUTE } from '../domain/time/calendarDate';
import { savePreferences } from '../store/actions/settingsActions';

const entry = createEntry('2027-01-11 08:00', '09:00');
let server;

beforeEach(() => {
  jest.useFakeTimers({ now: parseTimestamp('2027-01-14 16:42') });
  server = createFakeSyncServer();
});

async function startDevice() {
  const device = await createSyncedDevice(server);
  const stopEngine = device.engine.start();
  await device.engine.requestSync();
  return { ...device, stopEngine };
}

async function saveEntry(store) {
  await store.saveRecords({ entries: [entry] });
  await jest.advanceTimersByTimeAsync(0);
}

it('acceptance 10: an entry added offline appears on a second device after reconnecting', async () => {
  const phone = await startDevice();
  const tablet = await startDevice();
  phone.client.condition.setState('offline');
  await saveEntry(phone.store);
  await jest.advanceTimersByTimeAsync(5 * MS_PER_MINUTE);
  expect(tablet.store.findRecord('entries', entry.id)).toBeUndefined();

  phone.client.condition.setState('online');
  await jest.advanceTimersByTimeAsync(5 * MS_PER_MINUTE);

  expect(tablet.store.findRecord('entries', entry.id)).toMatchObject({ start: entry.start });
});

it('sends a change immediately', async () => {
  const { store } = await startDevice();

  await saveEntry(store);

  expect(listServerEntries(server)).toMatchObject([{ id: entry.id }]);
});

it('does not repeat a failed first sync on each change', async () => {
  const { store, client, engine } = await createDevice(server);
  client.condition.setState('offline');
  engine.start();
  await engine.requestSync();
  const push = jest.spyOn(client, 'push');

  await saveEntry(store);

  expect(push).not.toHaveBeenCalled();
});

it('doubles the retry delay from 2 seconds up to 5 minutes', async () => {
  const { store, client } = await startDevice();
  const attemptTimes = [];
  client.push = async () => {
    attemptTimes.push(Date.now());
    throw new Error('Status 500');
  };

  await saveEntry(store);
  await jest.advanceTimersByTimeAsync(20 * MS_PER_MINUTE);

  const delaysMs = attemptTimes.slice(1).map((timeMs, index) => timeMs - attemptTimes[index]);
  expect(delaysMs.map((delayMs) => delayMs / 1000)).toEqual([
    2, 4, 8, 16, 32, 64, 128, 256, 300, 300,
  ]);
});

it('retries a request that has no response after 30 seconds', async () => {
  const { store, client } = await startDevice();
  jest.spyOn(client, 'push').mockReturnValueOnce(new Promise(() => {}));

  await saveEntry(store);
  await jest.advanceTimersByTimeAsync(32_000);

  expect(listServerEntries(server)).toHaveLength(1);
});

it.each([
  ['offline', 'offline'],
  ['failing', 'failed'],
  ['noAccount', 'noAccount'],
])('keeps the change and reports the condition %s as %s', async (condition, expectedResult) => {
  const { store, client, engine } = await startDevice();
  client.condition.setState(condition);

  await saveEntry(store);

  expect(engine.status.getState().result).toBe(expectedResult);
  expect(store.findRecord('entries', entry.id)).toMatchObject({ start: entry.start });
});

it.each([
  ['sync is off', ({ store }) => savePreferences(store, { syncEnabled: false })],
  [
    'the subscription has expired',
    ({ store }) => store.saveDeviceData('entitlement', { ...NO_ENTITLEMENT, lastCheckedAt: 0 }),
  ],
  ['the engine is stopped', ({ stopEngine }) => stopEngine()],
])('makes no request while %s', async (_name, disableSync) => {
  const device = await startDevice();
  const [push, pull] = [jest.spyOn(device.client, 'push'), jest.spyOn(device.client, 'pull')];
  await disableSync(device);

  await saveEntry(device.store);
  await jest.advanceTimersByTimeAsync(10 * MS_PER_MINUTE);

  expect(push).not.toHaveBeenCalled();
  expect(pull).not.toHaveBeenCalled();
});
