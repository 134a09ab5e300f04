import type { TimetableSlot } from '../src/domain/records/records';
import { addSlots } from '../src/store/actions/timetableActions';
import type { AppStore, RecordChanges } from '../src/store/appStore';
import { createSeededStore } from './stores';
import { formatSuggestion, listOpenSuggestions } from './suggestions';

export async function createDevice(
  timetableSlots: TimetableSlot[] = [],
  records: RecordChanges = {},
) {
  return (await createSeededStore({ timetableSlots, ...records })).store;
}

/** Adds the slot with a new id, as the slot editor does. */
export function enterSlot(
  store: AppStore,
  slot: TimetableSlot,
  dates: Parameters<typeof addSlots>[2],
) {
  return addSlots(store, [{ ...slot, id: store.createId() }], dates);
}

export function listSuggested(store: AppStore, fromDate: string, toDate?: string): string[] {
  return listOpenSuggestions(store, fromDate, toDate).map(formatSuggestion);
}
