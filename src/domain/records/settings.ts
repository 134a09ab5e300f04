import * as z from 'zod/mini';
import { MINUTES_PER_DAY } from '../time/calendarDate';
import type { SettingRecord } from './records';

const dateSchema = z.iso.date();
const idListSchema = z.readonly(z.array(z.string().check(z.minLength(1))));

/** The settings that are synchronized between devices. Each is stored as a record of its own. */
const settingSchemas = {
  /** The school year's first day as `MM-DD`. It must exist in a non-leap year. */
  schoolYearStart: z
    .string()
    .check(z.refine((monthDay) => dateSchema.safeParse(`2001-${monthDay}`).success)),
  /** Prefills the leave days of a working time. Only format 1 sets it. */
  annualLeaveDays: z.number().check(z.gte(0), z.lte(366)),
  /** Prefills the annual hours of the holiday prompt. Only format 1 sets it. */
  annualTargetMinutes: z.nullable(z.int().check(z.gte(0), z.lte(366 * MINUTES_PER_DAY))),
  /** Whether the user has answered if all school holidays are off. */
  isHolidayPromptAnswered: z.boolean(),
  teacherName: z.string(),
  schoolName: z.string(),
  /** Printed on the first page of the PDF. */
  personalStatement: z.string(),
  /** Category ids in the order of their tiles. */
  categoryOrder: idListSchema,
  /** The country, region and district codes for public holidays. Empty until one is chosen. */
  holidayAreaPath: idListSchema,
};

export type SettingKey = keyof typeof settingSchemas;
export type Settings = { [Key in SettingKey]: z.infer<(typeof settingSchemas)[Key]> };

export const SETTING_KEYS = Object.keys(settingSchemas) as SettingKey[];

export const DEFAULT_SETTINGS: Settings = {
  schoolYearStart: '08-01',
  annualLeaveDays: 30,
  annualTargetMinutes: null,
  isHolidayPromptAnswered: false,
  teacherName: '',
  schoolName: '',
  personalStatement: '',
  categoryOrder: [],
  holidayAreaPath: [],
};

const schemasByKey = new Map<string, z.ZodMiniType>(Object.entries(settingSchemas));

/** A key that only a later version knows is valid, so that it survives a merge. */
export function isValidSetting({ id, value }: SettingRecord): boolean {
  return schemasByKey.get(id)?.safeParse(value).success ?? true;
}

/** A setting without a record has its default. */
export function toSettings(records: readonly SettingRecord[]): Settings {
  const values = records.filter(({ id, deleted }) => !deleted && schemasByKey.has(id));
  return { ...DEFAULT_SETTINGS, ...Object.fromEntries(values.map(({ id, value }) => [id, value])) };
}

export function toSettingRecords(values: Partial<Settings>, updatedAt = 1): SettingRecord[] {
  return Object.entries(values).map(([id, value]) => ({ id, value, updatedAt, deleted: false }));
}
