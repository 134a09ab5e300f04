import type { RotationWeek, TimetableSlot } from '../records/records';
import type { CalendarDate } from '../time/calendarDate';

/** `fromDate` is the first date to which a change applies. It is past only during a first entry. */
export interface ChangeDates {
  fromDate: CalendarDate;
  todayDate: CalendarDate;
}

/** What the user enters for a slot. */
export type SlotFields = Pick<
  TimetableSlot,
  | 'weekday'
  | 'startMinuteOfDay'
  | 'endMinuteOfDay'
  | 'categoryId'
  | 'place'
  | 'rotation'
  | 'className'
>;

/** A shorter interval is a timer's imprecision: it is neither suggested nor made into a slot. */
export const MIN_INTERVAL_MINUTES = 5;

export function toSlotFields(slot: SlotFields): SlotFields {
  const { weekday, startMinuteOfDay, endMinuteOfDay, categoryId, place, rotation, className } =
    slot;
  const fields = { weekday, startMinuteOfDay, endMinuteOfDay, categoryId, place, rotation };
  return className ? { ...fields, className } : fields;
}

/** Returns the id that all versions of a slot share. */
export function getSeriesId(slot: TimetableSlot): string {
  return slot.seriesId ?? slot.id;
}

/** The user sees all versions of a series as one slot. */
export function listSeriesIds(slots: readonly TimetableSlot[]): string[] {
  return [...new Set(slots.map(getSeriesId))];
}

/** Slots with the same key are the same lesson or duty. */
export function getSlotKey(slot: SlotFields): string {
  return [
    slot.weekday,
    slot.startMinuteOfDay,
    slot.endMinuteOfDay,
    slot.rotation,
    slot.categoryId,
  ].join();
}

export function isInRotationWeek(slot: SlotFields, week: RotationWeek | null): boolean {
  return slot.rotation === 'every' || slot.rotation === week;
}

export function hasRotatingSlot(slots: readonly SlotFields[]): boolean {
  return slots.some((slot) => slot.rotation !== 'every');
}

/** Returns the slots by weekday, start and rotation. */
export function sortSlots(slots: readonly TimetableSlot[]): TimetableSlot[] {
  return [...slots].sort(
    (left, right) =>
      left.weekday - right.weekday ||
      left.startMinuteOfDay - right.startMinuteOfDay ||
      (left.rotation + left.id < right.rotation + right.id ? -1 : 1),
  );
}

/** Returns the first of `otherSlots` that shares a minute with `slot` in some week. */
export function findConflictingSlot<Slot extends SlotFields>(
  slot: SlotFields,
  otherSlots: readonly Slot[],
): Slot | undefined {
  return otherSlots.find(
    (other) =>
      other.weekday === slot.weekday &&
      (slot.rotation === 'every' || isInRotationWeek(other, slot.rotation)) &&
      other.startMinuteOfDay < slot.endMinuteOfDay &&
      slot.startMinuteOfDay < other.endMinuteOfDay,
  );
}
