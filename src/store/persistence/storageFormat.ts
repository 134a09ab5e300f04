import * as z from 'zod/mini';

export const FORMAT_VERSION = 2;

const KEY_PREFIX = 'afterbell/';
const PARTITION_NAME_PREFIX = 'entries/';
const QUARANTINE_NAME_PREFIX = 'quarantine/';

// A newer format need not have `data`.
const envelopeSchema = z.object({ version: z.int(), data: z.optional(z.unknown()) });

export type DecodeFailure = 'corrupt' | 'newerVersion';

/** `name` is a record type, a device data key, a partition name or a quarantine name. */
export function toStorageKey(name: string): string {
  return KEY_PREFIX + name;
}

/** Returns `null` for a key that is not Afterbell's. */
export function parseStorageKey(key: string): string | null {
  return key.startsWith(KEY_PREFIX) ? key.slice(KEY_PREFIX.length) : null;
}

export function getPartitionName(month: string): string {
  return PARTITION_NAME_PREFIX + month;
}

/** Returns the `YYYY-MM` of an entry partition's name, or `null` for any other name. */
export function parsePartitionName(name: string): string | null {
  return name.startsWith(PARTITION_NAME_PREFIX) ? name.slice(PARTITION_NAME_PREFIX.length) : null;
}

/** `id` prevents an earlier copy of the same value from being overwritten. */
export function getQuarantineName(name: string, id: string): string {
  return `${QUARANTINE_NAME_PREFIX}${name}/${id}`;
}

export function isQuarantineName(name: string): boolean {
  return name.startsWith(QUARANTINE_NAME_PREFIX);
}

export function encodeJson(dataJson: string, version = FORMAT_VERSION): string {
  return `{"version":${version},"data":${dataJson}}`;
}

export function encodeValue(data: unknown, version = FORMAT_VERSION): string {
  return encodeJson(JSON.stringify(data), version);
}

export function decodeValue(
  text: string,
): { data: unknown; version: number } | { failure: DecodeFailure } {
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(text));
    if (version > FORMAT_VERSION) return { failure: 'newerVersion' };
    return data === undefined ? { failure: 'corrupt' } : { data, version };
  } catch {
    return { failure: 'corrupt' };
  }
}
