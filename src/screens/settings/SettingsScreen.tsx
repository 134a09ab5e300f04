import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Columns } from '../../components/ui/Columns';
import { useLocale } from '../../locales/LocaleProvider';
import { AboutSection } from './AboutSection';
import { AppearanceSection } from './AppearanceSection';
import { BackupSection } from './BackupSection';
import { CalendarSection } from './CalendarSection';
import { PlanSection } from './PlanSection';
import { RecordingSection } from './RecordingSection';
import { SubscriptionSection } from './SubscriptionSection';

export function SettingsScreen() {
  const { t } = useLocale();
  return (
    <Screen width="columns">
      <ScreenHeader title={t('common.tabs.settings')} />
      <Columns
        leading={
          <>
            <PlanSection />
            <RecordingSection />
            <CalendarSection />
          </>
        }
        trailing={
          <>
            <AppearanceSection />
            <BackupSection />
            <SubscriptionSection />
            <AboutSection />
          </>
        }
      />
    </Screen>
  );
}
