import { upsertRecords } from '../../domain/records/merge';
import {
  type HolidayRule,
  markDeleted,
  type RotationWeek,
  type TimeEntry,
  type Timetable,
  type TimetableSlot,
} from '../../domain/records/records';
import type { CalendarDate } from '../../domain/time/calendarDate';
import {
  createRuleChange,
  createWeekLookup,
  planCurrentWeek,
} from '../../domain/timetable/rotation';
import { listTimetableSlots } from '../../domain/timetable/slotLookup';
import {
  isSuggestionOpen,
  markReopened,
  type Suggestion,
} from '../../domain/timetable/suggestions';
import type { ChangeDates, SlotFields } from '../../domain/timetable/timetable';
import {
  type NewSlot,
  planNewTimetable,
  planSlotAddition,
  planSlotEdit,
  planSlotRemoval,
  planTimetableDeletion,
} from '../../domain/timetable/timetableChanges';
import type { AppStore } from '../appStore';
import { findEntry } from '../entryIndex';

export function addSlots(
  store: AppStore,
  slots: readonly NewSlot[],
  dates: ChangeDates,
): Promise<boolean> {
  return store.saveRecords(planSlotAddition(store.getState(), slots, dates));
}

export function editSlot(
  store: AppStore,
  slot: TimetableSlot,
  fields: SlotFields,
  fromDate: CalendarDate,
): Promise<boolean> {
  return store.saveRecords({
    timetableSlots: planSlotEdit(store.getState(), slot, fields, fromDate),
  });
}

export function removeSlots(
  store: AppStore,
  slots: readonly TimetableSlot[],
  fromDate: CalendarDate,
): Promise<boolean> {
  const state = store.getState();
  return store.saveRecords({
    timetableSlots: slots.flatMap((slot) => planSlotRemoval(state, slot, fromDate)),
  });
}

/**
 * Starts a timetable on `fromDate`, empty or as a copy of the one that it follows. With a past
 * `fromDate`, it copies the current one, and replaces the timetables up to `todayDate`.
 */
export function addTimetable(
  store: AppStore,
  { fromDate, todayDate }: ChangeDates,
  content: 'copy' | 'empty',
): Promise<boolean> {
  const state = store.getState();
  const sourceDate = fromDate > todayDate ? fromDate : todayDate;
  const slots = content === 'copy' ? listTimetableSlots(state, sourceDate) : [];
  return store.saveRecords(planNewTimetable(state, slots, fromDate, sourceDate));
}

/** Moves the later timetable that starts on `previousDate`, unless it has been deleted. */
export function moveTimetable(
  store: AppStore,
  previousDate: CalendarDate,
  fromDate: CalendarDate,
): Promise<boolean> {
  const state = store.getState();
  const timetable = state.timetables.find(({ validFromDate }) => validFromDate === previousDate);
  if (!timetable) return store.flushWrites();
  const deleted = planTimetableDeletion(state, [timetable]);
  const added = planNewTimetable(state, listTimetableSlots(state, previousDate), fromDate);
  return store.saveRecords({
    timetables: upsertRecords(deleted.timetables, added.timetables),
    timetableSlots: upsertRecords(deleted.timetableSlots, added.timetableSlots),
  });
}

export function deleteTimetable(store: AppStore, timetable: Timetable): Promise<boolean> {
  return store.saveRecords(planTimetableDeletion(store.getState(), [timetable]));
}

export function saveCurrentWeek(
  store: AppStore,
  week: RotationWeek,
  dates: ChangeDates,
): Promise<boolean> {
  return store.saveRecords({ rotationChanges: planCurrentWeek(store.getState(), week, dates) });
}

/** The current week keeps its letter, also when the rule applies back to an earlier date. */
export function saveHolidayRule(
  store: AppStore,
  rule: HolidayRule,
  dates: ChangeDates,
): Promise<boolean> {
  const state = store.getState();
  const ruleChanges = [dates.fromDate, dates.todayDate].map((date) => createRuleChange(date, rule));
  const records = { ...state, rotationChanges: upsertRecords(state.rotationChanges, ruleChanges) };
  const weekChanges =
    dates.fromDate < dates.todayDate
      ? planCurrentWeek(records, createWeekLookup(state)(dates.todayDate), dates)
      : [];
  return store.saveRecords({ rotationChanges: upsertRecords(ruleChanges, weekChanges) });
}

export type SuggestionDecision = 'confirmed' | 'dismissed';

/**
 * Stores the entries of the suggestions that are still open, as tombstones if they are dismissed.
 * Returns what it stored, for `reopenSuggestions`.
 */
export function decideSuggestions(
  store: AppStore,
  suggestions: readonly Suggestion[],
  decision: SuggestionDecision,
): TimeEntry[] {
  const entries = suggestions
    .filter(({ id }) => isSuggestionOpen(findEntry(store.getState().entries, id)))
    .flatMap((suggestion) => suggestion.entries)
    .map((entry) => (decision === 'dismissed' ? markDeleted(entry) : entry));
  void store.saveRecords({ entries });
  return entries;
}

export function reopenSuggestions(
  store: AppStore,
  decidedEntries: readonly TimeEntry[],
): Promise<boolean> {
  return store.saveRecords({ entries: decidedEntries.map(markReopened) });
}
