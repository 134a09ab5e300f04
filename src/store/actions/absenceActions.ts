import type { Absence } from '../../domain/records/records';
import type { AppStore } from '../appStore';

export function saveAbsences(store: AppStore, absences: readonly Absence[]): Promise<boolean> {
  return store.saveRecords({ absences });
}
