import { formatMinuteOfDay } from '../time/duration';
import type { EntryRow } from './entryRows';

const COLUMN_NAMES = ['date', 'start', 'end', 'minutes', 'category', 'place', 'note'];
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';

const FORMULA_START = /^[=+\-@\t\r]/;
// Includes every common separator, so that a cell is not split if a spreadsheet splits on another.
const SPECIAL_CHARACTER = /[",;\t\r\n]/;

interface CsvOptions {
  getCategoryName: (categoryId: string) => string;
  /** The device's decimal separator. A spreadsheet expects semicolons where it is a comma. */
  decimalSeparator: string;
}

function encodeTextCell(text: string): string {
  const cell = FORMULA_START.test(text) ? `'${text}` : text;
  return SPECIAL_CHARACTER.test(cell) ? `"${cell.replaceAll('"', '""')}"` : cell;
}

export function buildCsv(rows: readonly EntryRow[], options: CsvOptions): string {
  const separator = options.decimalSeparator === ',' ? ';' : ',';
  const records = rows.map(({ entry, date, startMinuteOfDay, endMinuteOfDay, countedMinutes }) => [
    date,
    formatMinuteOfDay(startMinuteOfDay),
    endMinuteOfDay === null ? '' : formatMinuteOfDay(endMinuteOfDay),
    countedMinutes,
    encodeTextCell(options.getCategoryName(entry.categoryId)),
    entry.place,
    encodeTextCell(entry.note),
  ]);
  const lines = [COLUMN_NAMES, ...records].map((cells) => cells.join(separator) + LINE_END);
  return BYTE_ORDER_MARK + lines.join('');
}
