import { Screen } from '../../components/layout/Screen';
import { BackHeader } from '../../components/layout/ScreenHeader';
import { RowGroup } from '../../components/ui/RowGroup';
import { useLocale } from '../../locales/LocaleProvider';
import { DailyReminderRow } from './DailyReminderRow';
import { ReminderRow } from './ReminderRow';

export function RemindersScreen() {
  const { t } = useLocale();
  return (
    <Screen header={<BackHeader title={t('settings.reminders')} />}>
      <RowGroup>
        <DailyReminderRow />
        <ReminderRow />
      </RowGroup>
    </Screen>
  );
}
