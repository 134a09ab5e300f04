import * as z from 'zod/mini';
import type { RecordSet, TimeEntry } from '../domain/records';
import { isTimeEntry, recordListSchemas } from '../domain/recordSchemas';
import type { KeyValueStorage } from '../services/storage';
import { type DeviceData, deviceDataSchemas } from './deviceData';
import { type DecodeFailure, decodeValue, parseMonthName, parseStorageKey } from './storageFormat';

export interface ReadProblem {
  /** The stored value's name, or `null` when the storage as a whole cannot be read. */
  name: string | null;
  cause: DecodeFailure | 'readFailed';
}

export interface StoredData {
  values: Partial<Omit<RecordSet, 'entries'> & DeviceData>;
  months: Map<string, readonly TimeEntry[]>;
}

const storedValuesSchema = z.partial(
  z.omit(z.object({ ...recordListSchemas, ...deviceDataSchemas }), { entries: true }),
);

interface RawValue {
  name: string;
  /** `null` when the read failed. */
  text: string | null;
}

async function readRawValues(storage: KeyValueStorage): Promise<RawValue[]> {
  const reads = (await storage.listKeys()).flatMap((key) => {
    const name = parseStorageKey(key);
    if (name === null) return [];
    return storage.readValue(key).then(
      (text) => ({ name, text }),
      () => ({ name, text: null }),
    );
  });
  return Promise.all(reads);
}

/** Reads and validates everything. A value that cannot be read is a problem, never an empty one. */
export async function readStorage(
  storage: KeyValueStorage,
): Promise<{ data: StoredData } | { problems: ReadProblem[] }> {
  const rawValues = await readRawValues(storage).catch(() => null);
  if (!rawValues) return { problems: [{ name: null, cause: 'readFailed' }] };

  const data: StoredData = { values: {}, months: new Map() };
  function addValue(name: string, value: unknown): boolean {
    const month = parseMonthName(name);
    if (month === null) {
      const result = storedValuesSchema.safeParse({ [name]: value });
      Object.assign(data.values, result.data);
      return result.success;
    }
    if (!Array.isArray(value) || !value.every(isTimeEntry)) return false;
    data.months.set(month, value);
    return true;
  }

  const problems: ReadProblem[] = [];
  for (const { name, text } of rawValues) {
    const decoded = text === null ? { failure: 'readFailed' as const } : decodeValue(text);
    if ('failure' in decoded) problems.push({ name, cause: decoded.failure });
    else if (!addValue(name, decoded.data)) problems.push({ name, cause: 'damaged' });
  }
  return problems.length > 0 ? { problems } : { data };
}

/** Returns the stored texts as they are, as one JSON object by name. */
export async function exportRawData(storage: KeyValueStorage): Promise<string> {
  const rawValues = await readRawValues(storage);
  return JSON.stringify(Object.fromEntries(rawValues.map(({ name, text }) => [name, text])));
}
