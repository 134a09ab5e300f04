import { AbsenceBadges } from '../../components/absences/AbsenceBadges';
import { TimerClassChips } from '../../components/classes/TimerClassChips';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useDayReport, useReport } from '../../components/reports/useReport';
import { QuickStartGrid } from '../../components/timer/QuickStartGrid';
import { TimerCard } from '../../components/timer/TimerCard';
import { useTimer } from '../../components/timer/useTimer';
import { useSuggestedDays } from '../../components/timetable/useSuggestions';
import { Button } from '../../components/ui/Button';
import { ChipGroup } from '../../components/ui/ChoiceChip';
import { Columns } from '../../components/ui/Columns';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { useTopToasts } from '../../components/ui/useToast';
import { getDayRange, getWeekRange } from '../../domain/time/calendarDate';
import { toLocalTime } from '../../domain/time/localTime';
import { useNow } from '../../hooks/useClock';
import { useServices } from '../../hooks/useServices';
import { useStoreState } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import type { ScreenProps } from '../../navigation/routes';
import { useTabNavigation } from '../../navigation/useTabNavigation';
import { selectQuickStartCategories } from '../../store/selectors';
import { DayCard } from './DayCard';
import { SetupCard } from './SetupCard';
import { TodayEntries } from './TodayEntries';
import { TodayNotice } from './TodayNotice';
import { TodayTotals } from './TodayTotals';

export function TodayScreen({ navigation }: ScreenProps<'Today'>) {
  const { FloatingWindowButton } = useServices();
  const { t, formatDate } = useLocale();
  const { openWeek } = useTabNavigation();
  const timer = useTimer();
  const now = useNow();
  const todayDate = toLocalTime(now).date;
  const { report, day } = useDayReport(todayDate);
  const week = useReport(getWeekRange(todayDate));
  const categories = useStoreState(selectQuickStartCategories);
  const [suggestedDay] = useSuggestedDays(getDayRange(todayDate));
  const openDay = () => navigation.navigate('DayDetail', { date: todayDate });
  useTopToasts();

  // Content that a timer tap shows or hides renders after the tiles, to avoid a layout shift.
  const controls = (
    <>
      <TimerCard
        onEdit={(entryId) => navigation.navigate('EntryEditor', { entryId })}
        onStop={timer.stop}
        idleCard={<DayCard day={day} suggestedDay={suggestedDay} onOpenDay={openDay} />}
      />
      <TodayTotals day={day} week={week} onOpenDay={openDay} onOpenWeek={() => openWeek()} />
      {categories.length > 0 ? (
        <QuickStartGrid categories={categories} onToggle={timer.toggle} />
      ) : (
        <EmptyState
          icon="grid"
          title={t('today.noQuickStart.title')}
          message={t('today.noQuickStart.message')}
        >
          <Button
            isSmall
            label={t('today.noQuickStart.action')}
            onPress={() => navigation.navigate('Categories')}
          />
        </EmptyState>
      )}
      <TimerClassChips />
    </>
  );

  const details = (
    <>
      <TodayNotice report={report} week={week} suggestedDay={suggestedDay} nowMs={now.timestampMs}>
        <TodayEntries report={report} nowMs={now.timestampMs} />
      </TodayNotice>
      <SetupCard />
    </>
  );

  return (
    <Screen width="columns">
      <ScreenHeader
        title={t('common.tabs.today')}
        eyebrow={formatDate(todayDate, 'full')}
        actions={
          <>
            {FloatingWindowButton && <FloatingWindowButton />}
            <IconButton
              icon="add"
              accessibilityLabel={t('common.addTime')}
              onPress={() => navigation.navigate('EntryEditor', {})}
            />
          </>
        }
      />
      {day.plan.absenceHalves.length > 0 && (
        <ChipGroup>
          <AbsenceBadges plan={day.plan} />
        </ChipGroup>
      )}
      <Columns leading={controls} trailing={details} />
    </Screen>
  );
}
