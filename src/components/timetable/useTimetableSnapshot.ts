import { useState } from 'react';
import { type CalendarDate, getWeekRange } from '../../domain/time/calendarDate';
import { listTimetableSlots } from '../../domain/timetable/slotLookup';
import { useTodayDate } from '../../hooks/useClock';
import { useAppStore } from '../../hooks/useStoreState';

/**
 * Returns the timetable that a sheet changes from `fromDate`, as it was at mount, so that the saved
 * slots do not conflict with themselves. Only a first entry asks how far back it applies.
 */
export function useTimetableSnapshot(fromDate: CalendarDate) {
  const store = useAppStore();
  const todayDate = useTodayDate();
  const [snapshot] = useState(() => {
    const state = store.getState();
    const slots = listTimetableSlots(state, fromDate > todayDate ? fromDate : todayDate);
    const isFirstEntry = slots.length === 0 && fromDate <= todayDate;
    const hasHistory = state.timetableSlots.some(({ validFromDate }) => validFromDate < todayDate);
    const initialFromDate =
      isFirstEntry && !hasHistory ? getWeekRange(todayDate).fromDate : fromDate;
    return { slots, isFirstEntry, initialFromDate };
  });
  return snapshot;
}
