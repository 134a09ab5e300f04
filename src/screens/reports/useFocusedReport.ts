import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import type { DateRange } from '../../domain/calendarDate';
import { buildReport, type Report } from '../../domain/report';
import { useAppState } from '../../hooks/useAppState';
import { useNow } from '../../hooks/useClock';
import { selectReportInput } from '../../store/selectors';

/**
 * Like `useReport`, but keeps its last result while the screen is not focused, so that a report
 * over years does not slow down a change made on another tab. It is `null` before the first focus.
 */
export function useFocusedReport({ fromDate, toDate }: DateRange): Report | null {
  const isFocused = useIsFocused();
  const records = useAppState(({ entries, absences, workSchedules }) =>
    isFocused ? { entries, absences, workSchedules } : null,
  );
  const now = useNow();
  const report = useMemo(
    () => records && buildReport(selectReportInput(records, { fromDate, toDate }, now)),
    [records, fromDate, toDate, now],
  );
  const [lastReport, setLastReport] = useState(report);
  if (report && report !== lastReport) setLastReport(report);
  return report ?? lastReport;
}
