import { readFileSync } from 'node:fs';
import path from 'node:path';
import { type Backup, parseBackup, serializeBackup } from '../src/domain/backups/backup';
import type { RecordSet } from '../src/domain/records/records';
import { toRecordSet } from '../src/domain/records/recordSet';
import { CATEGORIES, createSchedule, parseTimestamp } from './records';

/** Fixtures are files that a released version wrote. Add new ones; never regenerate them. */
export function readFixture(fileName: string): string {
  return readFileSync(path.join(__dirname, 'fixtures', fileName), 'utf8');
}

/** Defaults to the default categories and 40:00 a week, saved on 2027-01-13 at 18:30. */
export function createBackupText(records: Partial<RecordSet> = {}): string {
  return serializeBackup({
    createdAt: parseTimestamp('2027-01-13 18:30'),
    records: toRecordSet({ categories: CATEGORIES, workSchedules: [createSchedule()], ...records }),
  });
}

export function parseValidBackup(text: string): Backup {
  const result = parseBackup(text);
  if ('failure' in result) throw new Error(`Expected a valid backup: ${result.failure.cause}`);
  return result.backup;
}
