import { LIST_TYPES } from '../../domain/records/records';
import { DEFAULT_DEVICE_DATA, type DeviceDataKey } from '../deviceData';
import type { StoreState } from '../storeState';
import { listOutboxWrites } from './outboxChunks';
import { getPartitionName } from './storageFormat';

const DEVICE_DATA_KEYS = Object.keys(DEFAULT_DEVICE_DATA) as DeviceDataKey[];

/** Returns the data, by name, that loading needs to rebuild `state`. */
export function getExpectedValues(state: StoreState): Map<string, unknown> {
  const values = new Map<string, unknown>();
  for (const type of LIST_TYPES) {
    if (state.stored[type].length > 0) values.set(type, state.stored[type]);
  }
  for (const [month, entries] of state.stored.entries.byMonth) {
    values.set(getPartitionName(month), entries);
  }
  for (const { name, data } of listOutboxWrites([], state.syncOutbox)) values.set(name, data);
  for (const key of DEVICE_DATA_KEYS) {
    if (state[key] !== DEFAULT_DEVICE_DATA[key]) values.set(key, state[key]);
  }
  return values;
}
