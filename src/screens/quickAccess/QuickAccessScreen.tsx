import { Screen } from '../../components/layout/Screen';
import { BackHeader } from '../../components/layout/ScreenHeader';
import { LockedFeatureCard } from '../../components/subscription/LockedFeatureCard';
import { useIsEntitled } from '../../components/subscription/useIsEntitled';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Columns } from '../../components/ui/Columns';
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
        variant="onTint"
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
