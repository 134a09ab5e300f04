import type { RecordSet } from '../domain/records/records';
import { DEFAULT_DEVICE_DATA, type DeviceData } from './deviceData';
import { EMPTY_ENTRY_INDEX, type EntryIndex } from './entryIndex';
import type { ReadError } from './persistence/readStorage';

/** The record lists include tombstones. Selectors return the views that screens need. */
export interface StoreState extends Omit<RecordSet, 'entries'>, DeviceData {
  status: 'loading' | 'ready' | 'unreadable';
  readErrors: readonly ReadError[];
  /** Whether the storage holds the copy of a corrupt value. */
  hasQuarantinedValues: boolean;
  /** Whether a change is in memory only, because its write failed. */
  hasWriteFailed: boolean;
  entries: EntryIndex;
}

export const INITIAL_STATE: StoreState = {
  ...DEFAULT_DEVICE_DATA,
  status: 'loading',
  readErrors: [],
  hasQuarantinedValues: false,
  hasWriteFailed: false,
  categories: [],
  workSchedules: [],
  absences: [],
  timetableSlots: [],
  settings: [],
  entries: EMPTY_ENTRY_INDEX,
};
