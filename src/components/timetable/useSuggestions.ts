import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { DateRange } from '../../domain/time/calendarDate';
import { formatDuration } from '../../domain/time/duration';
import { type Suggestion, sumSuggestedMinutes } from '../../domain/timetable/suggestions';
import { useNow } from '../../hooks/useClock';
import { useFocusedStoreState } from '../../hooks/useFocusedState';
import { useAppStore } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import {
  decideSuggestions,
  reopenSuggestions,
  type SuggestionDecision,
} from '../../store/actions/timetableActions';
import {
  selectSuggestedDays,
  selectSuggestionRecords,
  type SuggestedDay,
} from '../../store/suggestedDays';
import { useReport } from '../reports/useReport';
import { useIsDownloadingAccount } from '../sync/useSync';
import { useToast } from '../ui/useToast';

/** Returns the dates of `range` that have suggestions. Subscribes to the store and the clock. */
export function useSuggestedDays(range: DateRange): SuggestedDay[] {
  const { days } = useReport(range);
  const now = useNow();
  const records = useFocusedStoreState(selectSuggestionRecords);
  // Confirming a slot whose entry has not arrived yet would overwrite that entry.
  if (useIsDownloadingAccount()) return [];
  return selectSuggestedDays(records, days, now).filter((day) => day.suggestions.length > 0);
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
