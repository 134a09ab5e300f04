import { useMemo } from 'react';
import { buildReport, type DayReport, type Report } from '../../domain/counting/report';
import { type CalendarDate, type DateRange, getDayRange } from '../../domain/time/calendarDate';
import { useNow } from '../../hooks/useClock';
import { useFocusedStoreState, useLastFocusedValue } from '../../hooks/useFocusedState';
import { selectReportInput } from '../../store/selectors';

/**
 * Subscribes to the store and the clock while its screen is focused. Otherwise it keeps its result, so
 * that a timer tap does not render the tabs behind Today.
 */
export function useReport({ fromDate, toDate }: DateRange): Report {
  const records = useFocusedStoreState(({ entries, absences, workSchedules }) => ({
    entries,
    absences,
    workSchedules,
  }));
  const now = useLastFocusedValue(useNow());
  return useMemo(
    () => buildReport(selectReportInput(records, { fromDate, toDate }, now)),
    [records, fromDate, toDate, now],
  );
}

/** Returns the report over one date, and its only day. */
export function useDayReport(date: CalendarDate): { report: Report; day: DayReport } {
  const report = useReport(getDayRange(date));
  const [day] = report.days;
  if (!day) throw new RangeError(`date must be YYYY-MM-DD, received ${date}`);
  return { report, day };
}
