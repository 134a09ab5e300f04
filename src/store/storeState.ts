import type { SyncOutbox } from '../sync/syncOutbox';
import { DEFAULT_DEVICE_DATA, type DeviceData } from './deviceData';
import type { ReadError } from './persistence/readStorage';
import { IDLE_WRITE_STATUS, type WriteStatus } from './persistence/writeQueue';
import { createRecordState, type RecordState } from './storedRecords';

export interface StoreState extends RecordState, DeviceData, WriteStatus {
  status: 'loading' | 'ready' | 'unreadable';
  readErrors: readonly ReadError[];
  /** Whether the storage holds the copy of a corrupt value. */
  hasQuarantinedValues: boolean;
  /** Empty on a device that is not linked. */
  syncOutbox: SyncOutbox;
}

export const INITIAL_STATE: StoreState = {
  ...DEFAULT_DEVICE_DATA,
  ...IDLE_WRITE_STATUS,
  status: 'loading',
  readErrors: [],
  hasQuarantinedValues: false,
  syncOutbox: [],
  ...createRecordState(),
};
