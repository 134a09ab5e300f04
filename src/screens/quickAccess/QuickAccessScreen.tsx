import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { AppText } from '../../components/AppText';
import { Columns } from '../../components/Columns';
import { LockedFeatureCard } from '../../components/LockedFeatureCard';
import { Screen } from '../../components/Screen';
import { BackHeader } from '../../components/ScreenHeader';
import { useIsEntitled } from '../../hooks/useIsEntitled';
import { useServices } from '../../hooks/useServices';
import { useLocale } from '../../locales/LocaleProvider';
import type { ScreenProps } from '../../navigation/routes';
import { useTheme } from '../../theme/ThemeProvider';
import { LinkSection } from './LinkSection';
import { SetupSection } from './SetupSection';
import { SurfaceCategories } from './SurfaceCategories';

export function QuickAccessScreen({ navigation }: ScreenProps<'QuickAccess'>) {
  const { ShortcutSection } = useServices();
  const { t } = useLocale();
  const { colors } = useTheme();
  const isEntitled = useIsEntitled();

  const summary = isEntitled ? (
    <Card tint={colors.accent}>
      <AppText role="heading" variant="subtitle">
        {t('surfaces.intro.title')}
      </AppText>
      <AppText variant="callout" tone="secondaryText">
        {t('surfaces.intro.message')}
      </AppText>
      <SurfaceCategories />
      <Button
        variant="secondary"
        label={t('surfaces.intro.action')}
        onPress={() => navigation.navigate('Categories')}
      />
    </Card>
  ) : (
    <LockedFeatureCard title={t('surfaces.locked.title')} message={t('surfaces.locked.message')} />
  );

  return (
    <Screen header={<BackHeader title={t('settings.quickAccess')} />} width="columns">
      {ShortcutSection && <ShortcutSection />}
      <Columns
        leading={
          <>
            {summary}
            <SetupSection />
          </>
        }
        trailing={<LinkSection />}
      />
    </Screen>
  );
}
