import { selectAllRecords } from '../../src/store/selectors';
import type { SyncTransport } from '../../src/sync/transport';
import { createEntry } from '../../test/records';
import {
  createJoinedDevice,
  createSyncedDevice,
  getRecordsByKey,
  type TestDevice,
} from '../../test/syncDevices';
import { waitUntil } from './waitUntil';

/** Stops the engines that a test left running. */
export function setUpDevices() {
  const stopFunctions: (() => Promise<void>)[] = [];

  afterEach(() => Promise.all(stopFunctions.splice(0).map((stopEngine) => stopEngine())));

  /** From now on the devices sync by themselves, as an open app does. */
  function openApps(...devices: TestDevice[]): void {
    for (const { engine } of devices) {
      const unsubscribe = engine.start();
      engine.setForeground(true);
      stopFunctions.push(async () => {
        unsubscribe();
        engine.setForeground(false);
        await engine.requestSync();
      });
    }
  }

  return { openApps };
}

/** Returns two devices that are in sync with one new account. */
export async function createDevicePair(
  phoneTransport: SyncTransport,
  laptopTransport = phoneTransport,
) {
  const phone = await createSyncedDevice(phoneTransport);
  return { phone, laptop: await createJoinedDevice(laptopTransport) };
}

export function saveEntry({ store }: TestDevice, id: string, note = '') {
  return store.saveRecords({ entries: [createEntry('2027-01-11 08:00', '09:00', { id, note })] });
}

/** Returns each stored entry's note by the entry's id. */
export function getNotes(device: TestDevice): Record<string, string> {
  const entries = selectAllRecords(device.store.getState()).entries;
  return Object.fromEntries(entries.map(({ id, note }) => [id, note]));
}

export function waitForIdenticalRecords(first: TestDevice, second: TestDevice): Promise<void> {
  return waitUntil(() => {
    for (const { engine, store } of [first, second]) {
      expect(engine.status.getState().result).toBe('synced');
      expect(store.getState().syncOutbox).toEqual([]);
    }
    expect(getRecordsByKey(second)).toEqual(getRecordsByKey(first));
  });
}
