import { MINUTES_PER_DAY, MS_PER_DAY } from '../time/calendarDate';
import type { ImportRow } from './importRow';

/**
 * Afterbell's export has no end date, so an entry over 24 hours looks like a shorter one that
 * counted as 0. So does an entry that later-starting ones cover entirely. Returns the rows of the
 * first kind, which would add time if they were imported as written.
 */
export function findOverLimitRows(rows: readonly ImportRow[]): Set<ImportRow> {
  const overLimitRows = new Set<ImportRow>();
  if (!rows.some((row) => row.isUncounted)) return overLimitRows;

  // The order of counting: of two overlapping rows, the later one gets the shared minutes.
  const sortedRows = rows
    .filter((row) => row.startMinuteOfDay !== null && row.durationMinutes > 0)
    .sort(
      (left, right) =>
        left.start.timestampMs - right.start.timestampMs ||
        right.end.timestampMs - left.end.timestampMs ||
        Number(right.isUncounted) - Number(left.isUncounted),
    );
  sortedRows.forEach((row, rowIndex) => {
    if (!row.isUncounted) return;
    let coveredUntilMs = row.start.timestampMs;
    for (let index = rowIndex + 1; coveredUntilMs < row.end.timestampMs; index += 1) {
      const laterRow = sortedRows[index];
      if (!laterRow || laterRow.start.timestampMs > coveredUntilMs) {
        overLimitRows.add(row);
        return;
      }
      if (!laterRow.isUncounted)
        coveredUntilMs = Math.max(coveredUntilMs, laterRow.end.timestampMs);
    }
  });
  return overLimitRows;
}

/** Moves the end of such a row to the next day, so that its entry counts as 0 until it is corrected. */
export function extendPastLimit(row: ImportRow): ImportRow {
  const end = { ...row.end, timestampMs: row.end.timestampMs + MS_PER_DAY };
  const durationMinutes = row.durationMinutes + MINUTES_PER_DAY;
  return { ...row, end, clockSpan: { start: row.start, end }, durationMinutes };
}
