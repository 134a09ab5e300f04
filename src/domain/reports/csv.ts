import { formatMinuteOfDay } from '../time/duration';
import { deviceTimeZone, type Moment, type TimeZone } from '../time/localTime';
import { findRowsNeedingOffsets } from './csvOffsets';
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
  timeZone?: TimeZone;
}

function encodeTextCell(text: string): string {
  const cell = FORMULA_START.test(text) ? `'${text}` : text;
  return SPECIAL_CHARACTER.test(cell) ? `"${cell.replaceAll('"', '""')}"` : cell;
}

/** Returns `08:00`, or `08:00+01:00` with the offset of `moment`. */
function formatTimeCell(minuteOfDay: number | null, moment: Moment | null): string {
  if (minuteOfDay === null) return '';
  const time = formatMinuteOfDay(minuteOfDay);
  if (!moment) return time;
  const { offsetMinutes } = moment;
  return `${time}${offsetMinutes < 0 ? '-' : '+'}${formatMinuteOfDay(Math.abs(offsetMinutes))}`;
}

export function buildCsv(rows: readonly EntryRow[], options: CsvOptions): string {
  const separator = options.decimalSeparator === ',' ? ';' : ',';
  const offsetRows = findRowsNeedingOffsets(rows, options.timeZone ?? deviceTimeZone);
  const records = rows.map((row) => {
    const { entry } = row;
    const hasOffsets = offsetRows.has(row);
    return [
      row.date,
      formatTimeCell(row.startMinuteOfDay, hasOffsets ? row.start : null),
      formatTimeCell(row.endMinuteOfDay, hasOffsets ? row.end : null),
      row.countedMinutes,
      encodeTextCell(options.getCategoryName(entry.categoryId)),
      entry.place,
      encodeTextCell(entry.note),
      ...(options.includesClass ? [encodeTextCell(entry.className ?? '')] : []),
    ];
  });
  const columnNames = options.includesClass ? [...COLUMN_NAMES, 'class'] : COLUMN_NAMES;
  const lines = [columnNames, ...records].map((cells) => cells.join(separator) + LINE_END);
  return BYTE_ORDER_MARK + lines.join('');
}
