import { StyleSheet, View } from 'react-native';
import { useAbsenceDayCounts } from '../../components/absences/useAbsenceDayCounts';
import { PeriodStepper } from '../../components/dates/PeriodStepper';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { IconChip } from '../../components/ui/IconChip';
import { useLayout } from '../../components/ui/useLayout';
import type { DateRange } from '../../domain/time/calendarDate';
import { useLocale } from '../../locales/LocaleProvider';
import { ABSENCE_DISPLAY_ORDER, ABSENCE_STYLES } from '../../theme/absenceStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';

/** The workdays used per type. It is also the calendar's legend. */
export function YearSummary(props: { range: DateRange; onMoveYear: (direction: -1 | 1) => void }) {
  const { range } = props;
  const { t, formatNumber } = useLocale();
  const { colors, getHueColor } = useTheme();
  const { isLargeText } = useLayout();
  const dayCounts = useAbsenceDayCounts(range);
  return (
    <Card tint={colors.accent}>
      <PeriodStepper preset="schoolYear" range={range} onMove={props.onMoveYear} />
      <View style={styles.grid}>
        {ABSENCE_DISPLAY_ORDER.map((type) => {
          const name = t(`common.absenceTypes.${type}`);
          const count = dayCounts[type];
          const days = t('absences.days', { count, number: formatNumber(count) });
          const { icon, hue } = ABSENCE_STYLES[type];
          return (
            <View
              key={type}
              accessible
              role="group"
              aria-label={`${name}, ${days}`}
              style={[styles.item, { width: isLargeText ? '100%' : '50%' }]}
            >
              <IconChip icon={icon} color={getHueColor(hue)} />
              <View style={styles.texts}>
                <AppText variant="footnote" tone="secondaryText">
                  {name}
                </AppText>
                <AppText variant="headline" isTabular>
                  {days}
                </AppText>
              </View>
            </View>
          );
        })}
      </View>
      <AppText variant="footnote" tone="secondaryText">
        {t('absences.daysHint')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
});
