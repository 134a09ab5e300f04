import { useMemo } from 'react';
import { addDays, type CalendarDate, getSchoolYearRange } from '../../domain/time/calendarDate';
import { useTodayDate } from '../../hooks/useClock';
import { useStoreState } from '../../hooks/useStoreState';
import { selectSettings } from '../../store/selectors';

/** Returns the school year that contains `selectedDate`, or today without one. */
export function useSchoolYear(
  selectedDate: CalendarDate | undefined,
  setDate: (date: CalendarDate) => void,
) {
  const todayDate = useTodayDate();
  const schoolYearStart = useStoreState((state) => selectSettings(state).schoolYearStart);
  const date = selectedDate ?? todayDate;
  const range = useMemo(() => getSchoolYearRange(date, schoolYearStart), [date, schoolYearStart]);

  /** Moves to today in the current school year, and to the first day in any other. */
  function moveYear(direction: -1 | 1): void {
    const adjacentDate = addDays(direction === 1 ? range.toDate : range.fromDate, direction);
    const { fromDate } = getSchoolYearRange(adjacentDate, schoolYearStart);
    const isCurrentYear = fromDate === getSchoolYearRange(todayDate, schoolYearStart).fromDate;
    setDate(isCurrentYear ? todayDate : fromDate);
  }

  return { date, range, moveYear };
}
