import { useNavigation } from '@react-navigation/native';
import { describeWeeklyTarget } from '../../components/schedules/describeTerms';
import { useSchedules } from '../../components/schedules/useSchedules';
import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { findCurrentSchedule } from '../../domain/schedules/scheduleHistory';
import { formatDuration } from '../../domain/time/duration';
import { useTodayDate } from '../../hooks/useClock';
import { useLocale } from '../../locales/LocaleProvider';
import { useTheme } from '../../theme/ThemeProvider';

export function PlanSection() {
  const navigation = useNavigation();
  const { getHueColor } = useTheme();
  const locale = useLocale();
  const { t, formatSpokenDuration } = locale;
  const schedule = findCurrentSchedule(useSchedules(), useTodayDate());

  function describeSchedule(format: (minutes: number) => string): string {
    return `${t(`workTerms.models.${schedule.model}`)} · ${describeWeeklyTarget(schedule, format, locale)}`;
  }

  return (
    <RowGroup>
      <Row
        icon="calendar"
        iconColor={getHueColor('teal')}
        title={t('settings.timetable')}
        onPress={() => navigation.navigate('Timetable')}
      />
      <Row
        icon="sun"
        iconColor={getHueColor('amber')}
        title={t('settings.absences')}
        subtitle={t('settings.absencesHint')}
        onPress={() => navigation.navigate('Absences')}
      />
      <Row
        icon="clock"
        title={t('settings.workingTime')}
        subtitle={describeSchedule(formatDuration)}
        accessibilityLabel={`${t('settings.workingTime')}, ${describeSchedule(formatSpokenDuration)}`}
        onPress={() => navigation.navigate('WorkSchedules')}
      />
    </RowGroup>
  );
}
