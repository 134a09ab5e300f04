import { upsertRecords } from '../records/merge';
import { markDeleted, type Timetable, type TimetableSlot } from '../records/records';
import { addDays, type CalendarDate } from '../time/calendarDate';
import { findLatestOn } from './rotation';
import { listTimetableSlots, type SlotRecords } from './slotLookup';
import {
  type ChangeDates,
  getSeriesId,
  getSlotKey,
  type SlotFields,
  toSlotFields,
} from './timetable';

// Each function returns the records to save for a change that applies from `fromDate`. None of
// them alters the slots of an earlier date.

export type NewSlot = SlotFields & { id: string };

function createSlot(
  slot: NewSlot,
  validFromDate: CalendarDate,
  timetableId: string | undefined,
): TimetableSlot {
  return {
    ...toSlotFields(slot),
    id: slot.id,
    updatedAt: 0,
    deleted: false,
    validFromDate,
    ...(timetableId && { timetableId }),
  };
}

/** The id is derived, so that of two devices' changes from one date the newer wins. */
function createNextVersion(
  slot: TimetableSlot,
  validFromDate: CalendarDate,
  timetableId: string | undefined,
): TimetableSlot {
  const seriesId = getSeriesId(slot);
  const id = `${seriesId}_${validFromDate}`;
  return { ...createSlot({ ...slot, id }, validFromDate, timetableId), seriesId };
}

/**
 * Ends the versions of `slot`, and the slots that equal it, on the day before `fromDate`. Deletes
 * those that start later.
 */
export function planSlotRemoval(
  records: SlotRecords,
  slot: TimetableSlot,
  fromDate: CalendarDate,
): TimetableSlot[] {
  return records.timetableSlots
    .filter(
      (other) => getSeriesId(other) === getSeriesId(slot) || getSlotKey(other) === getSlotKey(slot),
    )
    .filter((other) => other.timetableId === slot.timetableId)
    .filter(({ validToDate }) => validToDate === undefined || validToDate >= fromDate)
    .map((other) =>
      other.validFromDate >= fromDate
        ? markDeleted(other)
        : { ...other, validToDate: addDays(fromDate, -1) },
    );
}

/** A version that covers no date before `fromDate` is changed in place. */
export function planSlotEdit(
  records: SlotRecords,
  slot: TimetableSlot,
  fields: SlotFields,
  fromDate: CalendarDate,
): TimetableSlot[] {
  const edited = { ...slot, className: undefined, ...toSlotFields(fields) };
  const version =
    slot.validFromDate >= fromDate ? edited : createNextVersion(edited, fromDate, slot.timetableId);
  return upsertRecords(planSlotRemoval(records, slot, fromDate), [version]);
}

export function planTimetableDeletion(
  records: SlotRecords,
  timetables: readonly Timetable[],
): SlotRecords {
  const ids = new Set<string | undefined>(timetables.map(({ id }) => id));
  return {
    timetables: timetables.map(markDeleted),
    timetableSlots: records.timetableSlots
      .filter(({ timetableId }) => ids.has(timetableId))
      .map(markDeleted),
  };
}

/**
 * Starts a timetable with copies of `slots`. It replaces the timetables that start from `fromDate`
 * to `replacedToDate`. Its id is its date, so two devices that do the same have one timetable.
 */
export function planNewTimetable(
  records: SlotRecords,
  slots: readonly TimetableSlot[],
  fromDate: CalendarDate,
  replacedToDate = fromDate,
): SlotRecords {
  const timetable = { id: fromDate, updatedAt: 0, deleted: false, validFromDate: fromDate };
  const replaced = planTimetableDeletion(
    records,
    records.timetables.filter(
      ({ validFromDate }) => validFromDate >= fromDate && validFromDate <= replacedToDate,
    ),
  );
  const copies = slots.map((slot) => createNextVersion(slot, fromDate, timetable.id));
  return {
    timetables: upsertRecords(replaced.timetables, [timetable]),
    timetableSlots: upsertRecords(replaced.timetableSlots, copies),
  };
}

/**
 * Adds `slots`. If they are the first of a timetable that is entered back to `fromDate`, they
 * replace the timetables up to `todayDate`. The very first timetable needs no record, so that
 * those of two devices combine and neither ends the other.
 */
export function planSlotAddition(
  records: SlotRecords,
  slots: readonly NewSlot[],
  { fromDate, todayDate }: ChangeDates,
): SlotRecords {
  const replacesHistory =
    fromDate < todayDate &&
    listTimetableSlots(records, todayDate).length === 0 &&
    (records.timetableSlots.some(({ validFromDate }) => validFromDate <= todayDate) ||
      findLatestOn(records.timetables, todayDate) !== undefined);
  const start = replacesHistory
    ? planNewTimetable(records, [], fromDate, todayDate)
    : { timetables: [], timetableSlots: [] };
  const timetableId = replacesHistory ? fromDate : findLatestOn(records.timetables, fromDate)?.id;
  const newSlots = slots.map((slot) => createSlot(slot, fromDate, timetableId));
  return { ...start, timetableSlots: upsertRecords(start.timetableSlots, newSlots) };
}
