import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { type CalendarDate, type DateRange, listDates } from '../../domain/time/calendarDate';
import { formatDuration } from '../../domain/time/duration';
import { deviceTimeZone } from '../../domain/time/localTime';
import {
  getSuggestionId,
  listSuggestions,
  type Suggestion,
  sumSuggestedMinutes,
} from '../../domain/timetable/suggestions';
import { isSlotOnDate } from '../../domain/timetable/timetable';
import { useNow } from '../../hooks/useClock';
import { useStoreState, useAppStore } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import {
  decideSuggestions,
  isSuggestionDecided,
  reopenSuggestions,
  selectSlots,
  type SuggestionDecision,
} from '../../store/actions/timetableActions';
import { selectSettings } from '../../store/selectors';
import { useReport } from '../reports/useReport';
import { useToast } from '../ui/useToast';

export interface SuggestedDay {
  date: CalendarDate;
  /** The timetable does not determine which slots such an absence cancelled. */
  hasHalfDayAbsence: boolean;
  suggestions: Suggestion[];
}

/** Returns the dates of `range` that have suggestions. Subscribes to the store and the clock. */
export function useSuggestedDays(range: DateRange): SuggestedDay[] {
  const { days } = useReport(range);
  const now = useNow();
  const slots = useStoreState(selectSlots);
  const weekAStartDate = useStoreState((state) => selectSettings(state).weekAStartDate);
  // Found by id, because an adjusted entry can lie on a date outside `range`.
  const decidedIds = useStoreState((state) =>
    listDates(range).flatMap((date) =>
      slots
        .filter(
          (slot) =>
            isSlotOnDate(slot, date, weekAStartDate) && isSuggestionDecided(state, slot, date),
        )
        .map((slot) => getSuggestionId(slot, date)),
    ),
  );
  const context = { slots, weekAStartDate, decidedIds, now, timeZone: deviceTimeZone };
  return days
    .map((day) => ({
      date: day.date,
      hasHalfDayAbsence: day.plan.absenceHalves.length === 1,
      suggestions: listSuggestions(day, context),
    }))
    .filter((day) => day.suggestions.length > 0);
}

type DecideSuggestions = (suggestions: readonly Suggestion[], decision: SuggestionDecision) => void;

/** Returns the function that confirms or dismisses suggestions and offers Undo. */
export function useSuggestionDecision(): DecideSuggestions {
  const store = useAppStore();
  const showToast = useToast();
  const { t } = useLocale();
  return (suggestions, decision) => {
    const entries = decideSuggestions(store, suggestions, decision);
    if (entries.length === 0) return;
    void impactAsync(ImpactFeedbackStyle.Light);
    showToast({
      message: t(`timetable.suggestions.${decision}`, {
        count: suggestions.length,
        duration: formatDuration(sumSuggestedMinutes(suggestions)),
      }),
      action: { label: t('common.undo'), onPress: () => reopenSuggestions(store, entries) },
    });
  };
}
