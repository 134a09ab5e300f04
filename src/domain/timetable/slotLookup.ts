import type { RecordLists, RotationWeek, TimetableSlot } from '../records/records';
import { type CalendarDate, getWeekday } from '../time/calendarDate';
import { createWeekLookup, findLatestOn, type RotationRecords } from './rotation';
import { getSeriesId, getSlotKey, isInRotationWeek, sortSlots } from './timetable';

/** Resolved records: without tombstones and duplicates. */
export type SlotRecords = Pick<RecordLists, 'timetables' | 'timetableSlots'>;
export type TimetableRecords = SlotRecords & RotationRecords & Pick<RecordLists, 'categories'>;

/** Returns one version of each slot. */
function selectLatestVersions(versions: readonly TimetableSlot[]): TimetableSlot[] {
  // Two devices that edit one slot on different days leave two open versions. The later one wins.
  const latestBySeries = new Map<string, TimetableSlot>();
  for (const slot of versions) {
    const latest = latestBySeries.get(getSeriesId(slot));
    if (!latest || slot.validFromDate > latest.validFromDate)
      latestBySeries.set(getSeriesId(slot), slot);
  }
  return [...latestBySeries.values()];
}

/** Returns the slots sorted, and equal slots once. */
function sortDistinctSlots(slots: readonly TimetableSlot[]): TimetableSlot[] {
  const keys = new Set<string>();
  return sortSlots(slots).filter((slot) => {
    const isDuplicate = keys.has(getSlotKey(slot));
    keys.add(getSlotKey(slot));
    return !isDuplicate;
  });
}

/** Returns the versions in the timetable of `date` that have not ended before it. */
function listOpenVersions(records: SlotRecords, date: CalendarDate): TimetableSlot[] {
  const timetableId = findLatestOn(records.timetables, date)?.id;
  return records.timetableSlots.filter(
    (slot) => slot.timetableId === timetableId && (slot.validToDate ?? date) >= date,
  );
}

/** Returns the timetable of `date` as the user edits it, with the slots that start later. */
export function listTimetableSlots(records: SlotRecords, date: CalendarDate): TimetableSlot[] {
  return sortDistinctSlots(selectLatestVersions(listOpenVersions(records, date)));
}

/** Returns the function that numbers the periods in which no slot or timetable starts or ends. */
function createPeriodLookup(records: SlotRecords): (date: CalendarDate) => number {
  const { timetables, timetableSlots } = records;
  const startDates = [
    ...new Set([...timetables, ...timetableSlots].map((item) => item.validFromDate)),
  ];
  const endDates = [...new Set(timetableSlots.flatMap((slot) => slot.validToDate ?? []))];
  return (date) =>
    startDates.filter((startDate) => startDate <= date).length +
    endDates.filter((endDate) => endDate < date).length;
}

/**
 * Returns the function that lists the slots of a date in order of start, without those of archived
 * categories. It does not check whether the date has an absence.
 */
export function createSlotLookup(
  records: TimetableRecords,
): (date: CalendarDate) => readonly TimetableSlot[] {
  const getWeek = createWeekLookup(records);
  const getPeriodIndex = createPeriodLookup(records);
  const archivedIds = new Set(
    records.categories.flatMap(({ id, archived }) => (archived ? id : [])),
  );

  function listSlots(date: CalendarDate, weekday: number, week: RotationWeek): TimetableSlot[] {
    const versions = listOpenVersions(records, date).filter((slot) => slot.validFromDate <= date);
    const dateSlots = selectLatestVersions(versions).filter(
      (slot) =>
        slot.weekday === weekday &&
        isInRotationWeek(slot, week) &&
        !archivedIds.has(slot.categoryId),
    );
    return sortDistinctSlots(dateSlots);
  }

  const slotsByKey = new Map<string, TimetableSlot[]>();
  return (date) => {
    const [weekday, week] = [getWeekday(date), getWeek(date)];
    const key = `${getPeriodIndex(date)} ${week} ${weekday}`;
    const slots = slotsByKey.get(key) ?? listSlots(date, weekday, week);
    slotsByKey.set(key, slots);
    return slots;
  };
}
