import { isClassNameTooLong } from '../classes/classNames';
import type { TimetableSlot } from '../records/records';
import {
  type CalendarDate,
  isInRange,
  MINUTES_PER_DAY,
  SUPPORTED_DATES,
} from '../time/calendarDate';
import { type DayInterval, getIntervalMinutes } from '../time/dayInterval';
import { findConflictingSlot, type SlotFields, toSlotFields } from './timetable';

const FIRST_LESSON: DayInterval = { startMinuteOfDay: 8 * 60, endMinuteOfDay: 8 * 60 + 45 };

/** The slot editor's fields. It describes one slot for each of `weekdays`. */
export interface SlotDraft extends Omit<SlotFields, 'weekday'> {
  weekdays: readonly number[];
  /** The first date to which the change applies. */
  fromDate: CalendarDate;
}

export type SlotDraftError =
  | { cause: 'noWeekday' | 'endNotAfterStart' | 'unsupportedDate' | 'classTooLong' }
  | { cause: 'conflict'; slot: TimetableSlot };

export function toSlotDraft(slot: SlotFields, fromDate: CalendarDate): SlotDraft {
  const { weekday, ...fields } = toSlotFields(slot);
  return { ...fields, weekdays: [weekday], fromDate };
}

export function listDraftSlots({ weekdays, fromDate, ...fields }: SlotDraft): SlotFields[] {
  return weekdays.map((weekday) => toSlotFields({ ...fields, weekday }));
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

export function findSlotDraftError(
  draft: SlotDraft,
  otherSlots: readonly TimetableSlot[],
): SlotDraftError | null {
  if (draft.weekdays.length === 0) return { cause: 'noWeekday' };
  if (getIntervalMinutes(draft) <= 0) return { cause: 'endNotAfterStart' };
  if (!isInRange(draft.fromDate, SUPPORTED_DATES)) return { cause: 'unsupportedDate' };
  if (isClassNameTooLong(draft.className)) return { cause: 'classTooLong' };
  const slot = listDraftSlots(draft)
    .map((fields) => findConflictingSlot(fields, otherSlots))
    .find((conflict) => conflict !== undefined);
  return slot ? { cause: 'conflict', slot } : null;
}
