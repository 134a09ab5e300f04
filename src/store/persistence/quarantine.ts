import { upsertRecords } from '../../domain/records/merge';
import { type Category, RECORD_TYPES, type SyncedRecord } from '../../domain/records/records';
import { recordListSchemas } from '../../domain/records/recordSchemas';
import type { Logger } from '../../services/logger';
import type { KeyValueStorage } from '../../services/storage';
import { DEFAULT_DEVICE_DATA } from '../deviceData';
import { isValidFormat1Value } from './migration';
import { parseOutboxChunkName } from './outboxChunks';
import { listNames, type ReadError, readStorage } from './readStorage';
import { salvageItems } from './salvage';
import {
  encodeValue,
  getQuarantineName,
  isQuarantineName,
  parsePartitionName,
  toStorageKey,
} from './storageFormat';

type CorruptValue = ReadError & { name: string; text: string };

interface QuarantineOptions {
  createId: () => string;
  logger: Logger;
  /** They replace lost categories, because no time can be recorded without one. */
  defaultCategories: readonly Category[];
}

/** A failed read can succeed later and a newer format is valid, so neither may be replaced. */
export function canQuarantine(errors: readonly ReadError[]): errors is readonly CorruptValue[] {
  return errors.every(({ cause }) => cause === 'corrupt');
}

/** Returns the valid records of a corrupt list in its own format, or a device value's default. */
function encodeReplacement({ name, text }: CorruptValue, options: QuarantineOptions): string {
  if (parseOutboxChunkName(name) !== null) return encodeValue([]);
  const type = parsePartitionName(name) ? 'entries' : RECORD_TYPES.find((item) => item === name);
  if (!type) return encodeValue(new Map(Object.entries(DEFAULT_DEVICE_DATA)).get(name) ?? null);
  const { items, version } = salvageItems(text);
  const records = items.filter((item): item is SyncedRecord =>
    version === 1
      ? isValidFormat1Value(name, [item])
      : recordListSchemas[type].safeParse([item]).success,
  );
  return encodeValue(
    type === 'categories'
      ? upsertRecords<SyncedRecord>(options.defaultCategories, records)
      : records,
    version,
  );
}

/**
 * Copies each corrupt text to a key of its own, then replaces the value with what is valid in it.
 * Writes nothing if an error has another cause. Rejects when a write fails.
 */
export async function quarantineCorruptValues(
  storage: KeyValueStorage,
  options: QuarantineOptions,
): Promise<void> {
  const result = await readStorage(storage, options.logger);
  const errors: readonly ReadError[] | null = 'errors' in result ? result.errors : null;
  if (!errors || !canQuarantine(errors)) return;

  for (const { name, text } of errors) {
    const key = toStorageKey(getQuarantineName(name, options.createId()));
    await storage.writeValue(key, text);
    // Android can accept a value that it cannot read back.
    if ((await storage.readValue(key)) !== text) {
      throw new Error(`The copy at key "${key}" differs from the value "${name}"`);
    }
  }
  // Without it, the next sync compares every record, and so pulls the lost ones.
  await storage.writeValue(toStorageKey('syncAccountId'), encodeValue(null));
  // In a new series, the next automatic backup does not replace the one with the lost records.
  await storage.writeValue(toStorageKey('backupSeriesId'), encodeValue(null));
  for (const corruptValue of errors) {
    await storage.writeValue(
      toStorageKey(corruptValue.name),
      encodeReplacement(corruptValue, options),
    );
  }
}

export async function removeQuarantinedValues(storage: KeyValueStorage): Promise<void> {
  const names = (await listNames(storage)).filter(isQuarantineName);
  await storage.removeValues(names.map(toStorageKey));
}
