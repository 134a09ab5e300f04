import Papa from 'papaparse';
import { sumBy } from '../../counting/sum';
import { isKnownColumnName } from './columns';
import { isValidDate, parseDateCell } from './dateCells';
import { EntryCsvError, MAX_CSV_BYTES, MAX_CSV_ROW_COUNT } from './EntryCsvError';
import { splitDateAndTime } from './timeCells';

/** A row that has at least one cell with content. Cells are not trimmed. */
export interface CsvRecord {
  /** The one-based line of the file on which the row starts. */
  lineNumber: number;
  cells: string[];
}

/** The header is searched among this many rows. */
export const MAX_TITLE_ROW_COUNT = 50;

const DELIMITERS = [',', ';', '\t', '|'];
const DELIMITER_SAMPLE_LENGTH = 8192;
/** A ZIP archive (xlsx, ods, numbers) or a compound file (xls) whose signature was not decodable. */
const WORKBOOK_SIGNATURE = /^(PK\u0003\u0004|[^\u0011]{1,2}\u0011[^\u001a]{1,3}\u001a)/;

/** Whether the cell starts with a date, with or without a time. */
export function containsDate(cell: string): boolean {
  return isValidDate(parseDateCell(splitDateAndTime(cell.trim())?.dateText ?? cell));
}

function assertCsvText(text: string, isStrictlyDecoded: boolean): void {
  if (text.length > MAX_CSV_BYTES) {
    throw new EntryCsvError('tooLarge', `csvText is larger than 20 MB: ${text.length} characters`);
  }
  if (WORKBOOK_SIGNATURE.test(text)) {
    throw new EntryCsvError('workbook', 'csvText is a workbook; save it as "CSV UTF-8"');
  }
  // UTF-16 has NUL bytes, and a lenient decoder substitutes U+FFFD for invalid bytes.
  if (text.includes('\u0000') || (!isStrictlyDecoded && text.includes('\uFFFD'))) {
    throw new EntryCsvError('notUtf8', 'csvText was not valid UTF-8; save it as "CSV UTF-8"');
  }
}

/**
 * Selects the delimiter that isolates the most column names and dates. Papa Parse's own guess
 * counts cells, which title rows and decimal commas mislead.
 */
function detectDelimiter(text: string, newline: '\r' | '\n'): string {
  const sample = text.slice(0, DELIMITER_SAMPLE_LENGTH);
  const scores = DELIMITERS.map((delimiter) => {
    const rows = Papa.parse<string[]>(sample, {
      delimiter,
      newline,
      preview: MAX_TITLE_ROW_COUNT,
    }).data;
    const cells = rows.filter((row) => row.length > 1).flat();
    return sumBy(cells, (cell) => (isKnownColumnName(cell) || containsDate(cell) ? 1000 : 1));
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';
}

export function hasContent(cell: string): boolean {
  return cell.trim() !== '';
}

function splitLine(line: string, delimiter: string): string[] {
  const { data, errors } = Papa.parse<string[]>(line, { delimiter, newline: '\n' });
  return errors.length > 0 ? line.split(delimiter) : (data[0] ?? []);
}

export function createTooManyRowsError(): EntryCsvError {
  return new EntryCsvError('tooManyRows', `csvText has more than ${MAX_CSV_ROW_COUNT} rows`);
}

export function readCsvRecords(csvText: string, isStrictlyDecoded: boolean): CsvRecord[] {
  assertCsvText(csvText, isStrictlyDecoded);
  const text = csvText.replace(/^\uFEFF+/, '');
  // Splitting at LF also reads CRLF and mixed line ends, since a cell's trailing CR is trimmed.
  const newline = /^[^\r\n]*\r+[^\r\n]/.test(text) ? '\r' : '\n';
  const delimiter = detectDelimiter(text, newline);
  const records: CsvRecord[] = [];
  let lineNumber = 1;
  let cursor = 0;

  function addRecord(cells: string[], lineCount: number): void {
    if (cells.some(hasContent)) records.push({ lineNumber, cells });
    lineNumber += lineCount;
    if (records.length > MAX_CSV_ROW_COUNT + MAX_TITLE_ROW_COUNT) throw createTooManyRowsError();
  }

  Papa.parse<string[]>(text, {
    delimiter,
    newline,
    step({ data, errors, meta }) {
      const startIndex = cursor;
      cursor = meta.cursor;
      const isOneLine = text.indexOf(newline, startIndex) === cursor - 1;
      if (isOneLine && errors.length === 0) return addRecord(data, 1);

      const lines = text.slice(startIndex, cursor).split(newline);
      if (lines.at(-1) === '') lines.pop();
      // An unbalanced quote makes one cell of the following lines, so each is parsed separately.
      if (errors.length > 0) lines.forEach((line) => addRecord(splitLine(line, delimiter), 1));
      else addRecord(data, lines.length);
    },
  });
  return records;
}
