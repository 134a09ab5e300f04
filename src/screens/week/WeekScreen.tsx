import { getDayBarScale } from '../../components/entries/DayBar';
import { LongEntryNotice } from '../../components/entries/LongEntryNotice';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { UntrackedTimeNotice } from '../../components/reports/UntrackedTimeNotice';
import { useReport } from '../../components/reports/useReport';
import { Button } from '../../components/ui/Button';
import { Columns } from '../../components/ui/Columns';
import { IconButton } from '../../components/ui/IconButton';
import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { useLayout } from '../../components/ui/useLayout';
import { isForgottenTimer } from '../../domain/entries/entryChecks';
import { addDays, getIsoWeek, getWeekRange, isInRange } from '../../domain/time/calendarDate';
import { toLocalTime } from '../../domain/time/localTime';
import { useNow } from '../../hooks/useClock';
import { useLocale } from '../../locales/LocaleProvider';
import type { ScreenProps } from '../../navigation/routes';
import { useTheme } from '../../theme/ThemeProvider';
import { DayRow } from './DayRow';
import { WeekCategories } from './WeekCategories';
import { WeekSuggestions } from './WeekSuggestions';
import { WeekSummary } from './WeekSummary';
import { WeekSwipe } from './WeekSwipe';

export function WeekScreen({ navigation, route }: ScreenProps<'Week'>) {
  const { t, formatDateRange } = useLocale();
  const { getHueColor } = useTheme();
  const { hasColumns } = useLayout();
  const now = useNow();
  const todayDate = toLocalTime(now).date;
  const range = getWeekRange(route.params?.date ?? todayDate);
  const isThisWeek = isInRange(todayDate, range);
  const week = useReport(range);
  const scaleMinutes = getDayBarScale(week.days);
  const { weekNumber } = getIsoWeek(range.fromDate);

  function moveByWeeks(weekCount: number): void {
    const target = getWeekRange(addDays(range.fromDate, weekCount * 7));
    // Without `date`, the screen shows the current week, also after a week boundary.
    navigation.setParams({ date: isInRange(todayDate, target) ? undefined : target.fromDate });
  }

  const overview = (
    <>
      <WeekSummary week={week} isThisWeek={isThisWeek} />
      <LongEntryNotice entries={week.entries} />
      <UntrackedTimeNotice report={week} />
      {!hasColumns && <WeekSuggestions range={range} />}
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
      {hasColumns && <WeekSuggestions range={range} />}
      <RowGroup>
        <Row
          isEmphasized
          icon="sun"
          iconColor={getHueColor('amber')}
          title={t('week.absences')}
          onPress={() => navigation.navigate('Absences', { date: route.params?.date })}
        />
      </RowGroup>
      <WeekCategories week={week} />
    </>
  );

  return (
    <Screen width="columns">
      <ScreenHeader
        title={t('common.tabs.week')}
        eyebrow={`${t('common.weekNumber', { number: weekNumber })} · ${formatDateRange(range)}`}
        actions={
          <>
            {!isThisWeek && (
              <Button
                variant="secondary"
                isSmall
                label={t('common.tabs.today')}
                accessibilityLabel={t('week.thisWeek')}
                onPress={() => navigation.setParams({ date: undefined })}
              />
            )}
            <IconButton
              isStepper
              icon="back"
              accessibilityLabel={t('week.previous')}
              onPress={() => moveByWeeks(-1)}
            />
            <IconButton
              isStepper
              icon="forward"
              accessibilityLabel={t('week.next')}
              onPress={() => moveByWeeks(1)}
            />
          </>
        }
      />
      <WeekSwipe onSwipe={moveByWeeks}>
        <Columns leading={overview} trailing={details} />
      </WeekSwipe>
    </Screen>
  );
}
