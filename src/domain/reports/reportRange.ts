import {
  type CalendarDate,
  type DateRange,
  getMonthRange,
  getSchoolYearRange,
  getWeekRange,
  isInRange,
  SUPPORTED_DATES,
} from '../time/calendarDate';

export const RANGE_PRESETS = ['week', 'month', 'schoolYear'] as const;
export const MAX_RANGE_YEARS = 10;

export type RangePreset = (typeof RANGE_PRESETS)[number];
export type DateRangeError = 'unsupportedDate' | 'endBeforeStart' | 'tooLong';

/** A report's range as it was chosen. Without a `date`, a preset follows the clock. */
export type ReportPeriod =
  { mode: RangePreset; date?: CalendarDate } | { mode: 'custom'; range: DateRange };

export function getPresetRange(
  preset: RangePreset,
  date: CalendarDate,
  schoolYearStart: string,
): DateRange {
  if (preset === 'week') return getWeekRange(date);
  return preset === 'month' ? getMonthRange(date) : getSchoolYearRange(date, schoolYearStart);
}

/** Returns the preset whose range equals `range`, if there is one. */
export function findRangePreset(
  range: DateRange,
  schoolYearStart: string,
): RangePreset | undefined {
  return RANGE_PRESETS.find((preset) => {
    const { fromDate, toDate } = getPresetRange(preset, range.fromDate, schoolYearStart);
    return fromDate === range.fromDate && toDate === range.toDate;
  });
}

export function findRangeError({ fromDate, toDate }: DateRange): DateRangeError | null {
  if (!isInRange(fromDate, SUPPORTED_DATES) || !isInRange(toDate, SUPPORTED_DATES)) {
    return 'unsupportedDate';
  }
  if (toDate < fromDate) return 'endBeforeStart';
  const limitDate = `${Number(fromDate.slice(0, 4)) + MAX_RANGE_YEARS}${fromDate.slice(4)}`;
  return toDate >= limitDate ? 'tooLong' : null;
}
