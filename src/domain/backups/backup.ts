import * as z from 'zod/mini';
import { convertFormat1 } from '../records/format1';
import { type RecordSet, type RecordType } from '../records/records';
import { parseRecordSet } from '../records/recordSchemas';
import type { CalendarDate } from '../time/calendarDate';

/** More than the 200 MB that Android's storage holds, and less than a JavaScript string can. */
export const MAX_BACKUP_MEGABYTES = 250;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;

const BACKUP_FORMAT = 'afterbell-backup';
const BACKUP_VERSION = 2;
/** `format` is the first field, so it identifies a file that is no longer valid JSON. */
const BACKUP_START_PATTERN = new RegExp(`^\\{\\s*"format"\\s*:\\s*"${BACKUP_FORMAT}"`);

const headerSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().check(z.gte(1)),
});

const backupSchema = z.object({
  createdAt: z.int().check(z.gte(0), z.lt(Date.UTC(9999, 0, 1))),
  records: z.unknown(),
});

export interface Backup {
  createdAt: number;
  /** Includes tombstones. */
  records: RecordSet;
}

export type BackupFailure =
  | { cause: 'empty' | 'notBackup' | 'truncated' | 'newerVersion' | 'corrupt' }
  | { cause: 'invalidRecords'; recordType: RecordType };

export function getBackupFileName(date: CalendarDate): string {
  return `${BACKUP_FORMAT}-${date}.json`;
}

export function serializeBackup({ createdAt, records }: Backup): string {
  return JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, createdAt, records });
}

/** Validates the whole file. It returns all of its records, or none. */
export function parseBackup(fileText: string): { backup: Backup } | { failure: BackupFailure } {
  // `trim` also removes a byte-order mark.
  const text = fileText.trim();
  if (text === '') return { failure: { cause: 'empty' } };
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return { failure: { cause: BACKUP_START_PATTERN.test(text) ? 'truncated' : 'notBackup' } };
  }

  const header = headerSchema.safeParse(json);
  if (!header.success) return { failure: { cause: 'notBackup' } };
  if (header.data.version > BACKUP_VERSION) return { failure: { cause: 'newerVersion' } };

  const backup = backupSchema.safeParse(json).data;
  if (!backup) return { failure: { cause: 'corrupt' } };
  const result =
    header.data.version === 1 ? convertFormat1(backup.records) : parseRecordSet(backup.records);
  if ('invalidType' in result) {
    const recordType = result.invalidType;
    return { failure: recordType ? { cause: 'invalidRecords', recordType } : { cause: 'corrupt' } };
  }
  // Only an onboarded device writes a backup.
  if (result.records.workSchedules.length === 0) {
    return { failure: { cause: 'invalidRecords', recordType: 'workSchedules' } };
  }
  return { backup: { createdAt: backup.createdAt, records: result.records } };
}
