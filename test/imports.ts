import { createImportEntries, planImport } from '../src/domain/imports/importPlan';
import { type EntryCsvOptions, parseEntryCsv } from '../src/domain/imports/parseEntryCsv';
import { formatDuration, formatMinuteOfDay } from '../src/domain/time/duration';
import { BERLIN, CATEGORIES } from './records';

export function parseCsv(text: string, options: EntryCsvOptions = {}) {
  return parseEntryCsv(text, { timeZone: BERLIN, ...options });
}

/** Returns each row as `2026-11-17 08:00 1:30` or `2026-11-17 no times 1:30`. */
export function summarizeRows(text: string, options: EntryCsvOptions = {}): string[] {
  return parseCsv(text, options).rows.map(({ date, startMinuteOfDay, durationMinutes }) => {
    const start = startMinuteOfDay === null ? 'no times' : formatMinuteOfDay(startMinuteOfDay);
    return `${date} ${start} ${formatDuration(durationMinutes)}`;
  });
}

/** Plans the import on a device that has the default categories. */
export function planCsv(text: string, overrides = {}, options: EntryCsvOptions = {}) {
  const { rows } = parseCsv(text, options);
  return planImport({
    rows,
    entries: [],
    categories: CATEGORIES,
    includesRecordedDates: false,
    ...overrides,
  });
}

/** Returns the entries that an import on an empty device stores. */
export function importCsv(text: string, options: EntryCsvOptions = {}) {
  const plan = planCsv(text, {}, options);
  const categoryIdsByKey = new Map(
    plan.groups.map(({ key, categoryId }) => [key, categoryId ?? key]),
  );
  return createImportEntries(plan, categoryIdsByKey, 'import-id');
}
