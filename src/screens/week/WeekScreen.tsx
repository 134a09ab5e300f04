import { useDeferredValue } from 'react';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { PendingContent } from '../../components/ui/PendingContent';
import { useLayout } from '../../components/ui/useLayout';
import { addDays, getIsoWeek, getWeekRange, isInRange } from '../../domain/time/calendarDate';
import { useTodayDate } from '../../hooks/useClock';
import { useIsAfterFirstRender } from '../../hooks/useIsAfterFirstRender';
import { useLocale } from '../../locales/LocaleProvider';
import { usePageParams } from '../../navigation/usePageParams';
import { WeekContent } from './WeekContent';
import { WeekSwipe } from './WeekSwipe';

/** In a narrower window, the label Today would wrap the arrows onto a second line. */
const MIN_LABELLED_BUTTON_WIDTH = 340;

function SelectedWeek() {
  const [params, setParams] = usePageParams<'Week'>();
  const { t, formatDateRange } = useLocale();
  const { windowWidth, fontScale } = useLayout();
  const todayDate = useTodayDate();
  const range = getWeekRange(params?.date ?? todayDate);
  const isThisWeek = isInRange(todayDate, range);
  const { weekNumber } = getIsoWeek(range.fromDate);
  // The header responds first, and quick presses skip the content of the weeks between.
  const contentDate = useDeferredValue(range.fromDate);
  const showsContent = useIsAfterFirstRender();

  function moveByWeeks(weekCount: number): void {
    setParams((current) => {
      const target = getWeekRange(addDays(current?.date ?? todayDate, weekCount * 7));
      // Without `date`, the screen shows the current week, also after a week boundary.
      return { date: isInRange(todayDate, target) ? undefined : target.fromDate };
    });
  }

  const thisWeekProps = {
    accessibilityLabel: t('week.thisWeek'),
    onPress: () => setParams({ date: undefined }),
  };
  const thisWeekButton =
    windowWidth / fontScale < MIN_LABELLED_BUTTON_WIDTH ? (
      <IconButton icon="today" {...thisWeekProps} />
    ) : (
      <Button variant="secondary" isSmall label={t('common.tabs.today')} {...thisWeekProps} />
    );

  return (
    <>
      <ScreenHeader
        title={t('common.tabs.week')}
        eyebrow={`${t('common.weekNumber', { number: weekNumber })} · ${formatDateRange(range)}`}
        actions={
          <>
            {!isThisWeek && thisWeekButton}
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
      {showsContent && (
        <PendingContent isPending={contentDate !== range.fromDate}>
          <WeekSwipe onSwipe={moveByWeeks}>
            <WeekContent mondayDate={contentDate} />
          </WeekSwipe>
        </PendingContent>
      )}
    </>
  );
}

export function WeekScreen() {
  return (
    <Screen width="columns">
      <SelectedWeek />
    </Screen>
  );
}
