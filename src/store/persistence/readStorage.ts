import * as z from 'zod/mini';
import { FORMAT_1_TYPES } from '../../domain/records/format1';
import { LIST_TYPES } from '../../domain/records/records';
import { isEntryList, recordListSchemas } from '../../domain/records/recordSchemas';
import type { Logger } from '../../services/logger';
import type { KeyValueStorage } from '../../services/storage';
import type { SyncOutbox } from '../../sync/syncOutbox';
import { type DeviceData, deviceDataSchemas, type Preferences } from '../deviceData';
import type { ValueWrite } from '../storedRecords';
import { JOURNAL_NAME, journalSchema } from './journal';
import { isValidFormat1Value, migrateValues, type RecordValues } from './migration';
import { joinOutboxChunks, outboxChunkSchema, parseOutboxChunkName } from './outboxChunks';
import {
  type DecodeFailure,
  decodeValue,
  FORMAT_VERSION,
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
  /** The writes that complete an interrupted batch, and that migrate to the current format. */
  writes: ValueWrite[];
}

interface ReadValues extends RecordValues {
  deviceData: Partial<DeviceData>;
  outboxChunks: Map<number, string[]>;
  format1Values: Map<string, unknown>;
  journalWrites: ValueWrite[];
}

const storedValueSchema = z.partial(z.object({ ...recordListSchemas, ...deviceDataSchemas }));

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
  if (name === JOURNAL_NAME) return addJournal(values, data);
  const month = parsePartitionName(name);
  if (version === 1 && (month !== null || FORMAT_1_TYPES.some((type) => type === name))) {
    values.format1Values.set(name, data);
    return isValidFormat1Value(name, data);
  }
  if (month !== null) {
    if (!isEntryList(data)) return false;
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
  if (LIST_TYPES.some((type) => type === name)) Object.assign(values.lists, value);
  else if (name in deviceDataSchemas) Object.assign(values.deviceData, value);
  return value !== undefined;
}

function addJournal(values: ReadValues, data: unknown): boolean {
  const journal = journalSchema.safeParse(data);
  if (!journal.success) return false;
  const writes = Object.entries(journal.data ?? {}).map(([name, data]) => ({ name, data }));
  if (!writes.every(({ name, data }) => addValue(values, name, data, FORMAT_VERSION))) return false;
  values.journalWrites = writes;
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
  const values: ReadValues = {
    lists: {},
    months: new Map(),
    deviceData: {},
    outboxChunks: new Map(),
    format1Values: new Map(),
    journalWrites: [],
  };
  const errors: ReadError[] = [];
  // The journal is read first, because it supersedes the values that it names.
  names.sort((left, right) => Number(right === JOURNAL_NAME) - Number(left === JOURNAL_NAME));
  for (const [name, text] of await readTexts(storage, names, logger)) {
    if (values.journalWrites.some((write) => write.name === name)) continue;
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
  const { deviceData, format1Values, journalWrites } = values;
  // The recovery screen follows the appearance setting.
  if (errors.length > 0) return { errors, preferences: deviceData.preferences };
  const migrated = migrateValues(values, format1Values);
  return {
    data: {
      ...migrated,
      writes: [...journalWrites, ...migrated.writes],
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
