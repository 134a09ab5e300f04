import { AutomaticBackupOffer } from '../../components/backups/AutomaticBackupOffer';
import { Screen } from '../../components/layout/Screen';
import { PlanPreview } from '../../components/schedules/PlanPreview';
import { useWorkTermsForm } from '../../components/schedules/useWorkTermsForm';
import { WorkTermsForm } from '../../components/schedules/WorkTermsForm';
import { useIsLinked, useSyncEngine } from '../../components/sync/useSync';
import { BrandMark } from '../../components/ui/BrandMark';
import { Button } from '../../components/ui/Button';
import { Hero } from '../../components/ui/Hero';
import { createDefaultCategories } from '../../domain/records/defaults';
import { DEFAULT_WORK_TERMS } from '../../domain/schedules/workTermsDraft';
import { useTodayDate } from '../../hooks/useClock';
import { useAppStore } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import type { ScreenProps } from '../../navigation/routes';
import { completeOnboarding } from '../../store/actions/settingsActions';

export function OnboardingScreen({ navigation }: ScreenProps<'Onboarding'>) {
  const store = useAppStore();
  const todayDate = useTodayDate();
  const isLinked = useIsLinked();
  const canJoin = useSyncEngine() !== null && !isLinked;
  const { t } = useLocale();
  const form = useWorkTermsForm({
    schedule: { ...DEFAULT_WORK_TERMS, validFromDate: todayDate },
    validFromDate: todayDate,
  });
  const { terms } = form;

  function startTracking(): void {
    if (!terms) return;
    const categories = createDefaultCategories((key) => t(`onboarding.categories.${key}`));
    void completeOnboarding(store, { terms, categories, todayDate });
  }

  return (
    <Screen width="form">
      <Hero title={t('onboarding.title')} message={t('onboarding.subtitle')}>
        <BrandMark size={72} />
      </Hero>
      <AutomaticBackupOffer />
      <WorkTermsForm form={form} />
      <PlanPreview terms={terms} />
      <Button label={t('onboarding.start')} isDisabled={!terms} onPress={startTracking} />
      {canJoin && (
        <Button
          variant="secondary"
          label={t('sync.alreadyUsing')}
          onPress={() => navigation.navigate('JoinSync')}
        />
      )}
      <Button
        variant="plain"
        isSmall
        label={t('onboarding.restore')}
        onPress={() => navigation.navigate('Restore')}
      />
    </Screen>
  );
}
