import type { WorkSchedule } from '../../domain/records/records';
import { listEffectiveSchedules } from '../../domain/schedules/workSchedule';
import { useAppState } from '../../hooks/useAppState';

/** Returns the effective schedules, oldest first. */
export function useSchedules(): WorkSchedule[] {
  return useAppState((state) => listEffectiveSchedules(state.workSchedules));
}
