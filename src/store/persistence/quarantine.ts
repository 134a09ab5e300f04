import { upsertRecords } from '../../domain/records/merge';
import { type Category, RECORD_TYPES } from '../../domain/records/records';
import { recordListSchemas } from '../../domain/records/recordSchemas';
import type { Logger } from '../../services/logger';
import type { KeyValueStorage } from '../../services/storage';
import { DEFAULT_DEVICE_DATA } from '../deviceData';
import { type ReadProblem, readStorage } from './readStorage';
import {
  decodeValue,
  encodeValue,
  getQuarantineName,
  parseMonthName,
  toStorageKey,
} from './storageFormat';

type DamagedValue = ReadProblem & { name: string; text: string };

interface QuarantineOptions {
  createId: () => string;
  logger: Logger;
  /** They replace lost categories, because no time can be recorded without one. */
  defaultCategories: readonly Category[];
}

/** A failed read can succeed later and a newer format is intact, so neither may be replaced. */
export function canQuarantine(
  problems: readonly ReadProblem[],
): problems is readonly DamagedValue[] {
  return problems.every(({ cause }) => cause === 'damaged');
}

/** Returns the valid records of a damaged list, or the default of a device value. */
function createReplacement({ name, text }: DamagedValue, options: QuarantineOptions): unknown {
  const type = parseMonthName(name) ? 'entries' : RECORD_TYPES.find((item) => item === name);
  if (!type) return new Map(Object.entries(DEFAULT_DEVICE_DATA)).get(name) ?? null;
  const decoded = decodeValue(text);
  const items = 'data' in decoded && Array.isArray(decoded.data) ? decoded.data : [];
  const records = items.filter((item) => recordListSchemas[type].safeParse([item]).success);
  return type === 'categories' ? upsertRecords(options.defaultCategories, records) : records;
}

/**
 * Copies each damaged text to a key of its own, then replaces the value with what is valid in it.
 * Writes nothing if a problem has another cause. Rejects when a write fails.
 */
export async function quarantineDamagedValues(
  storage: KeyValueStorage,
  options: QuarantineOptions,
): Promise<void> {
  const result = await readStorage(storage, options.logger);
  const problems: readonly ReadProblem[] | null = 'problems' in result ? result.problems : null;
  if (!problems || !canQuarantine(problems)) return;

  for (const { name, text } of problems) {
    const key = toStorageKey(getQuarantineName(name, options.createId()));
    await storage.writeValue(key, text);
    // Android can accept a value that it cannot read back.
    if ((await storage.readValue(key)) !== text) throw new Error(`${key} differs from ${name}`);
  }
  // Without a position, the next sync pulls every record, including the lost ones.
  await storage.writeValue(toStorageKey('syncPosition'), encodeValue(null));
  for (const problem of problems) {
    const replacement = createReplacement(problem, options);
    await storage.writeValue(toStorageKey(problem.name), encodeValue(replacement));
  }
}
