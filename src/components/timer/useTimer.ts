import { useNavigation } from '@react-navigation/native';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { createContext, use } from 'react';
import { isForgottenTimer, isInFuture } from '../../domain/entries/entryChecks';
import type { TimeEntry } from '../../domain/records/records';
import type { Moment } from '../../domain/time/localTime';
import { useAppStore } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import {
  startTimer,
  stopTimer,
  type TimerChange,
  toggleTimer,
  undoTimerChange,
} from '../../store/actions/timerActions';
import { getCurrentMoment } from '../../store/clock';
import { useCategoryLookup } from '../categories/useCategoryLookup';
import { useToast } from '../ui/useToast';

/** Prompts about a stopped timer that was probably forgotten, in a window without the editor. */
export const ForgottenStopContext = createContext<
  ((entry: TimeEntry, change: TimerChange) => void) | null
>(null);

/** Returns the function that displays the result of a timer change and offers Undo. */
export function useTimerFeedback(): (change: TimerChange) => void {
  const store = useAppStore();
  const navigation = useNavigation();
  const showToast = useToast();
  const showForgottenPrompt = use(ForgottenStopContext);
  const getCategory = useCategoryLookup();
  const { t } = useLocale();

  return (change) => {
    const { startedEntry, stoppedEntry } = change;
    const subject = startedEntry ?? stoppedEntry;
    if (!subject) return;
    if (stoppedEntry && isForgottenTimer(stoppedEntry, Date.now())) {
      if (showForgottenPrompt) showForgottenPrompt(stoppedEntry, change);
      else navigation.navigate('EntryEditor', { entryId: stoppedEntry.id });
      return;
    }
    const startKey = stoppedEntry ? 'timer.switched' : 'timer.started';
    const { name } = getCategory(subject.categoryId);
    showToast({
      message: t(startedEntry ? startKey : 'timer.stopped', { name }),
      action: { label: t('common.undo'), onPress: () => undoTimerChange(store, change) },
    });
  };
}

type ApplyChange = (moment: Moment) => TimerChange;

export interface Timer {
  /** Starts or switches to the category, or stops it if it is the running one. */
  toggle: (categoryId: string) => void;
  stop: () => void;
  /** Starts a new timer with the category, place, class and note of `entry`. */
  startAgain: (entry: TimeEntry) => void;
}

/**
 * Returns the function that applies a timer change now. If the running timer starts in the future,
 * it opens the editor and returns `null`, because ending that timer would store one second.
 */
export function useTimerChange(): (applyChange: ApplyChange) => TimerChange | null {
  const store = useAppStore();
  const navigation = useNavigation();
  return (applyChange) => {
    const moment = getCurrentMoment();
    const { running } = store.getState().entries;
    if (!running || !isInFuture(running, moment.timestampMs)) return applyChange(moment);
    navigation.navigate('EntryEditor', { entryId: running.id });
    return null;
  };
}

export function useTimer(): Timer {
  const store = useAppStore();
  const showToast = useToast();
  const showFeedback = useTimerFeedback();
  const runChange = useTimerChange();

  function changeTimer(applyChange: ApplyChange): void {
    const change = runChange(applyChange);
    if (!change) return;
    void impactAsync(ImpactFeedbackStyle.Light);
    // A plain start needs no Undo: the same tile stops it.
    if (change.stoppedEntry) showFeedback(change);
    else showToast(null);
  }

  return {
    toggle: (categoryId) =>
      changeTimer((moment) => toggleTimer(store, { categoryId, moment, source: 'timer' })),
    stop: () => changeTimer((moment) => stopTimer(store, moment)),
    startAgain: ({ categoryId, place, className, note }) =>
      changeTimer((moment) =>
        startTimer(store, {
          categoryId,
          moment,
          source: 'timer',
          details: { place, className, note },
        }),
      ),
  };
}
