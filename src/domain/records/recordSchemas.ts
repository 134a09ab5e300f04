import * as z from 'zod/mini';
import { MINUTES_PER_DAY } from '../time/calendarDate';
import {
  ABSENCE_TYPES,
  BUDGET_KINDS,
  ENTRY_SOURCES,
  MAX_BUDGET_NAME_LENGTH,
  HOLIDAY_RULES,
  MAX_CATEGORY_NAME_CODE_UNITS,
  MAX_CLASS_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_REASON_LENGTH,
  PLACES,
  RECORD_TYPES,
  type RecordSet,
  type RecordType,
  ROTATION_WEEKS,
  type TimeEntry,
  TIMETABLE_ROTATIONS,
  WORK_MODELS,
} from './records';
import { isValidSetting } from './settings';

export const MAX_WEEKLY_MINUTES = 7 * MINUTES_PER_DAY;
export const MAX_LESSON_COUNT = 100;
export const MAX_DAY_COUNT = 366;
export const MAX_ANNUAL_MINUTES = MAX_DAY_COUNT * MINUTES_PER_DAY;
export const MAX_ADJUSTMENT_MINUTES = 99_999 * 60;

const MAX_TIMESTAMP_MS = Date.UTC(9999, 0, 1);
export const MAX_OFFSET_MINUTES = 18 * 60;
const VALID_PLACES = new Set<unknown>(PLACES);
const VALID_SOURCES = new Set<unknown>(ENTRY_SOURCES);

const addedNotesSchema = z.array(
  z.object({ importId: z.string(), length: z.int(), hash: z.string() }),
);

function isOffset(value: unknown): boolean {
  return (
    typeof value === 'number' &&
    value % 1 === 0 &&
    value >= -MAX_OFFSET_MINUTES &&
    value <= MAX_OFFSET_MINUTES
  );
}

/** Avoids zod because it runs for each entry at launch, where a zod object is ten times slower. */
function isTimeEntry(value: unknown): value is TimeEntry {
  if (typeof value !== 'object' || value === null) return false;
  const entry: Partial<Record<keyof TimeEntry, unknown>> = value;
  const { start, end, className, note, timerStartedAt, confirmedUntil, classVersion } = entry;
  return (
    typeof entry.id === 'string' &&
    typeof entry.categoryId === 'string' &&
    Number.isFinite(entry.updatedAt) &&
    typeof entry.deleted === 'boolean' &&
    typeof note === 'string' &&
    note.length <= MAX_NOTE_LENGTH &&
    typeof start === 'number' &&
    start >= 0 &&
    start < MAX_TIMESTAMP_MS &&
    isOffset(entry.startOffsetMinutes) &&
    (end === null
      ? entry.endOffsetMinutes === null
      : typeof end === 'number' &&
        end > start &&
        end < MAX_TIMESTAMP_MS &&
        isOffset(entry.endOffsetMinutes)) &&
    (timerStartedAt === undefined || Number.isFinite(timerStartedAt ?? 0)) &&
    (entry.undoneStopAt === undefined || Number.isFinite(entry.undoneStopAt)) &&
    (confirmedUntil === undefined || Number.isFinite(confirmedUntil ?? 0)) &&
    (className === undefined ||
      (typeof className === 'string' && className.length <= MAX_CLASS_NAME_LENGTH)) &&
    (classVersion === undefined || Number.isFinite(classVersion ?? 0)) &&
    (entry.hasNoClockTimes === undefined || (entry.hasNoClockTimes === true && end !== null)) &&
    (entry.importId === undefined || typeof entry.importId === 'string') &&
    (entry.addedNotes === undefined || addedNotesSchema.safeParse(entry.addedNotes).success) &&
    VALID_PLACES.has(entry.place) &&
    VALID_SOURCES.has(entry.source)
  );
}

export function isEntryList(value: unknown): value is TimeEntry[] {
  return Array.isArray(value) && value.every(isTimeEntry);
}

function createIntegerSchema(minimum: number, maximum: number) {
  return z.int().check(z.gte(minimum), z.lte(maximum));
}

const idSchema = z.string().check(z.minLength(1));
const dateSchema = z.iso.date();
const weekdaySchema = createIntegerSchema(1, 7);
const weeklyMinutesSchema = createIntegerSchema(0, MAX_WEEKLY_MINUTES);
const lessonCountSchema = z.number().check(z.gte(0), z.lte(MAX_LESSON_COUNT));
const dayCountSchema = z.number().check(z.gte(0), z.lte(MAX_DAY_COUNT));
const syncedFields = {
  id: idSchema,
  updatedAt: z.number(),
  deleted: z.boolean(),
  replacedById: z.optional(idSchema),
};

const categorySchema = z
  .object({
    ...syncedFields,
    name: z.string().check(z.maxLength(MAX_CATEGORY_NAME_CODE_UNITS)),
    colour: z.string().check(z.regex(/^#[0-9A-F]{6}$/i)),
    icon: z.string(),
    sortIndex: z.int(),
    quickStart: z.boolean(),
    archived: z.boolean(),
    createdAt: z.number(),
  })
  .check(z.refine((category) => category.deleted || category.name !== ''));

const workScheduleSchema = z
  .object({
    ...syncedFields,
    validFromDate: dateSchema,
    model: z.enum(WORK_MODELS),
    targetWeeklyMinutes: weeklyMinutesSchema,
    workdays: z.array(weekdaySchema).check(z.minLength(1)),
    lessonsPerWeek: lessonCountSchema,
    fullLoadLessons: lessonCountSchema,
    fullTimeWeeklyMinutes: weeklyMinutesSchema,
    annualMinutes: z.nullable(createIntegerSchema(0, MAX_ANNUAL_MINUTES)),
    schoolDayCount: z.nullable(dayCountSchema.check(z.gte(1), z.multipleOf(0.5))),
    annualCalculation: z.nullable(
      z.object({
        weeklyMinutes: weeklyMinutesSchema,
        weekdayCount: dayCountSchema,
        publicHolidayCount: dayCountSchema,
        leaveDayCount: dayCountSchema,
      }),
    ),
  })
  .check(z.refine((item) => (item.annualMinutes === null) === (item.schoolDayCount === null)))
  .check(z.refine((item) => item.model !== 'teachingLoad' || item.fullLoadLessons >= 0.01));

const balanceAdjustmentSchema = z.object({
  ...syncedFields,
  date: dateSchema,
  minutes: createIntegerSchema(-MAX_ADJUSTMENT_MINUTES, MAX_ADJUSTMENT_MINUTES),
  reason: z.string().check(z.maxLength(MAX_REASON_LENGTH)),
});

const budgetSchema = z
  .object({
    ...syncedFields,
    startYear: createIntegerSchema(1000, 9998),
    name: z.string().check(z.maxLength(MAX_BUDGET_NAME_LENGTH)),
    kind: z.enum(BUDGET_KINDS),
    minutes: z.nullable(createIntegerSchema(0, MAX_ANNUAL_MINUTES)),
    percentage: z.nullable(z.number().check(z.gt(0), z.lte(100))),
    categoryIds: z.nullable(z.array(idSchema)),
  })
  .check(z.refine((budget) => (budget.minutes === null) !== (budget.percentage === null)));

const absenceSchema = z
  .object({
    ...syncedFields,
    type: z.enum(ABSENCE_TYPES),
    startDate: dateSchema,
    endDate: dateSchema,
    halfDay: z.boolean(),
    note: z.string().check(z.maxLength(MAX_NOTE_LENGTH)),
  })
  .check(z.refine((absence) => absence.startDate <= absence.endDate));

const classNameSchema = z.string().check(z.maxLength(MAX_CLASS_NAME_LENGTH));

const classRenameSchema = z.object({
  ...syncedFields,
  fromName: classNameSchema,
  toName: classNameSchema,
  version: z.int().check(z.gte(1)),
});

const timetableSchema = z.object({ ...syncedFields, validFromDate: dateSchema });

const rotationChangeSchema = z.object({
  ...syncedFields,
  validFromDate: dateSchema,
  week: z.optional(z.enum(ROTATION_WEEKS)),
  holidayRule: z.optional(z.enum(HOLIDAY_RULES)),
});

const timetableSlotSchema = z
  .object({
    ...syncedFields,
    weekday: weekdaySchema,
    startMinuteOfDay: createIntegerSchema(0, MINUTES_PER_DAY),
    endMinuteOfDay: createIntegerSchema(0, MINUTES_PER_DAY),
    categoryId: idSchema,
    place: z.enum(PLACES),
    rotation: z.enum(TIMETABLE_ROTATIONS),
    validFromDate: dateSchema,
    validToDate: z.optional(dateSchema),
    timetableId: z.optional(idSchema),
    seriesId: z.optional(idSchema),
    className: z.optional(classNameSchema),
    classVersion: z.optional(z.int()),
  })
  .check(z.refine((slot) => slot.startMinuteOfDay < slot.endMinuteOfDay));

const entryImportSchema = z.object({
  ...syncedFields,
  fileName: z.string(),
  createdAt: z.number(),
  createdCategoryIds: z.array(idSchema),
  trackingStartDate: z.nullable(dateSchema),
  previousTrackingStartDate: z.nullable(dateSchema),
});

const settingSchema = z
  .object({ ...syncedFields, value: z.unknown() })
  .check(z.refine(isValidSetting));

/** Validates all input to the store: stored values, local changes, backups and pulled records. */
export const recordListSchemas: { [Type in RecordType]: z.ZodMiniType<RecordSet[Type]> } = {
  categories: z.array(categorySchema),
  workSchedules: z.array(workScheduleSchema),
  balanceAdjustments: z.array(balanceAdjustmentSchema),
  budgets: z.array(budgetSchema),
  absences: z.array(absenceSchema),
  classRenames: z.array(classRenameSchema),
  timetables: z.array(timetableSchema),
  rotationChanges: z.array(rotationChangeSchema),
  timetableSlots: z.array(timetableSlotSchema),
  unworkedDays: z.array(z.object({ ...syncedFields, id: dateSchema })),
  settings: z.array(settingSchema),
  imports: z.array(entryImportSchema),
  entries: z.custom<TimeEntry[]>(isEntryList),
};

const recordSetSchema = z.object(recordListSchemas);

export const recordChangesSchema = z.partial(recordSetSchema);

/** `invalidType` is `null` if the value as a whole is invalid. */
export type RecordSetResult = { records: RecordSet } | { invalidType: RecordType | null };

export function findInvalidType(error: z.core.$ZodError): RecordType | null {
  return RECORD_TYPES.find((type) => type === error.issues[0]?.path[0]) ?? null;
}

export function parseRecordSet(value: unknown): RecordSetResult {
  const result = recordSetSchema.safeParse(value);
  return result.success ? { records: result.data } : { invalidType: findInvalidType(result.error) };
}
