import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { Timetable, TimetableSlot } from '../../domain/records/records';
import type { CalendarDate } from '../../domain/time/calendarDate';
import { listTimetableSlots } from '../../domain/timetable/slotLookup';
import type { ChangeDates } from '../../domain/timetable/timetable';
import { useTodayDate } from '../../hooks/useClock';
import { useStoreState } from '../../hooks/useStoreState';

export interface EditedTimetable {
  laterTimetables: Timetable[];
  /** `undefined` while the current timetable is edited. */
  laterTimetable: Timetable | undefined;
  selectTimetable: (id: string | undefined) => void;
  slots: TimetableSlot[];
  dates: ChangeDates;
  /** From then on, changes apply from today. */
  finishFirstEntry: () => void;
}

/**
 * A timetable's first entry begins when it has no slots, and lasts until the user leaves the screen
 * or the day ends. During it, changes apply from the date that was chosen for the first slot.
 */
export function useEditedTimetable(): EditedTimetable {
  const navigation = useNavigation();
  const todayDate = useTodayDate();
  const laterTimetables = useStoreState((state) =>
    state.timetables.filter(({ validFromDate }) => validFromDate > todayDate),
  );
  const [selectedId, selectTimetable] = useState<string>();
  const [knownTimetables, setKnownTimetables] = useState(laterTimetables);
  if (knownTimetables !== laterTimetables) {
    const added = laterTimetables.find(
      ({ id }) => !knownTimetables.some((known) => known.id === id),
    );
    setKnownTimetables(laterTimetables);
    if (added) selectTimetable(added.id);
  }
  const laterTimetable = laterTimetables.find(({ id }) => id === selectedId);
  const shownDate = laterTimetable?.validFromDate ?? todayDate;
  const slots = useStoreState((state) => listTimetableSlots(state, shownDate));

  const [firstEntryDate, setFirstEntryDate] = useState<CalendarDate | null>(null);
  if (!laterTimetable && slots.length === 0 && firstEntryDate !== todayDate)
    setFirstEntryDate(todayDate);
  // The screen stays mounted on another tab. A sheet does not change the state of the tabs.
  useEffect(
    () => navigation.getParent()?.addListener('state', () => setFirstEntryDate(null)),
    [navigation],
  );
  const [startDate = shownDate] = slots.map(({ validFromDate }) => validFromDate).sort();
  const appliesFromStart = startDate > todayDate || firstEntryDate === todayDate;

  return {
    laterTimetables,
    laterTimetable,
    selectTimetable,
    slots,
    dates: { fromDate: appliesFromStart ? startDate : todayDate, todayDate },
    finishFirstEntry: () => setFirstEntryDate(null),
  };
}
