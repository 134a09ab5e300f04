import type { ReportInput } from '../domain/counting/report';
import { getDefaultPlace } from '../domain/records/defaults';
import type { Category, Place, RecordSet } from '../domain/records/records';
import { createRecordSet } from '../domain/records/recordSet';
import { type Settings, toSettings } from '../domain/records/settings';
import { type Entitlement, isEntitled } from '../domain/subscription/entitlement';
import { chooseEntitlement } from '../domain/subscription/sharedSubscription';
import type { DateRange } from '../domain/time/calendarDate';
import { type Moment, toLocalTime } from '../domain/time/localTime';
import { findLatestEntry, listAllEntries, listEntriesNear } from './entryIndex';
import type { StoreState } from './storeState';

export function selectIsOnboarded(state: StoreState): boolean {
  return state.workSchedules.length > 0;
}

export function selectSettings(state: StoreState): Settings {
  return toSettings(state.settings);
}

/** Returns the categories in the user's order, archived ones included. */
export function selectCategories(state: StoreState): Category[] {
  return [...state.categories];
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

/** Returns the stored records with tombstones, for a backup or sync. They are not resolved. */
export function selectAllRecords({ stored }: StoreState): RecordSet {
  const records: RecordSet = { ...stored, entries: listAllEntries(stored.entries) };
  return createRecordSet((type) => records[type]);
}

export function selectEntitlement(state: StoreState, nowMs: number): Entitlement | null {
  return chooseEntitlement(state.entitlement, state.linkedEntitlement, nowMs);
}

export function selectIsEntitled(state: StoreState, nowMs: number): boolean {
  return isEntitled(selectEntitlement(state, nowMs), nowMs);
}
