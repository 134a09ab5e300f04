import type { WorkSchedule } from '../../domain/records/records';
import { getFirstSchedule, moveTrackingStart } from '../../domain/schedules/scheduleHistory';
import type { CalendarDate } from '../../domain/time/calendarDate';
import { useNow } from '../../hooks/useClock';
import { useAppStore } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import { replaceAllSchedules } from '../../store/actions/settingsActions';
import { selectBalanceEffect } from '../../store/balanceSelectors';
import { useConfirmation } from '../layout/useConfirmation';
import { useSchedules } from '../schedules/useSchedules';
import { useToast } from '../ui/useToast';
import { describeBalanceEffect } from './describeBalance';

interface ScheduleChangePrompt {
  title: string;
  /** Follows the effect on the balance. */
  hint?: string;
  confirmLabel: string;
  toastMessage: string;
}

/** Changes of the plan that can reach earlier dates: the effect comes first, and Undo follows. */
export function useScheduleChange() {
  const store = useAppStore();
  const schedules = useSchedules();
  const now = useNow();
  const locale = useLocale();
  const { t } = locale;
  const requestConfirmation = useConfirmation();
  const showToast = useToast();

  /** Computes the effect when it is called, never during a render. */
  function describeEffect(workSchedules: readonly WorkSchedule[]): string {
    const effect = selectBalanceEffect(store.getState(), { workSchedules }, now);
    return describeBalanceEffect(effect, locale);
  }

  function saveWithUndo(workSchedules: readonly WorkSchedule[], toastMessage: string): void {
    void replaceAllSchedules(store, workSchedules);
    showToast({
      message: toastMessage,
      action: { label: t('common.undo'), onPress: () => replaceAllSchedules(store, schedules) },
    });
  }

  async function requestChange(
    workSchedules: readonly WorkSchedule[],
    { title, hint, confirmLabel, toastMessage }: ScheduleChangePrompt,
  ): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title,
      message: [describeEffect(workSchedules), hint].filter(Boolean).join(' '),
      confirmLabel,
      cancelLabel: t('common.cancel'),
      isDestructive: false,
    });
    if (isConfirmed) saveWithUndo(workSchedules, toastMessage);
  }

  function requestTrackingStart(startDate: CalendarDate): Promise<void> {
    const date = locale.formatDate(startDate, 'medium');
    const isEarlier = startDate < getFirstSchedule(schedules).validFromDate;
    return requestChange(moveTrackingStart(schedules, startDate), {
      title: t('balance.trackingStart.title', { date }),
      hint: isEarlier ? t('balance.trackingStart.earlierHint') : undefined,
      confirmLabel: t('balance.trackingStart.confirm'),
      toastMessage: t('balance.trackingStart.done', { date }),
    });
  }

  return { describeEffect, saveWithUndo, requestChange, requestTrackingStart };
}
