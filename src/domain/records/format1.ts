import * as z from 'zod/mini';
import { NO_ANNUAL_HOURS } from '../schedules/workSchedule';
import { createInitialWeekChange } from '../timetable/rotation';
import { convertContractHours } from './format1Budgets';
import { isFormat1SuggestionId } from './format1References';
import { toCanonicalJson } from './merge';
import { eraseIfDeleted } from './recordRules';
import { type RecordSet, type RecordType, type TimeEntry } from './records';
import { findInvalidType, parseRecordSet, type RecordSetResult } from './recordSchemas';
import { createRecordSet, toRecordSet } from './recordSet';

// Only the format1*.ts files know the records of format 1, which 1.0.0 stored and backed up.

export const FORMAT_1_TYPES = [
  'categories',
  'workSchedules',
  'absences',
  'timetableSlots',
  'settings',
  'entries',
] as const satisfies readonly RecordType[];

const FORMAT_1_DEFAULT_SETTINGS = {
  schoolYearStart: '08-01',
  annualLeaveDays: 30,
  annualTargetMinutes: null,
  teacherName: '',
  schoolName: '',
};

/** Declares the fields that the conversion reads. The current schemas validate its result. */
const format1Schema = z.object({
  categories: z.array(z.looseObject({})),
  workSchedules: z.array(z.looseObject({})),
  absences: z.array(z.looseObject({})),
  timetableSlots: z.array(z.looseObject({})),
  settings: z.array(
    z.looseObject({ updatedAt: z.number(), weekAStartDate: z.nullable(z.iso.date()) }),
  ),
  entries: z.array(z.unknown()),
});

type Format1Records = z.infer<typeof format1Schema>;

/** Format 1 has one record for all settings, so a default value is not taken for a decision. */
function splitSettings(settings: Format1Records['settings'][number]) {
  return Object.entries(FORMAT_1_DEFAULT_SETTINGS).map(([id, defaultValue]) => {
    const value = settings[id];
    const isDefault = toCanonicalJson(value) === toCanonicalJson(defaultValue);
    return { id, value, updatedAt: isDefault ? 0 : settings.updatedAt, deleted: false };
  });
}

/** Format 1 has one reference week for all dates. */
function convertReferenceWeek({ weekAStartDate, updatedAt }: Format1Records['settings'][number]) {
  return weekAStartDate === null ? [] : { ...createInitialWeekChange(weekAStartDate), updatedAt };
}

function convertEntrySource(entry: TimeEntry): TimeEntry {
  return isFormat1SuggestionId(entry.id) ? { ...entry, source: 'timetable' } : entry;
}

/** A type that is missing in the result is empty. */
function convertRecords(records: Format1Records): Partial<Record<RecordType, unknown[]>> {
  return {
    ...records,
    rotationChanges: records.settings.flatMap(convertReferenceWeek),
    workSchedules: records.workSchedules.map((schedule) => ({ ...schedule, ...NO_ANNUAL_HOURS })),
    budgets: convertContractHours(records),
    settings: records.settings.flatMap(splitSettings),
  };
}

/**
 * Converts and validates the lists of format 1. It is pure: ids are derived and `updatedAt` is the
 * source's, so converting the same records twice, or on two devices, gives the same result.
 */
export function convertFormat1(lists: unknown): RecordSetResult {
  const source = format1Schema.safeParse(lists);
  if (!source.success) return { invalidType: findInvalidType(source.error) };
  const result = parseRecordSet({ ...toRecordSet({}), ...convertRecords(source.data) });
  if ('invalidType' in result) return result;
  const records: RecordSet = {
    ...result.records,
    entries: result.records.entries.map(convertEntrySource),
  };
  return {
    records: createRecordSet((type) => records[type].map((record) => eraseIfDeleted(type, record))),
  };
}

/** Like `convertFormat1`, with an empty list for each type that `lists` lacks. */
export function convertFormat1Part(lists: Partial<Record<string, unknown>>): RecordSetResult {
  return convertFormat1({
    ...Object.fromEntries(FORMAT_1_TYPES.map((type) => [type, []])),
    ...lists,
  });
}
