import { stampChange } from '../records/merge';
import { markDeleted, type RecordSet, type WorkSchedule } from '../records/records';
import { isOnboardingSchedule } from '../schedules/resolveSchedules';
import { findCurrentSchedule, getFirstSchedule } from '../schedules/scheduleHistory';
import { getBaseMinutesByWeekday, listEffectiveSchedules } from '../schedules/workSchedule';
import { type CalendarDate, MS_PER_DAY } from '../time/calendarDate';

/** A side without older entries than this was probably only tried out. */
const TRIAL_MS = 7 * MS_PER_DAY;

export const MERGE_SIDES = ['incoming', 'device'] as const;
export type MergeSide = (typeof MERGE_SIDES)[number];

/** Two working-time histories that began with separate onboardings. */
export interface ScheduleJoin {
  schedules: Record<MergeSide, WorkSchedule[]>;
  /** The side that was in use first. Its working time applies before `fromDate`. */
  leadingSide: MergeSide;
  /** The other side's tracking start. */
  fromDate: CalendarDate;
  /** Each side's schedule on the first date on which they differ. `null` needs no prompt. */
  conflict: Record<MergeSide, WorkSchedule> | null;
  suggestedSide: MergeSide;
}

function getOtherSide(side: MergeSide): MergeSide {
  return side === 'device' ? 'incoming' : 'device';
}

function findConflict(
  schedules: ScheduleJoin['schedules'],
  fromDate: CalendarDate,
): ScheduleJoin['conflict'] {
  const changeDates = [...schedules.device, ...schedules.incoming]
    .map(({ validFromDate }) => validFromDate)
    .filter((date) => date >= fromDate)
    .sort();
  const pairs = changeDates.map((date) => ({
    device: findCurrentSchedule(schedules.device, date),
    incoming: findCurrentSchedule(schedules.incoming, date),
  }));
  const toPlanKey = (schedule: WorkSchedule) => getBaseMinutesByWeekday(schedule).join();
  return pairs.find(({ device, incoming }) => toPlanKey(device) !== toPlanKey(incoming)) ?? null;
}

/** `sides` are resolved records, each with at least one schedule. */
export function createScheduleJoin(
  sides: Record<MergeSide, RecordSet>,
  nowMs: number,
): ScheduleJoin {
  const schedules = {
    device: listEffectiveSchedules(sides.device.workSchedules),
    incoming: listEffectiveSchedules(sides.incoming.workSchedules),
  };
  const getStartDate = (side: MergeSide) => getFirstSchedule(schedules[side]).validFromDate;
  const isUsed = (side: MergeSide) => sides[side].entries.length > 0 || schedules[side].length > 1;
  const isDeviceFirst = !isUsed('incoming') || getStartDate('device') < getStartDate('incoming');
  const leadingSide = isUsed('device') && isDeviceFirst ? 'device' : 'incoming';
  const otherSide = getOtherSide(leadingSide);
  const fromDate = getStartDate(otherSide);
  const conflict = isUsed(otherSide) ? findConflict(schedules, fromDate) : null;
  const isEstablished =
    schedules[otherSide].length > 1 ||
    sides[otherSide].entries.some(({ start }) => start < nowMs - TRIAL_MS);
  const suggestedSide = conflict && isEstablished ? otherSide : leadingSide;
  return { schedules, leadingSide, fromDate, conflict, suggestedSide };
}

/** Returns the versions that make `chosenSide`'s working time the only one from `fromDate` on. */
export function joinSchedules(
  join: ScheduleJoin,
  chosenSide: MergeSide,
  nowMs: number,
): WorkSchedule[] {
  const isLeading = chosenSide === join.leadingSide;
  const first = getFirstSchedule(join.schedules[chosenSide]);
  const tombstones = join.schedules[getOtherSide(chosenSide)]
    .filter(({ validFromDate }) => isLeading || validFromDate >= join.fromDate)
    .map((schedule) => ({ ...markDeleted(schedule), replacedById: first.id }));
  const confirmedSchedules = !isLeading && isOnboardingSchedule(first) ? [first] : [];
  return [...tombstones, ...confirmedSchedules].map((schedule) =>
    stampChange(schedule, undefined, nowMs),
  );
}
