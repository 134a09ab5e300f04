import { useDeferredValue } from 'react';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { addDays, getIsoWeek, getWeekRange, isInRange } from '../../domain/time/calendarDate';
import { useTodayDate } from '../../hooks/useClock';
import { useLocale } from '../../locales/LocaleProvider';
import type { ScreenProps } from '../../navigation/routes';
import { WeekContent } from './WeekContent';
import { WeekSwipe } from './WeekSwipe';

export function WeekScreen({ navigation, route }: ScreenProps<'Week'>) {
  const { t, formatDateRange } = useLocale();
  const todayDate = useTodayDate();
  const range = getWeekRange(route.params?.date ?? todayDate);
  const isThisWeek = isInRange(todayDate, range);
  const { weekNumber } = getIsoWeek(range.fromDate);
  // The header responds first, and quick presses skip the content of the weeks between.
  const contentDate = useDeferredValue(range.fromDate);

  function moveByWeeks(weekCount: number): void {
    const target = getWeekRange(addDays(range.fromDate, weekCount * 7));
    // Without `date`, the screen shows the current week, also after a week boundary.
    navigation.setParams({ date: isInRange(todayDate, target) ? undefined : target.fromDate });
  }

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
      <WeekSwipe onSwipe={moveByWeeks} isPending={contentDate !== range.fromDate}>
        <WeekContent mondayDate={contentDate} />
      </WeekSwipe>
    </Screen>
  );
}
