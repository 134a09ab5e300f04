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
import { answerHolidayPrompt } from '../../store/actions/settingsActions';
import { selectSettings } from '../../store/selectors';
import { useTheme } from '../../theme/ThemeProvider';

const ANSWERS = ['allOff', 'leaveOnly'] as const;

type Answer = (typeof ANSWERS)[number];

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
  const [answer, setAnswer] = useState<Answer | null>(null);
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
  const nextSchedules = answer && { allOff: schedules, leaveOnly: annualSchedules }[answer];

  function submitAnswer(): void {
    if (nextSchedules) void sheet.submit(() => answerHolidayPrompt(store, nextSchedules));
  }

  function renderAnswer(option: Answer) {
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
        aria-checked={option === answer}
        isEmphasized
        title={title}
        subtitle={describePlan(formatDuration)}
        accessibilityLabel={`${title}, ${describePlan(locale.formatSpokenDuration)}`}
        trailingIcon={option === answer ? 'checkCircle' : 'circle'}
        onPress={() => setAnswer(option)}
      />
    );
  }

  const days = locale.formatNumber(countCalendarDays(absences, year).holidayCount);
  const question = t('balance.holidays.question', { days });
  // The effect is in the footer, so it is visible whenever the button is.
  const footer = (
    <>
      {nextSchedules && <PlanEffectNotice workSchedules={nextSchedules} />}
      <Button label={t('common.save')} isDisabled={!nextSchedules} onPress={submitAnswer} />
    </>
  );
  return (
    <Sheet title={t('balance.holidays.title')} footer={footer}>
      <Card tint={colors.accent}>
        <AppText role="heading" variant="subtitle">
          {question}
        </AppText>
        <AppText variant="callout" tone="secondaryText">
          {t('balance.holidays.explanation')}
        </AppText>
      </Card>
      <View role="radiogroup" aria-label={question}>
        <RowGroup>{ANSWERS.map(renderAnswer)}</RowGroup>
      </View>
      {answer === 'leaveOnly' && <AnnualHoursFields form={form} />}
    </Sheet>
  );
}
