import { useMemo, useState } from 'react';
import {
  CalendarError,
  type CalendarErrorCode,
} from '../../domain/absences/calendars/CalendarError';
import {
  type HolidayPeriod,
  MAX_CALENDAR_BYTES,
  parseHolidayCalendar,
} from '../../domain/absences/calendars/holidayCalendar';
import type { DateRange } from '../../domain/time/calendarDate';
import { useServices } from '../../hooks/useServices';

type FileErrorCode = CalendarErrorCode | 'unreadable';
type PickedFile = { fileName: string; text: string } | { errorCode: FileErrorCode };

interface CalendarContent {
  fileName?: string;
  periods: readonly HolidayPeriod[];
  errorCode?: FileErrorCode;
}

function readContent(file: PickedFile | null, range: DateRange): CalendarContent {
  if (!file || 'errorCode' in file) return { periods: [], errorCode: file?.errorCode };
  try {
    return { fileName: file.fileName, periods: parseHolidayCalendar(file.text, range) };
  } catch (error) {
    if (!(error instanceof CalendarError)) throw error;
    return { fileName: file.fileName, periods: [], errorCode: error.code };
  }
}

/** Keeps the picked file's text, so that another school year needs no second pick. */
export function useCalendarFile(range: DateRange) {
  const { files, logger } = useServices();
  const [file, setFile] = useState<PickedFile | null>(null);
  const [isPicking, setIsPicking] = useState(false);
  const content = useMemo(() => readContent(file, range), [file, range]);

  async function pickFile(): Promise<void> {
    if (isPicking) return;
    setIsPicking(true);
    try {
      const result = await files.pickTextFile({ maxBytes: MAX_CALENDAR_BYTES });
      if (result.status === 'picked') setFile(result);
      if (result.status === 'tooLarge') setFile({ errorCode: 'tooLarge' });
    } catch (error) {
      logger.logError('Reading the calendar file failed', error);
      setFile({ errorCode: 'unreadable' });
    }
    setIsPicking(false);
  }

  return { ...content, isPicking, pickFile };
}
