import { memoize } from '../counting/memoize';
import { deviceTimeZone, type TimeZone } from '../time/localTime';
import type { Columns } from './csv/columns';
import { type DateOrder, detectDateOrder, parseDateCell } from './csv/dateCells';
import { EntryCsvError, MAX_CSV_ROW_COUNT } from './csv/EntryCsvError';
import { type CsvLayout, detectLayout, findMissingColumn } from './csv/layout';
import { createTooManyRowsError, readCsvRecords } from './csv/records';
import { joinSplitHours, splitSecondSpan } from './csv/recordShapes';
import { createRowReader } from './csv/rowReader';
import { createTimeTextReader } from './csv/timeValues';
import type { ImportRow, SkippedRow } from './importRow';
import { extendPastLimit, findOverLimitRows } from './overLimitRows';

export interface EntryCsvOptions {
  /** Replaces the detected columns. */
  columns?: Columns;
  dateOrder?: DateOrder;
  /** Subtracts the break column. The file does not date a break, so its row becomes a duration. */
  deductsBreaks?: boolean;
  /** Whether invalid UTF-8 was rejected earlier, so that a U+FFFD is part of the user's text. */
  isStrictlyDecoded?: boolean;
  timeZone?: TimeZone;
}

export interface EntryCsv {
  rows: ImportRow[];
  skippedRows: SkippedRow[];
  layout: CsvLayout;
}

/** Reads a tracker's export or a spreadsheet. Throws an `EntryCsvError` for a fault of the whole file. */
export function parseEntryCsv(csvText: string, options: EntryCsvOptions = {}): EntryCsv {
  const {
    layout: detectedLayout,
    dataRecords,
    headerLength,
  } = detectLayout(readCsvRecords(csvText, options.isStrictlyDecoded ?? false));
  if (dataRecords.length > MAX_CSV_ROW_COUNT) throw createTooManyRowsError();
  const columns = options.columns ?? detectedLayout.columns;
  const columnLayout = { ...detectedLayout, columns };
  const missingColumn = findMissingColumn(columnLayout);
  if (missingColumn && dataRecords.length === 0) {
    throw new EntryCsvError('empty', 'csvText has no rows');
  }
  if (missingColumn) {
    const names = columnLayout.columnNames.join(', ');
    const message = `no column gives the ${missingColumn} among "${names}"; set options.columns`;
    throw new EntryCsvError('unknownColumns', message, columnLayout);
  }

  const parseDate = memoize(parseDateCell);
  const readTimeTexts = createTimeTextReader(columns, parseDate);
  const dateTexts = new Set<string>();
  const records = dataRecords
    .flatMap((record) => splitSecondSpan(joinSplitHours(record, columns, headerLength), columns))
    .map((record) => {
      const timeTexts = readTimeTexts(record.cells);
      dateTexts.add(timeTexts.date).add(timeTexts.endDate);
      return { record, timeTexts };
    });
  const { dateOrder: detectedOrder, ambiguousDate } = detectDateOrder(dateTexts, parseDate);
  const dateOrder = options.dateOrder ?? detectedOrder;
  const layout = { ...columnLayout, dateOrder, ambiguousDate };
  if (!dateOrder) {
    const message = `the day and month order of the date "${ambiguousDate?.cell}" is ambiguous; set options.dateOrder`;
    throw new EntryCsvError('ambiguousDateOrder', message, layout);
  }

  const readRow = createRowReader({
    format: layout.format,
    columns,
    dateOrder,
    parseDate,
    deductsBreaks: options.deductsBreaks ?? false,
    timeZone: options.timeZone ?? deviceTimeZone,
  });
  const rows: ImportRow[] = [];
  const skippedRows: SkippedRow[] = [];
  for (const { record, timeTexts } of records) {
    const result = readRow(record, timeTexts);
    if (typeof result === 'string')
      skippedRows.push({ lineNumber: record.lineNumber, reason: result });
    else if (result) rows.push(result);
  }

  const overLimitRows = findOverLimitRows(rows);
  const importableRows: ImportRow[] = [];
  for (const row of rows) {
    if (!overLimitRows.has(row)) importableRows.push(row);
    else if (row.note !== '') importableRows.push(extendPastLimit(row));
    else skippedRows.push({ lineNumber: row.lineNumber, reason: 'tooLong' });
  }
  return {
    rows: importableRows,
    skippedRows: skippedRows.sort((left, right) => left.lineNumber - right.lineNumber),
    layout,
  };
}
