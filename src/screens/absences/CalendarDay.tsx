import { createContext, use } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DateData } from 'react-native-calendars';
import { describeAbsences } from '../../components/absences/AbsenceBadges';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { Touchable } from '../../components/ui/Touchable';
import type { DayPlan } from '../../domain/counting/plannedTime';
import type { AbsenceType } from '../../domain/records/records';
import type { CalendarDate } from '../../domain/time/calendarDate';
import { useLocale } from '../../locales/LocaleProvider';
import { ABSENCE_STYLES } from '../../theme/absenceStyles';
import { withAlpha } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, tintAlpha } from '../../theme/tokens';

/** Larger text overflows the seven columns. The list of periods has the same content. */
export const MAX_CALENDAR_TEXT_SCALE = 1.4;

/** `Calendar` passes no custom props to its `dayComponent`. */
export const MonthContext = createContext<{
  /** One for each day of the month. */
  plans: readonly DayPlan[];
  todayDate: CalendarDate;
  onPressDate: (date: CalendarDate) => void;
} | null>(null);

export function CalendarDay({ date }: { date?: DateData }) {
  const month = use(MonthContext);
  const { t, formatDate, formatSpokenDuration } = useLocale();
  const { colors, getHueColor } = useTheme();
  const plan = date && month?.plans[date.day - 1];
  if (!month || !plan) return null;

  const absences = describeAbsences(plan, t, formatSpokenDuration);
  const isToday = plan.date === month.todayDate;
  const isDayOff = plan.isTracked && plan.baseMinutes === 0;
  const labelParts = [formatDate(plan.date, 'full'), ...absences.map(({ label }) => label)];
  if (isToday) labelParts.push(t('common.tabs.today'));
  const getColor = (type: AbsenceType) => getHueColor(ABSENCE_STYLES[type].hue);

  return (
    <Touchable
      accessibilityLabel={labelParts.join(', ')}
      onPress={() => month.onPressDate(plan.date)}
      style={styles.day}
    >
      <View style={[styles.halves, isToday && { borderWidth: 2, borderColor: colors.accent }]}>
        {plan.absenceHalves.map((type, halfIndex) => (
          <View
            key={halfIndex}
            style={[styles.half, { backgroundColor: withAlpha(getColor(type), tintAlpha.chip) }]}
          />
        ))}
      </View>
      <AppText
        variant={isToday ? 'calloutStrong' : 'callout'}
        tone={isDayOff ? 'secondaryText' : 'text'}
        isTabular
        maxFontSizeMultiplier={MAX_CALENDAR_TEXT_SCALE}
      >
        {date.day}
      </AppText>
      <View style={styles.icons}>
        {absences.map(({ type }) => (
          <Icon key={type} name={ABSENCE_STYLES[type].icon} color={getColor(type)} size={11} />
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 5,
  },
  halves: {
    position: 'absolute',
    inset: 1,
    flexDirection: 'row',
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  half: { width: '50%' },
  icons: { flexDirection: 'row', alignItems: 'center', gap: 2, height: 13 },
});
