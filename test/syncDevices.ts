import { SAMPLE_SYNC_CODE } from '../dev/sampleSyncCode';
import { createFakeTransport } from '../dev/syncTransport.fake';
import type { TimeEntry } from '../src/domain/records/records';
import { PRODUCT_IDS } from '../src/domain/subscription/plans';
import type { KeyStore } from '../src/services/keyStore';
import type { AppStore, RecordChanges } from '../src/store/appStore';
import { selectAllRecords } from '../src/store/selectors';
import type { SyncCode } from '../src/sync/encryption/syncCode';
import { createSyncEngine } from '../src/sync/syncEngine';
import type { SyncTransport } from '../src/sync/transport';
import { flattenRecords, getRecordKey } from '../src/sync/typedRecords';
import { createMemoryKeyStore } from './memoryKeyStore';
import { createMemoryStorage, type MemoryStorage } from './memoryStorage';
import { nodeCipher } from './nodeCipher';
import { createEntry, createSchedule } from './records';
import { createSeededStore, loadStore } from './stores';

export type TestDevice = Awaited<ReturnType<typeof launchDevice>>;

/** What a device keeps between two launches. */
interface DeviceStorage {
  storage: MemoryStorage;
  keyStore: KeyStore;
}

/**
 * Launches a store and a sync engine: by default a fresh install, and with another device a restart
 * of it. Only `engine.requestSync` runs rounds, until `engine.start` or `engine.setForeground`.
 */
export async function launchDevice(server: SyncTransport, previous: Partial<DeviceStorage> = {}) {
  const { storage = createMemoryStorage(), keyStore = createMemoryKeyStore() } = previous;
  const store = await loadStore(storage);
  const transport = createFakeTransport(server);
  const engine = createSyncEngine(store, { transport, cipher: nodeCipher, keyStore });
  return { store, storage, keyStore, transport, engine };
}

export function subscribeDevice(store: AppStore, expiresAt: number | null = null) {
  const entitlement = { active: true, productId: PRODUCT_IDS.yearly, expiresAt };
  return store.saveDeviceData('entitlement', { ...entitlement, lastCheckedAt: Date.now() });
}

/** Returns an onboarded, subscribed device that is not linked. */
export async function createDevice(server: SyncTransport, records: RecordChanges = {}) {
  const workSchedules = [createSchedule({ id: 'schedule' })];
  const { store, storage } = await createSeededStore({ workSchedules, ...records });
  await subscribeDevice(store);
  return launchDevice(server, { storage });
}

/** Returns a device that is in sync with the account of `code`, which it creates if necessary. */
export async function createSyncedDevice(
  server: SyncTransport,
  records: RecordChanges = {},
  code: SyncCode = SAMPLE_SYNC_CODE,
) {
  const device = await createDevice(server, records);
  await device.engine.setUpAccount(code);
  await device.engine.requestSync();
  return device;
}

/** Returns a fresh install without a subscription that has joined the account and synced. */
export async function createJoinedDevice(server: SyncTransport, code: SyncCode = SAMPLE_SYNC_CODE) {
  const device = await launchDevice(server);
  await device.engine.joinAccount(code);
  await device.engine.requestSync();
  return device;
}

export function createEntries(entryCount: number): TimeEntry[] {
  const entry = createEntry('2027-01-11 08:00', '09:00');
  return Array.from({ length: entryCount }, (_, index) => ({ ...entry, id: `entry-${index}` }));
}

/** Returns the stored records by key, in a form that does not depend on their order. */
export function getRecordsByKey({ store }: { store: AppStore }) {
  const records = flattenRecords(selectAllRecords(store.getState()));
  return Object.fromEntries(records.map((item) => [getRecordKey(item), item.record]));
}

/** Runs a round, and returns the number of rows that it pushed. */
export async function countPushedRows({ engine, transport }: TestDevice): Promise<number> {
  const { push } = transport;
  let rowCount = 0;
  transport.push = (token, request) => {
    rowCount += request.records.length;
    return push(token, request);
  };
  await engine.requestSync();
  transport.push = push;
  return rowCount;
}
