import type { ImportRow } from './importRow';

/**
 * Afterbell's export has no end date, so an entry over 24 hours looks like a shorter one that
 * counted as 0. So does an entry that later-starting ones cover entirely. Returns the rows of the
 * first kind, which would add time if they were imported.
 */
export function findOverLimitRows(rows: readonly ImportRow[]): Set<ImportRow> {
  const overLimitRows = new Set<ImportRow>();
  if (!rows.some((row) => row.isUncounted)) return overLimitRows;

  // The order of counting: of two overlapping rows, the later one gets the shared minutes.
  const sortedRows = rows
    .filter((row) => row.startMinuteOfDay !== null)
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
