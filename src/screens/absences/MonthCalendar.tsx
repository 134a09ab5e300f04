import { StyleSheet, View } from 'react-native';
import { PeriodStepper } from '../../components/dates/PeriodStepper';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { useLayout } from '../../components/ui/useLayout';
import { buildDayPlans } from '../../domain/counting/plannedTime';
import {
  type CalendarDate,
  getMonthRange,
  getMonthStart,
  getWeekday,
  isInRange,
  ISO_WEEKDAYS,
} from '../../domain/time/calendarDate';
import { useTodayDate } from '../../hooks/useClock';
import { useLazyModule } from '../../hooks/useLazyModule';
import { useStoreState } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { MAX_CALENDAR_TEXT_SCALE, MonthContext } from './CalendarDay';

/** Reserved for each week while the grid loads, so that the rows under it do not move. */
const WEEK_HEIGHT = MIN_TOUCH_SIZE + 2;
/** Seven days of touch size, and the card's padding. */
export const MIN_CALENDAR_WIDTH = ISO_WEEKDAYS.length * MIN_TOUCH_SIZE + 2 * spacing.xs;

interface MonthCalendarProps {
  /** Any date of the month to show. */
  date: CalendarDate;
  onChangeDate: (date: CalendarDate) => void;
  onPressDate: (date: CalendarDate) => void;
}

function importMonthGrid() {
  return import('./MonthGrid');
}

function WeekdayHeader() {
  const { formatWeekday } = useLocale();
  return (
    <View aria-hidden style={styles.weekdays}>
      {ISO_WEEKDAYS.map((weekday) => (
        <AppText
          key={weekday}
          variant="captionStrong"
          tone="secondaryText"
          isCentered
          maxFontSizeMultiplier={MAX_CALENDAR_TEXT_SCALE}
          style={styles.weekday}
        >
          {formatWeekday(weekday, 'weekdayShort')}
        </AppText>
      ))}
    </View>
  );
}

export function MonthCalendar({ date, onChangeDate, onPressDate }: MonthCalendarProps) {
  const { t } = useLocale();
  const { module: grid, hasFailed, retry } = useLazyModule(importMonthGrid);
  const todayDate = useTodayDate();
  const needsFullWidth = useLayout().windowWidth < MIN_CALENDAR_WIDTH + 2 * spacing.lg;
  const records = useStoreState(({ absences, workSchedules }) => ({ absences, workSchedules }));
  const range = getMonthRange(date);
  const plans = buildDayPlans({ ...records, range });
  const cellCount = getWeekday(range.fromDate) - 1 + plans.length;
  const weekCount = Math.ceil(cellCount / 7);

  function moveMonth(direction: -1 | 1): void {
    const month = getMonthRange(getMonthStart(date, direction));
    onChangeDate(isInRange(todayDate, month) ? todayDate : month.fromDate);
  }

  return (
    <Card style={[styles.card, needsFullWidth && styles.fullWidthCard]}>
      <PeriodStepper preset="month" range={range} onMove={moveMonth} />
      <WeekdayHeader />
      <View style={{ minHeight: weekCount * WEEK_HEIGHT }}>
        <MonthContext value={{ plans, todayDate, onPressDate }}>
          {grid && <grid.MonthGrid firstDate={range.fromDate} />}
        </MonthContext>
        {hasFailed && (
          <Notice
            kind="error"
            message={t('absences.calendarLoadFailed')}
            actions={[{ label: t('common.retry'), onPress: retry }]}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  fullWidthCard: { marginHorizontal: -spacing.lg, borderRadius: 0 },
  weekdays: { flexDirection: 'row' },
  weekday: { flex: 1 },
});
