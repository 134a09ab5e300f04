import { useNavigation } from '@react-navigation/native';
import { getDayBarScale } from '../../components/entries/DayBar';
import { LongEntryNotice } from '../../components/entries/LongEntryNotice';
import { UntrackedTimeNotice } from '../../components/reports/UntrackedTimeNotice';
import { useReport } from '../../components/reports/useReport';
import { Columns } from '../../components/ui/Columns';
import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { useLayout } from '../../components/ui/useLayout';
import { isForgottenTimer } from '../../domain/entries/entryChecks';
import { type CalendarDate, getWeekRange, isInRange } from '../../domain/time/calendarDate';
import { toLocalTime } from '../../domain/time/localTime';
import { useNow } from '../../hooks/useClock';
import { useLocale } from '../../locales/LocaleProvider';
import { useTheme } from '../../theme/ThemeProvider';
import { WideWeek } from './calendar/WideWeek';
import { DayRow } from './DayRow';
import { WeekCategories } from './WeekCategories';
import { WeekSuggestions } from './WeekSuggestions';
import { WeekSummary } from './WeekSummary';

export function WeekContent({ mondayDate }: { mondayDate: CalendarDate }) {
  const navigation = useNavigation();
  const { t } = useLocale();
  const { getHueColor } = useTheme();
  const { hasColumns } = useLayout();
  const now = useNow();
  const todayDate = toLocalTime(now).date;
  const range = getWeekRange(mondayDate);
  const isThisWeek = isInRange(todayDate, range);
  const week = useReport(range);
  const scaleMinutes = getDayBarScale(week.days);

  const summary = <WeekSummary week={week} isThisWeek={isThisWeek} />;
  const absencesRow = (
    <RowGroup>
      <Row
        isEmphasized
        icon="sun"
        iconColor={getHueColor('amber')}
        title={t('week.absences')}
        onPress={() =>
          navigation.navigate('Absences', { date: isThisWeek ? undefined : mondayDate })
        }
      />
    </RowGroup>
  );
  if (hasColumns) return <WideWeek week={week} summary={summary} absencesRow={absencesRow} />;

  const overview = (
    <>
      {summary}
      <LongEntryNotice entries={week.entries} />
      <UntrackedTimeNotice report={week} />
      <WeekSuggestions range={range} />
      <RowGroup>
        {week.days.map((day) => (
          <DayRow
            key={day.plan.weekday}
            day={day}
            isToday={day.date === todayDate}
            hasForgottenTimer={day.segments.some(({ entry }) =>
              isForgottenTimer(entry, now.timestampMs),
            )}
            scaleMinutes={scaleMinutes}
            onPress={() => navigation.navigate('DayDetail', { date: day.date })}
          />
        ))}
      </RowGroup>
    </>
  );

  const details = (
    <>
      {absencesRow}
      <WeekCategories week={week} />
    </>
  );

  return <Columns leading={overview} trailing={details} />;
}
