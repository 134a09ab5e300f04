import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { describeAbsences } from '../../../components/absences/AbsenceBadges';
import { AppText } from '../../../components/ui/AppText';
import { Touchable } from '../../../components/ui/Touchable';
import type { DayReport } from '../../../domain/counting/report';
import { formatDuration } from '../../../domain/time/duration';
import { useLocale } from '../../../locales/LocaleProvider';
import { ABSENCE_STYLES } from '../../../theme/absenceStyles';
import { useTheme } from '../../../theme/ThemeProvider';
import { radius, spacing } from '../../../theme/tokens';
import { describeDay } from '../DayRow';

/** The date, totals and absences above a day's column. It opens the day's page. */
export function DayHeading({ day, isToday }: { day: DayReport; isToday: boolean }) {
  const navigation = useNavigation();
  const { colors, getHueColor } = useTheme();
  const locale = useLocale();
  const { t, formatDate } = locale;
  const { date, recordedMinutes, plan } = day;
  return (
    <Touchable
      accessibilityLabel={describeDay(day, locale).join(', ')}
      onPress={() => navigation.navigate('DayDetail', { date })}
      style={styles.heading}
    >
      <View style={[styles.date, isToday && { backgroundColor: colors.accent }]}>
        <AppText variant="footnote" tone={isToday ? 'onSolid' : 'secondaryText'}>
          {formatDate(date, 'weekdayShort')}
        </AppText>
        <AppText variant="calloutStrong" tone={isToday ? 'onSolid' : 'text'} isTabular>
          {Number(date.slice(8))}
        </AppText>
      </View>
      {(recordedMinutes > 0 || plan.dueMinutes > 0) && (
        <AppText variant="caption" tone="secondaryText" isTabular isCentered>
          <AppText variant="captionStrong" isTabular>
            {formatDuration(recordedMinutes)}
          </AppText>
          {plan.dueMinutes > 0 &&
            ` ${t('common.ofPlanned', { duration: formatDuration(plan.dueMinutes) })}`}
        </AppText>
      )}
      {describeAbsences(plan, t).map(({ type, label }) => (
        <AppText
          key={type}
          variant="captionStrong"
          isCentered
          style={{ color: getHueColor(ABSENCE_STYLES[type].hue) }}
        >
          {label}
        </AppText>
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: 2, padding: spacing.xs, borderRadius: radius.control },
  date: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
});
