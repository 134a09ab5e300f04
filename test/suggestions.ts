import { buildReport } from '../src/domain/counting/report';
import { formatMinuteOfDay } from '../src/domain/time/duration';
import type { Suggestion } from '../src/domain/timetable/suggestions';
import type { AppStore } from '../src/store/appStore';
import { getCurrentMoment } from '../src/store/clock';
import { selectReportInput } from '../src/store/selectors';
import { selectSuggestedDays } from '../src/store/suggestedDays';

/** Returns what the store suggests for the dates at the current time. */
export function listOpenSuggestions(store: AppStore, fromDate: string, toDate = fromDate) {
  const state = store.getState();
  const now = getCurrentMoment();
  const { days } = buildReport(selectReportInput(state, { fromDate, toDate }, now));
  return selectSuggestedDays(state, days, now).flatMap((day) => day.suggestions);
}

/** Formats as `2027-01-14 08:00-08:45`. */
export function formatSuggestion({ date, slot }: Suggestion): string {
  return `${date} ${[slot.startMinuteOfDay, slot.endMinuteOfDay].map(formatMinuteOfDay).join('-')}`;
}
