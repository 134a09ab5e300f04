import type { SyncedRecord, TimetableSlot } from '../records/records';
import {
  addDays,
  type CalendarDate,
  getDayDifference,
  getWeekday,
  getWeekRange,
} from '../time/calendarDate';

export const ROTATION_WEEKS = ['a', 'b'] as const;

export type RotationWeek = (typeof ROTATION_WEEKS)[number];

export type SlotFields = Omit<TimetableSlot, keyof SyncedRecord>;

/** A shorter interval is a timer's imprecision: it is neither suggested nor made into a slot. */
export const MIN_INTERVAL_MINUTES = 5;

/** Counts weeks from `weekAStartDate`, since ISO week numbers do not alternate after week 53. */
export function getRotationWeek(date: CalendarDate, weekAStartDate: CalendarDate): RotationWeek {
  return Math.floor(getDayDifference(weekAStartDate, date) / 7) % 2 === 0 ? 'a' : 'b';
}

/** Returns the `weekAStartDate` that makes the week of `date` a `week` week. */
export function getWeekAStartDate(date: CalendarDate, week: RotationWeek): CalendarDate {
  return addDays(getWeekRange(date).fromDate, week === 'a' ? 0 : -7);
}

export function isInRotationWeek(slot: SlotFields, week: RotationWeek | null): boolean {
  return slot.rotation === 'every' || slot.rotation === week;
}

export function hasRotatingSlot(slots: readonly SlotFields[]): boolean {
  return slots.some((slot) => slot.rotation !== 'every');
}

/** Returns the slots without tombstones, by weekday, start and rotation. */
export function sortSlots(slots: readonly TimetableSlot[]): TimetableSlot[] {
  return slots
    .filter((slot) => !slot.deleted)
    .sort(
      (left, right) =>
        left.weekday - right.weekday ||
        left.startMinuteOfDay - right.startMinuteOfDay ||
        (left.rotation + left.id < right.rotation + right.id ? -1 : 1),
    );
}

/** Without `weekAStartDate`, only the slots of every week apply. */
export function isSlotOnDate(
  slot: SlotFields,
  date: CalendarDate,
  weekAStartDate: CalendarDate | null,
): boolean {
  return (
    slot.validFromDate <= date &&
    slot.weekday === getWeekday(date) &&
    isInRotationWeek(slot, weekAStartDate === null ? null : getRotationWeek(date, weekAStartDate))
  );
}

/** Returns the first of `otherSlots` that shares a minute with `slot` in some week. */
export function findConflictingSlot(
  slot: SlotFields,
  otherSlots: readonly TimetableSlot[],
): TimetableSlot | undefined {
  return otherSlots.find(
    (other) =>
      other.weekday === slot.weekday &&
      (slot.rotation === 'every' || isInRotationWeek(other, slot.rotation)) &&
      other.startMinuteOfDay < slot.endMinuteOfDay &&
      slot.startMinuteOfDay < other.endMinuteOfDay,
  );
}
