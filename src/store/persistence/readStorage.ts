import * as z from 'zod/mini';
import type { RecordSet, TimeEntry } from '../../domain/records/records';
import { isTimeEntry, recordListSchemas } from '../../domain/records/recordSchemas';
import type { Logger } from '../../services/logger';
import type { KeyValueStorage } from '../../services/storage';
import { type DeviceData, deviceDataSchemas, type Preferences } from '../deviceData';
import {
  type DecodeFailure,
  decodeValue,
  isQuarantineName,
  parsePartitionName,
  parseStorageKey,
  toStorageKey,
} from './storageFormat';

export type ReadError =
  | { cause: DecodeFailure; name: string; text: string }
  /** `name` is `null` when the storage as a whole cannot be read. */
  | { cause: 'readFailed'; name: string | null };

export interface StoredData {
  values: Partial<Omit<RecordSet, 'entries'> & DeviceData>;
  months: Map<string, readonly TimeEntry[]>;
  hasQuarantinedValues: boolean;
}

const storedValuesSchema = z.partial(
  z.omit(z.object({ ...recordListSchemas, ...deviceDataSchemas }), { entries: true }),
);

async function listNames(storage: KeyValueStorage): Promise<string[]> {
  return (await storage.listKeys()).flatMap((key) => parseStorageKey(key) ?? []);
}

/** A text is `null` when its read failed. */
function readTexts(storage: KeyValueStorage, names: readonly string[], logger: Logger) {
  return Promise.all(
    names.map(async (name) => {
      const text = await storage.readValue(toStorageKey(name)).catch((error: unknown) => {
        logger.logError(`Reading "${name}" failed`, error);
        return null;
      });
      return [name, text] as const;
    }),
  );
}

/** Adds `value` to `data` if it is valid under `name`, and returns whether it was. */
function addValue(data: StoredData, name: string, value: unknown): boolean {
  const month = parsePartitionName(name);
  if (month === null) {
    const result = storedValuesSchema.safeParse({ [name]: value });
    Object.assign(data.values, result.data);
    return result.success;
  }
  if (!Array.isArray(value) || !value.every(isTimeEntry)) return false;
  data.months.set(month, value);
  return true;
}

/** Reads and validates everything. A value that cannot be read is an error, never an empty value. */
export async function readStorage(
  storage: KeyValueStorage,
  logger: Logger,
): Promise<{ data: StoredData } | { errors: ReadError[]; preferences?: Preferences }> {
  const allNames = await listNames(storage).catch((error: unknown) =>
    logger.logError('Listing the storage keys failed', error),
  );
  if (!allNames) return { errors: [{ name: null, cause: 'readFailed' }] };
  const names = allNames.filter((name) => !isQuarantineName(name));

  const hasQuarantinedValues = names.length < allNames.length;
  const data: StoredData = { values: {}, months: new Map(), hasQuarantinedValues };
  const errors: ReadError[] = [];
  for (const [name, text] of await readTexts(storage, names, logger)) {
    if (text === null) {
      errors.push({ name, cause: 'readFailed' });
      continue;
    }
    const decoded = decodeValue(text);
    if ('failure' in decoded) errors.push({ name, text, cause: decoded.failure });
    else if (!addValue(data, name, decoded.data)) errors.push({ name, text, cause: 'corrupt' });
  }
  // The recovery screen follows the appearance setting.
  return errors.length > 0 ? { errors, preferences: data.values.preferences } : { data };
}

/** Returns the stored texts unmodified, quarantined ones included, as one JSON object by name. */
export async function exportRawData(storage: KeyValueStorage, logger: Logger): Promise<string> {
  const texts = await readTexts(storage, await listNames(storage), logger);
  return JSON.stringify(Object.fromEntries(texts));
}
