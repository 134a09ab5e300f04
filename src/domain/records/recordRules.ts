import { getAdjustmentKey } from '../balance/adjustmentDraft';
import { getBudgetKey } from '../budgets/budget';
import { toCategoryNameKey } from '../categories/categoryName';
import { getSlotKey } from '../timetable/timetable';
import {
  type Absence,
  type Budget,
  MAX_NOTE_LENGTH,
  NOTE_SEPARATOR,
  type RecordsByType,
  type RecordType,
  type TimetableSlot,
} from './records';

type IdMapper = (id: string) => string;

/** How the records of one type are deleted and merged. */
export interface RecordRules<Item> {
  /** The values that a tombstone has in place of the user's texts. */
  erasedFields: Partial<Item>;
  /** Records with the same key are equal, and resolve to the one with the smallest id. */
  getEqualityKey?: (record: Item) => string;
  /** Returns `kept` with the values of `duplicate` that must stay visible, or `null` to keep both. */
  combineEqual?: (kept: Item, duplicate: Item) => Item | null;
  /** Returns the record with `mapId` applied to each category id. */
  mapCategoryIds?: (record: Item, mapId: IdMapper) => Item;
}

const ERASED_DATE = '2000-01-01';

/** Returns `record` itself if its category is unchanged. */
export function mapCategoryId<Item extends { categoryId: string }>(
  record: Item,
  mapId: IdMapper,
): Item {
  const categoryId = mapId(record.categoryId);
  return categoryId === record.categoryId ? record : { ...record, categoryId };
}

function mapBudgetCategoryIds(budget: Budget, mapId: IdMapper): Budget {
  const { categoryIds } = budget;
  if (!categoryIds?.some((id) => mapId(id) !== id)) return budget;
  return { ...budget, categoryIds: [...new Set(categoryIds.map(mapId))] };
}

/** Appends each part of the duplicate's note that `kept` lacks. A note can be a joined one. */
function combineNotes(kept: Absence, duplicate: Absence): Absence | null {
  const keptParts = kept.note.toLowerCase().split(NOTE_SEPARATOR);
  const addedParts = duplicate.note
    .split(NOTE_SEPARATOR)
    .filter((part) => part !== '' && !keptParts.includes(part.toLowerCase()));
  if (addedParts.length === 0) return kept;
  const note = [kept.note, ...addedParts].filter(Boolean).join(NOTE_SEPARATOR);
  return note.length <= MAX_NOTE_LENGTH ? { ...kept, note } : null;
}

function combineSlots(kept: TimetableSlot, duplicate: TimetableSlot): TimetableSlot {
  const { validFromDate, className, classVersion } = duplicate;
  return {
    ...kept,
    ...(validFromDate < kept.validFromDate && { validFromDate }),
    ...(className && !kept.className && { className, classVersion }),
  };
}

export const RECORD_RULES: { [Type in RecordType]: RecordRules<RecordsByType[Type]> } = {
  categories: {
    erasedFields: { name: '' },
    // 1.0.0 accepted invisible names, whose key is empty.
    getEqualityKey: ({ id, name }) => toCategoryNameKey(name) || id,
    combineEqual: (kept, duplicate) => ({
      ...kept,
      archived: kept.archived && duplicate.archived,
      quickStart: kept.quickStart || duplicate.quickStart,
    }),
  },
  workSchedules: { erasedFields: {} },
  balanceAdjustments: {
    erasedFields: { date: ERASED_DATE, minutes: 0, reason: '' },
    getEqualityKey: getAdjustmentKey,
  },
  budgets: {
    erasedFields: { name: '' },
    getEqualityKey: getBudgetKey,
    mapCategoryIds: mapBudgetCategoryIds,
  },
  absences: {
    erasedFields: {
      type: 'holiday',
      startDate: ERASED_DATE,
      endDate: ERASED_DATE,
      halfDay: false,
      note: '',
    },
    getEqualityKey: ({ type, startDate, endDate, halfDay }) =>
      [type, startDate, endDate, halfDay].join(),
    combineEqual: combineNotes,
  },
  classRenames: { erasedFields: { fromName: '', toName: '' } },
  timetables: { erasedFields: {} },
  rotationChanges: { erasedFields: {} },
  timetableSlots: {
    erasedFields: { className: undefined },
    // Only a first version may take its duplicate's earlier date: a later one has a predecessor.
    getEqualityKey: (slot) =>
      [
        getSlotKey(slot),
        slot.timetableId,
        slot.seriesId && slot.validFromDate,
        slot.validToDate,
      ].join(),
    combineEqual: combineSlots,
    mapCategoryIds: mapCategoryId,
  },
  unworkedDays: { erasedFields: {} },
  settings: { erasedFields: {} },
  // Created categories follow no redirect, or an undo would delete the one that replaced them.
  imports: { erasedFields: { fileName: '', createdCategoryIds: [] } },
  entries: {
    erasedFields: { note: '', addedNotes: undefined, className: undefined },
    mapCategoryIds: mapCategoryId,
  },
};

/** Removes the user's texts from a tombstone. Any other record is returned as it is. */
export function eraseIfDeleted<Type extends RecordType>(
  type: Type,
  record: RecordsByType[Type],
): RecordsByType[Type] {
  return record.deleted ? { ...record, ...RECORD_RULES[type].erasedFields } : record;
}
