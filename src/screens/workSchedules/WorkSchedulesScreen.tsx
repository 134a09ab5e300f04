import { View } from 'react-native';
import { Screen } from '../../components/layout/Screen';
import { BackHeader } from '../../components/layout/ScreenHeader';
import { describeWeeklyTarget } from '../../components/schedules/describeTerms';
import { useSchedules } from '../../components/schedules/useSchedules';
import { WORK_MODEL_STYLES } from '../../components/schedules/WorkModelPicker';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { DurationText } from '../../components/ui/DurationText';
import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { Stat } from '../../components/ui/Stat';
import type { WorkSchedule } from '../../domain/records/records';
import { findCurrentSchedule, findValidToDate } from '../../domain/schedules/scheduleHistory';
import { getWeeklyTargetMinutes } from '../../domain/schedules/workSchedule';
import { useTodayDate } from '../../hooks/useClock';
import { useLocale } from '../../locales/LocaleProvider';
import type { ScreenProps } from '../../navigation/routes';
import { useTheme } from '../../theme/ThemeProvider';
import { CalendarSection } from './CalendarSection';
import { describeModel, describeValidity, describeWorkdays } from './describeSchedule';

export function WorkSchedulesScreen({ navigation }: ScreenProps<'WorkSchedules'>) {
  const schedules = useSchedules();
  const todayDate = useTodayDate();
  const { colors, getHueColor } = useTheme();
  const locale = useLocale();
  const { t } = locale;
  const current = findCurrentSchedule(schedules, todayDate);

  function renderScheduleRow(schedule: WorkSchedule) {
    const { icon, hue } = WORK_MODEL_STYLES[schedule.model];
    const fromDate = schedule.validFromDate;
    const toDate = findValidToDate(schedules, fromDate);
    const title = describeValidity({ fromDate, toDate }, todayDate, locale);
    const subtitle = describeModel(schedule, locale);
    const minutes = getWeeklyTargetMinutes(schedule);
    const spokenTarget = describeWeeklyTarget(schedule, locale.formatSpokenDuration, locale);
    return (
      <Row
        key={schedule.id}
        isEmphasized
        icon={icon}
        iconColor={getHueColor(hue)}
        title={title}
        subtitle={subtitle}
        accessibilityLabel={`${title}, ${subtitle}, ${spokenTarget}`}
        onPress={() => navigation.navigate('ScheduleEditor', { scheduleId: schedule.id })}
      >
        <DurationText minutes={minutes} variant="calloutStrong" />
      </Row>
    );
  }

  return (
    <Screen header={<BackHeader title={t('settings.workingTime')} />}>
      <Card tint={colors.accent}>
        <Stat
          label={t(
            current.annualMinutes === null ? 'workTerms.weeklyHours' : 'workTerms.schoolWeekHours',
          )}
          minutes={getWeeklyTargetMinutes(current)}
          variant="display"
        />
        <View>
          <AppText variant="calloutStrong">{describeModel(current, locale)}</AppText>
          <AppText variant="callout" tone="secondaryText">
            {describeWorkdays(current, locale)}
          </AppText>
        </View>
        <Button
          label={t('settings.schedules.change')}
          onPress={() => navigation.navigate('ScheduleEditor', {})}
        />
      </Card>
      <RowGroup>
        <Row
          icon="trend"
          iconColor={getHueColor('green')}
          title={t('balance.adjustments.title')}
          subtitle={t('balance.adjustments.hint')}
          onPress={() => navigation.navigate('BalanceAdjustments')}
        />
      </RowGroup>
      <Section title={t('settings.schedules.history')} footer={t('settings.schedules.historyHint')}>
        <RowGroup>{[...schedules].reverse().map(renderScheduleRow)}</RowGroup>
      </Section>
      <CalendarSection />
    </Screen>
  );
}
