import { addDays, type CalendarDate, isInRange, SUPPORTED_DATES } from '../../time/calendarDate';

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];

/** The date that a cell denotes in each order, or `null` where it is invalid. */
export type DateReadings = Record<DateOrder, CalendarDate | null>;

const MONTH_PATTERNS = [
  /^j[aä]n/,
  /^feb/,
  /^m(ar|är|aer|rz)/,
  /^apr/,
  /^ma[iy]/,
  /^jun/,
  /^jul/,
  /^aug/,
  /^sep/,
  /^o[ck]t/,
  /^nov/,
  /^de[cz]/,
];
const WEEKDAY = /\(?\b(mo|tu|we|th|fr|sa|su|di|mi|do|so)[a-z]*\b\.?\)?/;
const ORDINAL_SUFFIX = /(\d)(st|nd|rd|th)\b/;
const COMPACT_DATE = /^(20\d\d)(\d\d)(\d\d)$/;
const DAY_SERIAL = /^\d{5}$/;
const DAY_SERIAL_EPOCH = '1899-12-30';
const YEAR = /^(\d\d|\d{4})$/;

function createDate(yearText: string, month: number, day: number): CalendarDate | null {
  if (!YEAR.test(yearText) || !(month >= 1 && month <= 12 && day >= 1)) return null;
  const year = Number(yearText.padStart(4, '20'));
  if (!(Date.UTC(year, month - 1, day) < Date.UTC(year, month, 1))) return null;
  const date = `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
  return isInRange(date, SUPPORTED_DATES) ? date : null;
}

function parseMonth(text: string): number {
  return Number(text) || MONTH_PATTERNS.findIndex((pattern) => pattern.test(text)) + 1;
}

function createUnambiguousReadings(date: CalendarDate | null): DateReadings {
  return { dayFirst: date, monthFirst: date };
}

/**
 * Parses `2026-09-14`, `14.09.26`, `9/14/2026`, `14 Sep 2026`, `September 14th, 2026` and a
 * spreadsheet's day serial. An English or German weekday name is ignored.
 */
export function parseDateCell(cell: string): DateReadings {
  const text = cell.toLowerCase().replace(ORDINAL_SUFFIX, '$1').replace(WEEKDAY, '').trim();
  if (DAY_SERIAL.test(text)) {
    const date = addDays(DAY_SERIAL_EPOCH, Number(text));
    return createUnambiguousReadings(isInRange(date, SUPPORTED_DATES) ? date : null);
  }

  const parts = COMPACT_DATE.exec(text)?.slice(1) ?? text.split(/[\s.,/'-]+/).filter(Boolean);
  const [first = '', second = '', third = ''] = parts;
  if (parts.length !== 3) return createUnambiguousReadings(null);
  if (/^\d{4}$/.test(first)) {
    return createUnambiguousReadings(createDate(first, parseMonth(second), Number(third)));
  }
  const dayFirst = createDate(third, parseMonth(second), Number(first));
  const monthFirst = createDate(third, parseMonth(first), Number(second));
  const hasMonthName = Number.isNaN(Number(first) + Number(second));
  return hasMonthName
    ? createUnambiguousReadings(dayFirst ?? monthFirst)
    : { dayFirst, monthFirst };
}

/** `parseDateCell`, memoized for one file. */
export type DateParser = typeof parseDateCell;

export function isValidDate({ dayFirst, monthFirst }: DateReadings): boolean {
  return dayFirst !== null || monthFirst !== null;
}

/** A cell that denotes two different dates. */
export interface AmbiguousDate extends Record<DateOrder, CalendarDate> {
  cell: string;
}

/**
 * Returns the order in which more of `cells` are valid, or `null` if both fit equally.
 * `ambiguousDate` is `null` if the order changes no date.
 */
export function detectDateOrder(
  cells: Iterable<string>,
  parseDate: DateParser,
): {
  dateOrder: DateOrder | null;
  ambiguousDate: AmbiguousDate | null;
} {
  let dayFirstLead = 0;
  let ambiguousDate: AmbiguousDate | null = null;
  for (const cell of cells) {
    const { dayFirst, monthFirst } = parseDate(cell);
    dayFirstLead += Number(dayFirst !== null) - Number(monthFirst !== null);
    if (dayFirst && monthFirst && dayFirst !== monthFirst) {
      ambiguousDate ??= { cell, dayFirst, monthFirst };
    }
  }
  if (dayFirstLead < 0) return { dateOrder: 'monthFirst', ambiguousDate };
  // No locale writes a dotted date with the month first.
  const isDayFirst = dayFirstLead > 0 || !ambiguousDate || /\d\.\s?\d/.test(ambiguousDate.cell);
  return { dateOrder: isDayFirst ? 'dayFirst' : null, ambiguousDate };
}
