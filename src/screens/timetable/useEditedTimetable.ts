import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { Timetable, TimetableSlot } from '../../domain/records/records';
import type { CalendarDate } from '../../domain/time/calendarDate';
import { listTimetableSlots } from '../../domain/timetable/slotLookup';
import type { ChangeDates } from '../../domain/timetable/timetable';
import { useTodayDate } from '../../hooks/useClock';
import { useAppStore, useStoreState } from '../../hooks/useStoreState';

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

interface FirstEntry {
  /** The date on which the user began it. */
  beginDate: CalendarDate;
  /** The date from which it applies while it has no slots. */
  fromDate: CalendarDate;
}

/**
 * A timetable's first entry begins when it is new or has no slots, and lasts until the user leaves
 * the screen or the day ends. During it, changes apply from the date that was chosen for its start.
 */
export function useEditedTimetable(): EditedTimetable {
  const navigation = useNavigation();
  const store = useAppStore();
  const todayDate = useTodayDate();
  const timetables = useStoreState((state) => state.timetables);
  const [selectedId, selectTimetable] = useState<string>();
  const [firstEntry, setFirstEntry] = useState<FirstEntry | null>(null);
  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        const added = state.timetables.find(
          ({ id }) => !previousState.timetables.some((previous) => previous.id === id),
        );
        if (!added) return;
        selectTimetable(added.id);
        // The user adds a timetable in a sheet. With the screen focused, it came from another device.
        if (added.validFromDate <= todayDate && !navigation.isFocused())
          setFirstEntry({ beginDate: todayDate, fromDate: added.validFromDate });
      }),
    [navigation, store, todayDate],
  );
  const laterTimetables = timetables.filter(({ validFromDate }) => validFromDate > todayDate);
  const laterTimetable = laterTimetables.find(({ id }) => id === selectedId);
  const shownDate = laterTimetable?.validFromDate ?? todayDate;
  const slots = useStoreState((state) => listTimetableSlots(state, shownDate));

  const isFirstEntry = !laterTimetable && firstEntry?.beginDate === todayDate;
  if (!laterTimetable && slots.length === 0 && !isFirstEntry)
    setFirstEntry({ beginDate: todayDate, fromDate: todayDate });
  // The screen stays mounted on another tab. A sheet or a preloaded tab does not change the index.
  useEffect(() => {
    const tabs = navigation.getParent();
    const tabIndex = tabs?.getState().index;
    return tabs?.addListener('state', () => {
      if (tabs.getState().index !== tabIndex) setFirstEntry(null);
    });
  }, [navigation]);
  const [firstSlotDate] = slots.map(({ validFromDate }) => validFromDate).sort();
  const startDate = firstSlotDate ?? (isFirstEntry ? firstEntry.fromDate : shownDate);
  const appliesFromStart = startDate > todayDate || isFirstEntry;

  return {
    laterTimetables,
    laterTimetable,
    selectTimetable,
    slots,
    dates: { fromDate: appliesFromStart ? startDate : todayDate, todayDate },
    finishFirstEntry: () => setFirstEntry(null),
  };
}
