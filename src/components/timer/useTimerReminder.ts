import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useServices } from '../../hooks/useServices';
import { useAppStore, useDeferredStoreState, useStoreState } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import { savePreferences } from '../../store/actions/settingsActions';
import { updateTimerReminder } from '../../store/actions/timerReminder';
import { selectIsOnboarded } from '../../store/selectors';

/** Updates the forgotten-timer notification to match the running entry, and handles its press. */
export function useTimerReminder(): void {
  const store = useAppStore();
  const navigation = useNavigation();
  const { notifications } = useServices();
  const { t } = useLocale();
  const { permission, requestPermission } = useNotificationPermission();
  // Deferred, because the effect of a press runs before the screen is painted.
  const running = useDeferredStoreState((state) => state.entries.running);
  const categories = useStoreState((state) => state.categories);
  const isEnabled = useStoreState((state) => state.preferences.remindersEnabled);

  useEffect(() => {
    // A failure needs no message: Today shows the same prompt, and the next change retries.
    updateTimerReminder(store, notifications, t).catch((error: unknown) =>
      store.logger.logError('Updating the timer reminder failed', error),
    );
  }, [store, notifications, t, running, categories, isEnabled, permission]);

  useEffect(() => {
    if (!isEnabled || permission !== 'undetermined') return;
    return store.subscribe(async ({ entries }, previousState) => {
      const isNewTimer = entries.running?.id !== previousState.entries.running?.id;
      if (!isNewTimer || entries.running?.source !== 'timer') return;
      // Android allows a second request, so a denial is stored to prompt only once.
      if ((await requestPermission()) === 'denied') {
        await savePreferences(store, { remindersEnabled: false });
      }
    });
  }, [store, isEnabled, permission, requestPermission]);

  useEffect(
    () =>
      notifications.subscribeToReminderPresses((entryId) => {
        if (selectIsOnboarded(store.getState())) navigation.navigate('EntryEditor', { entryId });
      }),
    [store, navigation, notifications],
  );
}
