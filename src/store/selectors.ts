import type { ReportInput } from '../domain/counting/report';
import { DEFAULT_SETTINGS, getDefaultPlace } from '../domain/records/defaults';
import type { Category, Place, RecordSet, Settings } from '../domain/records/records';
import type { DateRange } from '../domain/time/calendarDate';
import { type Moment, toLocalTime } from '../domain/time/localTime';
import { findLatestEntry, listAllEntries, listEntriesNear } from './entryIndex';
import type { StoreState } from './storeState';

export function selectIsOnboarded(state: StoreState): boolean {
  return state.workSchedules.some((schedule) => !schedule.deleted);
}

export function selectSettings(state: StoreState): Settings {
  return state.settings[0] ?? DEFAULT_SETTINGS;
}

/** Returns the categories in the user's order, archived ones included. */
export function selectCategories(state: StoreState): Category[] {
  return state.categories
    .filter((category) => !category.deleted)
    .sort((left, right) => left.sortIndex - right.sortIndex || (left.id < right.id ? -1 : 1));
}

export function selectActiveCategories(state: StoreState): Category[] {
  return selectCategories(state).filter((category) => !category.archived);
}

export function selectQuickStartCategories(state: StoreState): Category[] {
  return selectActiveCategories(state).filter((category) => category.quickStart);
}

export function selectLastPlace(state: StoreState, categoryId: string): Place {
  return findLatestEntry(state.entries, categoryId)?.place ?? getDefaultPlace(categoryId);
}

export function selectReportInput(
  state: Pick<StoreState, 'entries' | 'absences' | 'workSchedules'>,
  range: DateRange,
  now: Moment,
): ReportInput {
  return {
    entries: listEntriesNear(state.entries, range),
    absences: state.absences,
    workSchedules: state.workSchedules,
    range,
    nowMs: now.timestampMs,
    todayDate: toLocalTime(now).date,
  };
}

/** Includes tombstones. */
export function selectAllRecords(state: StoreState): RecordSet {
  const { categories, workSchedules, absences, timetableSlots, settings } = state;
  const entries = listAllEntries(state.entries);
  return { categories, workSchedules, absences, timetableSlots, settings, entries };
}
