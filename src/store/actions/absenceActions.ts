import { type Absence, markDeleted } from '../../domain/records/records';
import type { AppStore } from '../appStore';

export function saveAbsences(store: AppStore, absences: readonly Absence[]): Promise<boolean> {
  return store.saveRecords({ absences });
}

export function deleteAbsences(store: AppStore, absences: readonly Absence[]): Promise<boolean> {
  return store.saveRecords({ absences: absences.map(markDeleted) });
}
