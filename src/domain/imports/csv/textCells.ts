import type { Place } from '../../records/records';
import { foldText } from '../../search/foldText';
import { isKnownColumnName } from './columns';

/** The apostrophe with which an export stops a spreadsheet from running a cell as a formula. */
const FORMULA_GUARD = /^'(?='*[=+\-@\t\r])/;
const TOTAL_LABEL =
  /^((grand|sub|week(ly)?|month(ly)?|day|daily)[\s-]?)?(totals?|sum)\b|^[a-z]*summe\b|^(ins)?gesamt|^(saldo|balance|ubertrag)\b/;
const EXACT_TOTAL_LABEL = /^((grand |sub)?total|sum|[a-z]*summe|gesamt):?$/i;
const HOME_NAMES = /^(at )?home|^(zu ?hause|daheim|remote)/;
const SCHOOL_NAMES = /school|schule/;

export function parseTextCell(cell: string): string {
  return cell.replace(FORMULA_GUARD, '');
}

/** Returns `null` for an empty cell. */
export function parsePlaceCell(cell: string): Place | null {
  const name = foldText(cell);
  if (name === '') return null;
  if (HOME_NAMES.test(name)) return 'home';
  return SCHOOL_NAMES.test(name) ? 'school' : 'other';
}

/** Whether a dated row without clock times is a total, judged by its category or note. */
export function isTotalLabel(cell: string): boolean {
  return EXACT_TOTAL_LABEL.test(cell);
}

/** Whether a row without a valid date is a title, a repeated header or a total. */
export function isDecorationRow(
  cells: readonly string[],
  hasDateText: boolean,
  hasStartTime: boolean,
): boolean {
  if (hasStartTime) return false;
  const values = cells.map((cell) => foldText(cell.trim())).filter(Boolean);
  const labels = values.filter((value) => /[a-z]{2}/.test(value));
  const isTitle = labels.length === 1 && values.length === 1;
  const isHeader = values.filter(isKnownColumnName).length > values.length / 2;
  const isUnlabelledTotal = !hasDateText && labels.length === 0;
  return (
    isTitle || isHeader || isUnlabelledTotal || labels.some((label) => TOTAL_LABEL.test(label))
  );
}
