import { TimeRow } from '../../components/dates/DateTimeRows';
import { useDailyReminderUpdate } from '../../components/entries/useDailyReminders';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useAppStore, useStoreState } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import { savePreferences } from '../../store/actions/settingsActions';
import { useTheme } from '../../theme/ThemeProvider';
import { BlockedNotificationsNotice } from './ReminderRow';

const DEFAULT_MINUTE_OF_DAY = 18 * 60;

export function DailyReminderRow() {
  const store = useAppStore();
  const { t } = useLocale();
  const { getHueColor } = useTheme();
  const { permission, requestPermission } = useNotificationPermission();
  const updateReminders = useDailyReminderUpdate();
  const minuteOfDay = useStoreState((state) => state.preferences.dailyReminderMinuteOfDay);

  function saveTime(dailyReminderMinuteOfDay: number | undefined): void {
    void savePreferences(store, { dailyReminderMinuteOfDay });
  }

  async function setEnabled(isEnabled: boolean): Promise<void> {
    // Saved first, or the switch would move back while the system's prompt is open.
    saveTime(isEnabled ? DEFAULT_MINUTE_OF_DAY : undefined);
    if (!isEnabled || permission === 'granted') return;
    await requestPermission();
    updateReminders();
  }

  return (
    <>
      <SwitchRow
        icon="clock"
        iconColor={getHueColor('amber')}
        title={t('reminders.daily.title')}
        subtitle={t('reminders.daily.hint')}
        value={minuteOfDay !== undefined}
        onChange={setEnabled}
      />
      {minuteOfDay !== undefined && (
        <TimeRow title={t('reminders.daily.time')} value={minuteOfDay} onChange={saveTime} />
      )}
      {minuteOfDay !== undefined && permission === 'denied' && <BlockedNotificationsNotice />}
    </>
  );
}
