import type { WorkSchedule } from '../../domain/records/records';
import { listEffectiveSchedules } from '../../domain/schedules/workSchedule';
import { useStoreState } from '../../hooks/useStoreState';

/** Returns the effective schedules, oldest first. */
export function useSchedules(): WorkSchedule[] {
  return useStoreState((state) => listEffectiveSchedules(state.workSchedules));
}
