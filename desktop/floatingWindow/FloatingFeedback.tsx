import { type CSSProperties, type ReactNode, useEffect, useState } from 'react';
import { useCategoryLookup } from '../../src/components/categories/useCategoryLookup';
import { describeLongEntry } from '../../src/components/entries/LongEntryNotice';
import { ForgottenStopContext } from '../../src/components/timer/useTimer';
import { Notice } from '../../src/components/ui/Notice';
import { TOAST_DURATION_MS } from '../../src/components/ui/ToastProvider';
import { type ToastContent, ToastContext } from '../../src/components/ui/useToast';
import { isOverLimit } from '../../src/domain/entries/timeEntry';
import type { TimeEntry } from '../../src/domain/records/records';
import { useAppStore } from '../../src/hooks/useStoreState';
import { useLocale } from '../../src/locales/LocaleProvider';
import { confirmTimerLength } from '../../src/store/actions/entryActions';
import { type TimerChange, undoTimerChange } from '../../src/store/actions/timerActions';
import { FLOATING_SHADOW, radius, spacing } from '../../src/theme/tokens';

const OVERLAY_STYLE: CSSProperties = {
  // Under the tiles, and above the last ones only in a window without room for both.
  position: 'sticky',
  bottom: spacing.sm,
  margin: `0 ${spacing.sm}px`,
  borderRadius: radius.card,
  boxShadow: FLOATING_SHADOW,
};

interface Feedback {
  /** A `warning` is a prompt, which has no timeout. */
  kind: 'info' | 'warning';
  message: string;
  actions: { label: string; onPress: () => void }[];
}

interface FloatingFeedbackProps {
  floatingWindow: Window;
  onEditEntry: (entryId: string) => void;
  children: ReactNode;
}

/** Shows the toasts of `children`, and the prompt about a forgotten timer, in the floating window. */
export function FloatingFeedback({ floatingWindow, onEditEntry, children }: FloatingFeedbackProps) {
  const store = useAppStore();
  const locale = useLocale();
  const { t } = locale;
  const getCategory = useCategoryLookup();
  const [feedback, setFeedback] = useState<Feedback | null>(null);

  useEffect(() => {
    if (feedback?.kind !== 'info') return;
    const timeoutId = floatingWindow.setTimeout(() => setFeedback(null), TOAST_DURATION_MS);
    return () => floatingWindow.clearTimeout(timeoutId);
  }, [feedback, floatingWindow]);

  useEffect(() => {
    if (feedback?.kind !== 'warning') return;
    // After a change in the main window, the prompt's actions would apply to an outdated entry.
    return store.subscribe(({ entries }, previousState) => {
      if (entries !== previousState.entries) setFeedback(null);
    });
  }, [feedback, store]);

  function showToast(toast: ToastContent | null): void {
    const actions = toast?.action ? [toast.action] : [];
    setFeedback(toast && { kind: 'info', message: toast.message, actions });
  }

  function showPrompt(entry: TimeEntry, change: TimerChange): void {
    const nowMs = Date.now();
    const confirmAction = {
      label: t('timer.confirmLength'),
      onPress: () => confirmTimerLength(store, entry, nowMs),
    };
    setFeedback({
      kind: 'warning',
      message: describeLongEntry(entry, getCategory(entry.categoryId).name, nowMs, locale),
      actions: [
        { label: t('timer.correct'), onPress: () => onEditEntry(entry.id) },
        ...(isOverLimit(entry, nowMs) ? [] : [confirmAction]),
        { label: t('common.undo'), onPress: () => undoTimerChange(store, change) },
      ],
    });
  }

  const actions = feedback?.actions.map(({ label, onPress }) => ({
    label,
    onPress: () => {
      setFeedback(null);
      onPress();
    },
  }));
  return (
    <ToastContext value={showToast}>
      <ForgottenStopContext value={showPrompt}>{children}</ForgottenStopContext>
      <div role="status" style={OVERLAY_STYLE}>
        {feedback && <Notice {...feedback} actions={actions} />}
      </div>
    </ToastContext>
  );
}
