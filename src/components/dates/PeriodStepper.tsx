import { StyleSheet, View } from 'react-native';
import type { RangePreset } from '../../domain/reports/reportRange';
import { formatSchoolYear } from '../../domain/schedules/schoolYearStart';
import { type DateRange, getIsoWeek } from '../../domain/time/calendarDate';
import type { Locale } from '../../locales/locale';
import { useLocale } from '../../locales/LocaleProvider';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';

/** Keeps the longest month on one line, so that the buttons do not move between presses. */
const MAX_TEXT_SCALE = 1.4;

interface PeriodStepperProps {
  preset: RangePreset;
  range: DateRange;
  onMove: (direction: -1 | 1) => void;
}

function formatPeriod(preset: RangePreset, range: DateRange, { t, formatDate }: Locale): string {
  if (preset === 'month') return formatDate(range.fromDate, 'monthYear');
  if (preset === 'week') {
    const { weekNumber, year } = getIsoWeek(range.fromDate);
    return `${t('common.weekNumber', { number: weekNumber })} · ${year}`;
  }
  return formatSchoolYear(range);
}

export function PeriodStepper({ preset, range, onMove }: PeriodStepperProps) {
  const locale = useLocale();
  return (
    <View style={styles.stepper}>
      <IconButton
        isStepper
        icon="back"
        accessibilityLabel={locale.t(`reports.range.previous.${preset}`)}
        onPress={() => onMove(-1)}
      />
      <AppText
        aria-live="polite"
        variant="headline"
        isCentered
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        style={styles.period}
      >
        {formatPeriod(preset, range, locale)}
      </AppText>
      <IconButton
        isStepper
        icon="forward"
        accessibilityLabel={locale.t(`reports.range.next.${preset}`)}
        onPress={() => onMove(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  period: { flex: 1 },
});
