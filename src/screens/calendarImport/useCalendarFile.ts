import { useEffect, useState } from 'react';
import {
  CalendarError,
  type CalendarErrorCode,
  MAX_CALENDAR_BYTES,
  type SkippedEvent,
} from '../../domain/absences/calendars/CalendarError';
import type { Calendar } from '../../domain/absences/calendars/calendarEvents';
import { suggestCalendarHolidays } from '../../domain/absences/calendars/calendarSuggestions';
import type { HolidaySuggestion } from '../../domain/absences/holidayCandidates';
import type { Task } from '../../domain/tasks/task';
import type { CalendarDate, DateRange } from '../../domain/time/calendarDate';
import { deviceTimeZone } from '../../domain/time/localTime';
import { useServices } from '../../hooks/useServices';
import { runTaskInSlices } from '../../services/timeSlices';

/** The share of the progress bar for parsing. The rest is for listing the year's periods. */
const PARSING_PROGRESS_SHARE = 0.9;

type FileErrorCode = CalendarErrorCode | 'unreadable' | 'notUtf8';

interface CalendarYear {
  suggestions: readonly HolidaySuggestion[];
  skippedEvents: readonly SkippedEvent[];
  errorCode?: FileErrorCode;
}

interface CalendarFile {
  fileName: string;
  /** The file's text until it is parsed. */
  content: string | Calendar;
  /** By the first date of the school year. */
  years: Readonly<Record<CalendarDate, CalendarYear>>;
}

function importParser() {
  return import('../../domain/absences/calendars/holidayCalendar');
}

function createFailedYear(errorCode: FileErrorCode): CalendarYear {
  return { suggestions: [], skippedEvents: [], errorCode };
}

/** Returns `file` one stage further: parsed, or with the year of `range`. */
async function advanceFile(
  file: CalendarFile,
  range: DateRange,
  signal: AbortSignal,
  onProgress: (progress: number) => void,
): Promise<CalendarFile | null> {
  const { readCalendar, listCalendarPeriods } = await importParser();
  const runStage = <Result>(task: Task<Result>, start: number, end: number) =>
    runTaskInSlices(task, signal, (progress) => onProgress(start + progress * (end - start)));
  const { content } = file;
  if (typeof content === 'string') {
    const task = readCalendar(content, deviceTimeZone);
    const calendar = await runStage(task, 0, PARSING_PROGRESS_SHARE);
    return calendar && { ...file, content: calendar };
  }
  const result = await runStage(listCalendarPeriods(content, range), PARSING_PROGRESS_SHARE, 1);
  if (!result) return null;
  const suggestions = suggestCalendarHolidays(result.periods, content.name);
  return addYear(file, range, { suggestions, skippedEvents: result.skippedEvents });
}

function addYear(file: CalendarFile, range: DateRange, year: CalendarYear): CalendarFile {
  return { ...file, years: { ...file.years, [range.fromDate]: year } };
}

/** Parses the picked file once and lists each school year once, both outside render. */
export function useCalendarFile(range: DateRange) {
  const { files, logger } = useServices();
  const [file, setFile] = useState<CalendarFile | null>(null);
  const [pickError, setPickError] = useState<{ code: FileErrorCode; fileName: string }>();
  const [isPicking, setIsPicking] = useState(false);
  const [progress, setProgress] = useState(0);
  const year = file?.years[range.fromDate];

  useEffect(() => {
    if (!file || year) return;
    const controller = new AbortController();
    void advanceFile(file, range, controller.signal, setProgress)
      .catch((error: unknown) => {
        if (error instanceof CalendarError)
          return addYear(file, range, createFailedYear(error.code));
        logger.logError('Parsing the calendar failed', error);
        return addYear(file, range, createFailedYear('unreadable'));
      })
      .then((nextFile) => {
        if (!controller.signal.aborted) setFile(nextFile);
      });
    return () => controller.abort();
  }, [file, year, range, logger]);

  /** Resolves to `true` if the file was replaced. A rejected file leaves the previous one. */
  async function pickFile(): Promise<boolean> {
    if (isPicking) return false;
    setIsPicking(true);
    const result = await files.pickTextFile({ maxBytes: MAX_CALENDAR_BYTES }).catch((error) => {
      logger.logError('Reading the calendar file failed', error);
      return { status: 'unreadable', fileName: '' } as const;
    });
    setIsPicking(false);
    if (result.status === 'cancelled') return false;
    if (result.status !== 'picked') {
      setPickError({ code: result.status, fileName: result.fileName });
      return false;
    }
    setPickError(undefined);
    setProgress(0);
    setFile({ fileName: result.fileName, content: result.text, years: {} });
    return true;
  }

  return {
    fileName: file?.fileName,
    years: file?.years,
    year,
    pickError,
    /** From 0 to 1 while the file or the year is being read, else `null`. */
    progress: file && !year ? progress : null,
    isPicking,
    pickFile,
  };
}
