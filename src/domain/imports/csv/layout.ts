import { MAX_ENTRY_MS } from '../../entries/timeEntry';
import { MS_PER_HOUR } from '../../time/calendarDate';
import {
  assignColumnRole,
  type Columns,
  type CsvFormat,
  detectColumns,
  isKnownColumnName,
  isUnitlessDurationName,
} from './columns';
import type { AmbiguousDate, DateOrder } from './dateCells';
import { containsDate, type CsvRecord, hasContent, MAX_TITLE_ROW_COUNT } from './records';
import { splitClockRange } from './timeCells';

const SAMPLE_ROW_COUNT = 3;

/** How a file is read. The screen shows it, and returns the user's corrections as options. */
export interface CsvLayout {
  format: CsvFormat;
  /** A name is empty where the header has none. */
  columnNames: string[];
  sampleRows: string[][];
  columns: Columns;
  /** `null` while it is undecided. */
  dateOrder: DateOrder | null;
  ambiguousDate: AmbiguousDate | null;
}

export function getCell(cells: readonly string[], index: number | undefined): string {
  return index === undefined ? '' : (cells[index]?.trim() ?? '');
}

/**
 * The header is the row without a date that has the most known names. With fewer than two, it is
 * the row above the first row that has a date and two further values. Returns -1 for none.
 */
function findHeaderIndex(records: readonly CsvRecord[]): number {
  const rows = records.slice(0, MAX_TITLE_ROW_COUNT).map(({ cells }) => cells);
  const nameCounts = rows.map((cells) =>
    cells.some(containsDate) ? 0 : cells.filter(isKnownColumnName).length,
  );
  const maxNameCount = Math.max(...nameCounts);
  if (maxNameCount >= 2) return nameCounts.indexOf(maxNameCount);

  const valueCounts = rows.map((cells) => cells.filter(hasContent).length);
  const minValueCount = Math.min(3, Math.max(...valueCounts));
  const dataIndex = rows.findIndex(
    (cells, index) => cells.some(containsDate) && (valueCounts[index] ?? 0) >= minValueCount,
  );
  return dataIndex < 0 ? 0 : dataIndex - 1;
}

/** Whether the values are whole numbers, most of which are too large to be one entry's hours. */
function areMinuteValues(values: readonly string[]): boolean {
  const largeValues = values.filter((value) => Number(value) > MAX_ENTRY_MS / MS_PER_HOUR);
  return largeValues.length > values.length / 2 && values.every((value) => /^\d+$/.test(value));
}

/** Returns the detected layout, and the records below the header. */
export function detectLayout(records: readonly CsvRecord[]): {
  layout: CsvLayout;
  dataRecords: CsvRecord[];
  headerLength: number;
} {
  const headerIndex = findHeaderIndex(records);
  const dataRecords = records.slice(headerIndex + 1);
  const header = records[headerIndex]?.cells ?? [];
  const firstRows = dataRecords.slice(0, MAX_TITLE_ROW_COUNT).map(({ cells }) => cells);
  const datedRows = firstRows.filter((cells) => cells.some(containsDate));
  const sampleRows = (datedRows.length > 0 ? datedRows : firstRows).slice(0, SAMPLE_ROW_COUNT);
  const columnCount = Math.max(header.length, ...sampleRows.map((cells) => cells.length));
  const columnNames = Array.from({ length: columnCount }, (_, index) => getCell(header, index));

  let { format, columns } = detectColumns(columnNames);
  const { hours } = columns;
  if (hours !== undefined && isUnitlessDurationName(getCell(columnNames, hours))) {
    const values = datedRows.map((cells) => getCell(cells, hours)).filter(Boolean);
    if (areMinuteValues(values)) columns = assignColumnRole(columns, hours, 'minutes');
  }
  return {
    layout: { format, columnNames, sampleRows, columns, dateOrder: null, ambiguousDate: null },
    dataRecords,
    headerLength: header.length,
  };
}

/** Returns what the columns lack to describe an entry, or `null` if they suffice. */
export function findMissingColumn({
  columns,
  sampleRows,
}: Pick<CsvLayout, 'columns' | 'sampleRows'>): 'date' | 'length' | null {
  const startCells = sampleRows.map((cells) => getCell(cells, columns.start));
  if (columns.date === undefined && !startCells.some(containsDate)) return 'date';
  const lengthIndex = columns.end ?? columns.endDate ?? columns.hours ?? columns.minutes;
  return lengthIndex !== undefined || startCells.some(splitClockRange) ? null : 'length';
}
