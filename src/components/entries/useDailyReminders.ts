import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useTodayDate } from '../../hooks/useClock';
import { useForegroundEffect } from '../../hooks/useForegroundEffect';
import { useServices } from '../../hooks/useServices';
import { useAppStore } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import { updateDailyReminders } from '../../store/actions/dailyReminders';
import { selectIsOnboarded } from '../../store/selectors';

/** Returns the function that updates the scheduled reminders. The next change retries a failure. */
export function useDailyReminderUpdate(): () => void {
  const store = useAppStore();
  const { notifications } = useServices();
  const { t } = useLocale();
  return useCallback(() => {
    updateDailyReminders(store, notifications, t).catch((error: unknown) =>
      store.logger.logError('Updating the daily reminders failed', error),
    );
  }, [store, notifications, t]);
}

/** Updates the daily reminders to match the records, and opens the day of a pressed one. */
export function useDailyReminders(): void {
  const store = useAppStore();
  const navigation = useNavigation();
  const { notifications } = useServices();
  const updateReminders = useDailyReminderUpdate();
  const todayDate = useTodayDate();

  useForegroundEffect(updateReminders);
  // Extends the schedule of an app that stays open.
  useEffect(updateReminders, [updateReminders, todayDate]);

  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        const minuteOfDay = state.preferences.dailyReminderMinuteOfDay;
        const isTimeChanged = minuteOfDay !== previousState.preferences.dailyReminderMinuteOfDay;
        const areRecordsChanged = state.stored !== previousState.stored;
        if (isTimeChanged || (minuteOfDay !== undefined && areRecordsChanged)) updateReminders();
      }),
    [store, updateReminders],
  );

  useEffect(
    () =>
      notifications.subscribeToDailyReminderPresses((date) => {
        if (!selectIsOnboarded(store.getState())) return;
        const params = {
          screen: 'DayDetail',
          params: { date },
          pop: true,
          initial: false,
        } as const;
        navigation.navigate('Tabs', { screen: 'TodayTab', params }, { pop: true });
      }),
    [store, navigation, notifications],
  );
}
