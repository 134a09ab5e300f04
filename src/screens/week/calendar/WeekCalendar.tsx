import { StyleSheet, View } from 'react-native';
import { getAxisRange, splitDayEntries } from '../../../charts/weekCalendar';
import { useSuggestedDays } from '../../../components/timetable/useSuggestions';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import type { DayPlan } from '../../../domain/counting/plannedTime';
import type { Report } from '../../../domain/counting/report';
import { type DayInterval, getIntervalMinutes } from '../../../domain/time/dayInterval';
import { toLocalTime } from '../../../domain/time/localTime';
import { useNow } from '../../../hooks/useClock';
import { useLocale } from '../../../locales/LocaleProvider';
import { ABSENCE_STYLES } from '../../../theme/absenceStyles';
import { withAlpha } from '../../../theme/colors';
import { useTheme } from '../../../theme/ThemeProvider';
import { spacing, tintAlpha } from '../../../theme/tokens';
import { POINTS_PER_MINUTE } from './calendarScale';
import { type CalendarItem, DayColumn } from './DayColumn';
import { DayHeading } from './DayHeading';
import { EntryBlock } from './RecordBlocks';

const AXIS_WIDTH = 56;
const OFF_AXIS_FRAME = { height: 36 };
const DAY_OFF_ALPHA = 0.025;
/** React Native has no sticky position, so the desktop app's style sheet sets it. */
const STICKY_PROPS = { dataSet: { sticky: true } };

/** Hidden from screen readers, since each block has its times in its label. */
function HourLines({ axis }: { axis: DayInterval }) {
  const { colors } = useTheme();
  const { formatTime } = useLocale();
  const hourCount = getIntervalMinutes(axis) / 60;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {Array.from({ length: hourCount }, (_, index) => (
        <View key={index} style={styles.hour}>
          <AppText
            variant="caption"
            tone="secondaryText"
            isTabular
            maxFontSizeMultiplier={1}
            style={styles.hourLabel}
          >
            {formatTime(axis.startMinuteOfDay + index * 60)}
          </AppText>
          <View style={[styles.hourLine, { borderColor: colors.separator }]} />
        </View>
      ))}
    </View>
  );
}

/** The week by clock time, one column a day. */
export function WeekCalendar({ week }: { week: Report }) {
  const { colors, getHueColor } = useTheme();
  const now = useNow();
  const todayDate = toLocalTime(now).date;
  const suggestions = useSuggestedDays(week.range).flatMap((day) => day.suggestions);
  const columns = week.days.map((day) => {
    const { timed, offAxis } = splitDayEntries(week.entries, day.date, now.timestampMs);
    const slots = suggestions
      .filter(({ date }) => date === day.date)
      .flatMap((suggestion) =>
        suggestion.intervals.map((interval) => ({ ...interval, suggestion })),
      );
    const items: CalendarItem[] = [...timed, ...slots];
    return { day, items, offAxis };
  });
  const axis = getAxisRange(columns.flatMap(({ items }) => items));

  function getColumnColor({ absenceHalves: [type, otherType], isTracked, dueMinutes }: DayPlan) {
    if (type && otherType) return withAlpha(getHueColor(ABSENCE_STYLES[type].hue), tintAlpha.label);
    return isTracked && dueMinutes === 0 ? withAlpha(colors.text, DAY_OFF_ALPHA) : undefined;
  }

  return (
    <Card style={styles.card}>
      <View {...STICKY_PROPS} style={[styles.days, { backgroundColor: colors.surface }]}>
        {week.days.map((day) => (
          <View key={day.plan.weekday} style={styles.day}>
            <DayHeading day={day} isToday={day.date === todayDate} />
          </View>
        ))}
      </View>
      <View style={[styles.days, styles.offAxis]}>
        {columns.map(({ day, offAxis }) => (
          <View key={day.plan.weekday} style={styles.day}>
            {offAxis.map((entry) => (
              <EntryBlock
                key={entry.id}
                entry={entry}
                date={day.date}
                nowMs={now.timestampMs}
                frame={OFF_AXIS_FRAME}
              />
            ))}
          </View>
        ))}
      </View>
      <View>
        <HourLines axis={axis} />
        <View style={styles.days}>
          {columns.map(({ day, items }) => (
            <View
              key={day.plan.weekday}
              style={[
                styles.day,
                styles.column,
                { borderColor: colors.separator, backgroundColor: getColumnColor(day.plan) },
              ]}
            >
              <DayColumn date={day.date} items={items} axis={axis} now={now} />
            </View>
          ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingLeft: spacing.xs, paddingTop: spacing.sm },
  days: { flexDirection: 'row', marginLeft: AXIS_WIDTH },
  day: { flex: 1 },
  offAxis: { paddingBottom: spacing.xs },
  column: { borderLeftWidth: StyleSheet.hairlineWidth },
  hour: { flexDirection: 'row', height: 60 * POINTS_PER_MINUTE },
  hourLabel: { width: AXIS_WIDTH, marginTop: -7, paddingRight: 6, textAlign: 'right' },
  hourLine: { flex: 1, borderTopWidth: StyleSheet.hairlineWidth },
});
