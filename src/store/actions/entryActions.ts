import { markDeleted, type TimeEntry } from '../../domain/records/records';
import type { AppStore } from '../appStore';

export function saveEntry(store: AppStore, entry: TimeEntry): Promise<boolean> {
  return store.saveRecords({ entries: [entry] });
}

export function deleteEntry(store: AppStore, entry: TimeEntry): Promise<boolean> {
  return store.saveRecords({ entries: [markDeleted(entry)] });
}
