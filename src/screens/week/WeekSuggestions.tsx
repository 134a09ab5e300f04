import { useNavigation } from '@react-navigation/native';
import { SuggestionCard } from '../../components/timetable/SuggestionCard';
import { useSuggestedDays } from '../../components/timetable/useSuggestions';
import { Notice } from '../../components/ui/Notice';
import type { DateRange } from '../../domain/time/calendarDate';
import { useTodayDate } from '../../hooks/useClock';
import { useLocale } from '../../locales/LocaleProvider';

/** Confirms the days before today at once, except those with a half-day absence. */
export function WeekSuggestions({ range }: { range: DateRange }) {
  const navigation = useNavigation();
  const { t, formatDate } = useLocale();
  const todayDate = useTodayDate();
  const pastDays = useSuggestedDays(range).filter((day) => day.date < todayDate);
  const fullDays = pastDays.filter((day) => !day.hasHalfDayAbsence);
  const halfDays = pastDays.filter((day) => day.hasHalfDayAbsence);

  return (
    <>
      {fullDays.length > 0 && (
        <SuggestionCard
          suggestions={fullDays.flatMap((day) => day.suggestions)}
          confirmLabel={t('timetable.suggestions.confirmDays', { count: fullDays.length })}
          dayNames={fullDays.map(({ date }) => formatDate(date, 'weekdayShort')).join(', ')}
        />
      )}
      {halfDays.length > 0 && (
        <Notice
          kind="info"
          message={t('timetable.suggestions.halfDaysInWeek')}
          actions={halfDays.map(({ date }) => ({
            label: t('timetable.suggestions.openDay', { weekday: formatDate(date, 'weekday') }),
            onPress: () => navigation.navigate('DayDetail', { date }),
          }))}
        />
      )}
    </>
  );
}
