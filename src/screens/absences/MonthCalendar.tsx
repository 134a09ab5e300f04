import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { PeriodStepper } from '../../components/dates/PeriodStepper';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { useLayout } from '../../components/ui/useLayout';
import { buildDayPlans } from '../../domain/counting/plannedTime';
import {
  type CalendarDate,
  getMonthRange,
  getMonthStart,
  isInRange,
  ISO_WEEKDAYS,
} from '../../domain/time/calendarDate';
import { useTodayDate } from '../../hooks/useClock';
import { useStoreState } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { CalendarDay, MAX_CALENDAR_TEXT_SCALE, MonthContext } from './CalendarDay';

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 1 };
/** Seven days of touch size, and the card's padding. */
export const MIN_CALENDAR_WIDTH = ISO_WEEKDAYS.length * MIN_TOUCH_SIZE + 2 * spacing.xs;

interface MonthCalendarProps {
  /** Any date of the month to show. */
  date: CalendarDate;
  onChangeDate: (date: CalendarDate) => void;
  onPressDate: (date: CalendarDate) => void;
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
  const todayDate = useTodayDate();
  const needsFullWidth = useLayout().windowWidth < MIN_CALENDAR_WIDTH + 2 * spacing.lg;
  const records = useStoreState(({ absences, workSchedules }) => ({ absences, workSchedules }));
  const range = getMonthRange(date);
  const plans = buildDayPlans({ ...records, range });

  function moveMonth(direction: -1 | 1): void {
    const month = getMonthRange(getMonthStart(date, direction));
    onChangeDate(isInRange(todayDate, month) ? todayDate : month.fromDate);
  }

  return (
    <Card style={[styles.card, needsFullWidth && styles.fullWidthCard]}>
      <PeriodStepper preset="month" range={range} onMove={moveMonth} />
      <MonthContext value={{ plans, todayDate, onPressDate }}>
        {/* When its own month changes, the calendar announces that in English. The key avoids it. */}
        <Calendar
          key={range.fromDate}
          current={range.fromDate}
          firstDay={1}
          hideExtraDays
          theme={CALENDAR_THEME}
          style={styles.calendar}
          customHeader={WeekdayHeader}
          dayComponent={CalendarDay}
        />
      </MonthContext>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  fullWidthCard: { marginHorizontal: -spacing.lg, borderRadius: 0 },
  calendar: { paddingLeft: 0, paddingRight: 0 },
  weekdays: { flexDirection: 'row', paddingBottom: spacing.xs },
  weekday: { flex: 1 },
});
