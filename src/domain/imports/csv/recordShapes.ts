import type { Columns } from './columns';
import { getCell } from './layout';
import type { CsvRecord } from './records';

/** Rejoins hours that an unquoted decimal comma split, which leaves one cell more than the header. */
export function joinSplitHours(
  record: CsvRecord,
  { hours }: Columns,
  headerLength: number,
): CsvRecord {
  const { cells } = record;
  if (hours === undefined || cells.length !== headerLength + 1) return record;
  const hoursText = `${getCell(cells, hours)},${getCell(cells, hours + 1)}`;
  if (!/^\d+,\d+$/.test(hoursText)) return record;
  return { ...record, cells: [...cells.slice(0, hours), hoursText, ...cells.slice(hours + 2)] };
}

/** Returns one record per span of a timesheet that has a morning and an afternoon in each row. */
export function splitSecondSpan(record: CsvRecord, columns: Columns): CsvRecord[] {
  if (columns.secondStart === undefined) return [record];
  const { cells } = record;
  const secondStart = getCell(cells, columns.secondStart);
  const secondEnd = getCell(cells, columns.secondEnd);
  if (!/[1-9]/.test(secondStart + secondEnd)) return [record];

  // The row's duration and break describe both spans, so they apply to neither.
  const dayColumns = [columns.hours, columns.minutes, columns.break];
  const firstCells = cells.map((cell, index) => (dayColumns.includes(index) ? '' : cell));
  const secondCells = firstCells.map((cell, index) => {
    if (index === columns.start) return secondStart;
    return index === columns.end ? secondEnd : cell;
  });
  const hasFirstSpan = getCell(cells, columns.start) + getCell(cells, columns.end) !== '';
  return (hasFirstSpan ? [firstCells, secondCells] : [secondCells]).map((spanCells) => ({
    ...record,
    cells: spanCells,
  }));
}
