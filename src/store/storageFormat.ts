import * as z from 'zod/mini';

export const FORMAT_VERSION = 1;

const KEY_PREFIX = 'afterbell/';
const MONTH_NAME_PREFIX = 'entries/';

const envelopeSchema = z.object({ version: z.int(), data: z.unknown() });

export type DecodeFailure = 'damaged' | 'newerVersion';

/** `name` is a record type, a device data key or the result of `getMonthName`. */
export function toStorageKey(name: string): string {
  return KEY_PREFIX + name;
}

/** Returns `null` for a key that is not Afterbell's. */
export function parseStorageKey(key: string): string | null {
  return key.startsWith(KEY_PREFIX) ? key.slice(KEY_PREFIX.length) : null;
}

export function getMonthName(month: string): string {
  return MONTH_NAME_PREFIX + month;
}

/** Returns the `YYYY-MM` of an entry partition's name, or `null` for any other name. */
export function parseMonthName(name: string): string | null {
  return name.startsWith(MONTH_NAME_PREFIX) ? name.slice(MONTH_NAME_PREFIX.length) : null;
}

export function encodeValue(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

export function decodeValue(text: string): { data: unknown } | { failure: DecodeFailure } {
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(text));
    return version > FORMAT_VERSION ? { failure: 'newerVersion' } : { data };
  } catch {
    return { failure: 'damaged' };
  }
}
