import { Screen } from '../../components/layout/Screen';
import { BackHeader } from '../../components/layout/ScreenHeader';
import { useLocale } from '../../locales/LocaleProvider';
import { AboutSection } from './AboutSection';
import { AppearanceSection } from './AppearanceSection';

export function GeneralScreen() {
  const { t } = useLocale();
  return (
    <Screen header={<BackHeader title={t('settings.general')} />}>
      <AppearanceSection />
      <AboutSection />
    </Screen>
  );
}
