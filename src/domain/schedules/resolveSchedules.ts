import { isNewerVersion } from '../records/merge';
import { markUndeleted, omitDeleted, type WorkSchedule } from '../records/records';

/** Onboarding's schedule is a default, with `updatedAt: 0`, until the user changes it. */
export function isOnboardingSchedule(schedule: WorkSchedule): boolean {
  return schedule.updatedAt === 0;
}

/**
 * Returns the schedules that apply. A later onboarding on another device does not interrupt an
 * existing history. If the devices together deleted every schedule, the last one deleted remains.
 */
export function resolveSchedules(storedSchedules: readonly WorkSchedule[]): WorkSchedule[] {
  const schedules = omitDeleted(storedSchedules);
  if (schedules.length === 0) {
    const newestFirst = [...storedSchedules].sort((left, right) =>
      isNewerVersion(left, right) ? -1 : 1,
    );
    return newestFirst.slice(0, 1).map(markUndeleted);
  }
  return schedules.filter(
    (schedule) =>
      !isOnboardingSchedule(schedule) ||
      schedules.every(({ validFromDate }) => validFromDate >= schedule.validFromDate),
  );
}
