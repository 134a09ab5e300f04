import { countAbsenceDays } from '../../domain/absences/absence';
import type { DateRange } from '../../domain/time/calendarDate';
import { useStoreState } from '../../hooks/useStoreState';

export function useAbsenceDayCounts(range: DateRange) {
  const records = useStoreState(({ absences, workSchedules }) => ({ absences, workSchedules }));
  return countAbsenceDays({ ...records, range });
}
