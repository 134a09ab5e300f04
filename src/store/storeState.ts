import type { RecordSet } from '../domain/records/records';
import { DEFAULT_DEVICE_DATA, type DeviceData } from './deviceData';
import { EMPTY_ENTRY_INDEX, type EntryIndex } from './entryIndex';
import type { ReadError } from './persistence/readStorage';
import { IDLE_WRITE_STATUS, type WriteStatus } from './persistence/writeQueue';

/** The record lists include tombstones. Selectors return the views that screens need. */
export interface StoreState extends Omit<RecordSet, 'entries'>, DeviceData, WriteStatus {
  status: 'loading' | 'ready' | 'unreadable';
  readErrors: readonly ReadError[];
  /** Whether the storage holds the copy of a corrupt value. */
  hasQuarantinedValues: boolean;
  entries: EntryIndex;
}

export const INITIAL_STATE: StoreState = {
  ...DEFAULT_DEVICE_DATA,
  ...IDLE_WRITE_STATUS,
  status: 'loading',
  readErrors: [],
  hasQuarantinedValues: false,
  categories: [],
  workSchedules: [],
  absences: [],
  timetableSlots: [],
  settings: [],
  entries: EMPTY_ENTRY_INDEX,
};
