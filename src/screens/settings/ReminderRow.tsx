import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';
import { RowNotice } from '../../components/ui/RowNotice';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useStoreState, useAppStore } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import { savePreferences } from '../../store/actions/settingsActions';
import { useTheme } from '../../theme/ThemeProvider';

export function BlockedNotificationsNotice() {
  const { t } = useLocale();
  // A web page cannot open the browser's settings.
  const actions =
    Platform.OS === 'web' ? [] : [{ label: t('reminders.openSettings'), onPress: openSettings }];
  return <RowNotice kind="info" message={t('reminders.blocked')} actions={actions} />;
}

export function ReminderRow() {
  const store = useAppStore();
  const { t } = useLocale();
  const { getHueColor } = useTheme();
  const { permission, requestPermission } = useNotificationPermission();
  const isEnabled = useStoreState((state) => state.preferences.remindersEnabled);

  async function setEnabled(remindersEnabled: boolean): Promise<void> {
    // Saved first, or the switch would move back while the system's prompt is open.
    void savePreferences(store, { remindersEnabled });
    if (remindersEnabled && permission !== 'granted') await requestPermission();
  }

  return (
    <>
      <SwitchRow
        icon="bell"
        iconColor={getHueColor('red')}
        title={t('reminders.title')}
        subtitle={t('reminders.hint')}
        value={isEnabled}
        onChange={setEnabled}
      />
      {isEnabled && permission === 'denied' && <BlockedNotificationsNotice />}
    </>
  );
}
