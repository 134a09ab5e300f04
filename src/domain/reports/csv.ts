import { formatMinuteOfDay } from '../time/duration';
import type { EntryRow } from './entryRows';

const COLUMN_NAMES = ['date', 'start', 'end', 'minutes', 'category', 'place', 'note'];
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';

// A text that already looks guarded is guarded again, so that an import can remove one apostrophe.
const FORMULA_START = /^'*[=+\-@\t\r]/;
// Includes every common separator, so that a cell is not split if a spreadsheet splits on another.
const SPECIAL_CHARACTER = /[",;\t\r\n]/;

interface CsvOptions {
  getCategoryName: (categoryId: string) => string;
  /** The device's decimal separator. A spreadsheet expects semicolons where it is a comma. */
  decimalSeparator: string;
  /** Appends the class as an eighth column. */
  includesClass?: boolean;
}

function encodeTextCell(text: string): string {
  const cell = FORMULA_START.test(text) ? `'${text}` : text;
  return SPECIAL_CHARACTER.test(cell) ? `"${cell.replaceAll('"', '""')}"` : cell;
}

export function buildCsv(rows: readonly EntryRow[], options: CsvOptions): string {
  const separator = options.decimalSeparator === ',' ? ';' : ',';
  const records = rows.map(({ entry, date, startMinuteOfDay, endMinuteOfDay, countedMinutes }) => [
    date,
    startMinuteOfDay === null ? '' : formatMinuteOfDay(startMinuteOfDay),
    endMinuteOfDay === null ? '' : formatMinuteOfDay(endMinuteOfDay),
    countedMinutes,
    encodeTextCell(options.getCategoryName(entry.categoryId)),
    entry.place,
    encodeTextCell(entry.note),
    ...(options.includesClass ? [encodeTextCell(entry.className ?? '')] : []),
  ]);
  const columnNames = options.includesClass ? [...COLUMN_NAMES, 'class'] : COLUMN_NAMES;
  const lines = [columnNames, ...records].map((cells) => cells.join(separator) + LINE_END);
  return BYTE_ORDER_MARK + lines.join('');
}
