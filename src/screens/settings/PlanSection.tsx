import { useNavigation } from '@react-navigation/native';
import { useSchedules } from '../../components/schedules/useSchedules';
import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { findCurrentSchedule } from '../../domain/schedules/scheduleHistory';
import { getWeeklyTargetMinutes } from '../../domain/schedules/workSchedule';
import { formatDuration } from '../../domain/time/duration';
import { useTodayDate } from '../../hooks/useClock';
import { useLocale } from '../../locales/LocaleProvider';
import { useTheme } from '../../theme/ThemeProvider';

export function PlanSection() {
  const navigation = useNavigation();
  const { getHueColor } = useTheme();
  const { t, formatSpokenDuration } = useLocale();
  const schedule = findCurrentSchedule(useSchedules(), useTodayDate());

  function describeSchedule(format: (minutes: number) => string): string {
    const duration = format(getWeeklyTargetMinutes(schedule));
    return `${t(`workTerms.models.${schedule.model}`)} · ${t('settings.perWeek', { duration })}`;
  }

  return (
    <Section title={t('settings.sections.plan')}>
      <RowGroup>
        <Row
          icon="clock"
          title={t('settings.workingTime')}
          subtitle={describeSchedule(formatDuration)}
          accessibilityLabel={`${t('settings.workingTime')}, ${describeSchedule(formatSpokenDuration)}`}
          onPress={() => navigation.navigate('WorkSchedules')}
        />
        <Row
          icon="sun"
          iconColor={getHueColor('amber')}
          title={t('settings.absences')}
          subtitle={t('settings.absencesHint')}
          onPress={() => navigation.navigate('Absences')}
        />
      </RowGroup>
    </Section>
  );
}
