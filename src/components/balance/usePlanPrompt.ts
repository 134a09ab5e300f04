import { useMemo } from 'react';
import { findPlanPrompt, type PlanPrompt } from '../../domain/schedules/schoolYearPlan';
import { type CalendarDate, getSchoolYearRange } from '../../domain/time/calendarDate';
import { useTodayDate } from '../../hooks/useClock';
import { useStoreState } from '../../hooks/useStoreState';
import { selectSettings } from '../../store/selectors';
import { useSchedules } from '../schedules/useSchedules';

/** Returns the open decision for the school year of `date`. It reads no entries. */
export function usePlanPrompt(date: CalendarDate): PlanPrompt | null {
  const schedules = useSchedules();
  const absences = useStoreState((state) => state.absences);
  const settings = useStoreState(selectSettings);
  const todayDate = useTodayDate();
  return useMemo(() => {
    const year = getSchoolYearRange(date, settings.schoolYearStart);
    return findPlanPrompt({ schedules, absences, settings, year, todayDate });
  }, [schedules, absences, settings, date, todayDate]);
}
