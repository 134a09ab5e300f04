import type { CalendarDate } from '../time/calendarDate';
import { type Backup, serializeBackup } from './backup';

const ENTRIES_PER_PART = 250;
const EMPTY_ENTRIES_JSON = '"entries":[]';
const FILE_NAME_PATTERN = /^(\d{4}-\d{2}-\d{2})_(.+)\.json$/;

export interface AutomaticBackup {
  fileName: string;
  date: CalendarDate;
  /** Identifies the storage whose data the file holds. */
  seriesId: string;
}

export function getAutomaticBackupFileName(date: CalendarDate, seriesId: string): string {
  return `${date}_${seriesId}.json`;
}

/** Returns the automatic backups among `fileNames`, newest first. */
export function parseAutomaticBackups(fileNames: readonly string[]): AutomaticBackup[] {
  return [...fileNames]
    .sort()
    .reverse()
    .flatMap((fileName) => {
      const [, date, seriesId] = FILE_NAME_PATTERN.exec(fileName) ?? [];
      return date && seriesId ? [{ fileName, date, seriesId }] : [];
    });
}

/** Yields the text of `serializeBackup` in parts whose cost does not grow with the history. */
export function* serializeBackupInParts(backup: Backup): Generator<string> {
  const { entries } = backup.records;
  const frame = serializeBackup({ ...backup, records: { ...backup.records, entries: [] } });
  // A user's text cannot match, because JSON escapes its quotation marks.
  const splitIndex = frame.indexOf(EMPTY_ENTRIES_JSON) + EMPTY_ENTRIES_JSON.length - 1;
  yield frame.slice(0, splitIndex);
  for (let index = 0; index < entries.length; index += ENTRIES_PER_PART) {
    const items = JSON.stringify(entries.slice(index, index + ENTRIES_PER_PART)).slice(1, -1);
    yield index === 0 ? items : `,${items}`;
  }
  yield frame.slice(splitIndex);
}
