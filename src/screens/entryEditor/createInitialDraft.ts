import { buildReport } from '../../domain/counting/report';
import type { EntryDraft } from '../../domain/entries/entryDraft';
import { suggestEntryTimes } from '../../domain/entries/freeTime';
import { getDayRange } from '../../domain/time/calendarDate';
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
  return {
    categoryId,
    date,
    ...suggestEntryTimes(segments, date === today.date ? today.minuteOfDay : null),
    endDayOffset: 0,
    isOvernightChosen: false,
    place: selectLastPlace(state, categoryId),
    note: '',
    ...values,
  };
}
