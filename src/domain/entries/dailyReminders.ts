import type { DayReport } from '../counting/report';

export type ReminderReason = 'nothingRecorded' | 'slotsWaiting';

/** Returns why `day` needs the daily reminder, or `null`. It is for workdays without an absence. */
export function findReminderReason(
  day: DayReport,
  hasWaitingSlots: boolean,
): ReminderReason | null {
  if (day.plan.dueMinutes === 0 || day.plan.absenceHalves.length > 0) return null;
  if (hasWaitingSlots) return 'slotsWaiting';
  return day.recordedMinutes === 0 ? 'nothingRecorded' : null;
}
