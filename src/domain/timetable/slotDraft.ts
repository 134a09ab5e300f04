import type { TimetableSlot } from '../records/records';
import {
  type CalendarDate,
  getWeekRange,
  isInRange,
  MINUTES_PER_DAY,
  SUPPORTED_DATES,
} from '../time/calendarDate';
import { type DayInterval, getIntervalMinutes } from '../time/dayInterval';
import { findConflictingSlot, type SlotFields } from './timetable';

const FIRST_LESSON: DayInterval = { startMinuteOfDay: 8 * 60, endMinuteOfDay: 8 * 60 + 45 };

/** The slot editor's fields. It describes one slot for each of `weekdays`. */
export interface SlotDraft extends Omit<SlotFields, 'weekday'> {
  weekdays: readonly number[];
}

export type SlotDraftError =
  | { cause: 'noWeekday' | 'endNotAfterStart' | 'unsupportedDate' }
  | { cause: 'conflict'; slot: TimetableSlot };

export function toSlotDraft({ id, updatedAt, deleted, weekday, ...fields }: TimetableSlot) {
  return { ...fields, weekdays: [weekday] } satisfies SlotDraft;
}

export function listDraftSlots({ weekdays, ...fields }: SlotDraft): SlotFields[] {
  return weekdays.map((weekday) => ({ ...fields, weekday }));
}

/** Keeps the interval's length as far as the day allows. */
export function moveIntervalStart(interval: DayInterval, startMinuteOfDay: number): DayInterval {
  const endMinuteOfDay = Math.min(startMinuteOfDay + getIntervalMinutes(interval), MINUTES_PER_DAY);
  return { startMinuteOfDay, endMinuteOfDay };
}

/** Returns the times of a new slot: it follows the day's last slot and is as long as that one. */
export function suggestSlotTimes(lastSlot: DayInterval | undefined): DayInterval {
  if (!lastSlot || lastSlot.endMinuteOfDay === MINUTES_PER_DAY) return FIRST_LESSON;
  return moveIntervalStart(lastSlot, lastSlot.endMinuteOfDay);
}

/**
 * Returns `changed`, valid from the current week at the earliest if its weekday or rotation differs
 * from that of `previous`. Otherwise the slot would be suggested on past dates that never had it.
 */
export function restartMovedSlot(
  previous: SlotDraft,
  changed: SlotDraft,
  todayDate: CalendarDate,
): SlotDraft {
  const isMoved =
    changed.rotation !== previous.rotation || changed.weekdays[0] !== previous.weekdays[0];
  const monday = getWeekRange(todayDate).fromDate;
  return isMoved && changed.validFromDate < monday
    ? { ...changed, validFromDate: monday }
    : changed;
}

export function findSlotDraftError(
  draft: SlotDraft,
  otherSlots: readonly TimetableSlot[],
): SlotDraftError | null {
  if (draft.weekdays.length === 0) return { cause: 'noWeekday' };
  if (getIntervalMinutes(draft) <= 0) return { cause: 'endNotAfterStart' };
  if (!isInRange(draft.validFromDate, SUPPORTED_DATES)) return { cause: 'unsupportedDate' };
  const slot = listDraftSlots(draft)
    .map((fields) => findConflictingSlot(fields, otherSlots))
    .find((conflict) => conflict !== undefined);
  return slot ? { cause: 'conflict', slot } : null;
}
