import { upsertRecords } from '../records/merge';
import { markDeleted, type Timetable, type TimetableSlot } from '../records/records';
import { addDays, type CalendarDate } from '../time/calendarDate';
import { findLatestOn } from './rotation';
import { listTimetableSlots, type SlotRecords } from './slotLookup';
import { type ChangeDates, getSeriesId, type SlotFields, toSlotFields } from './timetable';

// Each function returns the records to save for a change that applies from `fromDate`. None of
// them alters the slots of an earlier date.

export type NewSlot = SlotFields & { seriesId: string };

function createVersion(
  fields: SlotFields,
  seriesId: string,
  validFromDate: CalendarDate,
  timetableId: string | undefined,
): TimetableSlot {
  return {
    ...toSlotFields(fields),
    id: `${seriesId}_${validFromDate}`,
    updatedAt: 0,
    deleted: false,
    seriesId,
    validFromDate,
    ...(timetableId && { timetableId }),
  };
}

/** Ends each version of `slot` on the day before `fromDate`, and deletes those that start later. */
export function planSlotRemoval(
  records: SlotRecords,
  slot: TimetableSlot,
  fromDate: CalendarDate,
): TimetableSlot[] {
  return records.timetableSlots
    .filter((version) => getSeriesId(version) === getSeriesId(slot))
    .filter((version) => version.timetableId === slot.timetableId)
    .filter(({ validToDate }) => validToDate === undefined || validToDate >= fromDate)
    .map((version) =>
      version.validFromDate >= fromDate
        ? markDeleted(version)
        : { ...version, validToDate: addDays(fromDate, -1) },
    );
}

export function planSlotEdit(
  records: SlotRecords,
  slot: TimetableSlot,
  fields: SlotFields,
  fromDate: CalendarDate,
): TimetableSlot[] {
  const validFromDate = slot.validFromDate > fromDate ? slot.validFromDate : fromDate;
  const version = createVersion(fields, getSeriesId(slot), validFromDate, slot.timetableId);
  const endedVersions = planSlotRemoval(records, slot, fromDate);
  // A version from `fromDate` that was combined with an older duplicate still covers earlier dates.
  const isIdInUse = endedVersions.some(({ id, deleted }) => id === version.id && !deleted);
  return upsertRecords(endedVersions, [
    isIdInUse ? { ...version, id: `${version.id}_2` } : version,
  ]);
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
  const copies = slots.map((slot) =>
    createVersion(slot, getSeriesId(slot), fromDate, timetable.id),
  );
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
  const newSlots = slots.map((slot) => createVersion(slot, slot.seriesId, fromDate, timetableId));
  return { ...start, timetableSlots: upsertRecords(start.timetableSlots, newSlots) };
}
