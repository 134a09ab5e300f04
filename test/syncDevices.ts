import { createFakeSyncClient } from '../dev/syncClient.fake';
import type { FakeSyncServer } from '../dev/syncServer.fake';
import type { TimeEntry } from '../src/domain/records/records';
import { PRODUCT_IDS } from '../src/domain/subscription/plans';
import { savePreferences } from '../src/store/actions/settingsActions';
import type { RecordChanges } from '../src/store/appStore';
import { createSyncEngine } from '../src/sync/syncEngine';
import type { MemoryStorage } from './memoryStorage';
import { createEntry, createSchedule } from './records';
import { createSeededStore, loadStore } from './stores';

/** Launches the store and the sync engine on what `storage` holds. The engine is not started. */
export async function launchDevice(server: FakeSyncServer, storage: MemoryStorage) {
  const store = await loadStore(storage);
  const client = createFakeSyncClient('online', server);
  return { store, storage, client, engine: createSyncEngine(store, client) };
}

/** Returns an onboarded, subscribed device with sync on, which has not synced yet. */
export async function createDevice(server: FakeSyncServer, records: RecordChanges = {}) {
  const workSchedules = [createSchedule({ id: 'schedule' })];
  const { store, storage } = await createSeededStore({ workSchedules, ...records });
  const entitlement = { active: true, productId: PRODUCT_IDS.yearly, expiresAt: null };
  await store.saveDeviceData('entitlement', { ...entitlement, lastCheckedAt: Date.now() });
  await savePreferences(store, { syncEnabled: true });
  return launchDevice(server, storage);
}

export async function createSyncedDevice(server: FakeSyncServer, records: RecordChanges = {}) {
  const device = await createDevice(server, records);
  await device.engine.requestSync();
  return device;
}

export function createEntries(entryCount: number): TimeEntry[] {
  const entry = createEntry('2027-01-11 08:00', '09:00');
  return Array.from({ length: entryCount }, (_, index) => ({ ...entry, id: `entry-${index}` }));
}

/** Returns the entries on the server's first page. */
export function listServerEntries(server: FakeSyncServer): readonly TimeEntry[] {
  return (server.readChanges(null).changes as RecordChanges).entries ?? [];
}
