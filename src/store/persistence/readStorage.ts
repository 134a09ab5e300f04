import * as z from 'zod/mini';
import { FORMAT_1_TYPES } from '../../domain/records/format1';
import { LIST_TYPES, type RecordLists } from '../../domain/records/records';
import { isTimeEntry, recordListSchemas } from '../../domain/records/recordSchemas';
import type { Logger } from '../../services/logger';
import type { KeyValueStorage } from '../../services/storage';
import type { SyncOutbox } from '../../sync/syncOutbox';
import { type DeviceData, deviceDataSchemas, type Preferences } from '../deviceData';
import type { ValueWrite } from '../storedRecords';
import {
  isValidFormat1Value,
  JOURNAL_NAME,
  journalSchema,
  migrateValues,
  type RecordValues,
} from './migration';
import { joinOutboxChunks, outboxChunkSchema, parseOutboxChunkName } from './outboxChunks';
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

export interface StoredData extends RecordValues {
  deviceData: Partial<DeviceData>;
  syncOutbox: SyncOutbox;
  hasQuarantinedValues: boolean;
  /** The writes that migrate the storage to the current format. */
  writes: ValueWrite[];
}

interface ReadValues extends RecordValues {
  deviceData: Partial<DeviceData>;
  outboxChunks: Map<number, string[]>;
  format1Values: Map<string, unknown>;
  journal: RecordLists | null;
}

const storedValueSchema = z.partial(
  z.object({ ...recordListSchemas, ...deviceDataSchemas, [JOURNAL_NAME]: journalSchema }),
);

export async function listNames(storage: KeyValueStorage): Promise<string[]> {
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

/** Adds `data` to `values` if it is valid under `name`, and returns whether it was. */
function addValue(values: ReadValues, name: string, data: unknown, version: number): boolean {
  const month = parsePartitionName(name);
  if (version === 1 && (month !== null || FORMAT_1_TYPES.some((type) => type === name))) {
    values.format1Values.set(name, data);
    return isValidFormat1Value(name, data);
  }
  if (month !== null) {
    if (!Array.isArray(data) || !data.every(isTimeEntry)) return false;
    values.months.set(month, data);
    return true;
  }
  const chunkIndex = parseOutboxChunkName(name);
  if (chunkIndex !== null) {
    const keys = outboxChunkSchema.safeParse(data).data;
    if (keys) values.outboxChunks.set(chunkIndex, keys);
    return keys !== undefined;
  }
  const value = storedValueSchema.safeParse({ [name]: data }).data;
  if (name === JOURNAL_NAME) values.journal = value?.[JOURNAL_NAME] ?? null;
  else if (LIST_TYPES.some((type) => type === name)) Object.assign(values.lists, value);
  else if (name in deviceDataSchemas) Object.assign(values.deviceData, value);
  return value !== undefined;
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
  const values: ReadValues = {
    lists: {},
    months: new Map(),
    deviceData: {},
    outboxChunks: new Map(),
    format1Values: new Map(),
    journal: null,
  };
  const errors: ReadError[] = [];
  for (const [name, text] of await readTexts(storage, names, logger)) {
    if (text === null) {
      errors.push({ name, cause: 'readFailed' });
      continue;
    }
    const decoded = decodeValue(text);
    if ('failure' in decoded) errors.push({ name, text, cause: decoded.failure });
    else if (!addValue(values, name, decoded.data, decoded.version)) {
      errors.push({ name, text, cause: 'corrupt' });
    }
  }
  const { deviceData, format1Values, journal } = values;
  // The recovery screen follows the appearance setting.
  if (errors.length > 0) return { errors, preferences: deviceData.preferences };
  return {
    data: {
      ...migrateValues(values, format1Values, journal),
      deviceData,
      syncOutbox: joinOutboxChunks(values.outboxChunks),
      hasQuarantinedValues,
    },
  };
}

/** Returns the stored texts unmodified, quarantined ones included, as one JSON object by name. */
export async function exportRawData(storage: KeyValueStorage, logger: Logger): Promise<string> {
  const texts = await readTexts(storage, await listNames(storage), logger);
  return JSON.stringify(Object.fromEntries(texts));
}
