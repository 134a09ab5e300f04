import { type RecordLists, TIMETABLE_ROTATIONS } from '../records/records';
import { addDays, type CalendarDate, MINUTES_PER_DAY } from '../time/calendarDate';
import { getIntervalMinutes } from '../time/dayInterval';
import { suggestSlotTimes } from './slotDraft';
import { listTimetableSlots, type SlotRecords } from './slotLookup';
import { findConflictingSlot, type SlotFields } from './timetable';

/** The part of a slot that it shares with the same period on other weekdays. */
export type Period = Pick<
  SlotFields,
  'startMinuteOfDay' | 'endMinuteOfDay' | 'categoryId' | 'place'
>;

/** A position in the grid where a slot can be added. */
export interface FreeCell extends SlotFields {
  /** No slot has these times yet, so the user checks them first. */
  isEstimated: boolean;
}

/** Returns the distinct times of `slots`, the most frequent first, and then the shortest. */
function listUsualPeriods(slots: readonly SlotFields[]): Period[] {
  const usageByTimes = new Map<string, { period: Period; count: number }>();
  for (const { startMinuteOfDay, endMinuteOfDay, categoryId, place } of slots) {
    const key = `${startMinuteOfDay}-${endMinuteOfDay}`;
    const period = { startMinuteOfDay, endMinuteOfDay, categoryId, place };
    const usage = usageByTimes.get(key) ?? { period, count: 0 };
    usageByTimes.set(key, { ...usage, count: usage.count + 1 });
  }
  return [...usageByTimes.values()]
    .sort(
      (left, right) =>
        right.count - left.count ||
        getIntervalMinutes(left.period) - getIntervalMinutes(right.period),
    )
    .map(({ period }) => period);
}

/**
 * Returns the periods for the grid of `slots`: their own, then those of the day before `fromDate`,
 * so that a new timetable starts with the school's times. Archived categories are not offered.
 */
export function listGridPeriods(
  records: SlotRecords & Pick<RecordLists, 'categories'>,
  slots: readonly SlotFields[],
  fromDate: CalendarDate,
): Period[] {
  const activeIds = records.categories.flatMap(({ id, archived }) => (archived ? [] : id));
  const earlierSlots = listTimetableSlots(records, addDays(fromDate, -1));
  return [slots, earlierSlots].flatMap((items) =>
    listUsualPeriods(items.filter(({ categoryId }) => activeIds.includes(categoryId))),
  );
}

/**
 * Returns a cell for each of `periods` that is free on `weekday` in one week or both, and an
 * estimated one after the last. Of two periods that overlap, the first in `periods` is used.
 */
export function listFreeCells(
  weekday: number,
  slots: readonly SlotFields[],
  periods: readonly Period[],
): FreeCell[] {
  const daySlots = slots.filter((slot) => slot.weekday === weekday);
  const cells: FreeCell[] = [];
  for (const period of periods) {
    const cell = TIMETABLE_ROTATIONS.map((rotation) => ({ ...period, weekday, rotation })).find(
      (candidate) => !findConflictingSlot(candidate, [...daySlots, ...cells]),
    );
    if (cell) cells.push({ ...cell, isEstimated: false });
  }
  const [usualPeriod] = periods;
  const dayEnd = Math.max(...[...daySlots, ...cells].map((item) => item.endMinuteOfDay));
  if (!usualPeriod || dayEnd === MINUTES_PER_DAY) return cells;
  const nextTimes = suggestSlotTimes({
    startMinuteOfDay: dayEnd - getIntervalMinutes(usualPeriod),
    endMinuteOfDay: dayEnd,
  });
  return [
    ...cells,
    { ...usualPeriod, ...nextTimes, weekday, rotation: 'every', isEstimated: true },
  ];
}
