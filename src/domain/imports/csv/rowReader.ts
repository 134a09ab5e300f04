import { normalizeCategoryName } from '../../categories/categoryName';
import { memoize } from '../../counting/memoize';
import { fromEpochDay, MINUTES_PER_DAY, MS_PER_SECOND } from '../../time/calendarDate';
import { type TimeZone, toLocalMinute } from '../../time/localTime';
import type { ImportRow } from '../importRow';
import type { Columns, CsvFormat } from './columns';
import type { DateOrder, DateParser } from './dateCells';
import { getCell } from './layout';
import type { CsvRecord } from './records';
import {
  createTimeResolver,
  getElapsedMinutes,
  type RowTimes,
  type SkipReason,
  type TimeValues,
} from './rowTimes';
import { isDecorationRow, isTotalLabel, parsePlaceCell, parseTextCell } from './textCells';
import { parseBreakCell, parseClockTime } from './timeCells';
import { createTimeValueReader, type TimeTexts } from './timeValues';

interface RowReaderOptions {
  format: CsvFormat;
  columns: Columns;
  dateOrder: DateOrder;
  parseDate: DateParser;
  deductsBreaks: boolean;
  timeZone: TimeZone;
}

/** Toggl Track writes this for an empty project, tag or description. */
const TOGGL_EMPTY_CELL = '-';

/** Returns a function that reads one record. That returns `null` for a title or a total. */
export function createRowReader(
  options: RowReaderOptions,
): (record: CsvRecord, timeTexts: TimeTexts) => ImportRow | SkipReason | null {
  const { format, columns } = options;
  const isOwnExport = format === 'afterbell';
  const readTimeValues = createTimeValueReader(columns, options.dateOrder, options.parseDate);
  const resolveTimes = createTimeResolver(options.timeZone, isOwnExport);
  const getDate = memoize(fromEpochDay);
  const parsePlace = memoize(parsePlaceCell);
  const parseBreak = memoize(parseBreakCell);
  const parseText = (cell: string) =>
    format === 'toggl' && cell === TOGGL_EMPTY_CELL ? '' : parseTextCell(cell);
  const parseName = memoize((cell: string) => normalizeCategoryName(parseText(cell)));

  /** Resolves a row of Afterbell's export whose times alone give it no length. */
  function resolveOwnEmptySpan(values: TimeValues, note: string): RowTimes | SkipReason {
    // The minutes exclude overlaps, so a 24-hour entry can state any number above 0.
    if (values.durationMinutes)
      return resolveTimes({ ...values, durationMinutes: MINUTES_PER_DAY });
    if (note === '' || !values.startTime) return 'noLength';
    // An entry under a minute counts as 0 again, and keeps its note.
    const times = resolveTimes({ ...values, endTime: null, durationMinutes: 1 });
    if (typeof times === 'string') return times;
    return {
      ...times,
      end: { ...times.start, timestampMs: times.start.timestampMs + MS_PER_SECOND },
    };
  }

  return ({ lineNumber, cells }, timeTexts) => {
    const values = readTimeValues(timeTexts, cells);
    if (values === 'noDate' || values === 'invalidDate') {
      const hasStartTime = parseClockTime(timeTexts.start) !== null;
      return isDecorationRow(cells, values === 'invalidDate', hasStartTime) ? null : values;
    }
    if (typeof values === 'string') return values;
    const categoryName = parseName(getCell(cells, columns.category));
    const note = parseText(getCell(cells, columns.note));
    if (!values.startTime && !isOwnExport && isTotalLabel(categoryName || note)) return null;

    let times = resolveTimes(values);
    if (times === 'noLength' && isOwnExport) times = resolveOwnEmptySpan(values, note);
    if (typeof times === 'string') return times;
    const clockSpan = times.hasNoClockTimes ? null : { start: times.start, end: times.end };
    const hasSpan = values.startTime !== null && values.endTime !== null;
    const breakMinutes =
      hasSpan && columns.break !== undefined ? (parseBreak(getCell(cells, columns.break)) ?? 0) : 0;
    if (options.deductsBreaks && breakMinutes > 0) {
      const durationMinutes = getElapsedMinutes(times.start, times.end) - breakMinutes;
      times = resolveTimes({ ...values, startTime: null, endTime: null, durationMinutes });
      if (typeof times === 'string') return times;
    }

    const { start, end } = times;
    const localMinute = toLocalMinute(start);
    return {
      lineNumber,
      date: getDate(Math.floor(localMinute / MINUTES_PER_DAY)),
      startMinuteOfDay: times.hasNoClockTimes ? null : localMinute % MINUTES_PER_DAY,
      durationMinutes: getElapsedMinutes(start, end),
      start,
      end,
      clockSpan,
      categoryName,
      note,
      className: parseName(getCell(cells, columns.className)),
      place: parsePlace(getCell(cells, columns.place)),
      breakMinutes,
      isUncounted: isOwnExport && values.durationMinutes === 0,
    };
  };
}
