import { useNavigation } from '@react-navigation/native';
import { SuggestionCard } from '../../components/timetable/SuggestionCard';
import { useSuggestedDays } from '../../components/timetable/useSuggestions';
import { Notice } from '../../components/ui/Notice';
import type { DateRange } from '../../domain/time/calendarDate';
import { useLocale } from '../../locales/LocaleProvider';

/** Confirms the week's ended slots at once, except on days with a half-day absence. */
export function WeekSuggestions({ range }: { range: DateRange }) {
  const navigation = useNavigation();
  const { t, formatDate } = useLocale();
  const days = useSuggestedDays(range);
  const fullDays = days.filter((day) => !day.hasHalfDayAbsence);
  const halfDays = days.filter((day) => day.hasHalfDayAbsence);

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
