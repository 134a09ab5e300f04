import { countClassNames } from '../domain/classes/classNames';
import { addDays, type CalendarDate } from '../domain/time/calendarDate';
import { listTimetableSlots } from '../domain/timetable/slotLookup';
import { listEntriesNear } from './entryIndex';
import type { StoreState } from './storeState';

/** Longer than the summer holidays. */
const RECENT_DAY_COUNT = 56;

/** Returns the part of the state that class names come from, for a subscription. */
export function selectClassRecords({ entries, timetables, timetableSlots }: StoreState) {
  return { entries, timetables, timetableSlots };
}

type ClassRecords = ReturnType<typeof selectClassRecords>;

/** Returns the slots of the current timetable and of the later ones. */
export function selectCurrentSlots(state: ClassRecords, todayDate: CalendarDate) {
  const laterDates = state.timetables
    .map(({ validFromDate }) => validFromDate)
    .filter((date) => date > todayDate);
  return [todayDate, ...laterDates].flatMap((date) => listTimetableSlots(state, date));
}

/** Returns the classes of the current and later timetables and of recent entries, latest first. */
export function selectRecentClassNames(state: ClassRecords, todayDate: CalendarDate): string[] {
  const range = { fromDate: addDays(todayDate, -RECENT_DAY_COUNT), toDate: todayDate };
  const entries = listEntriesNear(state.entries, range).filter(({ className }) => className);
  const records = [...entries, ...selectCurrentSlots(state, todayDate)];
  records.sort((left, right) => right.updatedAt - left.updatedAt);
  return [...countClassNames(records).keys()];
}
