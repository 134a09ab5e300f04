import { useState } from 'react';
import { View } from 'react-native';
import { PlanEffectNotice } from '../../components/balance/PlanEffectNotice';
import { Sheet } from '../../components/layout/Sheet';
import { useEditorSheet } from '../../components/layout/useEditorSheet';
import { AnnualHoursFields } from '../../components/schedules/AnnualHoursFields';
import { describeWeeklyTarget } from '../../components/schedules/describeTerms';
import { useSchedules } from '../../components/schedules/useSchedules';
import { useWorkTermsForm } from '../../components/schedules/useWorkTermsForm';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { countCalendarDays } from '../../domain/schedules/dayCounts';
import { addAnnualHours, findYearSchedule } from '../../domain/schedules/schoolYearPlan';
import { createContractHoursFields } from '../../domain/schedules/workTermsDraft';
import { formatDuration } from '../../domain/time/duration';
import { useTodayDate } from '../../hooks/useClock';
import { useAppStore, useStoreState } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import type { ScreenProps } from '../../navigation/routes';
import { completeHolidayPrompt } from '../../store/actions/settingsActions';
import { selectSettings } from '../../store/selectors';
import { useTheme } from '../../theme/ThemeProvider';

const OPTIONS = ['allOff', 'leaveOnly'] as const;

type HolidayOption = (typeof OPTIONS)[number];

/** Asks whether all school holidays are off. If not, the schedules of `year` get annual hours. */
export function HolidayPromptSheet({ route }: ScreenProps<'HolidayPrompt'>) {
  const { year } = route.params;
  const store = useAppStore();
  const schedules = useSchedules();
  const todayDate = useTodayDate();
  const { colors } = useTheme();
  const locale = useLocale();
  const { t } = locale;
  const absences = useStoreState((state) => state.absences);
  const contractMinutes = useStoreState((state) => selectSettings(state).annualTargetMinutes);
  const [original] = useState(() => findYearSchedule(schedules, year, todayDate));
  const [newId] = useState(store.createId);
  const [selectedOption, setSelectedOption] = useState<HolidayOption | null>(null);
  const form = useWorkTermsForm({
    schedule: original,
    validFromDate: year.fromDate,
    initialEdits: {
      hasAnnualHours: true,
      ...(contractMinutes ? createContractHoursFields(original, contractMinutes) : {}),
    },
  });
  const sheet = useEditorSheet(form.draft);
  const { terms } = form;
  const annualSchedules = terms && addAnnualHours(schedules, { year, newId, terms });
  const nextSchedules =
    selectedOption && { allOff: schedules, leaveOnly: annualSchedules }[selectedOption];

  function submitSelection(): void {
    if (nextSchedules) void sheet.submit(() => completeHolidayPrompt(store, nextSchedules));
  }

  function renderOption(option: HolidayOption) {
    const title = t(`balance.holidays.${option}`);
    const optionTerms = option === 'allOff' ? original : terms;
    const describePlan = (formatMinutes: (minutes: number) => string) =>
      optionTerms
        ? t('workTerms.plan', { target: describeWeeklyTarget(optionTerms, formatMinutes, locale) })
        : t('workTerms.planIncomplete');
    return (
      <Row
        key={option}
        role="radio"
        aria-checked={option === selectedOption}
        isEmphasized
        title={title}
        subtitle={describePlan(formatDuration)}
        accessibilityLabel={`${title}, ${describePlan(locale.formatSpokenDuration)}`}
        trailingIcon={option === selectedOption ? 'checkCircle' : 'circle'}
        onPress={() => setSelectedOption(option)}
      />
    );
  }

  const days = locale.formatNumber(countCalendarDays(absences, year).holidayCount);
  const promptText = t('balance.holidays.question', { days });
  // The effect is in the footer, so it is visible whenever the button is.
  const footer = (
    <>
      {nextSchedules && <PlanEffectNotice workSchedules={nextSchedules} />}
      <Button label={t('common.save')} isDisabled={!nextSchedules} onPress={submitSelection} />
    </>
  );
  return (
    <Sheet title={t('balance.holidays.title')} footer={footer}>
      <Card tint={colors.accent}>
        <AppText role="heading" variant="subtitle">
          {promptText}
        </AppText>
        <AppText variant="callout" tone="secondaryText">
          {t('balance.holidays.explanation')}
        </AppText>
      </Card>
      <View role="radiogroup" aria-label={promptText}>
        <RowGroup>{OPTIONS.map(renderOption)}</RowGroup>
      </View>
      {selectedOption === 'leaveOnly' && <AnnualHoursFields form={form} />}
    </Sheet>
  );
}
