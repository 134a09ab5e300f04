import { buildReport } from '../../domain/counting/report';
import type { EntryDraft } from '../../domain/entries/entryDraft';
import { suggestEntryTimes } from '../../domain/entries/freeTime';
import { addDays, getDayRange, MINUTES_PER_DAY } from '../../domain/time/calendarDate';
import { type Moment, toLocalTime } from '../../domain/time/localTime';
import {
  selectActiveCategories,
  selectCategories,
  selectLastPlace,
  selectReportInput,
} from '../../store/selectors';
import type { StoreState } from '../../store/storeState';

/** Completes `values` to the draft of a new entry. Returns `null` when there is no category. */
export function createInitialDraft(
  state: StoreState,
  values: Partial<EntryDraft>,
  now: Moment,
): EntryDraft | null {
  const firstCategory = selectActiveCategories(state)[0] ?? selectCategories(state)[0];
  const categoryId = values.categoryId ?? firstCategory?.id;
  if (!categoryId) return null;
  const today = toLocalTime(now);
  const date = values.date ?? today.date;
  const { segments } = buildReport(selectReportInput(state, getDayRange(date), now));
  const isToday = date === today.date;
  const times = suggestEntryTimes(segments, isToday ? today.minuteOfDay : null);
  const hasGivenTimes = values.startMinuteOfDay !== undefined;
  const endDayOffset = times.startMinuteOfDay < 0 && !hasGivenTimes ? 1 : 0;
  return {
    categoryId,
    startMinuteOfDay: times.startMinuteOfDay + endDayOffset * MINUTES_PER_DAY,
    endMinuteOfDay: times.endMinuteOfDay,
    endDayOffset,
    isOvernightChosen: false,
    isDateImplied: values.date === undefined,
    isEndFixed: isToday && !hasGivenTimes,
    place: selectLastPlace(state, categoryId),
    note: '',
    ...values,
    date: addDays(date, -endDayOffset),
  };
}
