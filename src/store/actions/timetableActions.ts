import { markDeleted, type TimeEntry, type TimetableSlot } from '../../domain/records/records';
import type { CalendarDate } from '../../domain/time/calendarDate';
import {
  getSuggestionId,
  isSuggestionOpen,
  markReopened,
  type Suggestion,
} from '../../domain/timetable/suggestions';
import {
  getWeekAStartDate,
  hasRotatingSlot,
  type SlotFields,
  sortSlots,
} from '../../domain/timetable/timetable';
import type { AppStore } from '../appStore';
import { findEntry } from '../entryIndex';
import { selectSettings } from '../selectors';
import type { StoreState } from '../storeState';
import { saveSettings } from './settingsActions';

/** Returns the slots by weekday and start, without tombstones. */
export function selectSlots(state: StoreState): TimetableSlot[] {
  return sortSlots(state.timetableSlots);
}

/** Until the timetable has A/B weeks, the week of `date` counts as week A. */
export function selectWeekAStartDate(state: StoreState, date: CalendarDate): CalendarDate {
  return selectSettings(state).weekAStartDate ?? getWeekAStartDate(date, 'a');
}

/** Stores `weekAStartDate` too if these are the first slots of an A or B week. */
export function saveSlots(
  store: AppStore,
  slots: readonly (SlotFields & { id: string })[],
  weekAStartDate: CalendarDate,
): Promise<boolean> {
  if (hasRotatingSlot(slots) && selectSettings(store.getState()).weekAStartDate === null) {
    void saveSettings(store, { weekAStartDate });
  }
  return store.saveRecords({
    timetableSlots: slots.map((slot) => ({ ...slot, updatedAt: 0, deleted: false })),
  });
}

export function deleteSlots(store: AppStore, slots: readonly TimetableSlot[]): Promise<boolean> {
  return store.saveRecords({ timetableSlots: slots.map(markDeleted) });
}

/** A decision about a duplicate of the slot, which another device entered, applies too. */
export function isSuggestionDecided(
  state: Pick<StoreState, 'entries' | 'redirects'>,
  slot: TimetableSlot,
  date: CalendarDate,
): boolean {
  const duplicateIds = [...state.redirects.timetableSlots].flatMap(([id, keptId]) =>
    keptId === slot.id ? id : [],
  );
  return [slot.id, ...duplicateIds].some(
    (id) => !isSuggestionOpen(findEntry(state.entries, getSuggestionId({ ...slot, id }, date))),
  );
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
    .filter(({ slot, date }) => !isSuggestionDecided(store.getState(), slot, date))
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
