import { StyleSheet, View } from 'react-native';
import { AbsenceBadges, describeAbsences } from '../../components/absences/AbsenceBadges';
import { DayBar } from '../../components/entries/DayBar';
import { AppText } from '../../components/ui/AppText';
import { Badge } from '../../components/ui/Badge';
import { DurationText } from '../../components/ui/DurationText';
import { Touchable } from '../../components/ui/Touchable';
import { useLayout } from '../../components/ui/useLayout';
import type { DayReport } from '../../domain/counting/report';
import { formatDuration } from '../../domain/time/duration';
import type { Locale } from '../../locales/locale';
import { useLocale } from '../../locales/LocaleProvider';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, spacing } from '../../theme/tokens';

interface DayRowProps {
  day: DayReport;
  isToday: boolean;
  hasForgottenTimer: boolean;
  scaleMinutes: number;
  onPress: () => void;
}

/** Returns the parts of a day's accessibility label. */
export function describeDay(
  day: DayReport,
  { t, formatDate, formatSpokenDuration }: Locale,
): string[] {
  return [
    formatDate(day.date, 'full'),
    formatSpokenDuration(day.recordedMinutes),
    t('common.ofPlanned', { duration: formatSpokenDuration(day.plan.dueMinutes) }),
    ...describeAbsences(day.plan, t, formatSpokenDuration).map(({ label }) => label),
  ];
}

function DayContent({ day, hasForgottenTimer, scaleMinutes }: DayRowProps) {
  const { colors } = useTheme();
  const { t } = useLocale();
  const { plan } = day;
  const hasBar = day.recordedMinutes > 0 || plan.dueMinutes > 0;
  return (
    <>
      {hasBar && <DayBar day={day} scaleMinutes={scaleMinutes} />}
      <AbsenceBadges plan={plan} />
      {hasForgottenTimer && (
        <Badge icon="warning" label={t('timer.forgottenTitle')} color={colors.warning} />
      )}
      {!hasBar && plan.absenceHalves.length === 0 && (
        <AppText variant="footnote" tone="secondaryText">
          {t(plan.isTracked ? 'week.dayOff' : 'week.noPlan')}
        </AppText>
      )}
    </>
  );
}

export function DayRow(props: DayRowProps) {
  const { day, isToday } = props;
  const isDue = day.plan.dueMinutes > 0;
  const { colors } = useTheme();
  const { isLargeText } = useLayout();
  const locale = useLocale();
  const { t, formatDate } = locale;
  const spokenParts = [
    ...describeDay(day, locale),
    ...(props.hasForgottenTimer ? [t('timer.forgottenTitle')] : []),
  ];
  return (
    <Touchable
      accessibilityLabel={spokenParts.join(', ')}
      onPress={props.onPress}
      style={[styles.row, isLargeText && styles.largeTextRow]}
    >
      <View style={styles.line}>
        <View style={[styles.date, isToday && { backgroundColor: colors.accent }]}>
          <AppText variant="caption" tone={isToday ? 'onSolid' : 'secondaryText'}>
            {formatDate(day.date, 'weekdayShort')}
          </AppText>
          <AppText variant="calloutStrong" tone={isToday ? 'onSolid' : 'text'} isTabular>
            {Number(day.date.slice(8))}
          </AppText>
        </View>
        <View style={styles.content}>{!isLargeText && <DayContent {...props} />}</View>
        <View style={styles.metrics}>
          {(day.recordedMinutes > 0 || isDue) && (
            <DurationText variant="calloutStrong" minutes={day.recordedMinutes} />
          )}
          {isDue && (
            <AppText variant="footnote" tone="secondaryText" isTabular>
              {t('common.ofPlanned', { duration: formatDuration(day.plan.dueMinutes) })}
            </AppText>
          )}
        </View>
      </View>
      {isLargeText && <DayContent {...props} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingLeft: spacing.md, paddingRight: spacing.lg, paddingVertical: 6 },
  largeTextRow: { paddingVertical: spacing.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  date: { alignItems: 'center', minWidth: 40, padding: spacing.xs, borderRadius: radius.control },
  content: { flex: 1, gap: spacing.sm, paddingVertical: spacing.xs },
  metrics: { alignItems: 'flex-end', minWidth: 60 },
});
