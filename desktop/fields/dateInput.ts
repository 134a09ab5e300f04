import {
  addDays,
  type CalendarDate,
  getDayDifference,
  toEpochDay,
} from '../../src/domain/time/calendarDate';

/** How a region writes a date in digits: `31.12.2026`, `31/12/2026` or `12/31/2026`. */
export type DateNotation = 'dotted' | 'dayFirst' | 'monthFirst';

const ISO_DATE = /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})$/;
const SEPARATED_DATE = /^(\d{1,2})[-/. ]+(\d{1,2})(?:[-/. ]+(\d{2}|\d{4}))?\.?$/;
const COMPACT_DATE = /^(\d{2})(\d{2})(\d{2}|\d{4})?$/;

export function getDateNotation(languageTag: string): DateNotation {
  const example = new Date(2026, 11, 31).toLocaleDateString(languageTag);
  if (example.includes('.')) return 'dotted';
  return example.startsWith('12') ? 'monthFirst' : 'dayFirst';
}

export function formatDateInput(date: CalendarDate, notation: DateNotation): string {
  const [year, month, day] = date.split('-');
  if (notation === 'monthFirst') return [month, day, year].join('/');
  return [day, month, year].join(notation === 'dotted' ? '.' : '/');
}

/** Returns `null` for a date that does not exist, such as 31 November. */
function createDate(year: number, month = '', day = ''): CalendarDate | null {
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return Number.isInteger(toEpochDay(date)) && addDays(date, 0) === date ? date : null;
}

/**
 * Parses a typed date, or returns `null`. Dots always mean day first. A two-digit year is 20xx, and
 * an omitted year is the one that puts the date nearest to `currentDate`.
 */
export function parseDateInput(
  input: string,
  notation: DateNotation,
  currentDate: CalendarDate,
): CalendarDate | null {
  const text = input.trim();
  const isoMatch = ISO_DATE.exec(text);
  if (isoMatch) return createDate(Number(isoMatch[1]), isoMatch[2], isoMatch[3]);

  const match = SEPARATED_DATE.exec(text) ?? COMPACT_DATE.exec(text);
  if (!match) return null;
  const [, first, second, year] = match;
  const isMonthFirst = notation === 'monthFirst' && !text.includes('.');
  const [month, day] = isMonthFirst ? [first, second] : [second, first];
  if (year) return createDate(Number(year.padStart(4, '20')), month, day);

  const getDistance = (date: CalendarDate) => Math.abs(getDayDifference(currentDate, date));
  const [nearestDate = null] = [0, -1, 1]
    .flatMap((offset) => createDate(Number(currentDate.slice(0, 4)) + offset, month, day) ?? [])
    .sort((a, b) => getDistance(a) - getDistance(b));
  return nearestDate;
}
