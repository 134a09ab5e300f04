import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { IconButton } from '../../components/ui/IconButton';
import {
  addDays,
  type CalendarDate,
  type DateRange,
  getIsoWeek,
} from '../../domain/time/calendarDate';
import { useTodayDate } from '../../hooks/useClock';
import { useLocale } from '../../locales/LocaleProvider';
import { spacing } from '../../theme/tokens';

interface WeekStepperProps {
  week: DateRange;
  /** Receives the Monday of the previous or next week, up to the current week. */
  onChange: (date: CalendarDate) => void;
}

export function WeekStepper({ week, onChange }: WeekStepperProps) {
  const { t, formatDateRange } = useLocale();
  const todayDate = useTodayDate();
  return (
    <View style={styles.stepper}>
      <IconButton
        isStepper
        icon="back"
        accessibilityLabel={t('week.previous')}
        onPress={() => onChange(addDays(week.fromDate, -7))}
      />
      <View aria-live="polite" style={styles.texts}>
        <AppText variant="calloutStrong" isCentered>
          {t('common.weekNumber', { number: getIsoWeek(week.fromDate).weekNumber })}
        </AppText>
        <AppText variant="footnote" tone="secondaryText" isCentered>
          {formatDateRange(week)}
        </AppText>
      </View>
      <IconButton
        isStepper
        icon="forward"
        accessibilityLabel={t('week.next')}
        isDisabled={week.toDate >= todayDate}
        onPress={() => onChange(addDays(week.fromDate, 7))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
});
