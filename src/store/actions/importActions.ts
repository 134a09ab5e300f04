import { stampClassVersion } from '../../domain/classes/classRenames';
import { addNotes, hasAddedNotes, removeAddedNotes } from '../../domain/imports/addedNotes';
import { findRestoredTrackingStart, listImports } from '../../domain/imports/importHistory';
import { createImportEntries, type ImportPlan } from '../../domain/imports/importPlan';
import {
  type Category,
  type EntryImport,
  markDeleted,
  omitDeleted,
  type TimeEntry,
} from '../../domain/records/records';
import { listEffectiveSchedules } from '../../domain/schedules/workSchedule';
import type { CalendarDate } from '../../domain/time/calendarDate';
import type { AppStore } from '../appStore';
import { listAllEntries } from '../entryIndex';
import { getNextSortIndex, isCategoryInUse } from './categoryActions';
import { setTrackingStart } from './settingsActions';

interface ImportRequest {
  id: string;
  fileName: string;
  plan: ImportPlan;
  /** New categories take these in turn. */
  colours: readonly string[];
  /** `null` leaves the tracking start unchanged. */
  trackingStartDate: CalendarDate | null;
}

/**
 * An imported row is no decision about its entry. Its negative `updatedAt` loses to an edit, a
 * deletion and an earlier import of that row on another device. It wins only over a known version,
 * such as the tombstone of an undone import.
 */
function stampImportedEntry(store: AppStore, entry: TimeEntry, importedAt: number): TimeEntry {
  const stored = store.findStoredRecord('entries', entry.id);
  const updatedAt = stored ? stored.updatedAt + 1 : -importedAt;
  return stampClassVersion({ ...entry, updatedAt }, store.getState().classRenames);
}

/**
 * Like an imported row, an appended note is no decision about its entry. `updatedAt` is incremented
 * by 1 only, so that an edit or a deletion on another device wins.
 */
function stampNoteChange(entry: TimeEntry): TimeEntry {
  return { ...entry, updatedAt: entry.updatedAt + 1 };
}

/** Stores the plan's entries and notes, its new categories and the record through which it is undone. */
export function importEntries(store: AppStore, request: ImportRequest): Promise<boolean> {
  const { id, fileName, plan, colours, trackingStartDate } = request;
  const state = store.getState();
  const createdAt = Date.now();
  const categories: Category[] = [];

  function createCategory(name: string): string {
    const colour = colours[categories.length % colours.length];
    if (colour === undefined) throw new RangeError('colours must not be empty');
    const category: Category = {
      id: store.createId(),
      name,
      colour,
      icon: 'tag',
      sortIndex: getNextSortIndex(state.categories) + categories.length,
      // Another tracker's projects must not crowd the tiles.
      quickStart: false,
      archived: false,
      createdAt,
      updatedAt: createdAt,
      deleted: false,
    };
    categories.push(category);
    return category.id;
  }

  const categoryIdsByKey = new Map(
    plan.groups.map(({ key, name, categoryId }) => [key, categoryId ?? createCategory(name)]),
  );
  const record: EntryImport = {
    id,
    fileName,
    createdAt,
    createdCategoryIds: categories.map((category) => category.id),
    trackingStartDate,
    previousTrackingStartDate:
      trackingStartDate && (listEffectiveSchedules(state.workSchedules)[0]?.validFromDate ?? null),
    updatedAt: createdAt,
    deleted: false,
  };
  const newEntries = createImportEntries(plan, categoryIdsByKey, id).map((entry) =>
    stampImportedEntry(store, entry, createdAt),
  );
  const changedEntries = plan.noteAdditions.flatMap(({ entry, texts }) => {
    const stored = store.findStoredRecord('entries', entry.id);
    return stored ? stampNoteChange(addNotes({ entry: stored, texts }, id)) : [];
  });
  const write = store.mergeRecords({
    categories,
    imports: [record],
    entries: [...newEntries, ...changedEntries],
  });
  return trackingStartDate ? setTrackingStart(store, trackingStartDate) : write;
}

/** A later import that moved the tracking start further must restore it further, too. */
function inheritTrackingStart(imports: readonly EntryImport[], undone: EntryImport): EntryImport[] {
  const { trackingStartDate, previousTrackingStartDate } = undone;
  return imports
    .filter(
      (item) => trackingStartDate !== null && item.previousTrackingStartDate === trackingStartDate,
    )
    .map((item) => ({ ...item, previousTrackingStartDate }));
}

/**
 * Deletes the import's entries and notes, then the categories that it created and that nothing else
 * uses, and restores the tracking start.
 */
export function undoImport(store: AppStore, id: string): Promise<boolean> {
  const { imports, entries, workSchedules, stored } = store.getState();
  const record = imports.find((item) => item.id === id);
  if (!record) return store.flushWrites();

  const trackingStartDate = findRestoredTrackingStart(record, workSchedules);
  if (trackingStartDate) void setTrackingStart(store, trackingStartDate);
  void store.saveRecords({
    entries: omitDeleted(listAllEntries(entries))
      .filter((entry) => entry.importId === id)
      .map(markDeleted),
  });
  void store.mergeRecords({
    entries: listAllEntries(stored.entries)
      .filter((entry) => hasAddedNotes(entry, id))
      .map((entry) => stampNoteChange(removeAddedNotes(entry, id))),
  });

  const state = store.getState();
  // Another device's import of the same file has lost its entries to this one, and ends with it.
  const remainingImports = listImports(imports, listAllEntries(state.entries)).map(
    (item) => item.record,
  );
  const endedImports = imports.filter(
    (item) => item.fileName === record.fileName && !remainingImports.includes(item),
  );
  const createdIds = endedImports.flatMap((item) => item.createdCategoryIds);
  const budgetedIds = state.budgets.flatMap((budget) => budget.categoryIds ?? []);
  const unusedCategories = state.categories.filter(
    (category) =>
      createdIds.includes(category.id) &&
      !budgetedIds.includes(category.id) &&
      !isCategoryInUse(state, category.id),
  );
  return store.saveRecords({
    categories:
      unusedCategories.length < state.categories.length ? unusedCategories.map(markDeleted) : [],
    imports: [...endedImports.map(markDeleted), ...inheritTrackingStart(remainingImports, record)],
  });
}
