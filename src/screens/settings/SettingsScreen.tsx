import { useNavigation } from '@react-navigation/native';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Columns } from '../../components/ui/Columns';
import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { useLocale } from '../../locales/LocaleProvider';
import { useTheme } from '../../theme/ThemeProvider';
import { DataSection } from './DataSection';
import { PlanSection } from './PlanSection';
import { RecordingSection } from './RecordingSection';
import { SubscriptionSection } from './SubscriptionSection';

export function SettingsScreen() {
  const navigation = useNavigation();
  const { getHueColor } = useTheme();
  const { t } = useLocale();
  return (
    <Screen width="columns">
      <ScreenHeader title={t('common.tabs.settings')} />
      <Columns
        leading={
          <>
            <PlanSection />
            <RecordingSection />
          </>
        }
        trailing={
          <>
            <DataSection />
            <SubscriptionSection />
            <RowGroup>
              <Row
                icon="settings"
                iconColor={getHueColor('slate')}
                title={t('settings.general')}
                subtitle={t('settings.generalHint')}
                onPress={() => navigation.navigate('General')}
              />
            </RowGroup>
          </>
        }
      />
    </Screen>
  );
}
